import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isRowValidSince } from '../../db/dated-rows.ts';
import type { Tables } from '../../db/tables.ts';
import type { PeopleContext, User } from './guards.ts';

/** How a user is tied to the school's classes, today or later. */
interface Affiliation {
  classIds: string[];
  classNames: string[];
}

/** Tests that the row `user` is removed, a student who has left, or a parent with no child left. */
export function isFormerUser(today: IsoDate): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'user'>();
  const formerStudentIds = eb
    .selectFrom('enrollment')
    .select('enrollment.studentId')
    .groupBy('enrollment.studentId')
    .having(sql<boolean>`not bool_or(${isRowValidSince('enrollment', today)})`);
  const isCurrentChild = sql`${isRowValidSince('parentLink', today)}
    and parent_link.student_id not in ${formerStudentIds}`;
  const formerParentIds = eb
    .selectFrom('parentLink')
    .select('parentLink.parentId')
    .groupBy('parentLink.parentId')
    .having(sql<boolean>`not bool_or(${isCurrentChild})`);
  return eb.or([
    eb('user.status', '=', 'removed'),
    eb('user.id', 'in', formerStudentIds),
    eb('user.id', 'in', formerParentIds),
  ]);
}

/** Reads the current enrolments, parent links and class teachers, and returns a lookup by user. */
export async function loadAffiliations({
  db,
  actor,
}: PeopleContext): Promise<(user: Pick<User, 'id' | 'role'>) => Affiliation> {
  const openEnrollments = db
    .selectFrom('enrollment')
    .select('enrollment.studentId')
    .where(isRowValidSince('enrollment', actor.today));
  const enrollments = await openEnrollments.select('classId').orderBy('validFrom').execute();
  const links = await db
    .selectFrom('parentLink')
    .select(['parentId', 'studentId'])
    .where(isRowValidSince('parentLink', actor.today))
    .where('studentId', 'in', openEnrollments)
    .execute();
  const classes = await db
    .selectFrom('class')
    .innerJoin('schoolYear', 'schoolYear.id', 'class.schoolYearId')
    .select(['class.id', 'class.name', 'classTeacherId', 'schoolYear.endDate'])
    .orderBy('schoolYear.endDate')
    .execute();

  const enrollmentsByStudentId = groupBy(enrollments, ({ studentId }) => studentId);
  const linksByParentId = groupBy(links, ({ parentId }) => parentId);
  const classNamesById = new Map(classes.map(({ id, name }) => [id, name]));
  const classesByTeacherId = groupBy(
    classes.filter(({ endDate }) => endDate >= actor.today),
    ({ classTeacherId }) => classTeacherId,
  );

  function getStudentAffiliation(studentId: string): Affiliation {
    const classIds = enrollmentsByStudentId.get(studentId)?.map(({ classId }) => classId) ?? [];
    const className = classIds[0] && classNamesById.get(classIds[0]);
    return { classIds, classNames: className ? [className] : [] };
  }

  function getParentAffiliation(parentId: string): Affiliation {
    const children =
      linksByParentId.get(parentId)?.map(({ studentId }) => getStudentAffiliation(studentId)) ?? [];
    return {
      classIds: children.flatMap(({ classIds }) => classIds),
      classNames: [...new Set(children.flatMap(({ classNames }) => classNames))].sort(),
    };
  }

  function getStaffAffiliation(userId: string): Affiliation {
    const rows = classesByTeacherId.get(userId) ?? [];
    return { classIds: rows.map(({ id }) => id), classNames: rows.map(({ name }) => name) };
  }

  const lookupsByRole = {
    student: getStudentAffiliation,
    parent: getParentAffiliation,
    teacher: getStaffAffiliation,
    admin: getStaffAffiliation,
  };
  return ({ id, role }) => lookupsByRole[role](id);
}
