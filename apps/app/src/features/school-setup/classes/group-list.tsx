import { matchesSearch } from '@sis/rules/names';
import Split from 'lucide-react-native/icons/split';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { Badge } from '../../../ui/badge.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { AddAction, CardAction } from '../card-action.tsx';
import { getGroupLabel, getGroupSubjectNames } from '../labels.ts';
import type { StructureListProps } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { listClassGroups, listDividedClasses } from './class-groups.ts';
import { EmptyGroupsBanner } from './empty-groups-banner.tsx';
import { GroupSheet } from './group-sheet.tsx';
import { useClassTexts } from './texts.ts';

/** Lists the groups of the class `classId`, or of the whole school. */
export function GroupList({
  structure,
  searchText,
  classId,
}: StructureListProps & { classId?: string }): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const { navigate } = useNavigator();
  const [isAdding, setIsAdding] = useState(false);
  const emptyBadge = <Badge tone="warning" label={t('emptyGroup')} />;
  const groups = classId ? listClassGroups(structure, classId) : structure.groups;
  const firstClass = listDividedClasses(structure).find(({ id }) => !classId || id === classId);
  const rows = groups
    .map((group) => ({
      ...group,
      label: getGroupLabel(structure, group),
      subjectNames: getGroupSubjectNames(structure, group),
    }))
    .filter(({ label, subjectNames }) => matchesSearch(`${label} ${subjectNames}`, searchText));

  return (
    <>
      {!classId && <EmptyGroupsBanner structure={structure} />}
      <DataTable
        title={setup('groups')}
        action={
          <Row gap={0}>
            {firstClass && (
              <CardAction
                icon={Split}
                label={t('divide')}
                onPress={() =>
                  navigate('ClassGroups', {
                    schoolYearId: structure.year.id,
                    classId: firstClass.id,
                  })
                }
              />
            )}
            <AddAction label={t('addGroup')} onPress={() => setIsAdding(true)} />
          </Row>
        }
        items={rows}
        getKey={({ id }) => id}
        columns={[
          { title: t('group'), flex: 1.5, renderCell: ({ label }) => label },
          { title: setup('students'), renderCell: ({ memberCount }) => memberCount || emptyBadge },
          {
            title: setup('courses'),
            flex: 3,
            renderCell: ({ subjectNames }) => subjectNames || '—',
          },
        ]}
        getPhoneRow={({ label, memberCount, subjectNames }) => ({
          title: label,
          subtitle: joinParts(
            memberCount > 0 ? setup('studentCount', { count: memberCount }) : '',
            subjectNames,
          ),
          trailing: memberCount === 0 && emptyBadge,
        })}
        onItemPress={({ id }) =>
          navigate('GroupSetup', { schoolYearId: structure.year.id, groupId: id })
        }
        emptyState={
          searchText ? undefined : (
            <EmptyState icon={Split} title={t('noGroups')} message={t('noGroupsHint')} />
          )
        }
      />
      {isAdding && (
        <GroupSheet structure={structure} classId={classId} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
