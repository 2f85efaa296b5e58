import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Box } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { isTeacher } from '@/domain/sharing/member';
import type { ExtensionProps } from '@/features/editor';
import type { Participant } from '@/services/sync';
import { showError, showToast } from '@/state/toast';
import { showView, type Following } from './useFollowing';

/** Obeys a teacher's "Bring everyone to my view", and returns the way to call it. */
export function useSummons({ board, editor }: ExtensionProps, { leaderId, follow }: Following) {
  const { t } = useTranslation('together');

  const obey = useEffectEvent(({ uid, name }: Participant, view: Box) => {
    if (leaderId !== uid) follow(null);
    showView(editor, view);
    showToast(t('summonedBy', { name }));
  });

  useEffect(() => {
    let answered = board.now();
    return board.presence.others.subscribe((others) => {
      for (const teacher of others.filter(isTeacher)) {
        if (!teacher.view || !teacher.summonedAt || teacher.summonedAt <= answered) continue;
        answered = teacher.summonedAt;
        obey(teacher, teacher.view);
      }
    });
  }, [board]);

  return function summon() {
    if (board.status.getState().sync === 'offline') return showError(new AppError('offline'));
    board.presence.update({ view: editor.view.clearBox(), summonedAt: board.now() });
    showToast(t('summoned'));
  };
}
