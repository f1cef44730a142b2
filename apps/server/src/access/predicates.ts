import { type RawBuilder, sql } from 'kysely';
import { type TableName, toSnakeCase } from '../db/tables.ts';
import type { Grants, Policy, Predicate } from './policy.ts';

/** Every row of the actor's school. */
export const wholeSchool: Predicate<never> = () => sql`true`;

export function anyOf<Column extends string>(
  ...predicates: Predicate<NoInfer<Column>>[]
): Predicate<Column> {
  return (row, actor) => {
    const conditions = predicates.map((predicate) => sql`(${predicate(row, actor)})`);
    return sql.join(conditions, sql` or `);
  };
}

export function allOf<Column extends string>(
  ...predicates: Predicate<NoInfer<Column>>[]
): Predicate<Column> {
  return (row, actor) => {
    const conditions = predicates.map((predicate) => sql`(${predicate(row, actor)})`);
    return sql.join(conditions, sql` and `);
  };
}

export function isActor<Column extends string>(column: Column): Predicate<Column> {
  return (row, actor) => sql`${row(column)} = ${actor.userId}`;
}

/**
 * The subquery hides the list's length from the planner. Otherwise a short list always looks
 * cheaper than the generic plan, and PostgreSQL plans the statement again on every execution.
 */
export function isOneOfIds(value: RawBuilder<unknown>, ids: string[]): RawBuilder<unknown> {
  return sql`${value} = any((select ${ids}::uuid[])::uuid[])`;
}

/** `column` is the actor, their child, or a student of the class that they lead. */
export function isOwnStudent<Column extends string>(column: Column): Predicate<Column> {
  return (row, actor) => isOneOfIds(row(column), actor.studentIds);
}

export const teachesCourse: Predicate<'courseId'> = (row, actor) =>
  isOneOfIds(row('courseId'), actor.courseIds);

export const leadsClass: Predicate<'classId'> = (row, actor) =>
  isOneOfIds(row('classId'), actor.homeroomClassIds);

export const isTaughtToOwnClass: Predicate<'courseId'> = (row, actor) => sql`
  ${row('courseId')} in (
    select course_id from sis.course_audience
    where school_id = ${actor.schoolId} and class_id = any(${actor.homeroomClassIds}))`;

export const ownStudentAttendsCourse: Predicate<'courseId'> = (row, actor) => sql`
  ${row('courseId')} in (
    select course_id from sis.course_student
    where school_id = ${actor.schoolId} and student_id = any(${actor.studentIds}))`;

interface Reference<Column extends string, RelatedColumn extends string> {
  table: TableName;
  /** The grants of `table` to apply, usually its `select`. */
  grants: Grants<RelatedColumn>;
  /** The related row is the one whose `relatedColumn` equals this row's `column`. */
  column: Column;
  relatedColumn: string;
}

/** Defers to the policy of a related row, as a file does to the assignment that it is attached to. */
export function hasAccessToRelatedRow<Column extends string, RelatedColumn extends string>({
  table,
  grants,
  column,
  relatedColumn,
}: Reference<Column, RelatedColumn>): Predicate<Column> {
  const tableName = toSnakeCase(table);
  const alias = `related_${tableName}`;
  const relatedRow = (name: string): RawBuilder<unknown> => sql.id(alias, toSnakeCase(name));
  return (row, actor) => sql`
    exists (
      select from sis.${sql.id(tableName)} ${sql.id(alias)}
      where ${relatedRow('schoolId')} = ${actor.schoolId}
        and ${relatedRow(relatedColumn)} = ${row(column)}
        and (${grants[actor.role]?.(relatedRow, actor) ?? sql`false`}))`;
}

export function grantToEveryRole<Column extends string>(
  predicate: Predicate<Column>,
): Grants<Column> {
  return { admin: predicate, teacher: predicate, student: predicate, parent: predicate };
}

type WriteGrants = Pick<Policy<never>, 'insert' | 'update' | 'delete'>;

export const NO_WRITES: WriteGrants = { insert: {}, update: {}, delete: {} };

export const ADMIN_WRITES: WriteGrants = {
  insert: { admin: wholeSchool },
  update: { admin: wholeSchool },
  delete: { admin: wholeSchool },
};

/** `column` is null or a file that the actor uploaded. */
export function isOwnFileOrNull<Column extends string>(column: Column): Predicate<Column> {
  return (row, actor) => sql`
    ${row(column)} is null or exists (
      select from sis.file own_file
      where own_file.school_id = ${actor.schoolId} and own_file.id = ${row(column)}
        and own_file.owner_id = ${actor.userId})`;
}
