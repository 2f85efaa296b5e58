import {
  useFormState,
  useWatch,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormSelect, FormText, type SchemaForm } from '@/components';
import { Field, Row, Stack, type Choice } from '@/design-system';
import { CURRENCIES } from '@/domain/billing/money';
import { describeFieldError } from '@/services/i18n';

const CURRENCY_CHOICES: Choice[] = [...CURRENCIES].map(([code, { name }]) => ({
  value: code,
  label: code,
  description: name,
}));

/** The list is long, so the chosen currency leads it. */
export const currencyChoices = (chosen: string): Choice[] => [
  ...CURRENCY_CHOICES.filter(({ value }) => value === chosen),
  ...CURRENCY_CHOICES.filter(({ value }) => value !== chosen),
];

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
  const amount = 'amount' as FieldPath<Values>;
  const currency = 'currency' as FieldPath<Values>;
  const chosen = useWatch({ control: form.control, name: currency });
  const { errors } = useFormState({ control: form.control, name: amount });
  const error = describeFieldError((errors.amount as FieldError | undefined)?.message);
  return (
    <Field hideLabel label={name} hint={hint} error={error}>
      <Row gap="md" align="flex-start">
        <Stack grow>
          <FormText
            form={form}
            name={amount}
            hideError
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
            name={currency}
            label={t('currency')}
            choices={currencyChoices(chosen)}
            disabled={fixedCurrency}
          />
        </Stack>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ currency: { minWidth: 104 } });
