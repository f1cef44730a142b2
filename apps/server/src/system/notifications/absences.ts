import type { IsoDate } from '@sis/rules/dates';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { NotificationContext } from './insert-notifications.ts';

/** Lists the absences of `studentIds` on `date`, also from lessons that the actor may not see. */
export function listAbsencesOn(
  { db, actor }: NotificationContext,
  studentIds: string[],
  date: IsoDate,
): Promise<{ studentId: string; isExcused: boolean }[]> {
  return getSystemDatabase(db)
    .selectFrom('resolvedAttendance')
    .select(['studentId', 'isExcused'])
    .distinct()
    .where('schoolId', '=', actor.schoolId)
    .where(isAnyOf('studentId', studentIds))
    .where('date', '=', date)
    .where('status', '=', 'absent')
    .execute();
}
