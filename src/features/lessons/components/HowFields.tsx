import { useTranslation } from 'react-i18next';
import { FormSelect, FormSwitch } from '@/components';
import { useStudents } from '@/components/useStudents';
import { Field, Segmented } from '@/design-system';
import { FormPackage } from '@/features/billing';
import { useTemplates } from '@/features/templates';
import { fitsNotebook, type BookingForm } from '../bookingForm';

const PLACES = ['withCall', 'inPerson'] as const;

export function HowFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation('lessons');
  const [kind, withCall] = form.watch(['kind', 'withCall']);
  return (
    <>
      <Field label={t('form.where')}>
        <Segmented
          label={t('form.where')}
          choices={PLACES.map((value) => ({ value, label: t(value) }))}
          value={withCall ? 'withCall' : 'inPerson'}
          onChange={(place) =>
            form.setValue('withCall', place === 'withCall', { shouldDirty: true })
          }
        />
      </Field>
      {kind === 'lesson' && (
        <FormPackage
          form={form}
          name="packageId"
          label={t('form.rate')}
          noneLabel={t('form.ownRate')}
        />
      )}
    </>
  );
}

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
