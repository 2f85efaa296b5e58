import { useTranslation } from 'react-i18next';
import { Select } from '@/components';
import { Field, Row, Segmented, Stack, useCell } from '@/design-system';
import { basisSchema } from '@/domain/billing/ratePackage';
import type { Assumptions } from '@/domain/importing/readRow';
import { currencyChoices } from '@/features/billing';

interface AssumptionFieldsProps {
  assumed: Assumptions;
  onChange: (assumed: Assumptions) => void;
}

export function AssumptionFields({ assumed, onChange }: AssumptionFieldsProps) {
  const { t } = useTranslation(['importing', 'billing']);
  const cell = useCell(260);
  return (
    <Row wrap gap="lg" align="flex-start">
      <Stack style={cell}>
        <Select
          label={t('assumed.currency')}
          choices={currencyChoices(assumed.currency)}
          value={assumed.currency}
          onChange={(currency) => onChange({ ...assumed, currency })}
        />
      </Stack>
      <Stack style={cell}>
        <Field label={t('assumed.basis')}>
          <Segmented
            label={t('assumed.basis')}
            choices={basisSchema.options.map((value) => ({
              value,
              label: t(`billing:packages.${value}`),
            }))}
            value={assumed.basis}
            onChange={(basis) => onChange({ ...assumed, basis })}
          />
        </Field>
      </Stack>
    </Row>
  );
}
