import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { Page } from '../hooks/useLiveLists';

export function ShowMore({ page: { showMore, loadingMore } }: { page: Page<unknown> }) {
  const { t } = useTranslation();
  if (!showMore) return null;
  return <Button variant="quiet" label={t('showMore')} busy={loadingMore} onPress={showMore} />;
}
