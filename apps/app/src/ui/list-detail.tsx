import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, Stack } from './layout.tsx';
import { useIsWideLayout } from './theme.ts';

interface ListDetailProps {
  filters?: ReactNode;
  list: ReactNode;
  detail: ReactNode;
  /** A change remounts `detail` and scrolls it to its top. */
  selectedId: string | undefined;
}

/**
 * A list, with the selected item beside it in the wide layout. There both panes scroll by
 * themselves, so the screen sets `isScrollable={false}`.
 */
export function ListDetail({ filters, list, detail, selectedId }: ListDetailProps): ReactNode {
  if (!useIsWideLayout()) {
    return (
      <>
        {filters}
        {list}
      </>
    );
  }
  return (
    <Row flex={1} align="stretch" gap={20}>
      <Stack flex={2} style={styles.listPane}>
        {filters}
        <ScrollView contentContainerStyle={styles.paneContent}>{list}</ScrollView>
      </Stack>
      <Stack flex={3}>
        <ScrollView key={selectedId} contentContainerStyle={styles.paneContent}>
          {detail}
        </ScrollView>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  listPane: { minWidth: 280 },
  paneContent: { gap: 12, paddingBottom: 24 },
});
