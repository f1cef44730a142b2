import type { LessonKey } from '@sis/contract/lessons';
import type { Input, Output } from '@sis/contract/route';
import {
  type createEntry,
  createTimetableError,
  type Placement,
  type replaceEntry,
} from '@sis/contract/timetable';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { type Selectable, sql } from 'kysely';
import { insertRows } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import {
  type ChangeContext,
  type Entry,
  insertEntry,
  isSameAsRegular,
  lockEntry,
  normalizeWeeklyRule,
} from './entries.ts';
import { assertNotRecordedFrom, assertSemestersOpen } from './guards.ts';
import { resolveLessons } from './resolve-lessons.ts';

type Change = Selectable<Tables['timetableChange']>;

interface EndedEntry {
  /** The entry as it was before it ended. */
  entry: Entry;
  /** The first date on which it no longer applies. */
  fromDate: IsoDate;
  /** Its deleted one-day changes from `fromDate` on. */
  laterChanges: Change[];
}

/** Makes `teacherId` a teacher of the entry's course while it is valid, merging overlapping rows. */
async function ensureCourseTeacher(
  db: Database,
  { schoolId, courseId, validFrom, validTo }: Entry,
  teacherId: string,
): Promise<void> {
  const overlappingRows = await db
    .deleteFrom('courseTeacher')
    .where('courseId', '=', courseId)
    .where('teacherId', '=', teacherId)
    .where(
      sql<boolean>`daterange(valid_from, valid_to + 1) && daterange(${validFrom}, ${validTo}, '[]')`,
    )
    .returning(['id', 'validFrom', 'validTo'])
    .execute();
  const merged = { validFrom, validTo };
  for (const row of overlappingRows) {
    if (row.validFrom < merged.validFrom) {
      merged.validFrom = row.validFrom;
    }
    if (merged.validTo !== null && (row.validTo === null || row.validTo > merged.validTo)) {
      merged.validTo = row.validTo;
    }
  }
  await db
    .insertInto('courseTeacher')
    .values({ id: overlappingRows[0]?.id, schoolId, courseId, teacherId, ...merged })
    .execute();
}

/** Places a repeating lesson from `input.date` on. Its teachers become teachers of the course. */
export async function createPermanentEntry(
  context: ChangeContext,
  input: Input<typeof createEntry>,
  validTo: IsoDate | null = null,
): Promise<Entry> {
  const { courseId, periodId, teacherIds, roomIds, date } = input;
  const entry = await insertEntry(context, {
    ...normalizeWeeklyRule(input),
    courseId,
    periodId,
    teacherIds,
    roomIds,
    validFrom: date,
    validTo,
  });
  for (const teacherId of teacherIds) {
    await ensureCourseTeacher(context.db, entry, teacherId);
  }
  return entry;
}

/** Ends an entry on the day before `date`. Refused if a lesson from `date` on is recorded. */
export async function endPermanentEntry(
  { db }: ChangeContext,
  { entryId, date }: LessonKey,
): Promise<EndedEntry> {
  const entry = await lockEntry(db, entryId);
  const fromDate = date > entry.validFrom ? date : entry.validFrom;
  if (entry.isAdded || (entry.validTo !== null && entry.validTo < fromDate)) {
    throw createTimetableError('entry_already_ended', { field: 'date' });
  }
  await assertSemestersOpen(db, fromDate, entry.validTo);
  await assertNotRecordedFrom(db, entryId, fromDate);

  await db
    .updateTable('timetableEntry')
    .set({ validTo: addDays(fromDate, -1) })
    .where('id', '=', entryId)
    .execute();
  const laterChanges = await db
    .deleteFrom('timetableChange')
    .where('entryId', '=', entryId)
    .where('date', '>=', fromDate)
    .returningAll()
    .execute();
  return { entry, fromDate, laterChanges };
}

/**
 * Attaches each later change to the new entry's lesson of the same week, unless the new entry makes
 * it redundant. Returns the dates of the changes whose week has no such lesson.
 */
async function carryChanges(
  db: Database,
  { entry: oldEntry, laterChanges }: EndedEntry,
  newEntry: Entry,
  { teacherIds, roomIds }: Placement,
): Promise<IsoDate[]> {
  const lastDate = laterChanges
    .map(({ date }) => date)
    .sort()
    .at(-1);
  if (lastDate === undefined) {
    return [];
  }
  const dayOffset = newEntry.weekday - oldEntry.weekday;
  const lessons = await resolveLessons(db, {
    entryId: newEntry.id,
    fromDate: newEntry.validFrom,
    toDate: addDays(lastDate, dayOffset),
  });

  const carriedChanges: Change[] = [];
  const droppedDates = new Set<IsoDate>();
  for (const change of laterChanges) {
    const date = addDays(change.date, dayOffset);
    const isRedundant =
      isSameAsRegular(change.substituteTeacherId, teacherIds) ||
      isSameAsRegular(change.roomId, roomIds);
    if (!lessons.some((lesson) => lesson.date === date)) {
      droppedDates.add(change.date);
    } else if (!isRedundant) {
      carriedChanges.push({ ...change, entryId: newEntry.id, date });
    }
  }
  await insertRows(db, 'timetableChange', carriedChanges).execute();
  return [...droppedDates].sort();
}

/** Ends an entry and creates its successor from `input.date` until the old entry would have ended. */
export async function replacePermanentEntry(
  context: ChangeContext,
  input: Input<typeof replaceEntry>,
): Promise<Output<typeof replaceEntry>> {
  const ended = await endPermanentEntry(context, input);
  const { courseId, validTo } = ended.entry;
  const newEntry = await createPermanentEntry(
    context,
    { ...input, courseId, date: ended.fromDate },
    validTo,
  );
  const droppedChangeDates = await carryChanges(context.db, ended, newEntry, input);
  return { entryId: newEntry.id, droppedChangeDates };
}
