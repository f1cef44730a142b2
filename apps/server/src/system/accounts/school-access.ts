import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import { hasAuthenticator, needsAuthenticator } from './authenticators.ts';

export async function setSuspendedAt(
  db: Database,
  { schoolId, id }: { schoolId: string; id: string },
  suspendedAt: Date | null,
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('user')
    .set({ suspendedAt })
    .where((eb) => eb.and({ schoolId, id }))
    .execute();
}

export function countEnrolledStaff(
  db: Database,
  schoolId: string,
): Promise<{ staffCount: number; enrolledCount: number }> {
  return getSystemDatabase(db)
    .selectFrom('user')
    .select([
      sql<number>`count(*)::int`.as('staffCount'),
      sql<number>`(count(*) filter (where ${hasAuthenticator('user')}))::int`.as('enrolledCount'),
    ])
    .where('schoolId', '=', schoolId)
    .where('role', 'in', ['admin', 'teacher'])
    .where('status', '<>', 'removed')
    .where('authId', 'is not', null)
    .executeTakeFirstOrThrow();
}

/** Ends the sessions of the school's staff who lack an authenticator that it requires. */
export async function signOutUnenrolledStaff(db: Database, schoolId: string): Promise<void> {
  const systemDb = getSystemDatabase(db);
  const accountIds = systemDb
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select('user.authId')
    .where('school.id', '=', schoolId)
    .where('user.status', '<>', 'removed')
    .where(needsAuthenticator('user'));
  await systemDb.deleteFrom('session').where('accountId', 'in', accountIds).execute();
}
