import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system';
import { useDateFormats } from '@/state/session';
import { useClashes, type Plan } from '../hooks/useClashes';
import { useLessonLabels } from '../hooks/useLessonLabels';

/** Only a warning, since some tutors do overlap lessons on purpose. */
export function ClashWarning({ plan }: { plan: Plan }) {
  const { t } = useTranslation('lessons');
  const formats = useDateFormats();
  const clashes = useClashes(plan);
  const labelOf = useLessonLabels(clashes.slice(0, 1));
  const [first] = clashes;
  if (!first) return null;
  const [what, when] = [labelOf(first).name, formats.dayAndTime(first.startAt)];
  return <Banner message={t('form.clash', { count: clashes.length, what, when })} />;
}
