import { fileURLToPath } from 'node:url';
import type { Database } from '@sis/server/db/tables';
import type { RegisterCleanup } from './lifecycle.ts';
import { describeMail } from './mailbox/describe-mail.ts';
import { type Mailbox, startMailbox } from './mailbox/mailbox.ts';

interface StandIns {
  /** The settings that hand the stand-ins to the unmodified production server. */
  settings: Record<string, string>;
  mailbox: Mailbox;
}

/** Starts what replaces outside services during development. `db` is unscoped. */
export async function startStandIns(
  db: Database,
  registerCleanup: RegisterCleanup,
): Promise<StandIns> {
  const mailbox = await startMailbox(async (mail) => console.log(await describeMail(db, mail)));
  registerCleanup(() => mailbox.close());
  return {
    mailbox,
    settings: {
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'skola@example.org',
      PUSH_SENDER_MODULE: fileURLToPath(new URL('push-stand-in.ts', import.meta.url)),
    },
  };
}
