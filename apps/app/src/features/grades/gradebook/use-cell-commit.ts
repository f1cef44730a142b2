import { getPointsScale } from '@sis/contract/grade-insights';
import { type GradedCourse, markSchema } from '@sis/contract/grades';
import {
  EMPTY_MARK,
  type Mark,
  parseGradeValue,
  pickMark,
  setMarkPoints,
  setMarkValue,
} from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import { type ScaleStep, setConvertedPoints } from '@sis/rules/points-scale';
import { useFormatters } from '../../../i18n/format.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { parseDecimal } from '../../../ui/text-field.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { findColumnSteps } from '../../grade-insights/points/column-steps.ts';
import type { Column } from '../columns.ts';
import { isEffectiveChange, type MarkChange, useGradeCommands } from '../use-grade-commands.ts';
import type { GradebookStudent } from '../use-gradebook.ts';
import { useGradebookTexts } from './texts.ts';

/**
 * Applies typed `text` to `mark`. A number is points in a column with a maximum, else a value.
 * `scaleSteps` is null in a column whose points are not converted.
 */
function parseCellText(
  text: string,
  mark: Mark,
  maxPoints: number | null,
  scaleSteps: ScaleStep[] | null,
  allowsMinusMarks: boolean,
): Mark | undefined {
  const points = parseDecimal(text);
  if (points === null) {
    return EMPTY_MARK;
  }
  const value = parseGradeValue(text, allowsMinusMarks);
  if (maxPoints === null || value === 'missed') {
    return value && setMarkValue(mark, value);
  }
  const newMark = scaleSteps
    ? setConvertedPoints(mark, points, maxPoints, scaleSteps)
    : setMarkPoints(mark, points);
  return points <= maxPoints && markSchema.isValidSync(newMark) ? newMark : undefined;
}

/** Returns a function that saves the text of a cell, or explains why it cannot and returns false. */
export function useCellCommit(
  course: GradedCourse,
): (student: GradebookStudent, column: Column, text: string) => boolean {
  const t = useGradebookTexts();
  const { school } = useProfile();
  const { formatNumber } = useFormatters();
  const commands = useGradeCommands(course);
  const scale = useQuery(getPointsScale, {}).data;

  async function saveChange(column: Column, change: MarkChange): Promise<void> {
    if (isEffectiveChange(change) && (await commands.confirmDeletions([change]))) {
      await commands.updateColumn(column, [change]);
    }
  }

  return (student, column, text) => {
    const { maxPoints } = column;
    const seenGrade = column.gradesByStudent.get(student.id) ?? null;
    const mark = parseCellText(
      text,
      pickMark(seenGrade ?? EMPTY_MARK),
      maxPoints,
      findColumnSteps(column, scale?.steps),
      school.allowsMinusMarks,
    );
    if (!mark) {
      showToast(
        maxPoints === null
          ? t('invalidValue', { text })
          : t('invalidPoints', { maxPoints: formatNumber(maxPoints) }),
        'error',
      );
      return false;
    }
    saveChange(column, {
      studentId: student.id,
      studentName: formatRosterName(student),
      seenGrade,
      mark,
    }).catch(showErrorToast);
    return true;
  };
}
