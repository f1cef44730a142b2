import type { GradeValue } from '@sis/rules/grades';
import { FINAL_GRADES } from '@sis/rules/results';

export interface ValueCount {
  value: GradeValue | null;
  count: number;
}

export function sumCounts(valueCounts: ValueCount[]): number {
  return valueCounts.reduce((sum, { count }) => sum + count, 0);
}

/** Counts the grades 1 to 5. `2-` counts as 2; "missed" and points alone do not count. */
export function countByWholeGrade(valueCounts: ValueCount[]): number[] {
  return FINAL_GRADES.map((grade) =>
    sumCounts(valueCounts.filter(({ value }) => value?.startsWith(grade))),
  );
}
