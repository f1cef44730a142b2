import { listClassStudents } from '@sis/contract/directory';
import { getSchoolStructure } from '@sis/contract/school-structure';
import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName } from '@sis/rules/names';
import Backpack from 'lucide-react-native/icons/backpack';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { EditAction } from '../card-action.tsx';
import { Columns } from '../columns.tsx';
import { findTeacherName } from '../labels.ts';
import { CourseList } from '../subjects/course-list.tsx';
import { useSetupTexts } from '../texts.ts';
import { ClassSheet } from './class-sheet.tsx';
import { GroupList } from './group-list.tsx';
import { MissingScreen } from './missing-screen.tsx';
import { useClassTexts } from './texts.ts';

function StudentList({ classId, date }: { classId: string; date: IsoDate }): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const { navigate } = useNavigator();
  const query = useQuery(listClassStudents, { classId, date });
  return (
    <QueryView query={query}>
      {({ students }) => (
        <DataTable
          title={setup('students')}
          items={students}
          getKey={({ id }) => id}
          columns={[
            {
              title: setup('studentCount', { count: students.length }),
              renderCell: formatRosterName,
            },
          ]}
          getPhoneRow={(student) => ({ title: formatRosterName(student) })}
          onItemPress={({ id }) => navigate('Person', { userId: id })}
          emptyState={
            <EmptyState
              icon={Backpack}
              title={t('noStudents')}
              message={t('noStudentsHint')}
              action={
                <Button
                  variant="soft"
                  label={t('openPeople')}
                  onPress={() => navigate('Admin', { section: 'people' })}
                />
              }
            />
          }
        />
      )}
    </QueryView>
  );
}

export function ClassScreen(): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const [{ schoolYearId, classId }] = useScreenParams<'ClassSetup'>();
  const query = useQuery(getSchoolStructure, { schoolYearId });
  const [isEditing, setIsEditing] = useState(false);
  const structure = query.data;
  const schoolClass = structure?.classes.find(({ id }) => id === classId);
  if (!structure || !schoolClass) {
    return <MissingScreen title={setup('class')} query={query} />;
  }

  const { name, yearLevel, classTeacherId } = schoolClass;
  const title = t('classTitle', { name });
  return (
    <Screen
      width="wide"
      title={title}
      subtitle={joinParts(
        yearLevel === null ? '' : t('yearLevelNumber', { number: yearLevel }),
        findTeacherName(structure, classTeacherId) ?? setup('noClassTeacher'),
      )}
      headerRight={<EditAction title={title} onPress={() => setIsEditing(true)} />}
    >
      <Columns
        ratio={2.5}
        left={
          <>
            <CourseList structure={structure} searchText="" classId={classId} />
            <GroupList structure={structure} searchText="" classId={classId} />
          </>
        }
        right={<StudentList classId={classId} date={structure.date} />}
      />
      {isEditing && (
        <ClassSheet
          structure={structure}
          schoolClass={schoolClass}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
