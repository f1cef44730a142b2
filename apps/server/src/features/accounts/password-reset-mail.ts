import { RESET_LIFETIME_MINUTES } from '@sis/contract/accounts';
import type { Language } from '@sis/contract/fields';
import { formatCode } from '@sis/contract/one-time-code';
import { MINUTE_MS } from '@sis/rules/durations';
import type { Job } from '../../jobs/job.ts';
import { renderMail } from '../../mail/render-mail.ts';
import { createPasswordReset } from '../../system/accounts/password-resets.ts';
import { generateCode, hashCode } from './one-time-code.ts';

type TextKey = 'subject' | 'heading' | 'introduction' | 'action' | 'validity';

const TEXTS: Record<Language, Record<TextKey, string>> = {
  cs: {
    subject: 'Nové heslo do školního systému',
    heading: 'Zapomenuté heslo',
    introduction: 'Dobrý den, dostali jsme žádost o nové heslo k vašemu účtu.',
    action: 'Nastavit nové heslo',
    validity: `Odkaz i kód platí ${RESET_LIFETIME_MINUTES} minut a lze je použít jen jednou. Pokud jste o nové heslo nežádali, nic nedělejte. Vaše heslo se nezmění.`,
  },
  sk: {
    subject: 'Nové heslo do školského systému',
    heading: 'Zabudnuté heslo',
    introduction: 'Dobrý deň, dostali sme žiadosť o nové heslo k vášmu účtu.',
    action: 'Nastaviť nové heslo',
    validity: `Odkaz aj kód platia ${RESET_LIFETIME_MINUTES} minút a dajú sa použiť iba raz. Ak ste o nové heslo nežiadali, nič nerobte. Vaše heslo sa nezmení.`,
  },
  en: {
    subject: 'A new password for the school system',
    heading: 'Forgotten password',
    introduction: 'Hello, we have received a request for a new password for your account.',
    action: 'Set a new password',
    validity: `The link and the code are valid for ${RESET_LIFETIME_MINUTES} minutes and work once. If you did not ask for this, do nothing. Your password stays the same.`,
  },
};

/** `accountId` is null if the requested address has no account. */
export const sendPasswordResetJob: Job<{ accountId: string | null; language: Language }> = {
  name: 'send-password-reset',
  maxAttempts: 8,
  async run({ accountId, language }, { db, config, clock, mailer }): Promise<void> {
    if (accountId === null) {
      return;
    }
    const code = generateCode();
    const expiresAt = new Date(clock().getTime() + RESET_LIFETIME_MINUTES * MINUTE_MS);
    const email = await createPasswordReset(db, { accountId, codeHash: hashCode(code), expiresAt });
    if (!email) {
      return;
    }
    const texts = TEXTS[language];
    await mailer.sendMail(
      renderMail({
        to: email,
        language,
        subject: texts.subject,
        heading: texts.heading,
        paragraphs: [texts.introduction],
        action: { label: texts.action, url: `${config.publicUrl}/reset-password#${code}` },
        code: formatCode(code),
        notes: [texts.validity],
      }),
    );
  },
};
