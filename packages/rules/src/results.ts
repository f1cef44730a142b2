import { countDaysBetween, type IsoDate } from './dates.ts';
import { computeAverage, proposeFinalGrade } from './grades.ts';
import type { SchoolType, UsualSubject } from './school-calendar.ts';

export const FINAL_GRADES = ['1', '2', '3', '4', '5'] as const;
export type FinalGrade = (typeof FINAL_GRADES)[number];

export const VERBAL_RESULTS = ['verbalPass', 'verbalFail'] as const;

export const SUBJECT_RESULTS = [
  ...FINAL_GRADES,
  ...VERBAL_RESULTS,
  'exempt',
  'notAssessed',
  'completed',
  'notCompleted',
] as const;
export type SubjectResult = (typeof SUBJECT_RESULTS)[number];

export const OVERALL_RESULTS = [
  'distinction',
  'veryGood',
  'passed',
  'failed',
  'notAssessed',
] as const;
export type OverallResult = (typeof OVERALL_RESULTS)[number];

export const MEASURE_KINDS = [
  'classTeacherPraise',
  'headPraise',
  'classTeacherWarning',
  'classTeacherReprimand',
  'headReprimand',
] as const;
export type MeasureKind = (typeof MEASURE_KINDS)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** The best conduct grade, which a student has until the class teacher sets another. */
export const DEFAULT_CONDUCT = 1;

const CLOSING_PERIOD_DAYS = 21;

/** An official term in the country's language. */
export interface Term {
  /** The masculine form, or the only one. */
  text: string;
  feminine?: string;
  /** For a student whose sex is not recorded. */
  neutral?: string;
  /** An explanation for the English interface. Documents never use it. */
  english: string;
}

export interface AssessedSubject {
  result: SubjectResult;
  isCompulsory: boolean;
}

export interface SemesterAssessment {
  schoolType: SchoolType;
  semesterNumber: number;
  subjects: readonly AssessedSubject[];
  /** Null where conduct is not assessed. */
  conduct: number | null;
}

/** One country's law on final assessment. */
export interface ResultRules {
  allowedResults: Record<SchoolType, readonly SubjectResult[]>;
  resultTerms: Partial<Record<SubjectResult, Term>>;
  /** The term of conduct grade 1 is at index 0. */
  conductTerms: readonly Term[];
  overallTerms: Partial<Record<OverallResult, Term>>;
  measureTerms: Record<MeasureKind, Term>;
  /** In the order in which a report card lists them. */
  usualSubjects: Record<SchoolType, UsualSubject[]>;
  countsTowardsMean: (subject: AssessedSubject) => boolean;
  /** Returns null if the law gives no overall result for `assessment`. */
  decideOverallResult: (assessment: SemesterAssessment) => OverallResult | null;
}

/** Builds a term from a participle, whose feminine form adds "a" in both languages. */
export function createGenderedTerm(stem: string, english: string, ending = ''): Term {
  return {
    text: `${stem}${ending}`,
    feminine: `${stem}a${ending}`,
    neutral: `${stem}(a)${ending}`,
    english,
  };
}

export function formatTerm(term: Term | undefined, sex: Sex | null): string {
  if (!term) {
    return '';
  }
  const formsBySex = { male: term.text, female: term.feminine };
  return (sex ? formsBySex[sex] : term.neutral) ?? term.text;
}

export function isFinalGrade(result: SubjectResult | null): result is FinalGrade {
  return FINAL_GRADES.some((grade) => grade === result);
}

export function isVerbalResult(result: SubjectResult | null): boolean {
  return VERBAL_RESULTS.some((verbalResult) => verbalResult === result);
}

export function isFailingResult(result: SubjectResult | null): boolean {
  return result === '5' || result === 'verbalFail' || result === 'notCompleted';
}

export function proposeResult(averageHundredths: number | null): FinalGrade | null {
  const proposal = proposeFinalGrade(averageHundredths);
  return FINAL_GRADES.find((grade) => Number(grade) === proposal) ?? null;
}

/** Returns the plain mean of the grades among `results` in hundredths, for display. */
export function computeMean(results: readonly SubjectResult[]): number | null {
  return computeAverage(results.filter(isFinalGrade).map((value) => ({ value, weight: 1 })));
}

/**
 * Tests the conditions of a level above "passed". The mean is compared unrounded. A result in words
 * alone has no grade to compare, so it meets no such level.
 */
export function meetsHonoursLimits(
  results: readonly SubjectResult[],
  conduct: number | null,
  limits: { worstGrade: number; mean: number },
): boolean {
  const grades = results.filter(isFinalGrade).map(Number);
  const gradeSum = grades.reduce((sum, grade) => sum + grade, 0);
  return (
    grades.length > 0 &&
    !results.some(isVerbalResult) &&
    (conduct === null || conduct === DEFAULT_CONDUCT) &&
    Math.max(...grades) <= limits.worstGrade &&
    gradeSum <= limits.mean * grades.length
  );
}

/** True before the last three weeks of the semester that ends on `endDate`. */
export function isEarlyClose(today: IsoDate, endDate: IsoDate): boolean {
  return countDaysBetween(today, endDate) > CLOSING_PERIOD_DAYS;
}
