import {
  type AbsenceRecord,
  type AbsenceRules,
  type AbsenceWarning,
  listAbsenceSpans,
  sumHours,
} from '../absence.ts';
import { groupBy } from '../collections.ts';

// Act 321/2025 section 52(4).
const MAX_MONTHLY_UNEXCUSED_HOURS = 15;
const MAX_YEARLY_UNEXCUSED_HOURS = 60;

// Act 245/2008 section 144(11) and (13).
const MAX_UNDOCUMENTED_CONSECUTIVE_DAYS = 5;
const MAX_UNDOCUMENTED_WEEKS_PER_SEMESTER = 3;

function measureUnexcusedHours({ semesterDays, schoolYearDays }: AbsenceRecord): AbsenceWarning[] {
  const daysByMonth = groupBy(schoolYearDays, ({ date }) => date.slice(0, 'YYYY-MM'.length));
  const monthlyCounts = [...daysByMonth]
    .filter(([month]) => semesterDays.some(({ date }) => date.startsWith(month)))
    .map(([month, days]): AbsenceWarning => ({
      kind: 'monthly',
      count: sumHours(days, 'unexcusedHours'),
      limit: MAX_MONTHLY_UNEXCUSED_HOURS,
      fromDate: `${month}-01`,
    }));
  return [
    ...monthlyCounts,
    {
      kind: 'yearly',
      count: sumHours(schoolYearDays, 'unexcusedHours'),
      limit: MAX_YEARLY_UNEXCUSED_HOURS,
      fromDate: null,
    },
  ];
}

function measureUndocumentedDays({
  semesterDays,
  schoolYearDays,
}: AbsenceRecord): AbsenceWarning[] {
  const wholeDays = schoolYearDays.filter((day) => day.isWholeDay && day.undocumentedHours > 0);
  return listAbsenceSpans(wholeDays)
    .filter(({ toDate }) => semesterDays.some(({ date }) => date === toDate))
    .map(({ fromDate, dayCount }) => ({
      kind: 'doctorNoteDays',
      count: dayCount,
      limit: MAX_UNDOCUMENTED_CONSECUTIVE_DAYS,
      fromDate,
    }));
}

function measureUndocumentedHours({
  semesterDays,
  weeklyLessonCount,
}: AbsenceRecord): AbsenceWarning[] {
  if (weeklyLessonCount === 0) {
    return [];
  }
  const count = sumHours(semesterDays, 'undocumentedHours');
  const limit = Math.floor(weeklyLessonCount * MAX_UNDOCUMENTED_WEEKS_PER_SEMESTER);
  return [{ kind: 'doctorNoteHours', count, limit, fromDate: null }];
}

export const slovakAbsenceRules: AbsenceRules = {
  // Act 245/2008 section 144(9) and (10) leaves the deadline to the school's rules.
  excuseDeadlineDays: null,
  // Act 245/2008 section 144(6) gives the parents of an adult no right to information.
  canAdultWithdrawParentView: true,
  // Act 245/2008 sections 157(3) and 158(2).
  hasMonthlyReport: true,
  listStatutoryWarnings: (record) =>
    [
      ...measureUnexcusedHours(record),
      ...measureUndocumentedDays(record),
      ...measureUndocumentedHours(record),
    ].filter(({ count, limit }) => count > limit),
};
