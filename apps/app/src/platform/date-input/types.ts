import type { IsoDate } from '@sis/rules/dates';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; empty when nothing is chosen. */
  value: string;
  /** `value` in the interface language. */
  displayValue: string;
  onChange: (value: string) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  isInvalid: boolean;
}
