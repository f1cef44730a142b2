import { getGradeScale, getStudentGrades, type GradedSubject } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Section } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListDetail } from '../../../ui/list-detail.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { ReportCardLink } from '../../report-cards/report-card-link.tsx';
import { useGradeTexts } from '../texts.ts';
import { NewestGradeList, SubjectAverageList } from './grade-lists.tsx';
import { SubjectDetail } from './subject-detail.tsx';
import { useNewGrades } from './use-new-grades.ts';

const MAX_NEWEST_GRADE_COUNT = 3;

/**
 * A student's subjects, grades and averages, for their family, class teacher or management. It
 * keeps the chosen `semesterId` and `subjectId` in the parameters of the screen that renders it.
 * In the wide layout its two panes scroll by themselves, so that screen sets `isScrollable={false}`.
 */
export function StudentGradesView({ studentId }: { studentId: string }): ReactNode {
  const [{ semesterId }, setParams] = useScreenParams<'Grades'>();
  const semester = useSemester(semesterId);
  const query = useQuery(getStudentGrades, { studentId, semesterId: semester.id });
  // Read here, so that a subject first opened offline has its labels.
  useQuery(getGradeScale, {});
  return (
    <>
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      <ReportCardLink studentId={studentId} semester={semester} />
      <QueryView query={query}>
        {({ subjects }) => (
          <SemesterGrades
            key={`${studentId}:${semester.id}`}
            studentId={studentId}
            semester={semester}
            subjects={subjects}
          />
        )}
      </QueryView>
    </>
  );
}

interface SemesterGradesProps {
  studentId: string;
  semester: Semester;
  subjects: GradedSubject[];
}

function SemesterGrades({ studentId, semester, subjects }: SemesterGradesProps): ReactNode {
  const gradeTexts = useGradeTexts();
  const { navigate } = useNavigator();
  const isWideLayout = useIsWideLayout();
  const [params, setParams] = useScreenParams<'Grades'>();

  const gradesNewestFirst = subjects
    .flatMap(({ name, grades }) => grades.map((grade) => ({ ...grade, subjectName: name })))
    .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt))
    .reverse();
  const isNew = useNewGrades(`${studentId}:${semester.id}`, gradesNewestFirst);
  const newGrades = gradesNewestFirst.filter(isNew).slice(0, MAX_NEWEST_GRADE_COUNT);
  const newestGrades = newGrades.length > 0 ? newGrades : gradesNewestFirst.slice(0, 1);
  const [newestGrade] = newestGrades;
  const selectedSubject =
    subjects.find(({ id }) => id === (params.subjectId ?? newestGrade?.subjectId)) ?? subjects[0];

  function openSubject(subjectId: string): void {
    if (isWideLayout) {
      setParams({ subjectId });
    } else {
      navigate('SubjectGrades', { subjectId, studentId, semesterId: semester.id });
    }
  }

  if (!selectedSubject) {
    return (
      <EmptyState
        icon={GraduationCap}
        title={gradeTexts('noCoursesTitle')}
        message={gradeTexts('noCoursesMessage')}
      />
    );
  }

  const newestList = newestGrade && (
    <NewestGradeList grades={newestGrades} isNew={isNew} onOpen={openSubject} />
  );
  const subjectList = (
    <SubjectAverageList
      subjects={subjects}
      selectedId={isWideLayout ? selectedSubject.id : undefined}
      isNew={isNew}
      onOpen={openSubject}
    />
  );

  return (
    <ListDetail
      selectedId={selectedSubject.id}
      list={
        <>
          {newestList}
          {subjectList}
        </>
      }
      detail={
        <Section title={selectedSubject.name}>
          <SubjectDetail studentId={studentId} subject={selectedSubject} semester={semester} />
        </Section>
      }
    />
  );
}
