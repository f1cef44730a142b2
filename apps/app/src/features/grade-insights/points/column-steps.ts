import { isConvertedColumn, type ScaleStep } from '@sis/rules/points-scale';
import type { Column } from '../../grades/columns.ts';

/** Returns the teacher's `steps` if the saved values of `column` follow them, else null. */
export function findColumnSteps(
  { gradesByStudent, maxPoints }: Column,
  steps: ScaleStep[] | undefined,
): ScaleStep[] | null {
  return steps && isConvertedColumn([...gradesByStudent.values()], maxPoints, steps) ? steps : null;
}
