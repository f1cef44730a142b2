import { groupBy } from '@sis/rules/collections';
import { addDays, type IsoDate } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import type { Actor } from '../../../../access/actor.ts';
import { isAnyOf } from '../../../../db/expressions.ts';
import type { Database, Tables } from '../../../../db/tables.ts';
import { createError } from '../notices.ts';

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

const USER_COLUMNS = [
  'schoolId',
  'id',
  'authId',
  'role',
  'status',
  'givenName',
  'familyName',
  'shortCode',
  'email',
  'birthDate',
  'sex',
] as const;
export type User = Pick<Row<'user'>, (typeof USER_COLUMNS)[number]>;

/** The school before the import. */
export interface SchoolSnapshot {
  schoolId: string;
  schoolYear: Row<'schoolYear'>;
  today: IsoDate;
  /** The day on which changes take effect: the year's first from today on that is not closed. */
  effectiveDate: IsoDate;
  users: User[];
  /** Students whose attendance is already recorded on `effectiveDate`. */
  recordedStudentIds: Set<string>;
  /** Classes that have a recorded lesson before today. */
  recordedClassIds: Set<string>;
  /** The start of the school year, or the day after its last closed semester. */
  firstOpenDate: IsoDate;
  classes: Row<'class'>[];
  groups: Row<'studentGroup'>[];
  enrollmentsByStudentId: Map<string, Row<'enrollment'>[]>;
  membershipsByStudentId: Map<string, Row<'groupMember'>[]>;
  parentLinksByStudentId: Map<string, Row<'parentLink'>[]>;
}

async function findFirstOpenDate(db: Database, schoolYear: Row<'schoolYear'>): Promise<IsoDate> {
  const closedSemester = await db
    .selectFrom('semester')
    .select('endDate')
    .where('schoolYearId', '=', schoolYear.id)
    .where('state', '=', 'closed')
    .orderBy('endDate', 'desc')
    .executeTakeFirst();
  return closedSemester ? addDays(closedSemester.endDate, 1) : schoolYear.startDate;
}

async function findRecordedClassIds(db: Database, today: IsoDate): Promise<Set<string>> {
  const audiences = await db
    .selectFrom('courseAudience')
    .select('classId')
    .distinct()
    .where('courseId', 'in', db.selectFrom('lesson').select('courseId').where('date', '<', today))
    .execute();
  return new Set(audiences.map(({ classId }) => classId));
}

/** Without `schoolYearId`, takes the earliest school year whose teaching has not ended. */
export async function loadSnapshot(
  db: Database,
  { schoolId, today }: Actor,
  schoolYearId?: string,
): Promise<SchoolSnapshot> {
  const schoolYears = await db
    .selectFrom('schoolYear')
    .selectAll()
    .where(
      'id',
      'in',
      db.selectFrom('semester').select('schoolYearId').where('endDate', '>=', today),
    )
    .orderBy('startDate')
    .execute();
  const schoolYear = schoolYears.find(({ id }) => id === (schoolYearId ?? id));
  if (!schoolYear) {
    throw createError('noSchoolYear', {});
  }
  const firstOpenDate = await findFirstOpenDate(db, schoolYear);
  const effectiveDate = today < firstOpenDate ? firstOpenDate : today;
  const users = await db.selectFrom('user').select(USER_COLUMNS).orderBy('id').execute();
  const attendance = await db
    .selectFrom('attendance')
    .select('studentId')
    .distinct()
    .where(
      isAnyOf(
        'studentId',
        users.map(({ id }) => id),
      ),
    )
    .where('date', '=', effectiveDate)
    .execute();
  return {
    schoolId,
    schoolYear,
    today,
    effectiveDate,
    users,
    recordedStudentIds: new Set(attendance.map(({ studentId }) => studentId)),
    recordedClassIds: await findRecordedClassIds(db, today),
    firstOpenDate,
    classes: await db
      .selectFrom('class')
      .selectAll()
      .where('schoolYearId', '=', schoolYear.id)
      .orderBy('name')
      .execute(),
    groups: await db
      .selectFrom('studentGroup')
      .selectAll()
      .where('schoolYearId', '=', schoolYear.id)
      .orderBy('name')
      .execute(),
    enrollmentsByStudentId: groupByStudentId(
      await db.selectFrom('enrollment').selectAll().execute(),
    ),
    membershipsByStudentId: groupByStudentId(
      await db.selectFrom('groupMember').selectAll().execute(),
    ),
    parentLinksByStudentId: groupByStudentId(
      await db.selectFrom('parentLink').selectAll().execute(),
    ),
  };
}

/** Returns the first day on which a student's class or groups can change without altering a recorded lesson. */
export function getChangeDate(
  { effectiveDate, recordedStudentIds }: SchoolSnapshot,
  studentId: string,
): IsoDate {
  return recordedStudentIds.has(studentId) ? addDays(effectiveDate, 1) : effectiveDate;
}

/** Returns the earliest start that adds a new student to no past lesson and no closed semester. */
export function getFirstEnrollmentDate(
  { effectiveDate, firstOpenDate, recordedClassIds }: SchoolSnapshot,
  classId: string,
): IsoDate {
  return recordedClassIds.has(classId) ? effectiveDate : firstOpenDate;
}

function groupByStudentId<Item extends { studentId: string }>(items: Item[]): Map<string, Item[]> {
  return groupBy(items, ({ studentId }) => studentId);
}
