import { getStudentGrades } from '@sis/contract/grades';
import type { ReactNode } from 'react';
import { ChildSwitcher, SelectedStudentView } from '../../../shell/child-switcher.tsx';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { useGradeTexts } from '../texts.ts';
import { StudentGradesView } from './student-grades-view.tsx';
import { SubjectDetail } from './subject-detail.tsx';
import { useStudentName } from './use-student-name.ts';

export function FamilyGradesScreen(): ReactNode {
  const t = useGradeTexts();
  const isWideLayout = useIsWideLayout();
  return (
    <Screen
      title={t('grades')}
      width="wide"
      isScrollable={!isWideLayout}
      headerRight={<ChildSwitcher />}
    >
      <SelectedStudentView>{({ id }) => <StudentGradesView studentId={id} />}</SelectedStudentView>
    </Screen>
  );
}

export function SubjectGradesScreen(): ReactNode {
  const t = useGradeTexts();
  const { selectedStudent } = useProfile();
  const [{ subjectId, semesterId, studentId = selectedStudent?.id }, setParams] =
    useScreenParams<'SubjectGrades'>();
  const semester = useSemester(semesterId);
  const query = useQuery(
    getStudentGrades,
    studentId ? { studentId, semesterId: semester.id } : null,
  );
  const subject = query.data?.subjects.find(({ id }) => id === subjectId);
  const studentName = useStudentName(studentId);
  const detail = (
    <SubjectDetail studentId={studentId ?? ''} subject={subject} semester={semester} />
  );
  return (
    <Screen title={subject?.name ?? t('grades')} subtitle={studentName}>
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      {studentId ? <QueryView query={query}>{() => detail}</QueryView> : detail}
    </Screen>
  );
}
