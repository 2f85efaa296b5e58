import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/design-system';
import { FormPackage } from '@/features/billing';
import type { BookingForm } from '../bookingForm';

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
