import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/useTheme';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field } from './Field';
import { PickerField } from './PickerField';

// The picker works in UTC, where every wall-clock time exists exactly once.
const timeZone = 'UTC';

const wallClockNow = () => Date.now() - new Date().getTimezoneOffset() * 60_000;

const MODES = {
  date: {
    icon: Calendar,
    read: (value: string) => new Date(value ? `${value}T12:00Z` : wallClockNow()),
    write: (date: Date) => date.toISOString().slice(0, 10),
    show: (date: Date) =>
      new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone }).format(date),
  },
  time: {
    icon: Clock,
    read: (value: string) => new Date(`2000-01-01T${value || '09:00'}Z`),
    write: (date: Date) => date.toISOString().slice(11, 16),
    // Android writes the hour after midnight as 24.
    show: (date: Date) =>
      new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone })
        .format(date)
        .replace(/^24/, '00'),
  },
};

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const { icon, read, write, show } = MODES[mode];
  const { colors } = useTheme();
  const isIos = Platform.OS === 'ios';
  const picking = {
    mode,
    value: read(value),
    timeZoneName: timeZone,
    onValueChange: (_event: unknown, date: Date) => onChange(write(date)),
  };

  // iOS draws a button with its own pop-over, which cannot be empty.
  if (isIos && value) {
    return (
      <Field {...field} hideLabel>
        {/* The library passes no label on to the button, so VoiceOver must read this one. */}
        <Text variant="label">{field.label}</Text>
        <DateTimePicker {...picking} accentColor={colors.primary} style={styles.picker} />
      </Field>
    );
  }
  return (
    <PickerField
      {...field}
      icon={icon}
      text={value && show(picking.value)}
      // As a component, Android's dialog goes back to `value` whenever the form is drawn again.
      onPress={() => (isIos ? onChange(write(picking.value)) : DateTimePickerAndroid.open(picking))}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
