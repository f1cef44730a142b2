import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import type { ActorContext } from '../../http/handler.ts';

export interface ReportedSemester {
  id: string;
  name: string;
  schoolYearId: string;
  schoolYearName: string;
  startDate: IsoDate;
  endDate: IsoDate;
  /** The semester's day that is nearest to today. */
  referenceDate: IsoDate;
}

export function getSemester(
  { db, actor }: ActorContext,
  semesterId: string,
): Promise<ReportedSemester> {
  return db
    .selectFrom('semester')
    .innerJoin('schoolYear', 'schoolYear.id', 'semester.schoolYearId')
    .select([
      'semester.id',
      'semester.name',
      'semester.schoolYearId',
      'schoolYear.name as schoolYearName',
      'semester.startDate',
      'semester.endDate',
      sql<IsoDate>`greatest(semester.start_date, least(semester.end_date, ${actor.today}::date))`.as(
        'referenceDate',
      ),
    ])
    .where('semester.id', '=', semesterId)
    .executeTakeFirstOrThrow();
}
