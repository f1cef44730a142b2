import type { ResolvedLesson } from '@sis/contract/lessons';
import { isTestOfLesson, type PlannedTest } from '@sis/contract/planned-tests';
import type { IsoDate } from '@sis/rules/dates';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';

/** Both dates are inclusive. A test must match every field that is given. */
interface TestFilter {
  fromDate?: IsoDate;
  toDate?: IsoDate;
  testIds?: readonly string[];
  courseIds?: readonly string[];
  /** Matches the tests of the courses that the student attends on the date of the test. */
  studentId?: string;
}

interface TestSlot {
  courseId: string;
  date: IsoDate;
  periodId: string | null;
}

const testBuilder = expressionBuilder<Tables & { test: Tables['resolvedPlannedTest'] }, 'test'>();

function isOfStudent(studentId: string): Expression<SqlBool> {
  const memberships = testBuilder
    .selectFrom('courseStudent as roster')
    .select('roster.courseId')
    .where('roster.studentId', '=', studentId);
  const membershipsOnDate = memberships
    .whereRef('roster.courseId', '=', 'test.courseId')
    .where(isRowValidOn('roster', testBuilder.ref('test.date')));
  // The array lets the planner start from the index on course_id.
  return sql`test.course_id = any(${selectArray(memberships)}) and exists ${membershipsOnDate}`;
}

function buildCondition(filter: TestFilter): Expression<SqlBool> {
  const { fromDate, toDate, testIds, courseIds, studentId } = filter;
  const conditions = [
    fromDate !== undefined && testBuilder('test.date', '>=', fromDate),
    toDate !== undefined && testBuilder('test.date', '<=', toDate),
    testIds !== undefined && isAnyOf('test.id', testIds),
    courseIds !== undefined && isAnyOf('test.courseId', courseIds),
    studentId !== undefined && isOfStudent(studentId),
  ];
  return testBuilder.and(conditions.filter((condition) => condition !== false));
}

/** If the course has left the period, as after a permanent change, its first lesson that day is used. */
function findTestLesson(slot: TestSlot, lessons: ResolvedLesson[]): ResolvedLesson | undefined {
  const dayLessons = lessons.filter(
    ({ courseId, date }) => courseId === slot.courseId && date === slot.date,
  );
  const slotLessons = dayLessons.filter(({ period }) => period.id === slot.periodId);
  const candidates = slotLessons.length > 0 ? slotLessons : dayLessons;
  return candidates.find(({ isCancelled }) => !isCancelled);
}

/** Lists tests in time order, each with the lesson that it falls on in the current timetable. */
export async function listPlannedTests(db: Database, filter: TestFilter): Promise<PlannedTest[]> {
  const rows = await db
    .selectFrom('resolvedPlannedTest as test')
    .innerJoin('courseLabel', 'courseLabel.id', 'test.courseId')
    .leftJoin('period', 'period.id', 'test.periodId')
    .selectAll('test')
    .select(['courseLabel.subjectName', 'courseLabel.audienceName'])
    .where(buildCondition(filter))
    .orderBy('test.date')
    .orderBy('period.number')
    .execute();
  const fromDate = rows.at(0)?.date;
  const toDate = rows.at(-1)?.date;
  if (!fromDate || !toDate) {
    return [];
  }

  const courseIds = rows.map(({ courseId }) => courseId);
  const lessons = await resolveLessons(db, { fromDate, toDate, courseIds });
  return rows.map((row) => {
    const lesson = findTestLesson(row, lessons) ?? null;
    const isAsPlanned = row.date === row.plannedDate && lesson?.period.id === row.plannedPeriodId;
    return {
      ...row,
      lesson,
      isMoved: lesson !== null && !isAsPlanned,
      hasGradeColumn: row.assessmentId !== null,
    };
  });
}

/** Lists the tests that fall on `lessons`, which must be in date order. */
export async function listTestsOfLessons(
  db: Database,
  lessons: Pick<ResolvedLesson, 'entryId' | 'date' | 'courseId'>[],
): Promise<PlannedTest[]> {
  if (lessons.length === 0) {
    return [];
  }
  const tests = await listPlannedTests(db, {
    fromDate: lessons.at(0)?.date,
    toDate: lessons.at(-1)?.date,
    courseIds: [...new Set(lessons.map(({ courseId }) => courseId))],
  });
  return tests.filter((test) => lessons.some((lesson) => isTestOfLesson(test, lesson)));
}
