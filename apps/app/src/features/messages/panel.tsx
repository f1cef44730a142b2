import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';

/** A card that fills the remaining height, for content that scrolls by itself. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.panel}>{children}</Card>;
}

const styles = StyleSheet.create({ panel: { flex: 1, padding: 0, gap: 0, marginBottom: 12 } });
