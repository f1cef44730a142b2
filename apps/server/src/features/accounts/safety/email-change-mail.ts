import { EMAIL_CHANGE_LIFETIME_MINUTES } from '@sis/contract/accounts-safety';
import type { Language } from '@sis/contract/fields';
import { formatCode } from '@sis/contract/one-time-code';
import type { Job } from '../../../jobs/job.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getAccountLanguage } from '../../../system/accounts/account-notices.ts';
import { setEmailChangeCode } from '../../../system/accounts/email-changes.ts';
import { generateCode, hashCode } from '../one-time-code.ts';

const TEXTS: Record<
  Language,
  Record<'subject' | 'introduction' | 'action' | 'validity', string>
> = {
  cs: {
    subject: 'Potvrďte nový e-mail do školního systému',
    introduction: 'Dobrý den, dostali jsme žádost, abyste se nově přihlašovali touto adresou.',
    action: 'Potvrdit e-mail',
    validity: `Odkaz i kód platí ${EMAIL_CHANGE_LIFETIME_MINUTES} minut. Pokud jste o změnu nežádali, nic nedělejte.`,
  },
  sk: {
    subject: 'Potvrďte nový e-mail do školského systému',
    introduction: 'Dobrý deň, dostali sme žiadosť, aby ste sa odteraz prihlasovali touto adresou.',
    action: 'Potvrdiť e-mail',
    validity: `Odkaz aj kód platia ${EMAIL_CHANGE_LIFETIME_MINUTES} minút. Ak ste o zmenu nežiadali, nič nerobte.`,
  },
  en: {
    subject: 'Confirm your new e-mail for the school system',
    introduction: 'Hello, we have received a request to make this your sign-in address.',
    action: 'Confirm the e-mail',
    validity: `The link and the code are valid for ${EMAIL_CHANGE_LIFETIME_MINUTES} minutes. If you did not ask for this, do nothing.`,
  },
};

export const sendEmailChangeJob: Job<{ changeId: string }> = {
  name: 'send-email-change',
  maxAttempts: 8,
  async run({ changeId }, { db, config, mailer }): Promise<void> {
    const code = generateCode();
    const change = await setEmailChangeCode(db, changeId, hashCode(code));
    if (!change) {
      return;
    }
    const language = await getAccountLanguage(db, change.accountId);
    const { subject, introduction, action, validity } = TEXTS[language];
    await mailer.sendMail(
      renderMail({
        to: change.newEmail,
        language,
        subject,
        heading: subject,
        paragraphs: [introduction],
        action: { label: action, url: `${config.publicUrl}/confirm-email#${code}` },
        code: formatCode(code),
        notes: [validity],
      }),
    );
  },
};
