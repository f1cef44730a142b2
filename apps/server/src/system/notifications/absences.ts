import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isOneOfIds } from '../../access/predicates.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { NotificationContext } from './insert-notifications.ts';

interface Absence {
  studentId: string;
  isExcused: boolean;
}

interface AbsenceQuery {
  schoolId: string;
  studentIds: string[];
  date: IsoDate;
}

const selectAbsences = prepareQuery(
  (_db, { schoolId, studentIds, date }: AbsenceQuery) => sql<Absence>`
    select distinct student_id, is_excused from sis.resolved_attendance
    where school_id = ${schoolId} and ${isOneOfIds(sql`student_id`, studentIds)}
      and date = ${date} and status = 'absent'`,
);

/** Lists the absences of `studentIds` on `date`, also from lessons that the actor may not see. */
export function listAbsencesOn(
  { db, actor }: NotificationContext,
  studentIds: string[],
  date: IsoDate,
): Promise<Absence[]> {
  return selectAbsences(getSystemDatabase(db), { schoolId: actor.schoolId, studentIds, date });
}
