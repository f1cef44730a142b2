import type { ClassResults } from '@sis/contract/report-cards';
import type { ReportCardSubject } from '@sis/contract/report-cards-schemas';
import { groupBy } from '@sis/rules/collections';
import { formatRosterName } from '@sis/rules/names';
import { sortSubjects } from '@sis/rules/result-rules';
import { DEFAULT_CONDUCT, OVERALL_RESULTS, type OverallResult } from '@sis/rules/results';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { FrozenTable } from '../../grades/gradebook/frozen-table.tsx';
import { useReportCardTexts } from '../texts.ts';
import { OVERALL_TONES, useTerms } from '../use-terms.ts';
import { ResultChip } from './result-chip.tsx';
import { useStaffTexts } from './texts.ts';

type ClassStudent = ClassResults['students'][number];

interface TableColumn {
  id: string;
  name: string;
  shortCode: string;
}

const CONDUCT_COLUMN_ID = 'conduct';
const COLUMN_WIDTH = 46;

/** Abbreviations of the Czech and Slovak terms, which start alike. */
const OVERALL_ABBREVIATIONS: Record<OverallResult, string> = {
  distinction: 'PV',
  veryGood: 'PVD',
  passed: 'P',
  failed: 'N',
  notAssessed: 'NH',
};

function listSubjectColumns(students: ClassStudent[]): TableColumn[] {
  const [firstStudent] = students;
  const subjectsById = new Map(
    students.flatMap(({ subjects }) => subjects).map((subject) => [subject.subjectId, subject]),
  );
  const subjects = firstStudent ? sortSubjects([...subjectsById.values()], firstStudent) : [];
  return subjects.map((subject) => ({ ...subject, id: subject.subjectId }));
}

/** A cell's accessible name repeats its visible text, by which voice control addresses it. */
function joinCellLines(result: string | null, average: string | null): string {
  return [result, average].filter(Boolean).join('/');
}

interface ClassTableProps {
  students: ClassStudent[];
  isClosed: boolean;
  onStudentPress: (student: ClassStudent) => void;
  onSubjectPress: (student: ClassStudent, subject: ReportCardSubject) => void;
}

export function ClassTable({
  students,
  isClosed,
  onStudentPress,
  onSubjectPress,
}: ClassTableProps): ReactNode {
  const t = useStaffTexts();
  const cardTexts = useReportCardTexts();
  const isWideLayout = useIsWideLayout();
  const { formatAverage } = useFormatters();
  const { abbreviateResult } = useTerms();
  const conductColumn = {
    id: CONDUCT_COLUMN_ID,
    name: cardTexts('conduct'),
    shortCode: t('conductShort'),
  };

  function renderName(student: ClassStudent): ReactNode {
    return (
      <Touchable onPress={() => onStudentPress(student)} style={styles.name}>
        <Text numberOfLines={1}>
          {isWideLayout ? formatRosterName(student) : student.familyName}
        </Text>
        {!isWideLayout && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {student.givenName}
          </Text>
        )}
      </Touchable>
    );
  }

  function renderConduct(student: ClassStudent): ReactNode {
    const { conduct, conductLabel, measures } = student;
    const label = joinParts(
      formatRosterName(student),
      conductColumn.name,
      conduct !== null && String(conduct),
      conductLabel,
      ...measures.map((measure) => measure.label),
    );
    return (
      <Touchable aria-label={label} onPress={() => onStudentPress(student)} style={styles.cell}>
        <Row gap={4}>
          <Text
            variant="strong"
            color={conduct && conduct > DEFAULT_CONDUCT ? 'danger' : 'default'}
          >
            {conduct ?? '–'}
          </Text>
          {measures.length > 0 && <Icon icon={MessageSquare} color="muted" size={12} />}
        </Row>
      </Touchable>
    );
  }

  function renderSubject(student: ClassStudent, column: TableColumn): ReactNode {
    const subject = student.subjects.find(({ subjectId }) => subjectId === column.id);
    if (!subject) {
      return null;
    }
    const average =
      subject.averageHundredths === null ? null : formatAverage(subject.averageHundredths);
    const isConfirmed = isClosed || subject.isConfirmed;
    const label = joinParts(
      formatRosterName(student),
      subject.name,
      subject.label || t('omitted'),
      !isConfirmed && t('unconfirmed'),
      joinCellLines(subject.result && abbreviateResult(subject.result), average),
    );
    return (
      <Touchable
        aria-label={label}
        onPress={() => onSubjectPress(student, subject)}
        style={styles.cell}
      >
        {subject.result ? (
          <ResultChip result={subject.result} isConfirmed={isConfirmed} />
        ) : (
          <Text color="muted">–</Text>
        )}
        {average !== null && (
          <Text variant="tiny" color="muted">
            {average}
          </Text>
        )}
      </Touchable>
    );
  }

  function renderOverallResult(student: ClassStudent): ReactNode {
    const { overallResult, overallLabel } = student;
    const abbreviation = overallResult && OVERALL_ABBREVIATIONS[overallResult];
    const mean = formatAverage(student.meanHundredths);
    const label = joinParts(
      formatRosterName(student),
      cardTexts('overallResult'),
      overallLabel || cardTexts('noOverallResult'),
      joinCellLines(abbreviation, mean),
    );
    return (
      <Touchable aria-label={label} onPress={() => onStudentPress(student)} style={styles.cell}>
        <Text variant="strong" color={overallResult ? OVERALL_TONES[overallResult] : 'muted'}>
          {abbreviation ?? '–'}
        </Text>
        <Text variant="tiny" color="muted">
          {mean}
        </Text>
      </Touchable>
    );
  }

  return (
    <FrozenTable
      initialScroll="start"
      sizes={{ columnWidth: COLUMN_WIDTH, trailingWidth: 68, headerHeight: 36, rowHeight: 52 }}
      rows={students}
      columns={[conductColumn, ...listSubjectColumns(students)]}
      leadingTitle={t('student')}
      trailingTitle={t('overall')}
      renderHeader={({ name, shortCode }) => (
        <View accessible aria-label={name} style={styles.cell}>
          <Text variant="label" numberOfLines={1}>
            {shortCode}
          </Text>
        </View>
      )}
      renderLeading={renderName}
      renderTrailing={renderOverallResult}
      renderCell={(student, column) =>
        column.id === CONDUCT_COLUMN_ID ? renderConduct(student) : renderSubject(student, column)
      }
    />
  );
}

/** Counts the class's overall results, and so explains their abbreviations. */
export function OverallCounts({ students }: { students: ClassStudent[] }): ReactNode {
  const { rules, describeTerm } = useTerms();
  const studentsByResult = groupBy(students, ({ overallResult }) => overallResult);
  return (
    <Row wrap gap={4}>
      {OVERALL_RESULTS.filter((result) => studentsByResult.has(result)).map((result) => (
        <Badge
          key={result}
          tone={OVERALL_TONES[result]}
          label={`${OVERALL_ABBREVIATIONS[result]} – ${describeTerm(rules.overallTerms[result])}:\u00A0${studentsByResult.get(result)?.length}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: 12 },
});
