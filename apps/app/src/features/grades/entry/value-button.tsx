import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from '../../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../../ui/touchable.tsx';

interface ValueButtonProps extends TouchableProps {
  text: string;
  isSelected: boolean;
}

/** Its padding is the gap to the next button, so that five fit a phone's row at a full touch target. */
export function ValueButton({
  text,
  isSelected,
  role = 'radio',
  style,
  ...props
}: ValueButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.target, style]}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <Text variant="strong" color={isSelected ? 'onSolid' : 'muted'} maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  target: { minWidth: TOUCH_TARGET, padding: 2 },
  face: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cell,
  },
  selected: { backgroundColor: tones.primary.foreground },
}));
