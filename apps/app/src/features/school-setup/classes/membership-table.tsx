import type { GroupCandidate } from '@sis/contract/school-classes';
import type { SchoolStructure, StructureGroup } from '@sis/contract/school-structure';
import { formatRosterName } from '@sis/rules/names';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Badge } from '../../../ui/badge.tsx';
import { ChoiceMark } from '../../../ui/choice-row.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { FrozenTable } from '../../grades/gradebook/frozen-table.tsx';
import { getGroupLabel, getGroupSubjectNames } from '../labels.ts';
import { useSetupTexts } from '../texts.ts';
import { QuickFill } from './quick-fill.tsx';
import type { MemberSelection } from './use-member-selection.ts';

interface MembershipTableProps {
  structure: SchoolStructure;
  groups: StructureGroup[];
  students: GroupCandidate[];
  selection: MemberSelection;
}

/** Students by groups, with a checkbox in each cell. A group's header opens its quick selection. */
export function MembershipTable({
  structure,
  groups,
  students,
  selection,
}: MembershipTableProps): ReactNode {
  const t = useSetupTexts();
  const isWideLayout = useIsWideLayout();
  const [openGroup, setOpenGroup] = useState<StructureGroup>();
  const closeSheet = (): void => setOpenGroup(undefined);

  function renderHeader(group: StructureGroup): ReactNode {
    const memberCount = selection.listSelectedIds(group.id).length;
    return (
      <Touchable onPress={() => setOpenGroup(group)} style={styles.cell}>
        <Text variant="label" align="center" numberOfLines={2}>
          {group.name}
        </Text>
        <Row gap={4}>
          <Badge tone={memberCount === 0 ? 'warning' : 'neutral'} label={String(memberCount)} />
          <Icon icon={ChevronDown} color="muted" size={14} />
        </Row>
      </Touchable>
    );
  }

  function renderCheckbox(student: GroupCandidate, group: StructureGroup): ReactNode {
    const isChecked = selection.isSelected(group.id, student);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={joinParts(formatRosterName(student), group.name)}
        onPress={() => selection.setSelected(group.id, student, !isChecked)}
        style={styles.cell}
      >
        <ChoiceMark isChecked={isChecked} />
      </Touchable>
    );
  }

  return (
    <>
      <FrozenTable
        initialScroll="start"
        sizes={{ columnWidth: isWideLayout ? 92 : 72, trailingWidth: 68 }}
        rows={students}
        columns={groups}
        leadingTitle={t('students')}
        trailingTitle={t('groups')}
        renderHeader={renderHeader}
        renderLeading={(student) => (
          <View style={styles.name}>
            <Text numberOfLines={2}>{formatRosterName(student)}</Text>
          </View>
        )}
        renderTrailing={(student) => (
          <View style={styles.cell}>
            <Text color="muted">
              {groups.filter(({ id }) => selection.isSelected(id, student)).length}
            </Text>
          </View>
        )}
        renderCell={renderCheckbox}
      />
      {openGroup && (
        <Sheet
          title={getGroupLabel(structure, openGroup)}
          subtitle={getGroupSubjectNames(structure, openGroup)}
          onClose={closeSheet}
        >
          <QuickFill
            structure={structure}
            groupId={openGroup.id}
            students={students}
            selection={selection}
            onFilled={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 4, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: 12 },
});
