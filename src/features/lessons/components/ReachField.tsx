import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/design-system';
import type { Reach } from '../hooks/useReach';

const REACHES = ['one', 'following'] as const;

export function ReachField({ reach }: { reach: Reach }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'reach' });
  if (!reach.inSeries) return null;
  return (
    <Field label={t('label')}>
      <Segmented
        label={t('label')}
        choices={REACHES.map((value) => ({ value, label: t(value) }))}
        value={reach.following ? 'following' : 'one'}
        onChange={(value) => reach.setFollowing(value === 'following')}
      />
    </Field>
  );
}
