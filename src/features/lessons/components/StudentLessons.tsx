import { useTranslation } from 'react-i18next';
import { allOf, Loaded, ShowMore, usePagedLists, usePagedRows, type Growing } from '@/components';
import { useNow, useToday } from '@/components/useNow';
import { Section, Stack } from '@/design-system';
import { isAhead, type Lesson } from '@/domain/lessons/lesson';
import { mayChange } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';
import {
  attendedBy,
  inState,
  lessonsBefore,
  lessonsFrom,
  withStudent,
} from '@/services/api/lessons.api';
import { useAccount } from '@/state/session';
import { LessonList } from './LessonRow';
import { NoLessons } from './NoLessons';

const AT_FIRST = 3;

/** A few lessons, so that the rest of the student's page stays within reach. */
function ShortList({ lessons, page }: { lessons: Lesson[]; page: Growing }) {
  const few = usePagedRows(lessons, AT_FIRST, Infinity);
  return (
    <>
      {lessons.length > 0 && <LessonList byTitle lessons={few.rows} />}
      <ShowMore page={few.showMore ? few : page} />
    </>
  );
}

export function StudentLessons({ student }: { student: Contact }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'list' });
  const { uid, staff } = useAccount();
  const [now, today] = [useNow(), useToday()];
  // Firestore cannot match both a viewer and a student, so a family's pages hold all its children.
  const scope = staff ? withStudent(staff, student.id) : attendedBy(uid);
  const later = usePagedLists([lessonsFrom(inState(scope, 'scheduled', 'live'), today.from)]);
  const earlier = usePagedLists([lessonsBefore(scope, today.to)]);

  const bookable = staff && !student.archived && mayChange(staff, student.teacherIds);
  const theirs = (lessons: Lesson[], ahead: boolean) =>
    lessons.filter((one) => one.studentIds.includes(student.id) && isAhead(one, now) === ahead);

  return (
    <Loaded query={allOf({ later, earlier })}>
      {(pages) => {
        const [coming, past] = [theirs(pages.later.rows, true), theirs(pages.earlier.rows, false)];
        return (
          <Stack gap="xl">
            <Section title={t('upcoming')}>
              {coming.length > 0 || pages.later.showMore ? (
                <ShortList lessons={coming} page={pages.later} />
              ) : (
                <NoLessons message={t('noneAhead')} offer={bookable && { studentId: student.id }} />
              )}
            </Section>
            {(past.length > 0 || pages.earlier.showMore) && (
              <Section title={t('past')}>
                <ShortList lessons={past} page={pages.earlier} />
              </Section>
            )}
          </Stack>
        );
      }}
    </Loaded>
  );
}
