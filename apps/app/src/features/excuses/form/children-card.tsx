import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Card } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import { Row } from '../../../ui/layout.tsx';
import { useExcuseFormTexts } from './texts.ts';
import type { ExcuseForm } from './use-excuse-form.ts';

export function ChildrenCard({ form }: { form: ExcuseForm }): ReactNode {
  const t = useExcuseFormTexts();
  const { students } = useProfile();
  const { value: selectedIds, onChange, error } = form.bindField('studentIds');

  function setChildSelected(childId: string, isSelected: boolean): void {
    onChange(isSelected ? [...selectedIds, childId] : selectedIds.filter((id) => id !== childId));
  }

  return (
    <Card style={styles.card}>
      <FieldFrame label={t('whoToExcuse')} error={error}>
        <Row wrap gap={0}>
          {students.map(({ id, givenName, className }) => (
            <View key={id} style={styles.child}>
              <ChoiceRow
                label={joinParts(givenName, className)}
                value={selectedIds.includes(id)}
                onChange={(isSelected) => setChildSelected(id, isSelected)}
              />
            </View>
          ))}
        </Row>
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  child: { width: '50%', paddingRight: 4 },
});
