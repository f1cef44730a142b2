export const GRADE_VALUES = ['1', '1-', '2', '2-', '3', '3-', '4', '4-', '5', 'missed'] as const;
export type GradeValue = (typeof GRADE_VALUES)[number];

export interface WeightedGrade {
  /** Null for a grade that has points only. */
  value: GradeValue | null;
  weight: number;
}

/** Returns the value in hundredths (`2-` is 250), or null if it does not count in an average. */
export function getGradeHundredths(value: GradeValue | null): number | null {
  if (value === null || value === 'missed') {
    return null;
  }
  return Number.parseInt(value, 10) * 100 + (value.endsWith('-') ? 50 : 0);
}

/** Returns the weighted average in hundredths, rounded half up, or null if no grade counts. */
export function computeAverage(grades: readonly WeightedGrade[]): number | null {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { value, weight } of grades) {
    const hundredths = getGradeHundredths(value);
    if (hundredths !== null) {
      weightedSum += hundredths * weight;
      totalWeight += weight;
    }
  }
  if (totalWeight === 0) {
    return null;
  }
  return Math.floor((2 * weightedSum + totalWeight) / (2 * totalWeight));
}

/** Rounds the displayed average half down, so that 2.50 always proposes 2. */
export function proposeFinalGrade(averageHundredths: number | null): number | null {
  return averageHundredths === null ? null : Math.floor((averageHundredths + 49) / 100);
}
