import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormSelect, FormText, type SchemaForm } from '@/components';
import { Field, Row, Stack, type Choice } from '@/design-system';
import { CURRENCIES } from '@/domain/billing/money';

export const CURRENCY_CHOICES: Choice[] = [...CURRENCIES].map(([code, { name }]) => ({
  value: code,
  label: code,
  description: name,
}));

interface FormAmountProps<Values extends FieldValues> {
  /** Its schema extends `amountFields`. */
  form: Pick<SchemaForm<Values>, 'submit' | 'control'>;
  label?: string;
  hint?: string;
  autoFocus?: boolean;
  fixedCurrency?: boolean;
}

export function FormAmount<Values extends FieldValues>(props: FormAmountProps<Values>) {
  const { form, label, hint, fixedCurrency, ...input } = props;
  const { t } = useTranslation('billing');
  const name = label ?? t('amount');
  return (
    <Field hideLabel label={name} hint={hint}>
      <Row gap="md" align="flex-start">
        <Stack grow>
          <FormText
            form={form}
            name={'amount' as FieldPath<Values>}
            label={name}
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
            {...input}
          />
        </Stack>
        <Stack style={styles.currency}>
          <FormSelect
            form={form}
            name={'currency' as FieldPath<Values>}
            label={t('currency')}
            choices={CURRENCY_CHOICES}
            disabled={fixedCurrency}
          />
        </Stack>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ currency: { minWidth: 104 } });
