import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { useControlStyles } from './field.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface PickerButtonProps {
  label: string;
  /** The current choice; empty when there is none. */
  text: string;
  onPress: () => void;
  shape?: 'field' | 'pill';
  icon?: IconComponent;
  isInvalid?: boolean;
}

/** Shows a current choice and opens its picker. Its accessible name is "label: text". */
export function PickerButton({
  label,
  text,
  onPress,
  shape = 'field',
  icon = ChevronDown,
  isInvalid,
}: PickerButtonProps): ReactNode {
  const t = useCommonTexts();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const isPill = shape === 'pill';
  const placeholder = isPill ? label : t('choose');
  return (
    <Touchable
      aria-label={isPill && !text ? label : `${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[
        controlStyles.box,
        styles.button,
        isPill && styles.pill,
        isInvalid && controlStyles.invalidBox,
      ]}
    >
      <Text
        variant={isPill ? 'strong' : 'body'}
        color={text ? 'default' : 'muted'}
        numberOfLines={1}
        style={isPill && styles.pillText}
      >
        {text || placeholder}
      </Text>
      <Icon icon={icon} color="neutral" size={16} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  pillText: { fontSize: 14 },
  pill: {
    flexShrink: 1,
    gap: 4,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
  },
}));
