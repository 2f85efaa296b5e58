import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Growing } from './page';

export function ShowMore({ page: { showMore, loadingMore } }: { page: Growing }) {
  const { t } = useTranslation();
  if (!showMore) return null;
  return <Button variant="quiet" label={t('showMore')} busy={loadingMore} onPress={showMore} />;
}
