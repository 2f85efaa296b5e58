import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { tombstoneOf } from '@/domain/board';
import type { Rewind } from '@/domain/replay/timeline';
import type { Scope } from '@/domain/sharing/board';
import { setScope } from '@/domain/sharing/contracts';
import { isPupil, type Member } from '@/domain/sharing/member';
import type { Editor } from '@/features/editor';
import { useServices } from '@/services/context';
import type { OpenBoard } from '@/services/sync';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';
import { readTimeline } from './useTimeline';

/** Asks, then carries out a rewind on the live board as one step of undo. */
export function useRewind(board: OpenBoard, editor: Editor, onDone: () => void) {
  const { t } = useTranslation('replay');
  const { server } = useServices();
  const allow = ({ uid, boardId }: Member, scope: Scope) =>
    server.call(setScope, { boardId, uid, scope });

  /** Returns the way to undo it. */
  async function carryOut(rewind: Rewind, pupil: Member | undefined) {
    // They are stopped first, and the log read again, so that their last strokes go too.
    if (pupil) await allow(pupil, 'view');
    const timeline = await readTimeline(board);
    await board.whenCurrent();
    const changes = timeline.changesFor(rewind, board.scene);
    const before = changes.map((element) => board.scene.get(element.id) ?? tombstoneOf(element));
    editor.commit(changes);
    return async () => {
      editor.commit(before);
      if (pupil) await allow(pupil, pupil.scope);
    };
  }

  return useMutation({
    async mutationFn({ rewind, name }: { rewind: Rewind; name: string }) {
      const pupil = board.members
        .getState()
        ?.find((member) => member.uid === rewind.writerId && isPupil(member));
      const kind = rewind.writerId ? 'rewind' : 'restore';
      const agreed = await confirm({
        title: t(`${kind}.title`),
        message: t(pupil ? 'rewind.messageWithViewOnly' : `${kind}.message`, { name }),
        confirmLabel: t(`${kind}.confirm`),
      });
      if (!agreed) return;
      const undo = await carryOut(rewind, pupil);
      onDone();
      showToast(t(`${kind}.done`, { name }), {
        label: t('undo'),
        onPress: () => undo().catch(showError),
      });
    },
  });
}
