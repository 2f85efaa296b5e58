import { useTranslation } from 'react-i18next';
import { FormSelect, FormSwitch } from '@/components';
import { useStudents } from '@/components/useStudents';
import { useTemplates } from '@/features/templates';
import { fitsNotebook, type BookingForm } from '../bookingForm';

/** Chosen once, when the lesson's board is made. */
export function BoardFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'form' });
  const draft = form.watch();
  const student = useStudents(draft.studentIds).get(draft.studentIds[0] ?? '');
  const templates = useTemplates().data ?? [];
  return (
    <>
      <FormSelect
        form={form}
        name="templateId"
        label={t('template')}
        noneLabel={t('noTemplate')}
        choices={templates.map(({ id, title }) => ({ value: id, label: title }))}
      />
      {student && fitsNotebook(draft) && (
        <FormSwitch
          form={form}
          name="inNotebook"
          label={t('notebook', { name: student.name })}
          hint={t('notebookHint')}
        />
      )}
    </>
  );
}
