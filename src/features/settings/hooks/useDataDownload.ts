import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readMyData } from '@/services/api/myData.api';
import { useServices } from '@/services/context';
import { shareFile } from '@/services/files';
import { useAccount } from '@/state/session';
import { showError } from '@/state/toast';

export function useDataDownload() {
  const { t } = useTranslation('accounts');
  const { database } = useServices();
  const { profile, emailVerified } = useAccount();
  return useMutation({
    async mutationFn() {
      const content = JSON.stringify(await readMyData(database, profile, emailVerified), null, 2);
      await shareFile({ title: t('settings.dataFile'), extension: 'json', content });
    },
    onError: showError,
  });
}
