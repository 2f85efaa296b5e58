import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Presentation from 'lucide-react-native/icons/presentation';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadedBoardIdOf, uploadStateOf, type Project } from '@/domain/library/project';
import { confirmDeletion, PreviewCard, useNameDialog } from '@/features/boards';
import { useServices } from '@/services/context';
import { deleteProject } from '@/services/projects/deleteProject';
import { updateProject } from '@/services/projects/projectList';
import { useSession } from '@/state/session';
import { UploadDialog } from './UploadDialog';

export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const session = useSession();
  const { askName, dialog } = useNameDialog();
  const [uploading, setUploading] = useState<Project | null>(null);
  const account = session.status === 'account' ? session : null;
  const state = account ? uploadStateOf(project, account.uid) : 'never';
  const boardId = account && uploadedBoardIdOf(project, account.uid);

  const rename = () =>
    askName({
      title: t('projects.renameTitle'),
      suggestion: project.name,
      save: (name) => updateProject(project.id, () => ({ name })),
    });

  const remove = () =>
    confirmDeletion(project.name, t(`projects.deleteMessages.${state}`), () =>
      deleteProject(services, project, session.uid),
    );

  return (
    <>
      <PreviewCard
        title={project.name}
        editedAt={project.editedAt}
        place={{ kind: 'project', id: project.id }}
        thumbnailId={project.thumbnailId}
        badge={
          state !== 'never' && {
            label: t(`upload.states.${state}`),
            tone: state === 'uploaded' ? 'positive' : 'attention',
          }
        }
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
        actions={[
          account && {
            label: t(state === 'unfinished' ? 'upload.resume' : 'upload.start'),
            icon: CloudUpload,
            onPress: () => setUploading(project),
          },
          boardId !== null && {
            label: t('upload.openBoard'),
            icon: Presentation,
            onPress: () => navigation.navigate('Board', { boardId }),
          },
          { label: t('common:rename'), icon: TextCursorInput, onPress: rename },
          { label: t('common:delete'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {dialog}
      {uploading && account && (
        <UploadDialog project={uploading} account={account} onClose={() => setUploading(null)} />
      )}
    </>
  );
}
