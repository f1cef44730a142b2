import type { ReactNode } from 'react';
import { CONTROL_HEIGHT, FONT_FAMILY, RADIUS, useTheme } from '../../ui/theme.ts';
import type { DateInputProps } from './types.ts';

export function BrowserDateInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  maxDate,
  isInvalid,
}: DateInputProps): ReactNode {
  const { colors, tones, scheme } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: CONTROL_HEIGHT,
        padding: '0 12px',
        border: `1px solid ${isInvalid ? tones.danger.foreground : colors.controlBorder}`,
        borderRadius: RADIUS.control,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILY,
        fontSize: 16,
      }}
    />
  );
}
