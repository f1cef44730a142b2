import { type ClockTime, isIsoDate, type IsoDate } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../i18n/format.ts';
import { usePlatform } from '../platform/platform.ts';
import { FieldFrame, type FieldProps } from './field.tsx';

interface DateFieldProps extends FieldProps<IsoDate> {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

/** In a browser, `onChange` also reports an empty or half-typed date; check it with `isIsoDate`. */
export function DateField({ error, hint, ...props }: DateFieldProps): ReactNode {
  const { DateInput } = usePlatform();
  const { formatDate } = useFormatters();
  const displayValue = isIsoDate(props.value) ? formatDate(props.value) : '';
  return (
    <FieldFrame label={props.label} error={error} hint={hint}>
      <DateInput {...props} mode="date" displayValue={displayValue} isInvalid={Boolean(error)} />
    </FieldFrame>
  );
}

export function TimeField({ error, hint, ...props }: FieldProps<ClockTime>): ReactNode {
  const { DateInput } = usePlatform();
  return (
    <FieldFrame label={props.label} error={error} hint={hint}>
      <DateInput
        {...props}
        mode="time"
        displayValue={formatTime(props.value)}
        isInvalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
