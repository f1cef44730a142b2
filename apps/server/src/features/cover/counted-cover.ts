import type { IsoDate } from '@sis/rules/dates';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';

/**
 * Tells whether the `timetableChange` row aliased `tableAlias` is a substitution in a lesson that
 * takes place. The row outlives a cancellation, the end of its entry and a free day added later.
 */
export function isCountedCover(tableAlias: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables>();
  const entryId = sql.ref<string>(`${tableAlias}.entryId`);
  const date = sql.ref<IsoDate>(`${tableAlias}.date`);
  const validEntries = eb
    .selectFrom('timetableEntry as coveredEntry')
    .where('coveredEntry.id', '=', entryId)
    .where(isRowValidOn('coveredEntry', date));
  const cancellations = eb
    .selectFrom('timetableChange as cancellation')
    .where('cancellation.entryId', '=', entryId)
    .where('cancellation.date', '=', date)
    .where('cancellation.kind', '=', 'cancelled');
  const freeDays = eb
    .selectFrom('freeDay')
    .where('freeDay.fromDate', '<=', date)
    .where('freeDay.toDate', '>=', date);
  return eb.and([
    eb(sql.ref(`${tableAlias}.kind`), '=', 'substitute'),
    eb.exists(validEntries),
    eb.not(eb.exists(cancellations)),
    eb.not(eb.exists(freeDays)),
  ]);
}
