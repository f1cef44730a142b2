import { type ReactNode, useState } from 'react';
import { FieldFrame, type FieldProps } from './field.tsx';
import { type Option, OptionSheet } from './option-sheet.tsx';
import { PickerButton } from './picker-button.tsx';

interface SelectProps<Value> extends Omit<FieldProps<Value>, 'value'> {
  value: Value | null | undefined;
  options: readonly Option<Value>[];
}

function Select<Value extends string | number>({
  label,
  value,
  onChange,
  options,
  error,
  shape,
}: SelectProps<Value> & { shape: 'field' | 'pill' }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selected?.label ?? ''}
        shape={shape}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selected ? [selected.value] : []}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A compact select for headers and filter rows. */
export function SelectPill<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  return <Select {...props} shape="pill" />;
}

export function SelectField<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  return (
    <FieldFrame label={props.label} error={props.error} hint={props.hint}>
      <Select {...props} shape="field" />
    </FieldFrame>
  );
}

interface MultiSelectProps<Value> extends FieldProps<Value[]> {
  options: readonly Option<Value>[];
}

export function MultiSelectField<Value extends string | number>({
  label,
  value: values,
  onChange,
  options,
  error,
  hint,
}: MultiSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        text={selectedLabels.join(', ')}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={label}
          options={options}
          selectedValues={values}
          onSelect={toggleValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
