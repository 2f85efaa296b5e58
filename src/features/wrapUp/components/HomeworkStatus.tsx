import { useTranslation } from 'react-i18next';
import { useToday } from '@/components/useNow';
import { Badge } from '@/design-system';
import { dayStart } from '@/domain/time';
import type { WrapUp } from '@/domain/wrapUp/wrapUp';
import { useDateFormats } from '@/state/session';

export function HomeworkStatus({ wrapUp, done }: { wrapUp: WrapUp; done: boolean }) {
  const { doneAt, dueDate } = wrapUp;
  const { t } = useTranslation('wrapUp', { keyPrefix: 'homework' });
  const formats = useDateFormats();
  const today = useToday().date;
  if (done) {
    const label = doneAt ? t('done', { when: formats.dayAndTime(doneAt) }) : t('waiting');
    return <Badge tone="positive" label={label} />;
  }
  if (!dueDate) return <Badge label={t('open')} />;
  if (dueDate === today) return <Badge tone="live" label={t('dueToday')} />;
  const day = formats.day(dayStart(dueDate, formats.timeZone));
  const late = dueDate < today;
  return (
    <Badge tone={late ? 'danger' : 'attention'} label={t(late ? 'overdue' : 'due', { day })} />
  );
}
