import { type ReactNode, useState } from 'react';
import { CONTROL_HEIGHT, FONT_FAMILY, RADIUS, useTheme } from '../../ui/theme.ts';
import type { DateInputProps } from './types.ts';

const PICKER_ICON_WIDTH = 34;

/**
 * The native input orders a date by the browser's locale, so `displayValue` covers its text except
 * during keyboard entry.
 */
export function BrowserDateInput({
  mode,
  label,
  value,
  displayValue,
  onChange,
  minDate,
  maxDate,
  isInvalid,
}: DateInputProps): ReactNode {
  const { colors, tones, scheme } = useTheme();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <div
      style={{ position: 'relative', color: colors.text, fontFamily: FONT_FAMILY, fontSize: 16 }}
    >
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: CONTROL_HEIGHT,
          padding: '0 12px',
          border: `1px solid ${isInvalid ? tones.danger.foreground : colors.controlBorder}`,
          borderRadius: RADIUS.control,
          background: colors.card,
          color: 'inherit',
          colorScheme: scheme,
          font: 'inherit',
        }}
      />
      {!isTyping && (
        <span
          aria-hidden
          style={{
            position: 'absolute',
            inset: `4px ${PICKER_ICON_WIDTH}px 4px 12px`,
            display: 'flex',
            alignItems: 'center',
            overflow: 'hidden',
            whiteSpace: 'nowrap',
            background: colors.card,
            pointerEvents: 'none',
          }}
        >
          {displayValue}
        </span>
      )}
    </div>
  );
}
