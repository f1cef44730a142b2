import type { GroupCandidate } from '@sis/contract/school-classes';
import type { SchoolStructure, StructureGroup } from '@sis/contract/school-structure';
import { formatRosterName, matchesSearch } from '@sis/rules/names';
import Backpack from 'lucide-react-native/icons/backpack';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Card, Section } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { SearchField } from '../../../ui/text-field.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { useValidityFormatter } from '../labels.ts';
import { QuickFill } from './quick-fill.tsx';
import { useClassTexts } from './texts.ts';
import { findMembership, type MemberSelection } from './use-member-selection.ts';

interface MemberPickerProps {
  structure: SchoolStructure;
  group: StructureGroup;
  students: GroupCandidate[];
  selection: MemberSelection;
}

export function MemberPicker({
  structure,
  group,
  students,
  selection,
}: MemberPickerProps): ReactNode {
  const t = useClassTexts();
  const common = useCommonTexts();
  const isWideLayout = useIsWideLayout();
  const formatValidity = useValidityFormatter(structure.year);
  const [searchText, setSearchText] = useState('');
  if (students.length === 0) {
    return (
      <EmptyState
        icon={Backpack}
        title={t('emptyGroup')}
        message={t(group.classId ? 'noStudentsHint' : 'chooseClasses')}
      />
    );
  }

  const otherGroups = structure.groups.filter(({ id }) => id !== group.id);
  const matches = students.filter((student) =>
    matchesSearch(formatRosterName(student), searchText),
  );

  function describeStudent(student: GroupCandidate): string {
    const membership = findMembership(student, group.id);
    const groupNames = otherGroups
      .filter(({ id }) => findMembership(student, id))
      .map(({ name }) => name);
    return joinParts(
      membership ? formatValidity(membership) : '',
      group.classId ? '' : student.className,
      groupNames.join(', '),
    );
  }

  return (
    <>
      <QuickFill
        structure={structure}
        groupId={group.id}
        students={students}
        selection={selection}
      />
      <Section
        title={t('selectedCount', {
          selected: selection.listSelectedIds(group.id).length,
          total: students.length,
        })}
      >
        <Card>
          <SearchField label={common('search')} value={searchText} onChange={setSearchText} />
          <Row wrap gap={0}>
            {matches.map((student) => (
              <View key={student.id} style={isWideLayout ? styles.halfWidth : styles.fullWidth}>
                <ChoiceRow
                  label={formatRosterName(student)}
                  hint={describeStudent(student)}
                  value={selection.isSelected(group.id, student)}
                  onChange={(value) => selection.setSelected(group.id, student, value)}
                />
              </View>
            ))}
          </Row>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ halfWidth: { width: '50%' }, fullWidth: { width: '100%' } });
