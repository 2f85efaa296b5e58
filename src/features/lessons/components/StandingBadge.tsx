import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '@/design-system';
import type { Standing } from '@/domain/lessons/lesson';

const TONES: Record<Standing, Tone> = {
  scheduled: 'positive',
  live: 'live',
  missed: 'attention',
  completed: 'neutral',
  cancelled: 'danger',
};

export function StandingBadge({ standing }: { standing: Standing }) {
  const { t } = useTranslation('lessons');
  return <Badge tone={TONES[standing]} label={t(`standing.${standing}`)} />;
}
