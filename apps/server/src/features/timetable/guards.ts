import { createError } from '@sis/contract/errors';
import type { LessonKey } from '@sis/contract/lessons';
import { STAFF_ROLES } from '@sis/contract/route';
import { createTimetableError } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

/**
 * Refuses a range that touches a closed semester; a null `toDate` is open-ended. The share lock
 * makes the change and a concurrent close wait for each other.
 */
export async function assertSemestersOpen(
  db: Database,
  fromDate: IsoDate,
  toDate: IsoDate | null,
): Promise<void> {
  const semesters = await db
    .selectFrom('semester')
    .select('state')
    .where('endDate', '>=', fromDate)
    .where('startDate', '<=', sql<IsoDate>`coalesce(${toDate}::date, 'infinity')`)
    .forShare()
    .execute();
  if (semesters.some(({ state }) => state === 'closed')) {
    throw createError('semester_closed', { field: 'date' });
  }
}

export async function assertNotRecorded(db: Database, { entryId, date }: LessonKey): Promise<void> {
  const lesson = await db
    .selectFrom('lesson')
    .select('date')
    .where('entryId', '=', entryId)
    .where('date', '=', date)
    .executeTakeFirst();
  if (lesson) {
    throw createTimetableError('lesson_already_recorded');
  }
}

export async function assertNotRecordedFrom(
  db: Database,
  entryId: string,
  fromDate: IsoDate,
): Promise<void> {
  const lessons = await db
    .selectFrom('lesson')
    .select('date')
    .where('entryId', '=', entryId)
    .where('date', '>=', fromDate)
    .execute();
  if (lessons.length > 0) {
    throw createTimetableError('later_lessons_recorded', {
      field: 'date',
      params: { count: lessons.length },
    });
  }
}

/** Refuses, as an error of `field`, any of `userIds` that is not a current member of staff. */
export async function assertCanTeach(
  db: Database,
  userIds: string[],
  field: string,
): Promise<void> {
  const teachers = await db
    .selectFrom('userDirectory')
    .select('id')
    .where(isAnyOf('id', userIds))
    .where('role', 'in', STAFF_ROLES)
    .where('status', '<>', 'removed')
    .execute();
  if (teachers.length !== new Set(userIds).size) {
    throw createError('invalid_input', { field });
  }
}
