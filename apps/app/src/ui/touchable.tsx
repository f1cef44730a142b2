import { type ReactNode, useState } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, useTheme } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The roles that Space activates on the web. react-native-web does so only for `button`. */
const SPACE_ACTIVATED_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything that can be tapped: a button role and visible press feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const handleKeyDown: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key === ' ' && !props.disabled) {
      event.preventDefault();
      onPress();
    }
  };
  const needsSpaceHandler = Platform.OS === 'web' && SPACE_ACTIVATED_ROLES.includes(role);
  return (
    <Pressable
      onKeyDown={needsSpaceHandler ? handleKeyDown : undefined}
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

/** A row of a list or a table, which is highlighted under a mouse pointer. */
export function TouchableRow({ style, ...props }: TouchableProps): ReactNode {
  const backgroundColor = useTheme().colors.cell;
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Touchable
      {...props}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[isHovered && { backgroundColor }, style]}
    />
  );
}
