import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { Text, type TextColor } from './text.tsx';
import { useIsWideLayout } from './theme.ts';

interface StatTileProps {
  label: string;
  value: string | number;
  color?: TextColor;
}

/** One figure with its label. Tiles in a `Row` share its width. */
export function StatTile({ label, value, color }: StatTileProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isWideLayout && styles.wideTile]}
    >
      <Text variant={isWideLayout ? 'title' : 'figure'} color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 0, padding: 12 },
  wideTile: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
});
