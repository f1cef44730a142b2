import type { IsoDate } from '@sis/rules/dates';
import { type Expression, expressionBuilder, type RawBuilder, sql } from 'kysely';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';

export function countRows(subquery: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*) from ${subquery} counted)`;
}

/** Counts the members of the row `studentGroup` who are enrolled in its class, or any, on `date`. */
export function countGroupMembers(date: IsoDate): RawBuilder<number> {
  return countRows(
    expressionBuilder<Tables, 'studentGroup'>()
      .selectFrom('groupMember as member')
      .innerJoin('enrollment', 'enrollment.studentId', 'member.studentId')
      .select('member.id')
      .whereRef('member.groupId', '=', 'studentGroup.id')
      .where((eb) =>
        eb('enrollment.classId', '=', eb.fn.coalesce('studentGroup.classId', 'enrollment.classId')),
      )
      .where(isRowValidOn('member', date))
      .where(isRowValidOn('enrollment', date)),
  );
}
