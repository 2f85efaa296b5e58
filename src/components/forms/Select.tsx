import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField, type Choice, type FieldProps } from '@/design-system';
import { ChoiceDialog } from './ChoiceDialog';

export interface ChoicesProps<Value extends string = string> extends FieldProps {
  choices: readonly Choice<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

interface ChoiceFieldProps<Value extends string> extends ChoicesProps<Value> {
  chosen: readonly (Value | null)[];
  multiple?: boolean;
  onPick: (value: Value) => void;
}

function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>) {
  const { choices, chosen, multiple, onPick, ...field } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const anchor = useRef<View>(null);
  const labels = choices.filter(({ value }) => chosen.includes(value)).map(({ label }) => label);
  return (
    <View ref={anchor}>
      <PickerField
        placeholder={t('choose')}
        {...field}
        icon={ChevronDown}
        text={labels.join(', ')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          {...{ choices, chosen, multiple, anchor }}
          title={field.label}
          onClose={() => setOpen(false)}
          onPick={(value) => {
            if (!multiple) setOpen(false);
            onPick(value);
          }}
        />
      )}
    </View>
  );
}

type Controlled<Value, Changed = Value> = { value: Value; onChange: (value: Changed) => void };

export function Select<Value extends string>(
  props: ChoicesProps<Value> & Controlled<Value | null, Value>,
) {
  const { value, onChange, ...field } = props;
  return <ChoiceField {...field} chosen={[value]} onPick={onChange} />;
}

export function MultiSelect<Value extends string>(
  props: ChoicesProps<Value> & Controlled<Value[]>,
) {
  const { value: values, onChange, ...field } = props;
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((kept) => kept !== value) : [...values, value]);
  return <ChoiceField {...field} multiple chosen={values} onPick={toggle} />;
}
