import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

interface MailAccount {
  accountId: string;
  email: string;
  reportedUntil: Date | null;
}

/** Lists the users who have an account and an unread notification up to `until` that no mail has reported. */
export async function listUnreportedUserIds(db: Database, until: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select recipient.id from sis.user recipient
    left join sis.unread_mail on account_id = recipient.auth_id
    where recipient.auth_id is not null and exists (
      select from sis.notification
      where school_id = recipient.school_id and user_id = recipient.id and read_at is null
        and created_at > coalesce(reported_until, '-infinity') and created_at <= ${until}
    )`.execute(getSystemDatabase(db));
  return rows.map(({ id }) => id);
}

export function findMailAccount(db: Database, userId: string): Promise<MailAccount | undefined> {
  return getSystemDatabase(db)
    .selectFrom('user')
    .innerJoin('account', 'account.id', 'user.authId')
    .leftJoin('unreadMail', 'unreadMail.accountId', 'account.id')
    .select(['account.id as accountId', 'account.email', 'reportedUntil'])
    .where('user.id', '=', userId)
    .executeTakeFirst();
}

/** Returns true for only the first caller for `accountId` on `attemptDate`. */
export async function claimDailyMail(
  db: Database,
  accountId: string,
  attemptDate: IsoDate,
): Promise<boolean> {
  const claim = await getSystemDatabase(db)
    .insertInto('unreadMail')
    .values({ accountId, attemptDate })
    .onConflict((conflict) =>
      conflict
        .column('accountId')
        .doUpdateSet({ attemptDate })
        .where('unreadMail.attemptDate', '<', attemptDate),
    )
    .returning('accountId')
    .executeTakeFirst();
  return claim !== undefined;
}

export async function recordMailDelivery(
  db: Database,
  accountId: string,
  reportedUntil: Date,
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('unreadMail')
    .set({ reportedUntil })
    .where('accountId', '=', accountId)
    .execute();
}
