import type { Database } from '@sis/server/db/tables';
import { hashCode } from '@sis/server/features/accounts/one-time-code';
import { formatUser, selectUserSummaries } from '../user-summary.ts';
import type { ReceivedMail } from './mailbox.ts';

/** Returns one line for the terminal. For an invitation it names the role and the school. */
export async function describeMail(
  db: Database,
  { to, subject, link = '' }: ReceivedMail,
): Promise<string> {
  const [, code = ''] = link.split('/invite#');
  const invitee = await selectUserSummaries(db)
    .innerJoin('invitation', 'invitation.userId', 'user.id')
    .innerJoin('invitationCode', 'invitationCode.invitationId', 'invitation.id')
    .where('invitationCode.codeHash', '=', hashCode(code))
    .executeTakeFirst();
  return invitee ? formatUser(invitee, link) : `Mail to ${to}: ${subject}  ${link}`;
}
