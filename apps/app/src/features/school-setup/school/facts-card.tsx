import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TitledCard } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { EditAction } from '../card-action.tsx';

interface FactsCardProps {
  title: string;
  facts: [label: string, value: string][];
  onEdit: () => void;
  /** Further rows under the facts. */
  children?: ReactNode;
}

export function FactsCard({ title, facts, onEdit, children }: FactsCardProps): ReactNode {
  return (
    <TitledCard title={title} action={<EditAction title={title} onPress={onEdit} />}>
      {facts.map(([label, value]) => (
        <Row key={label} gap={16} justify="space-between" style={styles.row}>
          <Text color="muted" style={styles.text}>
            {label}
          </Text>
          <Text align="right" style={styles.text}>
            {value}
          </Text>
        </Row>
      ))}
      {children}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingHorizontal: 16, paddingVertical: 4 },
  text: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
