import type { GroupCandidate } from '@sis/contract/school-classes';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { type Option, OptionSheet } from '../../../ui/option-sheet.tsx';
import { RADIUS, TOUCH_TARGET } from '../../../ui/theme.ts';
import { useClassTexts } from './texts.ts';
import { findMembership } from './use-member-selection.ts';

type Comparison = 'restOfClass' | 'sameAsGroup';

interface QuickFillProps {
  /** In alphabetical order. */
  students: GroupCandidate[];
  otherGroups: Option<string>[];
  onSelect: (members: GroupCandidate[]) => void;
}

export function QuickFill({ students, otherGroups, onSelect }: QuickFillProps): ReactNode {
  const t = useClassTexts();
  const [comparison, setComparison] = useState<Comparison>();
  const halfCount = Math.ceil(students.length / 2);
  const comparableGroups = otherGroups.filter(({ value }) =>
    students.some((student) => findMembership(student, value)),
  );
  const comparisons: Comparison[] =
    comparableGroups.length > 0 ? ['restOfClass', 'sameAsGroup'] : [];
  const presets = [
    { label: t('firstHalf'), members: students.slice(0, halfCount) },
    { label: t('secondHalf'), members: students.slice(halfCount) },
    { label: t('girls'), members: students.filter(({ sex }) => sex === 'female') },
    { label: t('boys'), members: students.filter(({ sex }) => sex === 'male') },
    { label: t('everyone'), members: students },
  ].filter(({ members }) => members.length > 0);
  const actions = [
    ...presets.map(({ label, members }) => ({ label, onPress: () => onSelect(members) })),
    { label: t('nobody'), onPress: () => onSelect([]) },
    ...comparisons.map((kind) => ({ label: t(kind), onPress: () => setComparison(kind) })),
  ];

  function selectByGroup(groupId: string): void {
    const isSame = comparison === 'sameAsGroup';
    onSelect(students.filter((student) => Boolean(findMembership(student, groupId)) === isSame));
    setComparison(undefined);
  }

  return (
    <Section title={t('quickFill')}>
      <Row wrap>
        {actions.map((action) => (
          <Button key={action.label} {...action} variant="soft" style={styles.chip} />
        ))}
      </Row>
      {comparison && (
        <OptionSheet
          title={t(comparison === 'restOfClass' ? 'restOfClassTitle' : 'sameAsGroup')}
          options={comparableGroups}
          selectedValues={[]}
          onSelect={selectByGroup}
          onClose={() => setComparison(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, borderRadius: RADIUS.pill },
});
