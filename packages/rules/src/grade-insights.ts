import type { IsoDate } from './dates.ts';
import {
  computeAverage,
  getGradeHundredths,
  type GradeValue,
  listGradeValues,
  MAX_WEIGHT,
  proposeFinalGrade,
  type WeightedGrade,
} from './grades.ts';

export const WEIGHTS = Array.from({ length: MAX_WEIGHT }, (_, index) => index + 1);

/** More grades than a subject gets in a semester. */
export const MAX_SERIES_LENGTH = 20;

export interface Outcome {
  averageHundredths: number;
  proposal: number;
}

/** Returns null if none of `grades` counts. */
export function computeOutcome(grades: readonly WeightedGrade[]): Outcome | null {
  const averageHundredths = computeAverage(grades);
  const proposal = proposeFinalGrade(averageHundredths);
  return averageHundredths === null || proposal === null ? null : { averageHundredths, proposal };
}

export function listCountedValues(allowsMinusMarks: boolean): GradeValue[] {
  return listGradeValues(allowsMinusMarks).filter((value) => value !== 'missed');
}

export interface GoalOption {
  value: GradeValue;
  /** Every weight from `minWeight` to `maxWeight` reaches the goal, and no other does. */
  minWeight: number;
  maxWeight: number;
  /** The end of that range with the worse average. */
  worstCase: Outcome & { weight: number };
}

/** Lists each value of which one further grade gives a proposal of `goal` or better. */
export function listGoalOptions(
  grades: readonly WeightedGrade[],
  goal: number,
  allowsMinusMarks: boolean,
): GoalOption[] {
  return listCountedValues(allowsMinusMarks).flatMap((value) => {
    const outcomes = WEIGHTS.flatMap((weight) => {
      const outcome = computeOutcome([...grades, { value, weight }]);
      return outcome && outcome.proposal <= goal ? [{ ...outcome, weight }] : [];
    });
    // The average is monotonic in the weight, so `outcomes` has no gaps.
    const first = outcomes[0];
    const last = outcomes.at(-1);
    if (!first || !last) {
      return [];
    }
    const worstCase = first.averageHundredths >= last.averageHundredths ? first : last;
    return [{ value, minWeight: first.weight, maxWeight: last.weight, worstCase }];
  });
}

/** Finds the fewest further 1s of `weight` that reach `goal`, or null past `MAX_SERIES_LENGTH`. */
export function findGoalSeries(
  grades: readonly WeightedGrade[],
  goal: number,
  weight: number,
): (Outcome & { count: number }) | null {
  const extendedGrades = [...grades];
  for (let count = 1; count <= MAX_SERIES_LENGTH; count += 1) {
    extendedGrades.push({ value: '1', weight });
    const outcome = computeOutcome(extendedGrades);
    if (outcome && outcome.proposal <= goal) {
      return { ...outcome, count };
    }
  }
  return null;
}

interface RunningAverage {
  date: IsoDate;
  averageHundredths: number;
}

/** Lists the average at the end of each date on which a counted grade was given, oldest first. */
export function listRunningAverages(
  grades: readonly (WeightedGrade & { date: IsoDate })[],
): RunningAverage[] {
  const countedGrades = grades.filter(isCountedGrade);
  const dates = [...new Set(countedGrades.map(({ date }) => date))].sort();
  return dates.flatMap((date) => {
    const averageHundredths = computeAverage(countedGrades.filter((grade) => grade.date <= date));
    return averageHundredths === null ? [] : [{ date, averageHundredths }];
  });
}

export function isCountedGrade({ value }: WeightedGrade): boolean {
  return getGradeHundredths(value) !== null;
}
