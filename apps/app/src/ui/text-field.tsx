import Search from 'lucide-react-native/icons/search';
import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';
import { useFormatters } from '../i18n/format.ts';
import { FieldFrame, type FieldProps, useControlStyles } from './field.tsx';
import { Icon } from './icon.tsx';
import { TOUCH_TARGET, useTheme } from './theme.ts';

type InputProps = Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'>;

export interface TextFieldProps extends FieldProps<string>, InputProps {
  /** An icon button inside the field's right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={styles.container}>
        <TextInput
          {...props}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={colors.mutedText}
          style={[
            controlStyles.box,
            controlStyles.inputText,
            Boolean(error) && controlStyles.invalidBox,
            Boolean(trailing) && styles.withTrailing,
            props.multiline && styles.multiline,
            style,
          ]}
        />
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </FieldFrame>
  );
}

/** Accepts a decimal comma or point. Empty text is null, and other text is NaN, which fails validation. */
export function parseDecimal(text: string): number | null {
  const normalized = text.replace(/\s/g, '').replace(',', '.');
  return normalized === '' ? null : Number(normalized);
}

/** Connects a text input to a number. */
export function useDecimalText(
  value: number | null,
  onChange: (value: number | null) => void,
): [string, (text: string) => void] {
  const { formatNumber } = useFormatters();
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatNumber(value);
  // Typed text such as "1," stays as long as it still means `value`.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : formattedValue;

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseDecimal(newText));
  }

  return [text, changeText];
}

export function NumberField({
  value,
  onChange,
  ...props
}: FieldProps<number | null> & InputProps): ReactNode {
  const [text, changeText] = useDecimalText(value, onChange);
  return <TextField inputMode="decimal" {...props} value={text} onChange={changeText} />;
}

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'onChange' | 'onSubmitEditing'
> {
  ref?: Ref<TextInputInstance>;
}

export function SearchField({ label, value, onChange, ...props }: SearchFieldProps): ReactNode {
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[controlStyles.box, controlStyles.inputText, styles.search]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="muted" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: { minHeight: 104, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  withTrailing: { paddingRight: TOUCH_TARGET + 4 },
  trailing: { position: 'absolute', right: 2 },
  search: { minHeight: TOUCH_TARGET, paddingLeft: 40 },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
