import type { Excuse } from '@sis/contract/excuses';
import type { ExcuseRange } from '@sis/rules/excuses';
import {
  type AliasableExpression,
  expressionBuilder,
  type Nullable,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';

type ExcuseQuery = SelectQueryBuilder<
  Tables & { currentClass: Nullable<Tables['class']> },
  'excuse' | 'currentClass',
  object
>;

/** Starts a query of the excuses that the actor may read, each with its student's current class. */
export function selectExcuses({ db, actor }: ActorContext): ExcuseQuery {
  const classId = expressionBuilder<Tables, 'excuse'>()
    .selectFrom('enrollment')
    .select('enrollment.classId')
    .whereRef('enrollment.studentId', '=', 'excuse.studentId')
    .where(isRowValidOn('enrollment', actor.today));
  return db
    .selectFrom('excuse')
    .leftJoin('class as currentClass', (join) => join.on('currentClass.id', '=', classId));
}

/** Falls back to the period's number if the bell schedule has no such period. */
function selectPeriodLabel(end: 'from' | 'to'): AliasableExpression<string | null> {
  const label = expressionBuilder<Tables, 'excuse'>()
    .selectFrom('period')
    .innerJoin('schoolYear', 'schoolYear.id', 'period.schoolYearId')
    .select('period.label')
    .whereRef('period.number', '=', `excuse.${end}Period`)
    .whereRef('schoolYear.startDate', '<=', `excuse.${end}Date`)
    .whereRef('schoolYear.endDate', '>=', `excuse.${end}Date`);
  return sql`coalesce(${label}, ${sql.ref(`excuse.${end}Period`)}::text)`;
}

export async function loadExcuses(query: ExcuseQuery): Promise<(Excuse & ExcuseRange)[]> {
  const excuses = await query
    .innerJoin('userDirectory as student', 'student.id', 'excuse.studentId')
    .leftJoin('userDirectory as submitter', 'submitter.id', 'excuse.submittedBy')
    .leftJoin('userDirectory as decider', 'decider.id', 'excuse.decidedBy')
    .selectAll('excuse')
    .select((eb) => [
      'currentClass.name as className',
      'student.displayName as studentName',
      'submitter.displayName as submitterName',
      'decider.displayName as deciderName',
      selectPeriodLabel('from').as('fromPeriodLabel'),
      selectPeriodLabel('to').as('toPeriodLabel'),
      jsonObjectFrom(
        eb
          .selectFrom('file')
          .select(['file.id', 'file.name', 'file.mime', 'file.sizeBytes'])
          .whereRef('file.id', '=', 'excuse.fileId'),
      ).as('file'),
    ])
    .execute();
  return excuses.map((excuse) => ({
    ...excuse,
    submittedAt: excuse.submittedAt.toISOString(),
    decidedAt: excuse.decidedAt?.toISOString() ?? null,
  }));
}
