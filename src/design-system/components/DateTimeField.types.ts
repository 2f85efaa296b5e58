import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Wall-clock text in no zone: `2027-03-09` or `18:00`. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Enter was pressed in a browser's field. A phone's picker has no such key. */
  onSubmit?: () => void;
}
