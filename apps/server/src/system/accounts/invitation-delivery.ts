import type { Language } from '@sis/contract/fields';
import type { Role } from '@sis/contract/route';
import type { Country } from '@sis/rules/country';
import type { IsoDate } from '@sis/rules/dates';
import type { PersonName } from '@sis/rules/names';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

export interface InvitationKey {
  schoolId: string;
  invitationId: string;
}

export interface UnsentInvitation {
  schoolId: string;
  userId: string;
  email: string;
  role: Role;
  displayName: string;
  schoolName: string;
  country: Country;
  language: Language;
}

/** Returns undefined if the invitation has been mailed, used or revoked, or has expired. */
export function findUnsentInvitation(
  db: Database,
  { schoolId, invitationId }: InvitationKey,
  now: Date,
): Promise<UnsentInvitation | undefined> {
  return getSystemDatabase(db)
    .selectFrom('invitation')
    .innerJoin('user', 'user.id', 'invitation.userId')
    .innerJoin('school', 'school.id', 'invitation.schoolId')
    .select(['invitation.schoolId', 'userId', 'invitation.email', 'invitation.role'])
    .select(['displayName', 'school.name as schoolName', 'country'])
    .select(({ fn }) => fn.coalesce('user.language', 'school.defaultLanguage').as('language'))
    .where('invitation.schoolId', '=', schoolId)
    .where('invitation.id', '=', invitationId)
    .where('sentAt', 'is', null)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Includes links that start after `today`: parents are invited before the school year begins. */
export function listChildren(
  db: Database,
  { schoolId, userId }: UnsentInvitation,
  today: IsoDate,
): Promise<(PersonName & { displayName: string })[]> {
  return getSystemDatabase(db)
    .selectFrom('parentLink')
    .innerJoin('user', 'user.id', 'parentLink.studentId')
    .select(['user.id', 'givenName', 'familyName', 'displayName'])
    .distinct()
    .where('parentLink.schoolId', '=', schoolId)
    .where('parentId', '=', userId)
    .where('user.status', '<>', 'removed')
    .where((eb) =>
      eb.or([
        eb('validTo', 'is', null),
        eb('validTo', '>=', today).and('validTo', '>=', eb.ref('validFrom')),
      ]),
    )
    .execute();
}

export async function addInvitationCode(
  db: Database,
  { schoolId, invitationId }: InvitationKey,
  codeHash: string,
): Promise<void> {
  await getSystemDatabase(db)
    .insertInto('invitationCode')
    .values({ schoolId, invitationId, codeHash })
    .execute();
}

export async function recordDelivery(
  db: Database,
  { schoolId, invitationId }: InvitationKey,
  outcome: { sentAt: Date; mailFailedAt: null } | { mailFailedAt: Date },
): Promise<void> {
  await getSystemDatabase(db)
    .updateTable('invitation')
    .set(outcome)
    .where('schoolId', '=', schoolId)
    .where('id', '=', invitationId)
    .execute();
}
