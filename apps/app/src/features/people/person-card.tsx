import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard, Section } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export function PersonCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {children}
      </ListCard>
    </Section>
  );
}

export function CardActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

export function CardNote({ text }: { text: string }): ReactNode {
  return (
    <Text color="muted" style={styles.row}>
      {text}
    </Text>
  );
}

export function FactRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <Row wrap gap={2} justify="space-between" style={styles.row}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value ?? '—'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  label: { marginRight: 16 },
  value: { maxWidth: '100%' },
});
