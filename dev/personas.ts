import { scopeDatabase } from '@sis/server/access/scoped-database';
import type { Database } from '@sis/server/db/tables';
import { runInTransaction } from '@sis/server/db/transaction';
import { inviteUsers, type SkipReason } from '@sis/server/features/accounts/invite-users';
import type { Services } from '@sis/server/services';
import { findUserActor } from '@sis/server/system/actors';
import { listAdmins } from '@sis/server/system/schools/list-admins';
import { getSystemDatabase } from '@sis/server/access/system-database';
import { sql } from 'kysely';
import type { Mailbox } from './mailbox/mailbox.ts';
import { loadSampleSchools } from './sample-schools/load-sample-schools.ts';
import { formatUser, selectUserSummaries, type UserSummary } from './user-summary.ts';
import { waitUntil } from './wait-until.ts';

const MAIL_TIMEOUT_MS = 15_000;

const SKIP_TEXTS: Record<SkipReason, string> = {
  already_active: 'has a password; sign in as',
  no_email: 'has no e-mail address',
  removed: 'has been removed',
  shared_email: 'shares an e-mail address',
};

/**
 * Loads the sample schools into a database that has no school. Their personas are recorded in the
 * table `dev.persona`, which the product does not know, for later starts.
 */
export function loadSampleSchoolsOnce(services: Services): Promise<void> {
  return runInTransaction(getSystemDatabase(services.db), async (db) => {
    if (await db.selectFrom('school').select('id').executeTakeFirst()) {
      return;
    }
    console.log('Loading the sample schools…');
    const schools = Object.values(await loadSampleSchools({ ...services, db }));
    const userIds = schools.flatMap(({ personas }) => Object.values(personas).map(({ id }) => id));
    await sql`create schema dev`.execute(db);
    await sql`create table dev.persona (user_id uuid primary key)`.execute(db);
    await sql`insert into dev.persona select unnest(${userIds}::uuid[])`.execute(db);
  });
}

async function listPersonas(db: Database): Promise<UserSummary[]> {
  const { rows } = await sql`select where to_regclass('dev.persona') is not null`.execute(db);
  if (rows.length === 0) {
    return [];
  }
  return selectUserSummaries(db)
    .where('user.id', 'in', sql<string>`(select user_id from dev.persona)`)
    .orderBy('school.country')
    .orderBy('user.role')
    .execute();
}

/** Has an admin invite each persona who has no password, and prints the others. `db` is unscoped. */
export async function invitePersonas(db: Database, { mails }: Mailbox, now: Date): Promise<void> {
  const admins = await listAdmins(db);
  for (const persona of await listPersonas(db)) {
    const admin = admins.find(({ schoolId }) => schoolId === persona.schoolId);
    const actor = admin && (await findUserActor(db, admin.userId, now));
    if (!actor) {
      continue;
    }
    const mailCount = mails.length;
    const { skipped } = await inviteUsers({ db: scopeDatabase(db, actor), actor, now }, [
      persona.id,
    ]);
    if (skipped[0]) {
      console.log(formatUser(persona, SKIP_TEXTS[skipped[0].reason]));
    } else {
      // The mailbox prints the link. Waiting for it keeps the lines in order.
      await waitUntil(() => mails.length > mailCount, MAIL_TIMEOUT_MS);
    }
  }
}
