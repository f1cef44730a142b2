import type { Language } from '@sis/contract/fields';
import { DAY_MS } from '@sis/rules/durations';
import type { Database } from '../../../db/tables.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import {
  type AccountNotice,
  deleteAccountNotice,
  findAccountNotice,
  getAccountLanguage,
  insertAccountNotice,
} from '../../../system/accounts/account-notices.ts';
import type { Account } from '../../../system/accounts/accounts.ts';

type TextKey = AccountNotice['kind'] | 'ifExpected' | 'ifUnexpected' | 'action';

const TEXTS: Record<Language, Record<TextKey, string>> = {
  cs: {
    password_changed: 'Heslo k vašemu školnímu účtu bylo změněno',
    email_changed: 'Váš školní účet má nový přihlašovací e-mail',
    authenticator_enabled: 'Dvoufázové ověření bylo zapnuto',
    authenticator_disabled: 'Dvoufázové ověření bylo vypnuto',
    ifExpected: 'Pokud o této změně víte, nemusíte nic dělat.',
    ifUnexpected:
      'Pokud ne, váš účet může používat někdo jiný. Ihned se obraťte na svou školu, která přístup pozastaví.',
    action: 'Otevřít školní systém',
  },
  sk: {
    password_changed: 'Heslo k vášmu školskému účtu bolo zmenené',
    email_changed: 'Váš školský účet má nový prihlasovací e-mail',
    authenticator_enabled: 'Dvojstupňové overenie bolo zapnuté',
    authenticator_disabled: 'Dvojstupňové overenie bolo vypnuté',
    ifExpected: 'Ak o tejto zmene viete, nemusíte nič robiť.',
    ifUnexpected:
      'Ak nie, váš účet môže používať niekto iný. Ihneď sa obráťte na svoju školu, ktorá prístup pozastaví.',
    action: 'Otvoriť školský systém',
  },
  en: {
    password_changed: 'The password of your school account was changed',
    email_changed: 'Your school account has a new sign-in e-mail',
    authenticator_enabled: 'Two-step verification was turned on',
    authenticator_disabled: 'Two-step verification was turned off',
    ifExpected: 'If you know about this change, there is nothing to do.',
    ifUnexpected:
      'If not, someone else may be using your account. Contact your school at once, so that it can suspend access.',
    action: 'Open the school system',
  },
};

export const sendAccountNoticeJob: Job<{ noticeId: string }> = {
  name: 'send-account-notice',
  maxAttempts: 12,
  async run({ noticeId }, { db, config, mailer }): Promise<void> {
    const notice = await findAccountNotice(db, noticeId);
    if (!notice) {
      return;
    }
    const language = await getAccountLanguage(db, notice.accountId);
    const texts = TEXTS[language];
    await mailer.sendMail(
      renderMail({
        to: notice.email,
        language,
        subject: texts[notice.kind],
        heading: texts[notice.kind],
        paragraphs: [texts.ifExpected, texts.ifUnexpected],
        action: { label: texts.action, url: config.publicUrl },
      }),
    );
    await deleteAccountNotice(db, noticeId);
  },
};

/** Tells `account.email` of a change once `transaction` commits. */
export async function queueAccountNotice(
  transaction: Database,
  account: Account,
  kind: AccountNotice['kind'],
  now: Date,
): Promise<void> {
  const noticeId = await insertAccountNotice(transaction, {
    accountId: account.id,
    email: account.email,
    kind,
    expiresAt: new Date(now.getTime() + DAY_MS),
  });
  await enqueueJob(transaction, sendAccountNoticeJob, { noticeId });
}
