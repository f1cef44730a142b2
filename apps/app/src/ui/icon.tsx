import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveTextColor, type TextColor } from './text.tsx';
import { type Tone, useTheme } from './theme.ts';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: TextColor;
  size?: number;
}

/** A decorative icon. Its meaning must also be in a label or a text beside it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'default',
  size = 20,
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={resolveTextColor(theme, color)} size={size} strokeWidth={1.9} />
    </View>
  );
});

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, to lead a list row or an empty state. */
export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
