import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isPicture } from '@/domain/board';
import { assetIdsOf } from '@/domain/library/assetIds';
import { useServices } from '@/services/context';
import { createProject } from '@/services/projects/createProject';
import type { OpenBoard } from '@/services/sync';
import { confirm } from '@/state/confirm';
import { showError, showToast } from '@/state/toast';

/** The two ways out for changes that the server will not take. */
export function useRefusedWork(board: OpenBoard) {
  const { t } = useTranslation('sharing');
  const services = useServices();
  const navigation = useNavigation();

  async function saveAsProject() {
    const { details, barred } = board.status.getState();
    // Someone who is no longer a member cannot fetch the board's files.
    const elements = board.scene.all().filter((element) => !barred || !isPicture(element));
    const projectId = await createProject(services, {
      name: details ? t('refused.projectName', { title: details.title }) : t('refused.untitled'),
      elements,
      storeFiles: (project) => services.media.copy(assetIdsOf(elements), board.place, project),
    });
    await board.discardRefused();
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
    if (sure) await board.discardRefused();
  }

  const saving = useMutation({ mutationFn: saveAsProject, onError: showError });
  return { saveAsProject: () => saving.mutate(), isSaving: saving.isPending, discard };
}
