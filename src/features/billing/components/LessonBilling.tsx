import { useTranslation } from 'react-i18next';
import { allOf, Loaded } from '@/components';
import { ListCard, Section } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { recordsOfLesson } from '@/services/api/billing.api';
import { useLiveLists } from '@/services/api/hooks';
import { useRecordScopes } from '../hooks/useRecordScopes';
import { CancellationFees } from './CancellationFees';
import { RecordRow } from './RecordRow';

function LessonRecords({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('billing');
  const scopes = useRecordScopes();
  const records = useLiveLists(
    (scopes.data ?? [])
      .filter(({ practiceId }) => practiceId === lesson.practiceId)
      .map((scope) => recordsOfLesson(scope, lesson.id)),
  );
  return (
    <Loaded query={allOf({ scopes, records })}>
      {(loaded) =>
        loaded.records.length > 0 && (
          <Section title={t('lesson.records')}>
            <ListCard>
              {loaded.records.map((record) => (
                <RecordRow key={record.id} record={record} />
              ))}
            </ListCard>
          </Section>
        )
      }
    </Loaded>
  );
}

/** What a lesson cost: its records once it is completed, or any fee for cancelling it late. */
export function LessonBilling({ lesson }: { lesson: Lesson }) {
  if (lesson.state === 'completed') return <LessonRecords lesson={lesson} />;
  const mayHaveFees = lesson.state === 'cancelled' && lesson.kind === 'lesson';
  return mayHaveFees ? <CancellationFees lesson={lesson} /> : null;
}
