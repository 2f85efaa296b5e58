import { useTranslation } from 'react-i18next';
import { FormDateTime, FormDialog, FormSelect, Loaded, useSchemaForm } from '@/components';
import { Banner, Row, Stack } from '@/design-system';
import { documentId } from '@/domain/fields';
import type { Lesson } from '@/domain/lessons/lesson';
import { holidaySchema, type Holiday } from '@/domain/lessons/series';
import { daysRange, shiftDate } from '@/domain/time';
import { useCancelLessons, useStudentChoices } from '@/features/lessons';
import { cancellable, type LessonScope } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { useServices } from '@/services/context';
import { useDateFormats } from '@/state/session';

const absenceSchema = holidaySchema.safeExtend({ studentId: documentId.nullable() });

/** One student's holiday leaves the lessons that they share with others. */
const missedBy = (studentId: string | null, lessons: Lesson[]) =>
  lessons.filter(({ studentIds }) => !studentId || studentIds.join() === studentId);

interface HolidayDialogProps {
  scope: LessonScope;
  firstDay: string;
  onClose: () => void;
}

export function HolidayDialog({ scope, firstDay, onClose }: HolidayDialogProps) {
  const { t } = useTranslation('calendar', { keyPrefix: 'holiday' });
  const { database } = useServices();
  const { timeZone } = useDateFormats();
  const students = useStudentChoices();
  const cancel = useCancelLessons(onClose);
  const during = ({ from, to }: Holiday) => cancellable(scope, daysRange(from, to, timeZone));

  const form = useSchemaForm(
    absenceSchema,
    { from: firstDay, to: shiftDate(firstDay, 6), studentId: null },
    async (absence) => {
      await cancel.mutateAsync(missedBy(absence.studentId, await database.list(during(absence))));
    },
  );
  const absence = absenceSchema.safeParse(form.watch()).data;
  const scheduled = useLessons(absence ? during(absence) : null);

  function effectOn(lessons: Lesson[]) {
    const teacher = [...new Set(lessons.map(({ teacherName }) => teacherName))].join(', ');
    return <Banner message={t('effect', { count: lessons.length, teacher })} />;
  }

  return (
    <FormDialog
      destructive
      form={form}
      title={t('title')}
      submitLabel={t('confirm')}
      onClose={onClose}
    >
      <Row align="flex-start">
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} grow>
            <FormDateTime form={form} name={end} mode="date" label={t(end)} />
          </Stack>
        ))}
      </Row>
      <FormSelect
        form={form}
        name="studentId"
        label={t('whose')}
        noneLabel={t('allStudents')}
        hint={absence?.studentId ? t('groupsStay') : undefined}
        choices={students}
      />
      {absence && (
        <Loaded query={scheduled}>{(found) => effectOn(missedBy(absence.studentId, found))}</Loaded>
      )}
    </FormDialog>
  );
}
