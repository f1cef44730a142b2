import { groupBy } from '@sis/rules/collections';
import type { Country } from '@sis/rules/country';
import type { IsoDate } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import type { Actor } from '../../../access/actor.ts';
import { isAnyOf } from '../../../db/expressions.ts';
import { lockSchool } from '../../../db/lock-school.ts';
import type { Database, TableName, Tables } from '../../../db/tables.ts';
import { createError } from './notices.ts';

export type Row<Table extends TableName> = Selectable<Tables[Table]>;

export type StaffMember = Pick<Row<'user'>, 'id' | 'role' | 'displayName' | 'shortCode' | 'email'>;

export interface StoredEntry extends Row<'timetableEntry'> {
  teacherIds: string[];
  roomIds: string[];
  lastRecordedDate: IsoDate | null;
}

/** What an import compares a file with: one school year as it is stored. */
export interface SchoolState {
  schoolId: string;
  country: Country;
  today: IsoDate;
  schoolYear: Row<'schoolYear'>;
  semesters: Row<'semester'>[];
  periods: Row<'period'>[];
  subjects: Row<'subject'>[];
  rooms: Row<'room'>[];
  staff: StaffMember[];
  classes: Row<'class'>[];
  groups: Row<'studentGroup'>[];
  groupIdsWithMembers: Set<string>;
  courses: Row<'course'>[];
  audiences: Row<'courseAudience'>[];
  courseTeachers: Row<'courseTeacher'>[];
  entries: StoredEntry[];
  oneDayChanges: Row<'timetableChange'>[];
}

/** Without `startDate`, finds the earliest school year whose teaching has not ended. */
async function findSchoolYear(
  db: Database,
  today: IsoDate,
  startDate: IsoDate | undefined,
): Promise<Row<'schoolYear'>> {
  const query = db.selectFrom('schoolYear').selectAll().orderBy('startDate');
  const unfinishedYearIds = db
    .selectFrom('semester')
    .select('schoolYearId')
    .where('semester.endDate', '>=', today);
  const schoolYear = await (
    startDate === undefined
      ? query.where('id', 'in', unfinishedYearIds)
      : query.where('startDate', '<=', startDate).where('endDate', '>=', startDate)
  ).executeTakeFirst();
  if (!schoolYear) {
    throw createError('noTimetableYear', { date: startDate ?? today });
  }
  return schoolYear;
}

/**
 * Reads each table on its own. The planner's statistics know nothing of a school that was just
 * imported, and under them a join or correlated subquery takes quadratic time.
 */
async function listEntries(
  db: Database,
  courseIds: string[],
  yearStartDate: IsoDate,
): Promise<StoredEntry[]> {
  const entries = await db
    .selectFrom('timetableEntry')
    .selectAll()
    .where(isAnyOf('courseId', courseIds))
    .orderBy('validFrom')
    .execute();
  const teachers = await db.selectFrom('entryTeacher').select(['entryId', 'teacherId']).execute();
  const rooms = await db.selectFrom('entryRoom').select(['entryId', 'roomId']).execute();
  const lastLessons = await db
    .selectFrom('lesson')
    .select(({ fn }) => ['entryId', fn.max('date').as('date')])
    .where('date', '>=', yearStartDate)
    .groupBy('entryId')
    .execute();

  const teachersByEntryId = groupBy(teachers, ({ entryId }) => entryId);
  const roomsByEntryId = groupBy(rooms, ({ entryId }) => entryId);
  const datesByEntryId = new Map(lastLessons.map(({ entryId, date }) => [entryId, date]));
  return entries.map((entry) => ({
    ...entry,
    teacherIds: teachersByEntryId.get(entry.id)?.map(({ teacherId }) => teacherId) ?? [],
    roomIds: roomsByEntryId.get(entry.id)?.map(({ roomId }) => roomId) ?? [],
    lastRecordedDate: datesByEntryId.get(entry.id) ?? null,
  }));
}

export function listStaff(db: Database): Promise<StaffMember[]> {
  return db
    .selectFrom('user')
    .select(['id', 'role', 'displayName', 'shortCode', 'email'])
    .where('role', 'in', ['teacher', 'admin'])
    .where('status', '<>', 'removed')
    .execute();
}

async function listGroupIdsWithMembers(db: Database, today: IsoDate): Promise<Set<string>> {
  const rows = await db
    .selectFrom('groupMember')
    .select('groupId')
    .distinct()
    .where((builder) => builder('validTo', 'is', null).or('validTo', '>=', today))
    .execute();
  return new Set(rows.map(({ groupId }) => groupId));
}

/**
 * Makes other imports wait, and with them every write that refers to a timetable entry, so that no
 * lesson is recorded on an entry between the check for recorded lessons and the entry's end.
 */
export async function lockTimetable(db: Database): Promise<void> {
  await lockSchool(db);
  await db.selectFrom('timetableEntry').select('id').orderBy('id').forUpdate().execute();
}

export async function loadSchoolState(
  db: Database,
  { schoolId, country, today }: Actor,
  startDate: IsoDate | undefined,
): Promise<SchoolState> {
  const schoolYear = await findSchoolYear(db, today, startDate);
  const isInYear = isAnyOf('schoolYearId', [schoolYear.id]);
  const courses = await db.selectFrom('course').selectAll().where(isInYear).orderBy('id').execute();
  const courseIds = courses.map(({ id }) => id);
  const isInCourses = isAnyOf('courseId', courseIds);
  return {
    schoolId,
    country,
    today,
    schoolYear,
    semesters: await db
      .selectFrom('semester')
      .selectAll()
      .where(isInYear)
      .orderBy('number')
      .execute(),
    periods: await db.selectFrom('period').selectAll().where(isInYear).orderBy('number').execute(),
    subjects: await db.selectFrom('subject').selectAll().orderBy('id').execute(),
    rooms: await db.selectFrom('room').selectAll().execute(),
    staff: await listStaff(db),
    classes: await db.selectFrom('class').selectAll().where(isInYear).execute(),
    groups: await db.selectFrom('studentGroup').selectAll().where(isInYear).execute(),
    groupIdsWithMembers: await listGroupIdsWithMembers(db, today),
    courses,
    audiences: await db.selectFrom('courseAudience').selectAll().where(isInCourses).execute(),
    courseTeachers: await db
      .selectFrom('courseTeacher')
      .selectAll()
      .where(isInCourses)
      .orderBy('validFrom')
      .execute(),
    entries: await listEntries(db, courseIds, schoolYear.startDate),
    oneDayChanges: await db
      .selectFrom('timetableChange')
      .selectAll()
      .where('date', '>=', schoolYear.startDate)
      .orderBy('date')
      .execute(),
  };
}
