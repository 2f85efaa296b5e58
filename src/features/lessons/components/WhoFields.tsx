import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMultiSelect, FormSelect, FormText } from '@/components';
import { Button, Field, Row, Segmented, Stack } from '@/design-system';
import { lessonKind, type Lesson } from '@/domain/lessons/lesson';
import { mayChange } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import type { BookingForm } from '../bookingForm';
import { useStudentChoices, useTeacherChoices } from '../hooks/useChoices';
import { QuickStudentDialog } from './QuickStudentDialog';

export function WhoFields({ form, fixedStudent }: { form: BookingForm; fixedStudent?: boolean }) {
  const { t } = useTranslation('lessons');
  const staff = useStaff();
  const [adding, setAdding] = useState(false);
  const [kind, studentIds] = form.watch(['kind', 'studentIds']);
  const students = useStudentChoices(studentIds);
  const teachers = useTeacherChoices().filter(({ value }) => mayChange(staff, [value]));

  function chooseKind(chosen: Lesson['kind']) {
    if (form.getValues('title') === t(`kind.${kind}`)) form.setValue('title', t(`kind.${chosen}`));
    form.setValue('kind', chosen, { shouldDirty: true });
  }

  const enrol = (id: string) =>
    form.setValue('studentIds', [...studentIds, id], { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Field label={t('form.type')}>
        <Segmented
          label={t('form.type')}
          choices={lessonKind.options.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={chooseKind}
        />
      </Field>
      <Stack gap="none">
        <FormMultiSelect
          form={form}
          name="studentIds"
          label={t('form.students')}
          hint={fixedStudent ? t('form.fixedStudent') : undefined}
          choices={students}
          disabled={fixedStudent}
        />
        {!fixedStudent && (
          <Row>
            <Button
              variant="quiet"
              icon={Plus}
              label={t('form.addStudent')}
              onPress={() => setAdding(true)}
            />
          </Row>
        )}
      </Stack>
      <FormText form={form} name="title" label={t('form.title')} selectTextOnFocus />
      <FormSelect form={form} name="teacherId" label={t('teacher')} choices={teachers} />
      {adding && <QuickStudentDialog onAdded={enrol} onClose={() => setAdding(false)} />}
    </>
  );
}
