import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  DateTimeField,
  Field,
  Segmented,
  SwitchRow,
  TextField,
  type DateTimeFieldProps,
  type FieldProps,
  type TextFieldProps,
} from '@/design-system';
import { describeFieldError } from '@/services/i18n';
import { MultiSelect, Select, type ChoicesProps } from './Select';
import type { SchemaForm } from './useSchemaForm';

interface Bound<Values extends FieldValues> {
  form: Pick<SchemaForm<Values>, 'submit'> & { control: SchemaForm<Values>['control'] };
  name: NoInfer<FieldPath<Values>>;
}

/** Splits a bound field's props into the form's side and the props of the control itself. */
function useBinding<Values extends FieldValues, Props>(props: Bound<Values> & Props) {
  const { form, name, ...own } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const error = describeFieldError(fieldState.error?.message);
  return { field, control: { ...own, error, value: field.value, onChange: field.onChange } };
}

export function FormText<Values extends FieldValues>(props: Bound<Values> & TextFieldProps) {
  const { field, control } = useBinding<Values, TextFieldProps>(props);
  const { onChange, value, ...input } = control;
  return (
    <TextField
      ref={field.ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={field.onBlur}
      onSubmitEditing={props.multiline ? undefined : props.form.submit}
      {...input}
    />
  );
}

/** With `noneLabel`, the first choice sets the field to null. */
export function FormSelect<Values extends FieldValues>(
  props: Bound<Values> & ChoicesProps & { noneLabel?: string },
) {
  const { noneLabel, ...bound } = props;
  const { control } = useBinding<Values, ChoicesProps>(bound);
  if (!noneLabel) return <Select {...control} />;
  return (
    <Select
      {...control}
      choices={[{ value: '', label: noneLabel }, ...control.choices]}
      value={control.value ?? ''}
      onChange={(value) => control.onChange(value || null)}
    />
  );
}

export function FormMultiSelect<Values extends FieldValues>(props: Bound<Values> & ChoicesProps) {
  return <MultiSelect {...useBinding<Values, ChoicesProps>(props).control} />;
}

export function FormSegmented<Values extends FieldValues>(props: Bound<Values> & ChoicesProps) {
  const { control } = useBinding<Values, ChoicesProps>(props);
  return (
    <Field {...control}>
      <Segmented {...control} />
    </Field>
  );
}

type DateTimeProps = FieldProps & Pick<DateTimeFieldProps, 'mode'>;

export function FormDateTime<Values extends FieldValues>(props: Bound<Values> & DateTimeProps) {
  const { control } = useBinding<Values, DateTimeProps>(props);
  return <DateTimeField {...control} onSubmit={props.form.submit} />;
}

export function FormSwitch<Values extends FieldValues>(props: Bound<Values> & FieldProps) {
  return <SwitchRow {...useBinding<Values, FieldProps>(props).control} />;
}
