import type { Language } from '@sis/contract/fields';
import type { Selectable } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database, Tables } from '../../db/tables.ts';

export type AccountNotice = Selectable<Tables['accountNotice']>;

export async function insertAccountNotice(
  db: Database,
  notice: Omit<AccountNotice, 'id'>,
): Promise<string> {
  const { id } = await getSystemDatabase(db)
    .insertInto('accountNotice')
    .values(notice)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findAccountNotice(
  db: Database,
  noticeId: string,
): Promise<AccountNotice | undefined> {
  return getSystemDatabase(db)
    .selectFrom('accountNotice')
    .selectAll()
    .where('id', '=', noticeId)
    .executeTakeFirst();
}

export async function deleteAccountNotice(db: Database, noticeId: string): Promise<void> {
  await getSystemDatabase(db).deleteFrom('accountNotice').where('id', '=', noticeId).execute();
}

/** Prefers a language that a profile of the account has chosen to a school's default. */
export async function getAccountLanguage(db: Database, accountId: string): Promise<Language> {
  const profile = await getSystemDatabase(db)
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select(['user.language', 'school.defaultLanguage'])
    .where('user.authId', '=', accountId)
    .orderBy('user.language', (order) => order.nullsLast())
    .executeTakeFirst();
  return profile?.language ?? profile?.defaultLanguage ?? 'cs';
}
