import { createSetupError } from '@sis/contract/school-setup';
import type { GroupCandidate } from '@sis/contract/school-classes';
import { clampDate, type IsoDate } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { insertRows, isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { findStudentLosingRecords } from './roster-guard.ts';
import { getSchoolYear } from './school-years.ts';

export type Group = Selectable<Tables['studentGroup']>;

/**
 * Lists the students of the group's class, or of every class if it has none, with their groups on
 * `date`. A past `date` still lists today's students, including those who were enrolled since.
 */
export async function listCandidates(
  { db, actor }: ActorContext,
  group: Group,
  date: IsoDate,
): Promise<GroupCandidate[]> {
  const year = await getSchoolYear(db, group.schoolYearId);
  const enrollmentDate = clampDate(date > actor.today ? date : actor.today, year);
  return db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    .innerJoin('user', 'user.id', 'enrollment.studentId')
    .select(['user.id', 'givenName', 'familyName', 'sex', 'classId', 'class.name as className'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('groupMember as member')
          .select(['member.groupId', 'member.validFrom', 'member.validTo'])
          .whereRef('member.studentId', '=', 'user.id')
          .where(isRowValidOn('member', date)),
      ).as('memberships'),
    )
    .where('class.schoolYearId', '=', group.schoolYearId)
    .$if(group.classId !== null, (query) => query.where('class.id', '=', group.classId))
    .where(isRowValidSince('enrollment', enrollmentDate))
    .distinctOn('user.id')
    .orderBy('user.id')
    .orderBy('enrollment.validFrom')
    .execute();
}

async function listCourseIds(db: Database, group: Group): Promise<string[]> {
  const audiences = await db
    .selectFrom('courseAudience')
    .select('courseId')
    .distinct()
    .where('groupId', '=', group.id)
    .execute();
  return audiences.map(({ courseId }) => courseId);
}

async function endMemberships(
  db: Database,
  group: Group,
  date: IsoDate,
  studentIds: string[],
): Promise<void> {
  await endRowsBefore(db, 'groupMember', date, [
    isAnyOf('groupId', [group.id]),
    isAnyOf('studentId', studentIds),
  ]);
}

export async function removeMembers(
  db: Database,
  group: Group,
  date: IsoDate,
  studentIds: string[],
): Promise<void> {
  const name = await findStudentLosingRecords(db, await listCourseIds(db, group), () =>
    endMemberships(db, group, date, studentIds),
  );
  if (name !== undefined) {
    throw createSetupError('member_has_later_records', { params: { name } });
  }
}

/**
 * A group of several classes reaches a student only through an audience row for their class. A
 * class that already has a course of the group keeps to that one.
 */
async function extendAudiences(db: Database, group: Group, classIds: string[]): Promise<void> {
  const audiences = await db
    .selectFrom('courseAudience')
    .select('classId')
    .where('groupId', '=', group.id)
    .execute();
  const newClassIds = classIds.filter((id) => !audiences.some(({ classId }) => classId === id));
  const rows = (await listCourseIds(db, group)).flatMap((courseId) =>
    newClassIds.map((classId) => ({
      schoolId: group.schoolId,
      courseId,
      classId,
      groupId: group.id,
    })),
  );
  await insertRows(db, 'courseAudience', rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function addMembers(
  context: ActorContext,
  group: Group,
  date: IsoDate,
  studentIds: string[],
): Promise<void> {
  const { db } = context;
  const requestedIds = new Set(studentIds);
  const students = (await listCandidates(context, group, date)).filter(({ id }) =>
    requestedIds.has(id),
  );
  if (students.length !== requestedIds.size) {
    throw createSetupError('member_not_enrolled');
  }
  const newMemberIds = students
    .filter(({ memberships }) => !memberships.some(({ groupId }) => groupId === group.id))
    .map(({ id }) => id);
  // The new membership replaces one that was to start later.
  await endMemberships(db, group, date, newMemberIds);
  const rows = newMemberIds.map((studentId) => ({
    schoolId: group.schoolId,
    groupId: group.id,
    studentId,
    validFrom: date,
  }));
  await insertRows(db, 'groupMember', rows).execute();
  await extendAudiences(db, group, [...new Set(students.map(({ classId }) => classId))]);
}
