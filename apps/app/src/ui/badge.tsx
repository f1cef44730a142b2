import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, useTheme } from './theme.ts';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** A number of unread items. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const backgroundColor = useTheme().tones.danger.foreground;
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="label" color="onSolid" maxFontSizeMultiplier={1.3} style={styles.label}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  label: { fontSize: 12 },
  count: { minWidth: 20, paddingHorizontal: 5, borderRadius: RADIUS.pill, alignItems: 'center' },
});
