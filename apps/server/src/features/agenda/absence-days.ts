import type { AbsenceDay } from '@sis/rules/absence';
import type { IsoDate } from '@sis/rules/dates';
import type { ActorContext } from '../../http/handler.ts';
import { loadAbsenceRecords } from '../../system/excuses/absence-records.ts';

/**
 * Maps each student to their days of absence in the school year of `date`. The actor must see the
 * whole record of every one of `studentIds`.
 */
export async function loadAbsenceDays(
  context: ActorContext,
  studentIds: string[],
  date: IsoDate,
): Promise<Map<string, AbsenceDay[]>> {
  const semester = await context.db
    .selectFrom('semester')
    .select('id')
    .where('startDate', '<=', date)
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  const records = semester ? await loadAbsenceRecords(context, semester.id, studentIds) : [];
  return new Map(records.map(({ id, schoolYearDays }) => [id, schoolYearDays]));
}
