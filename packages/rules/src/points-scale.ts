import { type GradeValue, isMinusMark, type Mark, setMarkPoints } from './grades.ts';

/** A result below every step is a 5. */
export const SCALE_VALUES = ['1', '1-', '2', '2-', '3', '3-', '4', '4-'] as const;

export interface ScaleStep {
  value: (typeof SCALE_VALUES)[number];
  /** The inclusive lower bound, with at most two decimals. Null for a minus mark that is not used. */
  minPercent: number | null;
}

/** A scale has one step for each of `SCALE_VALUES`, in that order. */
export const DEFAULT_SCALE_STEPS: ScaleStep[] = [
  { value: '1', minPercent: 90 },
  { value: '1-', minPercent: null },
  { value: '2', minPercent: 75 },
  { value: '2-', minPercent: null },
  { value: '3', minPercent: 50 },
  { value: '3-', minPercent: null },
  { value: '4', minPercent: 30 },
  { value: '4-', minPercent: null },
];

const HUNDRED_PERCENT_IN_HUNDREDTHS = 10_000;

function toHundredths(decimal: number): number {
  return Math.round(decimal * 100);
}

/** Returns the fewest points, in steps of 0.01, that are at least `percent` of `maxPoints`. */
export function computeMinPoints(percent: number, maxPoints: number): number {
  return (
    Math.ceil((toHundredths(percent) * toHundredths(maxPoints)) / HUNDRED_PERCENT_IN_HUNDREDTHS) /
    100
  );
}

/** Returns null unless `points` is a number from 0 to a positive `maxPoints`. */
export function convertPoints(
  points: number | null,
  maxPoints: number | null,
  steps: readonly ScaleStep[],
): GradeValue | null {
  const isValid =
    points !== null && maxPoints !== null && maxPoints > 0 && points >= 0 && points <= maxPoints;
  if (!isValid) {
    return null;
  }
  const step = steps.find(
    ({ minPercent }) => minPercent !== null && points >= computeMinPoints(minPercent, maxPoints),
  );
  return step?.value ?? '5';
}

/** Tells whether `mark` has a value other than the one that `steps` give for its points. */
export function isOverriddenMark(
  { value, points }: Mark,
  maxPoints: number | null,
  steps: readonly ScaleStep[],
): boolean {
  return value !== null && value !== convertPoints(points, maxPoints, steps);
}

/** A column stores no table, so it counts as converted if `steps` explain at least half of its points. */
export function isConvertedColumn(
  marks: readonly Mark[],
  maxPoints: number | null,
  steps: readonly ScaleStep[],
): boolean {
  const marksWithPoints = marks.filter(({ points }) => points !== null);
  const convertedCount = marksWithPoints.filter(
    (mark) => mark.value !== null && !isOverriddenMark(mark, maxPoints, steps),
  ).length;
  return convertedCount > 0 && convertedCount >= marksWithPoints.length / 2;
}

/** Returns a copy of `mark` with `points` and their value. An overridden value stays. */
export function setConvertedPoints(
  mark: Mark,
  points: number,
  maxPoints: number,
  steps: readonly ScaleStep[],
): Mark {
  const newMark = setMarkPoints(mark, points);
  return newMark.value !== null && isOverriddenMark(mark, maxPoints, steps)
    ? newMark
    : { ...newMark, value: convertPoints(points, maxPoints, steps) };
}

/** Returns the index of the first step whose bound is not below every earlier one, or -1. */
export function findUnorderedStepIndex(steps: readonly ScaleStep[]): number {
  return steps.findIndex(
    ({ minPercent }, index) =>
      minPercent !== null &&
      steps
        .slice(0, index)
        .some((earlier) => earlier.minPercent !== null && earlier.minPercent <= minPercent),
  );
}

export function clearMinusSteps(steps: readonly ScaleStep[]): ScaleStep[] {
  return steps.map((step) => (isMinusMark(step.value) ? { ...step, minPercent: null } : step));
}
