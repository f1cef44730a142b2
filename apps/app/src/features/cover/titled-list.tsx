import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';

export function TitledList({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <ListCard role="group" aria-label={title}>
      <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
        {title}
      </Text>
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 16, paddingVertical: 12 } });
