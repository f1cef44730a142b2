import type { IsoDate } from './dates.ts';

export const WARNING_KINDS = [
  'threshold',
  'monthly',
  'yearly',
  'doctorNoteDays',
  'doctorNoteHours',
] as const;
export type WarningKind = (typeof WARNING_KINDS)[number];

/** A day on which a student missed at least one lesson. */
export interface AbsenceDay {
  date: IsoDate;
  unexcusedHours: number;
  /** The unexcused hours that a pending excuse covers. */
  pendingHours: number;
  /** The missed hours, excused or not, that no doctor's note covers. */
  undocumentedHours: number;
  isWholeDay: boolean;
  /** The latest earlier date on which the student has a recorded lesson. */
  previousSchoolDate: IsoDate | null;
}

/** One student's absences. Both lists are in date order. */
export interface AbsenceRecord {
  semesterDays: AbsenceDay[];
  schoolYearDays: AbsenceDay[];
  /** Fractional if some lessons do not take place every week. */
  weeklyLessonCount: number;
  thresholdHours: number;
}

export interface AbsenceWarning {
  kind: WarningKind;
  /** Days for `doctorNoteDays`, otherwise hours. `limit` has the same unit. */
  count: number;
  limit: number;
  /** The first day of the month or of the absence. Null for a semester or a school year. */
  fromDate: IsoDate | null;
}

export interface AbsenceRules {
  /** Calendar days from the start of an absence. Null if the law leaves it to the school. */
  excuseDeadlineDays: number | null;
  canAdultWithdrawParentView: boolean;
  hasMonthlyReport: boolean;
  listStatutoryWarnings: (record: AbsenceRecord) => AbsenceWarning[];
}

export interface AbsenceSpan {
  fromDate: IsoDate;
  toDate: IsoDate;
  dayCount: number;
}

export function sumHours(
  days: readonly AbsenceDay[],
  field: 'unexcusedHours' | 'pendingHours' | 'undocumentedHours',
): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

/** Merges consecutive school days. A weekend or a holiday does not end a span. */
export function listAbsenceSpans(days: readonly AbsenceDay[]): AbsenceSpan[] {
  const spans: AbsenceSpan[] = [];
  for (const { date, previousSchoolDate } of days) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.toDate === previousSchoolDate) {
      lastSpan.toDate = date;
      lastSpan.dayCount += 1;
    } else {
      spans.push({ fromDate: date, toDate: date, dayCount: 1 });
    }
  }
  return spans;
}
