import { attendsCourse, type GradedCourse } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import { formatRosterName } from '@sis/rules/names';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Column } from '../columns.ts';
import { findNearestDate } from '../entry/open-semesters.ts';
import { GradeRow, useGradeLabels } from '../grade-row.tsx';
import { useGradeTexts } from '../texts.ts';
import type { GradebookStudent } from '../use-gradebook.ts';
import { useGradebookTexts } from './texts.ts';

interface StudentSheetProps {
  course: GradedCourse;
  semester: Semester;
  student: GradebookStudent;
  columns: Column[];
  averageHundredths: number | null;
  isEditable: boolean;
  onClose: () => void;
}

/** One row of the gradebook in full, with notes and grades from other courses. */
export function StudentSheet({
  course,
  semester,
  student,
  columns,
  averageHundredths,
  isEditable,
  onClose,
}: StudentSheetProps): ReactNode {
  const t = useGradebookTexts();
  const gradeTexts = useGradeTexts();
  const common = useCommonTexts();
  const today = useToday();
  const { formatAverage } = useFormatters();
  const { navigate } = useNavigator();
  const getLabel = useGradeLabels();
  const date = findNearestDate([semester], today) ?? today;
  const params = { courseId: course.id, studentId: student.id };
  const grades = columns
    .flatMap((column) => {
      const grade = column.gradesByStudent.get(student.id);
      return grade ? { ...column, isPending: false, ...grade } : [];
    })
    .reverse();
  const otherGradesText = student.otherCourseGrades
    ?.map(({ value, weight }) => `${value} (${gradeTexts('weightNumber', { weight })})`)
    .join(', ');

  function openAllSubjects(): void {
    onClose();
    navigate('StudentRecord', { studentId: student.id, semesterId: semester.id });
  }

  function openNewGrade(): void {
    onClose();
    navigate('GradeEntry', date === today ? params : { ...params, date });
  }

  return (
    <Sheet
      title={formatRosterName(student)}
      subtitle={joinParts(
        course.subjectName,
        `${gradeTexts('average')} ${formatAverage(averageHundredths)}`,
      )}
      onClose={onClose}
      footer={
        <Row align="stretch">
          {student.canSeeAllSubjects && (
            <Button flex={1} variant="soft" label={t('allSubjects')} onPress={openAllSubjects} />
          )}
          {isEditable && attendsCourse(student, date) && (
            <Button flex={1} label={gradeTexts('newGrade')} onPress={openNewGrade} />
          )}
        </Row>
      }
    >
      {student.otherCourseGrades === null && <Banner tone="neutral" message={t('averageHidden')} />}
      {otherGradesText ? <Banner title={t('otherCourseGrades')} message={otherGradesText} /> : null}
      {grades.length === 0 ? (
        <Text color="muted">{gradeTexts('noGrades')}</Text>
      ) : (
        <ListCard>
          {grades.map((grade) => (
            <GradeRow
              key={grade.id}
              grade={grade}
              valueLabel={getLabel(grade.value)}
              badgeLabel={grade.isPending ? common('pending') : undefined}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
