import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system';
import { useOnline } from '@/state/connection';

export function OfflineBanner() {
  const { t } = useTranslation();
  return useOnline() ? null : <Banner icon={CloudOff} message={t('offline')} />;
}
