import { createPeopleError } from '@sis/contract/people';
import { type Role, ROLES } from '@sis/contract/route';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { lockSchool } from '../../db/lock-school.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { listEmailHolders } from '../../system/people/user-accounts.ts';

export type User = Selectable<Tables['user']>;
export type PeopleContext = Pick<ActorContext, 'db' | 'actor' | 'now'>;

function selectOpenCourseIds(
  db: Database,
): SelectQueryBuilder<Tables, 'course' | 'semester', { id: string }> {
  return db
    .selectFrom('course')
    .innerJoin('semester', 'semester.schoolYearId', 'course.schoolYearId')
    .select('course.id')
    .where('semester.state', '=', 'open');
}

/**
 * Takes `lockSchool`, waits for class book saves in progress and delays new ones. A save
 * share-locks its timetable entry before it reads the roster, so this comes before any other lock.
 */
export async function lockRosters(db: Database): Promise<void> {
  await lockSchool(db);
  await db
    .selectFrom('timetableEntry')
    .select('id')
    .where('courseId', 'in', selectOpenCourseIds(db))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Takes `lockRosters`, and does the same for saves of grades. Before it reads the roster, such a save
 * has locked its assessment, or by inserting one the key of its course.
 */
export async function lockEnrollments(db: Database): Promise<void> {
  await lockRosters(db);
  const courseIds = selectOpenCourseIds(db);
  await db.selectFrom('course').select('id').where('id', 'in', courseIds).forUpdate().execute();
  await db
    .selectFrom('assessment')
    .select('id')
    .where('courseId', 'in', courseIds)
    .forKeyShare()
    .execute();
}

/**
 * Takes `lockSchool` and the user's row, which waits for uncommitted records that refer to the
 * user. Throws `not_found` if the user is removed or has none of `roles`.
 */
export async function lockUser(
  db: Database,
  userId: string,
  roles: readonly Role[] = ROLES,
): Promise<User> {
  await lockSchool(db);
  return db
    .selectFrom('user')
    .selectAll()
    .where('id', '=', userId)
    .where('status', '<>', 'removed')
    .where(isAnyOf('role', roles))
    .forUpdate()
    .executeTakeFirstOrThrow();
}

/** Throws if `user` is an admin and no other admin can sign in. The caller holds `lockSchool`. */
export async function assertOtherAdminRemains(db: Database, user: User): Promise<void> {
  if (user.role !== 'admin') {
    return;
  }
  await db
    .selectFrom('user')
    .select('id')
    .where('role', '=', 'admin')
    .where('id', '<>', user.id)
    .where('status', '<>', 'removed')
    .where('authId', 'is not', null)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createPeopleError('last_admin_required'));
}

/** An address belongs to one student, or to one user of each other role. The caller holds `lockSchool`. */
export async function assertEmailAvailable(
  { db, actor }: PeopleContext,
  { id, role, email }: Pick<User, 'role' | 'email'> & { id?: string },
): Promise<void> {
  if (email === null) {
    return;
  }
  const holders = await listEmailHolders(db, actor.schoolId, email);
  for (const holder of holders.filter((other) => other.id !== id)) {
    const details = { field: 'email', params: { name: holder.displayName } };
    if (role === 'student' || holder.role === 'student') {
      throw createPeopleError('student_email_shared', details);
    }
    if (role === holder.role) {
      throw createPeopleError('email_in_use', details);
    }
  }
}
