import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_HEIGHT, defineStyles, FONT_FAMILY, RADIUS } from './theme.ts';

/** What every form control takes. `form.bindField(name)` supplies all but `label` and `hint`. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'error' | 'hint'> {
  children: ReactNode;
}

/** Puts a label above a control and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  return (
    <Stack gap={4}>
      <Text variant="label" color="neutral">
        {label}
      </Text>
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const useControlStyles = defineStyles(({ colors, tones }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: tones.danger.foreground },
  // Below 16 px, Safari zooms the page when a field gets focus.
  inputText: { fontFamily: FONT_FAMILY, fontSize: 16, color: colors.text },
}));
