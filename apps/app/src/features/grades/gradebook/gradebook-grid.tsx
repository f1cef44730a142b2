import type { GradedCourse } from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import { computeAverage } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { Button } from '../../../ui/button.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import type { Column } from '../columns.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import type { GradebookStudent, LocalGradebook } from '../use-gradebook.ts';
import { CellInput } from './cell-input.tsx';
import { type CellAddress, findNextCell, isCellAvailable } from './cell-navigation.ts';
import { ColumnHeader, GradeCell, NameCell, UnavailableCell } from './cells.tsx';
import { FrozenTable } from './frozen-table.tsx';
import { StudentSheet } from './student-sheet.tsx';
import { useGradebookTexts } from './texts.ts';
import { useCellCommit } from './use-cell-commit.ts';

function computeStudentAverage(
  { id, otherCourseGrades }: GradebookStudent,
  columns: Column[],
): number | null {
  const ownGrades = columns.map(({ weight, gradesByStudent }) => ({
    weight,
    value: gradesByStudent.get(id)?.value ?? null,
  }));
  return otherCourseGrades && computeAverage([...ownGrades, ...otherCourseGrades]);
}

function hasTransferred({ otherCourseGrades }: GradebookStudent): boolean {
  return otherCourseGrades === null || otherCourseGrades.length > 0;
}

interface GradebookGridProps extends LocalGradebook {
  course: GradedCourse;
  semester: Semester;
  isEditable: boolean;
}

export function GradebookGrid({
  course,
  semester,
  students,
  columns,
  isEditable,
}: GradebookGridProps): ReactNode {
  const t = useGradebookTexts();
  const gradeTexts = useGradeTexts();
  const common = useCommonTexts();
  const { formatAverage } = useFormatters();
  const { formatName, formatResult } = useGradeFormatters();
  const { navigate } = useNavigator();
  const commitCell = useCellCommit(course);
  const canType = useIsWideLayout() && isEditable;
  const [selection, setSelection] = useState<CellAddress>();
  const [openStudentId, setOpenStudentId] = useState<string>();
  const openStudent = students.find(({ id }) => id === openStudentId);
  const selectedColumn = columns.find(({ id }) => id === selection?.columnId);
  const noGradeText = t('noGrade');

  function openEntry({ id, date }: Column, studentId?: string): void {
    navigate('GradeEntry', {
      courseId: course.id,
      assessmentId: id,
      date,
      ...(studentId && { studentId }),
    });
  }

  function pressCell(studentId: string, column: Column): void {
    if (canType) {
      setSelection({ studentId, columnId: column.id });
    } else if (isEditable) {
      openEntry(column, studentId);
    } else {
      setOpenStudentId(studentId);
    }
  }

  function renderCell(student: GradebookStudent, column: Column): ReactNode {
    if (!isCellAvailable(student, column)) {
      return <UnavailableCell />;
    }
    const grade = column.gradesByStudent.get(student.id);
    const text = grade ? formatResult(grade, column.maxPoints) : '';
    const pointsText = grade?.value
      ? formatResult({ ...grade, value: null }, column.maxPoints)
      : '';
    const label = joinParts(
      `${formatRosterName(student)}, ${formatName(column)}: ${text || noGradeText}`,
      pointsText,
      grade?.note,
      grade?.isPending && common('pending'),
    );
    if (canType && selection?.studentId === student.id && selection.columnId === column.id) {
      return (
        <CellInput
          label={label}
          storedText={pointsText || text}
          onCommit={(typedText) => commitCell(student, column, typedText)}
          onMove={(direction) =>
            setSelection(findNextCell({ students, columns }, selection, direction) ?? selection)
          }
        />
      );
    }
    return (
      <GradeCell
        label={label}
        text={text}
        caption={pointsText}
        grade={grade}
        onPress={() => pressCell(student.id, column)}
      />
    );
  }

  function renderAverage(student: GradebookStudent): ReactNode {
    const average = formatAverage(computeStudentAverage(student, columns));
    return (
      <View
        accessible
        role="group"
        aria-label={`${formatRosterName(student)}, ${gradeTexts('average')}: ${average}`}
        style={styles.average}
      >
        <Text variant="strong" style={styles.figure}>
          {hasTransferred(student) ? `${average}*` : average}
        </Text>
      </View>
    );
  }

  return (
    <Stack flex={1} gap={8} style={styles.container}>
      <FrozenTable
        rows={students}
        columns={columns}
        leadingTitle={t('student')}
        trailingTitle={gradeTexts('average')}
        renderHeader={(column) => (
          <ColumnHeader
            column={column}
            onPress={isEditable ? () => openEntry(column) : undefined}
          />
        )}
        renderLeading={(student) => (
          <NameCell
            student={student}
            semester={semester}
            onPress={() => setOpenStudentId(student.id)}
          />
        )}
        renderTrailing={renderAverage}
        renderCell={renderCell}
      />
      {students.some(hasTransferred) && (
        <Text variant="caption" color="muted">
          {t('otherCourseFootnote')}
        </Text>
      )}
      {canType && (
        <Row justify="space-between">
          <Text variant="caption" color="muted">
            {t('keyboardHint')}
          </Text>
          <Button
            variant="soft"
            label={t('openCell')}
            disabled={!selectedColumn}
            onPress={() => selectedColumn && openEntry(selectedColumn, selection?.studentId)}
          />
        </Row>
      )}
      {openStudent && (
        <StudentSheet
          course={course}
          semester={semester}
          student={openStudent}
          columns={columns}
          averageHundredths={computeStudentAverage(openStudent, columns)}
          isEditable={isEditable}
          onClose={() => setOpenStudentId(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 12 },
  average: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figure: { fontVariant: ['tabular-nums'], fontWeight: '700' },
});
