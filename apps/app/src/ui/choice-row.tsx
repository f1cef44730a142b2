import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_HEIGHT, defineStyles, RADIUS, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** The same in both themes, as in the system's switches. */
const SWITCH_THUMB_COLOR = '#FFFFFF';

interface ChoiceRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function ChoiceLabel({ label, hint }: Pick<ChoiceRowProps, 'label' | 'hint'>): ReactNode {
  return (
    <Stack flex={1} gap={0}>
      <Text>{label}</Text>
      {Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function ChoiceMark({
  isChecked,
  isRound,
}: {
  isChecked: boolean;
  isRound?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isRound && styles.roundMark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} color="onSolid" size={16} />}
    </View>
  );
}

/** A checkbox, or a radio button with `role="radio"`. */
export function ChoiceRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  role = 'checkbox',
}: ChoiceRowProps & { role?: 'checkbox' | 'radio' }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ChoiceMark isChecked={value} isRound={role === 'radio'} />
      <ChoiceLabel label={label} hint={hint} />
    </Touchable>
  );
}

export function SwitchRow({ label, hint, value, onChange, disabled }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  // react-native-web has a separate property for the thumb of a switch that is on.
  const thumbColors = { thumbColor: SWITCH_THUMB_COLOR, activeThumbColor: SWITCH_THUMB_COLOR };
  return (
    <View style={styles.row}>
      {/* The switch alone is smaller than a touch target. Assistive technology uses only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.switchLabel}
      >
        <ChoiceLabel label={label} hint={hint} />
      </Pressable>
      <Switch
        {...thumbColors}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: tones.primary.foreground, false: colors.controlBorder }}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 4,
  },
  switchLabel: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  mark: {
    width: 22,
    height: 22,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundMark: { borderRadius: RADIUS.pill },
  checkedMark: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.foreground },
}));
