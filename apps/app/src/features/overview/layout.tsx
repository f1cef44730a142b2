import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Stack } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';

const SIDE_COLUMN_MIN_WINDOW_WIDTH = 1240;

/** Four figures in a row, or two by two on a phone. */
export function FigureTiles({ tiles }: { tiles: { label: string; value: string }[] }): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Row wrap gap={12} align="stretch">
      {tiles.map(({ label, value }) => (
        <Row key={label} style={[styles.tile, { flexBasis: isWideLayout ? '20%' : '40%' }]}>
          <StatTile label={label} value={value} />
        </Row>
      ))}
    </Row>
  );
}

/** Puts `side` beside `children` where there is room for both, and otherwise stacks them. */
export function SideColumnLayout({
  side,
  children,
  isSideFirst = false,
}: {
  side: ReactNode;
  children: ReactNode;
  isSideFirst?: boolean;
}): ReactNode {
  if (useWindowDimensions().width < SIDE_COLUMN_MIN_WINDOW_WIDTH) {
    return (
      <Stack>
        {isSideFirst && side}
        {children}
        {!isSideFirst && side}
      </Stack>
    );
  }
  return (
    <Row gap={12} align="flex-start">
      <Stack flex={1}>{children}</Stack>
      <Stack style={styles.side}>{side}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  side: { width: 320 },
});
