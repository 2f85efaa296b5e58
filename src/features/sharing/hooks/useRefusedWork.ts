import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isPicture } from '@/domain/board';
import { assetIdsOf } from '@/domain/library/assetIds';
import { useServices } from '@/services/context';
import type { Upload } from '@/services/media';
import { createProject } from '@/services/projects/createProject';
import type { OpenBoard } from '@/services/sync';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';

/** The board as this person left it, with the pictures that a refused upload has taken off it. */
function workOn(board: OpenBoard, unsent: readonly Upload[]) {
  const failed = unsent.filter(({ state }) => state === 'failed');
  const takenOff = new Set(failed.flatMap(({ elementIds }) => elementIds));
  const elements = board
    .allVersions()
    .filter(({ id, deleted }) => !deleted || takenOff.has(id))
    .map((element) => ({ ...element, deleted: false }));
  if (!board.status.getState().barred) return elements;
  // Someone who is no longer a member has only the files that they had yet to send.
  const held = new Set(unsent.map(({ assetId }) => assetId));
  return elements.filter((element) => !isPicture(element) || held.has(element.data.assetId));
}

/** The two ways out for changes that the server will not take. */
export function useRefusedWork(board: OpenBoard) {
  const { t } = useTranslation('sharing');
  const services = useServices();
  const navigation = useNavigation();
  const { outbox } = services.media;
  const unsentFiles = () =>
    outbox.uploads.getState().filter(({ boardId }) => boardId === board.place.id);

  async function giveUp() {
    const unsent = unsentFiles();
    const inWork = new Set(assetIdsOf(workOn(board, unsent)));
    await board.discardRefused();
    // A member has a banner for each file, and may still be allowed to send it.
    if (board.status.getState().barred !== 'removedFromBoard') return;
    for (const upload of unsent) if (inWork.has(upload.assetId)) await outbox.discard(upload);
  }

  async function saveAsProject() {
    const { details } = board.status.getState();
    const elements = workOn(board, unsentFiles());
    const projectId = await createProject(services, {
      name: details ? t('refused.projectName', { title: details.title }) : t('refused.untitled'),
      elements,
      storeFiles: (project) => services.media.copy(assetIdsOf(elements), board.place, project),
    });
    await giveUp();
    showToast(t('refused.saved'), {
      label: t('refused.open'),
      onPress: () => navigation.navigate('Project', { projectId }),
    });
  }

  async function discard() {
    const sure = await confirm({
      title: t('refused.question'),
      message: t('refused.message'),
      confirmLabel: t('refused.discard'),
      destructive: true,
    });
    if (sure) await giveUp();
  }

  const saving = useMutation({ mutationFn: saveAsProject, onError: showError });
  return { saveAsProject: () => saving.mutate(), isSaving: saving.isPending, discard };
}
