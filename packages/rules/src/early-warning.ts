import { countDaysBetween, type IsoDate } from './dates.ts';
import { computeAverage, getGradeHundredths, type WeightedGrade } from './grades.ts';

/** From the most urgent. */
export const EARLY_WARNING_KINDS = ['failing', 'drop', 'missedShare', 'fewGrades'] as const;
export type EarlyWarningKind = (typeof EARLY_WARNING_KINDS)[number];

export const EARLY_WARNING_LIMITS = {
  maxAverageHundredths: 400,
  recentGradeCount: 3,
  dropHundredths: 150,
  missedPercent: 25,
  minRecordedHours: 8,
  minGradeCount: 2,
} as const;

/** One subject of one student in one semester. */
export interface SubjectProgress {
  /** Oldest first. */
  grades: readonly WeightedGrade[];
  recordedHours: number;
  missedHours: number;
}

/**
 * `value` and `reference` are, by `kind`:
 * - `failing`: the average and its limit, in hundredths;
 * - `drop`: the averages of the recent and of the earlier grades, in hundredths;
 * - `missedShare`: the missed and the recorded hours;
 * - `fewGrades`: the number of grades and its minimum.
 */
export interface EarlyWarning {
  kind: EarlyWarningKind;
  value: number;
  reference: number;
}

function checkAverage(grades: readonly WeightedGrade[]): EarlyWarning | null {
  const value = computeAverage(grades);
  const reference = EARLY_WARNING_LIMITS.maxAverageHundredths;
  return value !== null && value > reference ? { kind: 'failing', value, reference } : null;
}

function checkDrop(grades: readonly WeightedGrade[]): EarlyWarning | null {
  const { recentGradeCount, dropHundredths } = EARLY_WARNING_LIMITS;
  const value = computeAverage(grades.slice(-recentGradeCount));
  const reference = computeAverage(grades.slice(0, -recentGradeCount));
  if (grades.length < 2 * recentGradeCount || value === null || reference === null) {
    return null;
  }
  return value - reference >= dropHundredths ? { kind: 'drop', value, reference } : null;
}

function checkMissedShare({ missedHours, recordedHours }: SubjectProgress): EarlyWarning | null {
  const { minRecordedHours, missedPercent } = EARLY_WARNING_LIMITS;
  const isHigh =
    recordedHours >= minRecordedHours && 100 * missedHours >= missedPercent * recordedHours;
  return isHigh ? { kind: 'missedShare', value: missedHours, reference: recordedHours } : null;
}

/**
 * Applies every rule but `fewGrades`, which depends on the date and on the rest of the class. Grades
 * that do not count in an average are ignored. The server stores the results, so a change of a rule
 * needs a migration that invalidates the stored totals.
 */
export function findEarlyWarnings(progress: SubjectProgress): EarlyWarning[] {
  const grades = progress.grades.filter(({ value }) => getGradeHundredths(value) !== null);
  return [checkAverage(grades), checkDrop(grades), checkMissedShare(progress)].filter(
    (warning) => warning !== null,
  );
}

/** Too few grades are reported once two thirds of `semester` have passed. */
export function isGradeCountDue(
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
  today: IsoDate,
): boolean {
  return 3 * countDaysBetween(startDate, today) >= 2 * countDaysBetween(startDate, endDate);
}
