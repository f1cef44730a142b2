import { randomUUID } from 'node:crypto';
import { groupBy } from '@sis/rules/collections';
import { addDays, type IsoDate } from '@sis/rules/dates';
import type { Validity } from '@sis/rules/occurrence';
import type { Row, SchoolState } from '../school-state.ts';
import type { Entry } from './plan-entries.ts';
import { getEndDateBefore, getLatestDate } from './start-date.ts';
import type { TablePlan } from './table-plan.ts';

type Teaching = Pick<Row<'courseTeacher'>, 'courseId' | 'teacherId'>;

export type CourseTeacherPlan = Omit<TablePlan<'courseTeacher'>, 'ids'>;

function getTeachingKey({ courseId, teacherId }: Teaching): string {
  return `${courseId} ${teacherId}`;
}

function indexTeachings(entries: Entry[]): Map<string, Teaching> {
  const teachings = entries.flatMap(({ courseId, teacherIds }) =>
    teacherIds.map((teacherId) => ({ courseId, teacherId })),
  );
  return new Map(teachings.map((teaching) => [getTeachingKey(teaching), teaching]));
}

/** Lists the spans from `fromDate` on that none of `rows`, which are in date order, covers. */
function listGaps(rows: Validity[], fromDate: IsoDate): Validity[] {
  const gaps: Validity[] = [];
  let validFrom = fromDate;
  for (const row of rows) {
    if (validFrom < row.validFrom) {
      gaps.push({ validFrom, validTo: addDays(row.validFrom, -1) });
    }
    if (row.validTo === null) {
      return gaps;
    }
    validFrom = addDays(row.validTo, 1);
  }
  return [...gaps, { validFrom, validTo: null }];
}

/**
 * Gives each teacher the courses of their lessons, and ends a teacher whose lessons went to others.
 * A teacher who had no lessons in a course keeps it, as does the teacher of a course that no longer
 * has any, whose grades still need an owner.
 */
export function planCourseTeachers(
  { schoolId, today, schoolYear, courses, courseTeachers }: SchoolState,
  fileEntries: Entry[],
  endedEntries: Entry[],
  startDate: IsoDate,
): CourseTeacherPlan {
  const currentRows = courseTeachers.filter(
    ({ validFrom, validTo }) => validTo === null || validTo >= getLatestDate(validFrom, startDate),
  );
  const rowsByKey = groupBy(currentRows, getTeachingKey);
  const storedCourseIds = new Set(courses.map(({ id }) => id));
  const fileTeachings = indexTeachings(fileEntries);
  const plan: CourseTeacherPlan = { added: [], changed: [] };

  for (const [key, teaching] of fileTeachings) {
    // A new course has no grades yet, so its teacher can prepare it before the timetable starts.
    const startsToday = today < startDate && !storedCourseIds.has(teaching.courseId);
    const gaps = listGaps(rowsByKey.get(key) ?? [], startsToday ? today : startDate);
    for (const gap of gaps.filter(({ validFrom }) => validFrom <= schoolYear.endDate)) {
      plan.added.push({ schoolId, id: randomUUID(), ...teaching, ...gap });
    }
  }

  const taughtCourseIds = new Set([...fileTeachings.values()].map(({ courseId }) => courseId));
  for (const [key, { courseId }] of indexTeachings(endedEntries)) {
    if (taughtCourseIds.has(courseId) && !fileTeachings.has(key)) {
      for (const row of rowsByKey.get(key) ?? []) {
        plan.changed.push({ ...row, validTo: getEndDateBefore(startDate, row) });
      }
    }
  }
  return plan;
}
