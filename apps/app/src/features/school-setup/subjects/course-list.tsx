import type { StructureCourse } from '@sis/contract/school-structure';
import { matchesSearch } from '@sis/rules/names';
import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Badge } from '../../../ui/badge.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { AddAction } from '../card-action.tsx';
import type { StructureListProps } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { CourseSheet, listCurrentTeachers, NewCourseSheet } from './course-sheets.tsx';
import { useSubjectTexts } from './texts.ts';

/** Lists the courses of the class `classId`, or of the whole school. */
export function CourseList({
  structure,
  searchText,
  classId,
}: StructureListProps & { classId?: string }): ReactNode {
  const t = useSubjectTexts();
  const setup = useSetupTexts();
  const [isAdding, setIsAdding] = useState(false);
  const [editedCourse, setEditedCourse] = useState<StructureCourse>();
  const unplacedBadge = <Badge label={t('notTimetabled')} />;
  const removedTeacherBadge = <Badge tone="warning" label={t('removedTeacher')} />;
  const rows = structure.courses
    .filter(
      ({ audiences }) => !classId || audiences.some((audience) => audience.classId === classId),
    )
    .map((course) => ({
      ...course,
      teacherNames: listCurrentTeachers(structure, course)
        .map(({ name }) => name)
        .join(', '),
    }))
    .filter((row) =>
      matchesSearch(`${row.subjectName} ${row.audienceName} ${row.teacherNames}`, searchText),
    )
    .sort((left, right) => Number(right.hasRemovedTeacher) - Number(left.hasRemovedTeacher));

  return (
    <>
      <DataTable
        title={setup('courses')}
        action={<AddAction label={t('addCourse')} onPress={() => setIsAdding(true)} />}
        items={rows}
        getKey={({ id }) => id}
        columns={[
          { title: t('subject'), flex: 1.5, renderCell: ({ subjectName }) => subjectName },
          { title: t('audiences'), renderCell: ({ audienceName }) => audienceName },
          {
            title: t('teachers'),
            flex: 1.5,
            renderCell: ({ teacherNames, hasRemovedTeacher }) =>
              hasRemovedTeacher
                ? removedTeacherBadge
                : teacherNames || <Badge tone="warning" label={t('noTeacher')} />,
          },
          {
            title: t('timetable'),
            renderCell: ({ isTimetabled }) => (isTimetabled ? t('timetabled') : unplacedBadge),
          },
        ]}
        getPhoneRow={({
          subjectName,
          audienceName,
          teacherNames,
          isTimetabled,
          hasRemovedTeacher,
        }) => ({
          title: subjectName,
          subtitle: joinParts(audienceName, teacherNames || t('noTeacher')),
          trailing: hasRemovedTeacher ? removedTeacherBadge : !isTimetabled && unplacedBadge,
        })}
        onItemPress={(row) => setEditedCourse(row)}
        emptyState={
          searchText ? undefined : (
            <EmptyState icon={Presentation} title={t('noCourses')} message={t('noCoursesHint')} />
          )
        }
      />
      {isAdding && (
        <NewCourseSheet
          structure={structure}
          classId={classId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedCourse && (
        <CourseSheet
          structure={structure}
          course={editedCourse}
          onClose={() => setEditedCourse(undefined)}
        />
      )}
    </>
  );
}
