import { getGradeScale, getStudentGrades, type GradedSubject } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { ReportCardLink } from '../../report-cards/report-card-link.tsx';
import { GradeChip } from '../grade-chip.tsx';
import { useGradeTexts } from '../texts.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import { SubjectDetail } from './subject-detail.tsx';
import { useStudentGradeTexts } from './texts.ts';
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
  const t = useStudentGradeTexts();
  const gradeTexts = useGradeTexts();
  const { formatAverage } = useFormatters();
  const { formatDetails, formatResult } = useGradeFormatters();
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
    <ListCard role="group" aria-label={t('newestGrades')}>
      {newestGrades.map((grade) => (
        <ListRow
          key={grade.id}
          title={joinParts(grade.subjectName, grade.title)}
          subtitle={formatDetails(grade)}
          leading={
            <GradeChip
              isLarge
              isHighlighted={isNew(grade)}
              text={formatResult(grade, grade.maxPoints)}
            />
          }
          trailing={isNew(grade) && <Badge tone="primary" label={t('new')} />}
          onPress={() => openSubject(grade.subjectId)}
        />
      ))}
    </ListCard>
  );
  const subjectList = (
    <ListCard role="group" aria-label={t('subjects')}>
      {subjects.map(({ id, name, grades, averageHundredths }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={grades.length === 0 ? gradeTexts('noGrades') : undefined}
          trailing={<Text variant="figure">{formatAverage(averageHundredths)}</Text>}
          isSelected={isWideLayout && id === selectedSubject.id}
          onPress={() => openSubject(id)}
        >
          {grades.length > 0 && (
            <Row wrap gap={4} style={styles.chips}>
              {grades.map((grade) => (
                <GradeChip
                  key={grade.id}
                  isHighlighted={isNew(grade)}
                  text={formatResult(grade, grade.maxPoints)}
                />
              ))}
            </Row>
          )}
        </ListRow>
      ))}
    </ListCard>
  );

  if (!isWideLayout) {
    return (
      <>
        {newestList}
        {subjectList}
      </>
    );
  }
  return (
    <Row flex={1} align="stretch" gap={20}>
      <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
        {newestList && <Section title={t('newestGrades')}>{newestList}</Section>}
        <Section title={t('subjects')}>{subjectList}</Section>
      </ScrollView>
      <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
        <Section title={selectedSubject.name}>
          <SubjectDetail studentId={studentId} subject={selectedSubject} semester={semester} />
        </Section>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: 2 },
  pane: { flex: 1 },
  paneContent: { gap: 12, paddingBottom: 24 },
});
