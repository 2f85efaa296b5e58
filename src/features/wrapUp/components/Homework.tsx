import { useTranslation } from 'react-i18next';
import { ErrorBanner, ShowMore, usePagedRows } from '@/components';
import { Button, Section } from '@/design-system';
import { hasCode } from '@/domain/errors';
import { DAY_MS } from '@/domain/time';
import type { WrapUp } from '@/domain/wrapUp/wrapUp';
import { useHomework } from '../hooks/useWrapUps';
import { HomeworkList } from './HomeworkList';

const SHOWN_AT_FIRST = 3;
const DONE_SHOWN_MS = 7 * DAY_MS;

const isCurrent = ({ doneAt }: WrapUp) => !doneAt || Date.now() - doneAt.getTime() < DONE_SHOWN_MS;

/** Homework still to do, and what was done this week. Draws nothing when there is none. */
export function Homework({ studentId }: { studentId?: string }) {
  const { t } = useTranslation(['wrapUp', 'common']);
  const { data = [], error, refetch } = useHomework(studentId);
  const current = data.filter(isCurrent);
  const page = usePagedRows(current, SHOWN_AT_FIRST, Infinity);
  // The screen already says when it is offline.
  const failure = hasCode(error, 'offline') ? null : error;
  if (current.length === 0 && !failure) return null;
  return (
    <Section title={t('homework.title')}>
      <ErrorBanner error={failure}>
        <Button variant="quietDanger" label={t('common:retry')} onPress={() => refetch()} />
      </ErrorBanner>
      {current.length > 0 && <HomeworkList wrapUps={page.rows} />}
      <ShowMore page={page} />
    </Section>
  );
}
