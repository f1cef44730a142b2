import type { GroupCandidate } from '@sis/contract/school-classes';
import type { SchoolStructure } from '@sis/contract/school-structure';
import { getEqualPart } from '@sis/rules/group-suggestions';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { RADIUS, TOUCH_TARGET } from '../../../ui/theme.ts';
import { getGroupLabel } from '../labels.ts';
import { useClassTexts } from './texts.ts';
import type { MemberSelection } from './use-member-selection.ts';

type Comparison = 'restOfClass' | 'sameAsGroup';

interface QuickFillProps {
  structure: SchoolStructure;
  groupId: string;
  /** In alphabetical order. */
  students: GroupCandidate[];
  selection: MemberSelection;
  onFilled?: () => void;
}

export function QuickFill({
  structure,
  groupId,
  students,
  selection,
  onFilled,
}: QuickFillProps): ReactNode {
  const t = useClassTexts();
  const [comparison, setComparison] = useState<Comparison>();
  const comparableGroups = structure.groups.filter(
    ({ id }) => id !== groupId && students.some((student) => selection.isSelected(id, student)),
  );
  const comparisons: Comparison[] =
    comparableGroups.length > 0 ? ['restOfClass', 'sameAsGroup'] : [];

  function selectMembers(members: GroupCandidate[]): void {
    selection.replaceMembers([{ id: groupId, memberIds: members.map(({ id }) => id) }]);
    onFilled?.();
  }

  function selectByGroup(otherGroupId: string): void {
    const isSame = comparison === 'sameAsGroup';
    setComparison(undefined);
    selectMembers(
      students.filter((student) => selection.isSelected(otherGroupId, student) === isSame),
    );
  }

  const presets = [
    { label: t('firstHalf'), members: getEqualPart(students, 0, 2) },
    { label: t('secondHalf'), members: getEqualPart(students, 1, 2) },
    { label: t('girls'), members: students.filter(({ sex }) => sex === 'female') },
    { label: t('boys'), members: students.filter(({ sex }) => sex === 'male') },
    { label: t('everyone'), members: students },
  ].filter(({ members }) => members.length > 0);
  const actions = [
    ...presets.map(({ label, members }) => ({ label, onPress: () => selectMembers(members) })),
    { label: t('nobody'), onPress: () => selectMembers([]) },
    ...comparisons.map((kind) => ({ label: t(kind), onPress: () => setComparison(kind) })),
  ];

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
          options={comparableGroups.map((group) => ({
            value: group.id,
            label: getGroupLabel(structure, group),
          }))}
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
