import type { GradedSubject } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import { isStaffRole } from '@sis/contract/route';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { ListCard } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { InsightLinks } from '../../grade-insights/insight-links.tsx';
import { WriteButton } from '../../messages/write-button.tsx';
import { GradeRow, useGradeLabels } from '../grade-row.tsx';
import { useGradeTexts } from '../texts.ts';
import { useStudentGradeTexts } from './texts.ts';

interface SubjectDetailProps {
  studentId: string;
  subject: GradedSubject | undefined;
  semester: Semester;
}

export function SubjectDetail({ studentId, subject, semester }: SubjectDetailProps): ReactNode {
  const t = useStudentGradeTexts();
  const gradeTexts = useGradeTexts();
  const { formatAverage } = useFormatters();
  const getLabel = useGradeLabels();
  const isStaff = isStaffRole(useProfile().user.role);
  const newestGrade = subject?.grades.at(-1);
  if (!subject || !newestGrade) {
    return <EmptyState icon={GraduationCap} title={gradeTexts('noGrades')} />;
  }
  return (
    <Stack>
      <ListCard>
        <ListRow
          title={t('semesterAverage', { number: semester.number })}
          subtitle={joinParts(
            gradeTexts('gradeCount', { count: subject.grades.length }),
            t('weightedAverage'),
          )}
          trailing={<Text variant="title">{formatAverage(subject.averageHundredths)}</Text>}
        />
        <InsightLinks studentId={studentId} subjectId={subject.id} semester={semester} />
      </ListCard>
      <ListCard>
        {[...subject.grades].reverse().map((grade) => (
          <GradeRow key={grade.id} grade={grade} valueLabel={getLabel(grade.value)} />
        ))}
      </ListCard>
      {!isStaff && (
        <WriteButton
          userId={newestGrade.teacherId}
          label={t('writeTo', { name: newestGrade.teacherName })}
        />
      )}
    </Stack>
  );
}
