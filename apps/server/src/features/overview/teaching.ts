import { getTeachingOverview, type TeachingOverview } from '@sis/contract/overview';
import { STAFF_ROLES } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { computeAverage } from '@sis/rules/grades';
import { sortByName } from '@sis/rules/names';
import type { Recurrence } from '@sis/rules/occurrence';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { countGivenGrades } from '../../system/overview/grade-value-totals.ts';
import { findUnrecordedLessons } from '../class-book/lesson-lists.ts';
import { isCountedCover } from '../cover/counted-cover.ts';
import { countByWholeGrade, sumCounts } from './grade-counts.ts';
import { getSemester, type ReportedSemester } from './semester.ts';

type TeachingSlot = Pick<Recurrence, 'weekPattern' | 'cycleMask'> & { teacherId: string };

function isNotCancelled(tableAlias: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables>();
  const cancellations = eb
    .selectFrom('timetableChange as cancellation')
    .select('cancellation.id')
    .where('cancellation.entryId', '=', sql.ref<string>(`${tableAlias}.entryId`))
    .where('cancellation.date', '=', sql.ref<string>(`${tableAlias}.date`))
    .where('cancellation.kind', '=', 'cancelled');
  return eb.not(eb.exists(cancellations));
}

/** Courses that one teacher takes together in one period are one slot. */
function listTeachingSlots(db: Database, semester: ReportedSemester): Promise<TeachingSlot[]> {
  return db
    .selectFrom('timetableEntry as entry')
    .innerJoin('period', 'period.id', 'entry.periodId')
    .innerJoin('entryTeacher', 'entryTeacher.entryId', 'entry.id')
    .select(['teacherId', 'weekday', 'periodId', 'weekPattern', 'cycleMask'])
    .distinct()
    .where('period.schoolYearId', '=', semester.schoolYearId)
    .where('entry.isAdded', '=', false)
    .where(isRowValidOn('entry', semester.referenceDate))
    .execute();
}

function getWeeklyShare({ weekPattern, cycleMask }: TeachingSlot): number {
  if (weekPattern === 'cycle' && cycleMask) {
    return cycleMask.replaceAll('0', '').length / cycleMask.length;
  }
  return weekPattern === 'every' ? 1 : 0.5;
}

async function countCovers(
  db: Database,
  semester: ReportedSemester,
): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('timetableChange as cover')
    .select(({ fn }) => ['substituteTeacherId', fn.countAll<number>().as('count')])
    .where((eb) => eb.between('date', semester.startDate, semester.referenceDate))
    .where(isCountedCover('cover'))
    .groupBy('substituteTeacherId')
    .execute();
  return new Map(rows.map(({ substituteTeacherId, count }) => [substituteTeacherId, count]));
}

async function countRecordedLessons(db: Database, semester: ReportedSemester): Promise<number> {
  const { count } = await db
    .selectFrom('lesson')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((eb) => eb.between('date', semester.startDate, semester.referenceDate))
    .where(isNotCancelled('lesson'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Lists every current teacher, and management and former teachers who taught in the semester. */
export async function loadTeachingOverview(
  context: ActorContext,
  semester: ReportedSemester,
): Promise<TeachingOverview> {
  const { db, actor } = context;
  const [unrecordedLessons, valueCounts, staff, slots, coverCounts, recordedLessonCount] =
    await Promise.all([
      findUnrecordedLessons(context, { fromDate: semester.startDate, toDate: semester.endDate }),
      countGivenGrades(context, semester.id),
      db.selectFrom('userDirectory').selectAll().where('role', 'in', STAFF_ROLES).execute(),
      listTeachingSlots(db, semester),
      countCovers(db, semester),
      countRecordedLessons(db, semester),
    ]);
  const slotsByTeacherId = groupBy(slots, ({ teacherId }) => teacherId);
  const valueCountsByTeacherId = groupBy(valueCounts, ({ teacherId }) => teacherId);
  const unrecordedByTeacherId = groupBy(
    unrecordedLessons.flatMap(({ teachers }) => teachers),
    ({ id }) => id,
  );

  const teachers = staff.flatMap(({ id, givenName, familyName, role, status }) => {
    const ownSlots = slotsByTeacherId.get(id) ?? [];
    const ownValueCounts = valueCountsByTeacherId.get(id) ?? [];
    const counts = {
      weeklyLessonCount: ownSlots.reduce((sum, slot) => sum + getWeeklyShare(slot), 0),
      coverCount: coverCounts.get(id) ?? 0,
      unrecordedLessonCount: unrecordedByTeacherId.get(id)?.length ?? 0,
      gradeCount: sumCounts(ownValueCounts),
    };
    const averageHundredths = computeAverage(
      ownValueCounts.map(({ value, count }) => ({ value, weight: count })),
    );
    const isListed =
      (role === 'teacher' && status !== 'removed') || Object.values(counts).some(Boolean);
    return isListed ? { id, givenName, familyName, ...counts, averageHundredths } : [];
  });
  return {
    recordedLessonCount,
    unrecordedLessonCount: unrecordedLessons.length,
    gradeCounts: countByWholeGrade(valueCounts),
    teachers: sortByName(teachers, actor.country),
  };
}

export const getTeachingOverviewHandler = defineHandler(
  getTeachingOverview,
  async ({ semesterId }, context) =>
    loadTeachingOverview(context, await getSemester(context, semesterId)),
);
