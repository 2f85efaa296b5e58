import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field } from './Field';
import { PickerField } from './PickerField';

// The picker works in UTC, where every wall-clock time exists exactly once.
const MODES = {
  date: {
    icon: Calendar,
    read: (value: string) => new Date(value ? `${value}T12:00Z` : Date.now()),
    write: (date: Date) => date.toISOString().slice(0, 10),
    display: { dateStyle: 'medium', timeZone: 'UTC' },
  },
  time: {
    icon: Clock,
    read: (value: string) => new Date(`2000-01-01T${value || '09:00'}Z`),
    write: (date: Date) => date.toISOString().slice(11, 16),
    display: { timeStyle: 'short', timeZone: 'UTC' },
  },
} as const;

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const [open, setOpen] = useState(false);
  const { icon, read, write, display } = MODES[mode];
  const isIos = Platform.OS === 'ios';
  const picker = (
    <DateTimePicker
      accessibilityLabel={field.label}
      mode={mode}
      value={read(value)}
      timeZoneName="UTC"
      onValueChange={(_event, date) => {
        setOpen(false);
        onChange(write(date));
      }}
      onDismiss={() => setOpen(false)}
      style={styles.picker}
    />
  );

  // iOS draws a button with its own pop-over, which cannot be empty; Android opens a dialog.
  if (isIos && value) return <Field {...field}>{picker}</Field>;
  return (
    <>
      <PickerField
        {...field}
        icon={icon}
        text={value && new Intl.DateTimeFormat(undefined, display).format(read(value))}
        onPress={() => (isIos ? onChange(write(read(value))) : setOpen(true))}
      />
      {open && picker}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
