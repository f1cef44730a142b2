import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

export interface SchoolAdmin {
  userId: string;
  email: string | null;
  schoolId: string;
  schoolName: string;
}

/** Lists the admins of every school, for the operator's commands. */
export function listAdmins(db: Database): Promise<SchoolAdmin[]> {
  return getSystemDatabase(db)
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select(['user.id as userId', 'user.email', 'user.schoolId', 'school.name as schoolName'])
    .where('user.role', '=', 'admin')
    .where('user.status', '<>', 'removed')
    .orderBy('school.name')
    .orderBy('user.email')
    .execute();
}
