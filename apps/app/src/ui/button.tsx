import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { resolveTextColor, Text } from './text.tsx';
import { CONTROL_HEIGHT, RADIUS, type Theme, type Tone, TOUCH_TARGET, useTheme } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

type ButtonVariant = 'solid' | 'soft' | 'card' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  flex?: number;
}

function getBackgroundColor({ tones, colors }: Theme, variant: ButtonVariant, tone: Tone): string {
  const { foreground, background } = tones[tone];
  return { solid: foreground, soft: background, card: colors.card, plain: 'transparent' }[variant];
}

export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  isBusy = false,
  flex,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const color = variant === 'solid' ? 'onSolid' : tone;
  const backgroundColor = getBackgroundColor(theme, variant, tone);
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor, flex }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={resolveTextColor(theme, color)} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isBusy' | 'flex'> {
  icon: IconComponent;
}

/** A square button whose `label` is for screen readers only. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  tone = 'neutral',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const backgroundColor = getBackgroundColor(useTheme(), variant, tone);
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconButton, { backgroundColor }, style]}
    >
      <Icon icon={icon} color={variant === 'solid' ? 'onSolid' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
