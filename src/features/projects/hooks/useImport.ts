import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { pickFile } from '@/services/files';
import { importProject } from '@/services/projects/importProject';
import { showToast } from '@/state/toast';

export function useImport() {
  const { t } = useTranslation('library');
  const services = useServices();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      const file = await pickFile();
      if (!file) return;
      const { id, name } = await importProject(services, file);
      showToast(t('projects.imported', { name }), {
        label: t('open'),
        onPress: () => navigation.navigate('Project', { projectId: id }),
      });
    },
  });
}
