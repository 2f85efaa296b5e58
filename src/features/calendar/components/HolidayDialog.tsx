import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateTime, FormDialog, FormSelect, Loaded, useSchemaForm } from '@/components';
import { Banner, Row, Stack, useCell } from '@/design-system';
import { documentId } from '@/domain/fields';
import { isAhead, type Lesson } from '@/domain/lessons/lesson';
import { holidaySchema, type Holiday } from '@/domain/lessons/series';
import { managesTeam } from '@/domain/organisation/staff';
import { daysRange, shiftDate } from '@/domain/time';
import { useCancelLessons, useStudentChoices } from '@/features/lessons';
import { cancellable, teacherOrTeam } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { useServices } from '@/services/context';
import { useDateFormats, useStaff } from '@/state/session';
import { TeacherFilter } from './TeacherFilter';

const absenceSchema = holidaySchema.safeExtend({ studentId: documentId.nullable() });

/**
 * A lesson that is already past stays, since it may have been taught and still be unbilled. So
 * does one that the absent student shares with others.
 */
const lostBy = (studentId: string | null, lessons: Lesson[]) =>
  lessons.filter(
    (lesson) =>
      isAhead(lesson, new Date()) && (!studentId || lesson.studentIds.join() === studentId),
  );

interface HolidayDialogProps {
  /** Whose calendar is in view. */
  teacherId: string | undefined;
  firstDay: string;
  onClose: () => void;
}

export function HolidayDialog({ teacherId, firstDay, onClose }: HolidayDialogProps) {
  const { t } = useTranslation('calendar', { keyPrefix: 'holiday' });
  const { database } = useServices();
  const { timeZone } = useDateFormats();
  const cell = useCell(150);
  const students = useStudentChoices();
  const cancel = useCancelLessons(onClose);
  const staff = useStaff();
  const [away, setAway] = useState<string | null>(
    (managesTeam(staff) && teacherId) || staff.member.id,
  );
  const scope = teacherOrTeam(staff, away);
  const during = ({ from, to }: Holiday) => cancellable(scope, daysRange(from, to, timeZone));

  const form = useSchemaForm(
    absenceSchema,
    { from: firstDay, to: shiftDate(firstDay, 6), studentId: null },
    async (absence) => {
      await cancel.mutateAsync(lostBy(absence.studentId, await database.list(during(absence))));
    },
  );
  const absence = absenceSchema.safeParse(form.watch()).data;
  const scheduled = useLessons(absence ? during(absence) : null);

  return (
    <FormDialog
      destructive
      form={form}
      title={t('title')}
      submitLabel={t('confirm')}
      onClose={onClose}
    >
      <Row wrap align="flex-start">
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} style={cell}>
            <FormDateTime form={form} name={end} mode="date" label={t(end)} />
          </Stack>
        ))}
      </Row>
      {managesTeam(staff) && <TeacherFilter teacherId={away} onChange={setAway} />}
      <FormSelect
        form={form}
        name="studentId"
        label={t('whose')}
        noneLabel={t('allStudents')}
        hint={absence?.studentId ? t('groupsStay') : undefined}
        choices={students}
      />
      {absence && (
        <Loaded query={scheduled}>
          {(found) => (
            <Banner message={t('effect', { count: lostBy(absence.studentId, found).length })} />
          )}
        </Loaded>
      )}
    </FormDialog>
  );
}
