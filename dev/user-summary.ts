import type { Role } from '@sis/contract/route';
import type { Database, Tables } from '@sis/server/db/tables';
import type { SelectQueryBuilder } from 'kysely';

export interface UserSummary {
  id: string;
  schoolId: string;
  role: Role;
  email: string | null;
  schoolName: string;
}

export function selectUserSummaries(
  db: Database,
): SelectQueryBuilder<Tables, 'user' | 'school', UserSummary> {
  return db
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select(['user.id', 'user.schoolId', 'user.role', 'user.email', 'school.name as schoolName']);
}

/** Formats one row of the terminal's table of users. */
export function formatUser({ role, schoolName, email }: UserSummary, linkOrStatus: string): string {
  return `  ${schoolName.padEnd(26)} ${role.padEnd(8)} ${linkOrStatus}  ${email ?? ''}`;
}
