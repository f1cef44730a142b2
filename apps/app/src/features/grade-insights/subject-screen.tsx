import { getStudentGrades, type Grade } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import type { ComponentType, ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { useStudentName } from '../grades/student/use-student-name.ts';

export interface SubjectContentProps {
  studentId: string;
  semester: Semester;
  /** Oldest first. */
  grades: Grade[];
}

interface SubjectScreenProps {
  title: string;
  Content: ComponentType<SubjectContentProps>;
}

/** Reads the same request as the list of subjects, so it opens offline wherever that list does. */
export function SubjectScreen({ title, Content }: SubjectScreenProps): ReactNode {
  const common = useCommonTexts();
  const [{ subjectId, studentId, semesterId }] = useScreenParams<'SubjectAverage'>();
  const semester = useSemester(semesterId);
  const studentName = useStudentName(studentId);
  const query = useQuery(getStudentGrades, { studentId, semesterId: semester.id });
  const subject = query.data?.subjects.find(({ id }) => id === subjectId);
  return (
    <Screen
      title={title}
      subtitle={joinParts(
        subject?.name,
        studentName,
        common('semesterNumber', { number: semester.number }),
      )}
    >
      <QueryView query={query}>
        {() => (
          <Content
            key={`${studentId}:${subjectId}:${semester.id}`}
            studentId={studentId}
            semester={semester}
            grades={subject?.grades ?? []}
          />
        )}
      </QueryView>
    </Screen>
  );
}
