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

/** `weightedSum` is in hundredths. */
export function sumCountedGrades(grades: readonly WeightedGrade[]): {
  weightedSum: number;
  totalWeight: number;
} {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { value, weight } of grades) {
    const hundredths = getGradeHundredths(value);
    if (hundredths !== null) {
      weightedSum += hundredths * weight;
      totalWeight += weight;
    }
  }
  return { weightedSum, totalWeight };
}

/** Returns the weighted average in hundredths, rounded half up, or null if no grade counts. */
export function computeAverage(grades: readonly WeightedGrade[]): number | null {
  const { weightedSum, totalWeight } = sumCountedGrades(grades);
  if (totalWeight === 0) {
    return null;
  }
  return Math.floor((2 * weightedSum + totalWeight) / (2 * totalWeight));
}

/** Rounds the displayed average half down, so that 2.50 always proposes 2. */
export function proposeFinalGrade(averageHundredths: number | null): number | null {
  return averageHundredths === null ? null : Math.floor((averageHundredths + 49) / 100);
}

export const ASSESSMENT_TYPES = ['test', 'oral', 'homework', 'project', 'other'] as const;

export const MAX_WEIGHT = 10;

/** What a teacher records for one student in one assessment. */
export interface Mark {
  value: GradeValue | null;
  points: number | null;
  note: string;
}

export const EMPTY_MARK: Mark = { value: null, points: null, note: '' };

/** Copies the fields of `Mark` out of a wider object. */
export function pickMark({ value, points, note }: Mark): Mark {
  return { value, points, note };
}

/** A mark is stored only if it has a value, points or both. */
export function hasResult({ value, points }: Pick<Mark, 'value' | 'points'>): boolean {
  return value !== null || points !== null;
}

export function isMinusMark(value: GradeValue | null): boolean {
  return value !== null && value.endsWith('-');
}

/** Lists the values that a school's teachers can give. */
export function listGradeValues(allowsMinusMarks: boolean): GradeValue[] {
  return GRADE_VALUES.filter((value) => allowsMinusMarks || !isMinusMark(value));
}

/** Schools of both countries write a missed assessment as N. */
export function formatGradeValue(value: GradeValue): string {
  return value === 'missed' ? 'N' : value;
}

/** The inverse of `formatGradeValue`, for typed text. Returns undefined for any other text. */
export function parseGradeValue(text: string, allowsMinusMarks: boolean): GradeValue | undefined {
  const normalizedText = text.replace(/\s/g, '').toUpperCase();
  return listGradeValues(allowsMinusMarks).find(
    (value) => formatGradeValue(value) === normalizedText,
  );
}

/** Returns a copy of `mark` with `value`. A missed assessment has no points. */
export function setMarkValue(mark: Mark, value: GradeValue | null): Mark {
  return { ...mark, value, points: value === 'missed' ? null : mark.points };
}

/** Returns a copy of `mark` with `points`. Points replace "missed" and keep any other value. */
export function setMarkPoints(mark: Mark, points: number | null): Mark {
  return { ...mark, points, value: mark.value === 'missed' ? null : mark.value };
}
