import { createError } from '@sis/contract/errors';
import type { WeeklyRule } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import type { Insertable, Selectable } from 'kysely';
import { insertRows } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { assertCanTeach, assertSemestersOpen } from './guards.ts';

/** `db` must be in a transaction: changes lock rows, and some are checked after they are written. */
export type ChangeContext = Pick<ActorContext, 'db' | 'actor'>;

export type Entry = Selectable<Tables['timetableEntry']>;

interface NewEntry extends Omit<Insertable<Tables['timetableEntry']>, 'schoolId'> {
  validFrom: IsoDate;
  validTo: IsoDate | null;
  teacherIds: string[];
  roomIds: string[];
}

/** Serializes the changes of one entry, and waits for a class book save that is in progress. */
export function lockEntry(db: Database, entryId: string): Promise<Entry> {
  return db
    .selectFrom('timetableEntry')
    .selectAll()
    .where('id', '=', entryId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

/** Returns only the rule's own fields, with the cycle fields set for the pattern `cycle` alone. */
export function normalizeWeeklyRule({
  weekday,
  weekPattern,
  cycleMask,
  cycleStartDate,
}: WeeklyRule): WeeklyRule {
  if (weekPattern !== 'cycle') {
    return { weekday, weekPattern, cycleMask: null, cycleStartDate: null };
  }
  if (cycleMask === null || cycleStartDate === null) {
    throw createError('invalid_input', { field: 'weekPattern' });
  }
  return { weekday, weekPattern, cycleMask, cycleStartDate };
}

async function assertWithinSchoolYear(
  db: Database,
  { courseId, periodId, validFrom }: NewEntry,
): Promise<void> {
  const { startDate, endDate } = await db
    .selectFrom('schoolYear')
    .innerJoin('course', 'course.schoolYearId', 'schoolYear.id')
    .innerJoin('period', 'period.schoolYearId', 'schoolYear.id')
    .select(['startDate', 'endDate'])
    .where('course.id', '=', courseId)
    .where('period.id', '=', periodId)
    .executeTakeFirstOrThrow();
  if (validFrom < startDate || validFrom > endDate) {
    throw createError('date_outside_semester', { field: 'date' });
  }
}

export async function insertEntry(
  { db, actor: { schoolId } }: ChangeContext,
  newEntry: NewEntry,
): Promise<Entry> {
  const { teacherIds, roomIds, ...columns } = newEntry;
  await assertWithinSchoolYear(db, newEntry);
  await assertSemestersOpen(db, columns.validFrom, columns.validTo);
  await assertCanTeach(db, teacherIds, 'teacherIds');

  const entry = await db
    .insertInto('timetableEntry')
    .values({ ...columns, schoolId })
    .returningAll()
    .executeTakeFirstOrThrow();
  const entryKey = { schoolId, entryId: entry.id };
  const teacherRows = [...new Set(teacherIds)].map((teacherId) => ({ ...entryKey, teacherId }));
  const roomRows = [...new Set(roomIds)].map((roomId) => ({ ...entryKey, roomId }));
  await insertRows(db, 'entryTeacher', teacherRows).execute();
  await insertRows(db, 'entryRoom', roomRows).execute();
  return entry;
}

/** Tells whether a substitute or changed room `id` would leave the lesson as it regularly is. */
export function isSameAsRegular(id: string | null, regularIds: string[]): boolean {
  return regularIds.length === 1 && regularIds[0] === id;
}
