import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorBanner } from '@/components';
import { useJob } from '@/components/useJob';
import { Avatar, Button, ListRow, ProgressBar, Stack, Text } from '@/design-system';
import { uploadedBoardIdOf, type Project } from '@/domain/library/project';
import { useServices } from '@/services/context';
import { uploadProject } from '@/services/projects/uploadProject';
import type { Account } from '@/state/session';
import { showToast } from '@/state/toast';

interface UploadDialogProps {
  /** As it was when the dialog opened. */
  project: Project;
  account: Account;
  onClose: () => void;
}

export function UploadDialog({ project, account: { uid, staff }, onClose }: UploadDialogProps) {
  const { t } = useTranslation(['library', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const { name, id: projectId } = project;

  const { start, input, error, progress } = useJob(async (asCopy: boolean, job) => {
    const practiceId = staff?.practice.id ?? null;
    const boardId = await uploadProject(services, { projectId, uid, practiceId, asCopy }, job);
    onClose();
    showToast(t('upload.done', { name }), {
      label: t('open'),
      onPress: () => navigation.navigate('Board', { boardId }),
    });
  });

  const mustAsk = uploadedBoardIdOf(project, uid) !== null;
  useEffect(() => {
    if (!mustAsk) start(false);
  }, [mustAsk, start]);

  const question = (
    <Stack gap="none">
      <Text color="muted">{t('upload.again')}</Text>
      <ListRow
        title={t('upload.update')}
        subtitle={t('upload.updateHint')}
        leading={<Avatar icon={RefreshCw} />}
        onPress={() => start(false)}
      />
      <ListRow
        title={t('upload.copy')}
        subtitle={t('upload.copyHint')}
        leading={<Avatar icon={Copy} />}
        onPress={() => start(true)}
      />
    </Stack>
  );

  const sending = (
    <>
      <ProgressBar label={t('upload.progress')} fraction={progress} />
      <Text color="muted">{t('upload.progressHint')}</Text>
      <ErrorBanner error={error} />
      {error ? (
        <Button label={t('common:retry')} onPress={() => start(input ?? false)} />
      ) : (
        <Button variant="secondary" label={t('upload.stop')} onPress={onClose} />
      )}
    </>
  );

  return (
    <Dialog title={t('upload.title', { name })} onClose={onClose}>
      {mustAsk && input === undefined ? question : sending}
    </Dialog>
  );
}
