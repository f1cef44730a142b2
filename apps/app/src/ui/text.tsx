import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { FONT_FAMILY, type Theme, type Tone, useTheme } from './theme.ts';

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

const styles = StyleSheet.create({ text: { fontFamily: FONT_FAMILY, flexShrink: 1 } });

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

export function Text({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const colorStyle = { color: resolveTextColor(theme, color), textAlign: align };
  return <NativeText {...props} style={[styles.text, variantStyles[variant], colorStyle, style]} />;
}
