import { type GradeValue, listGradeValues } from '@sis/rules/grades';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useProfile } from '../../../shell/profile-context.ts';
import { type FieldProps, useControlStyles } from '../../../ui/field.tsx';
import { Row } from '../../../ui/layout.tsx';
import { useDecimalText } from '../../../ui/text-field.tsx';
import { TOUCH_TARGET } from '../../../ui/theme.ts';
import { ValueButton } from './value-button.tsx';

const WHOLE_VALUES = ['1', '2', '3', '4', '5'] as const;

/** Five buttons. Pressing one repeatedly cycles through its value, its minus mark if allowed, and none. */
export function ValuePicker({ label, value, onChange }: FieldProps<GradeValue | null>): ReactNode {
  const allowedValues = listGradeValues(useProfile().school.allowsMinusMarks);
  return (
    <Row gap={0} role="radiogroup" aria-label={label}>
      {WHOLE_VALUES.map((wholeValue) => {
        const cycle = allowedValues.filter((allowed) => allowed.startsWith(wholeValue));
        const nextValue = cycle[cycle.findIndex((allowed) => allowed === value) + 1] ?? null;
        const isSelected = value !== null && value.startsWith(wholeValue);
        return (
          <ValueButton
            key={wholeValue}
            text={isSelected ? value : wholeValue}
            isSelected={isSelected}
            onPress={() => onChange(nextValue)}
          />
        );
      })}
    </Row>
  );
}

export type InputHandle = ComponentRef<typeof TextInput>;

interface PointsInputProps extends FieldProps<number | null> {
  ref: Ref<InputHandle>;
  onSubmit: () => void;
}

/** A compact number field whose visible label is the name in its row. */
export function PointsInput({
  ref,
  label,
  value,
  error,
  onChange,
  onSubmit,
}: PointsInputProps): ReactNode {
  const controlStyles = useControlStyles();
  const [text, changeText] = useDecimalText(value, onChange);
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      inputMode="decimal"
      enterKeyHint="next"
      submitBehavior="submit"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
      style={[
        controlStyles.box,
        controlStyles.inputText,
        Boolean(error) && controlStyles.invalidBox,
        styles.input,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: 72, minHeight: TOUCH_TARGET, paddingHorizontal: 4, textAlign: 'center' },
});
