import { matchesSearch } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { Badge } from '../../../ui/badge.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { AddAction } from '../card-action.tsx';
import { findTeacherName } from '../labels.ts';
import type { StructureListProps } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { ClassSheet } from './class-sheet.tsx';
import { ClassTeachersBanner } from './class-teachers-banner.tsx';
import { EmptyGroupsBanner } from './empty-groups-banner.tsx';
import { useClassTexts } from './texts.ts';

export function ClassList({ structure, searchText }: StructureListProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const { navigate } = useNavigator();
  const [isAdding, setIsAdding] = useState(false);
  const missingTeacherBadge = <Badge tone="warning" label={setup('noClassTeacher')} />;
  const rows = structure.classes
    .map((schoolClass) => ({
      ...schoolClass,
      teacherName: findTeacherName(structure, schoolClass.classTeacherId) ?? '',
      groups: structure.groups.filter(({ classId }) => classId === schoolClass.id),
      courses: structure.courses.filter(({ audiences }) =>
        audiences.some(({ classId }) => classId === schoolClass.id),
      ),
    }))
    .filter(({ name, teacherName }) => matchesSearch(`${name} ${teacherName}`, searchText));

  return (
    <>
      <EmptyGroupsBanner structure={structure} />
      <ClassTeachersBanner structure={structure} />
      <DataTable
        title={setup('classes')}
        action={<AddAction label={t('addClass')} onPress={() => setIsAdding(true)} />}
        items={rows}
        getKey={({ id }) => id}
        columns={[
          { title: setup('class'), renderCell: ({ name }) => name },
          { title: setup('yearLevel'), renderCell: ({ yearLevel }) => yearLevel ?? '—' },
          {
            title: setup('classTeacher'),
            flex: 2.5,
            renderCell: ({ teacherName }) => teacherName || missingTeacherBadge,
          },
          { title: setup('students'), renderCell: ({ studentCount }) => studentCount },
          { title: setup('courses'), renderCell: ({ courses }) => courses.length },
          {
            title: setup('groups'),
            flex: 3,
            renderCell: ({ groups }) => groups.map(({ name }) => name).join(', ') || '—',
          },
        ]}
        getPhoneRow={({ name, teacherName, studentCount }) => ({
          title: name,
          subtitle: joinParts(setup('studentCount', { count: studentCount }), teacherName),
          trailing: !teacherName && missingTeacherBadge,
        })}
        onItemPress={({ id }) =>
          navigate('ClassSetup', { schoolYearId: structure.year.id, classId: id })
        }
        emptyState={
          searchText ? undefined : (
            <EmptyState icon={Users} title={t('noClasses')} message={t('noClassesHint')} />
          )
        }
      />
      {isAdding && <ClassSheet structure={structure} onClose={() => setIsAdding(false)} />}
    </>
  );
}
