import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { defineStyles, FONT_FAMILY, type Theme, type Tone } from './theme.ts';

export type TextColor = Tone | 'default' | 'muted' | 'onSolid';

const variantStyles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  figure: { fontSize: 21, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14 },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function resolveTextColor({ colors, tones }: Theme, color: TextColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.mutedText;
    case 'onSolid':
      return colors.onSolid;
    default:
      return tones[color].foreground;
  }
}

/** A style for each colour: the browser build converts an inline style again on every render. */
const useColorStyles = defineStyles((theme) => {
  const colors = ['default', 'muted', 'onSolid', ...Object.keys(theme.tones)] as TextColor[];
  return Object.fromEntries(
    colors.map((color) => [
      color,
      { color: resolveTextColor(theme, color), fontFamily: FONT_FAMILY, flexShrink: 1 },
    ]),
  );
});

export function Text({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyle = useColorStyles()[color];
  return (
    <NativeText
      {...props}
      style={[colorStyle, variantStyles[variant], align && { textAlign: align }, style]}
    />
  );
}
