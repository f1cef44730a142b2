import { INVITATION_LIFETIME_DAYS } from '@sis/contract/accounts';
import type { Language } from '@sis/contract/fields';
import { formatCode } from '@sis/contract/one-time-code';
import type { Role } from '@sis/contract/route';
import { getSchoolTime } from '@sis/rules/local-time';
import { sortByName } from '@sis/rules/names';
import type { Job } from '../../jobs/job.ts';
import type { Mail } from '../../mail/mailer.ts';
import { renderMail } from '../../mail/render-mail.ts';
import type { Services } from '../../services.ts';
import {
  addInvitationCode,
  findUnsentInvitation,
  type InvitationKey,
  listChildren,
  recordDelivery,
  type UnsentInvitation,
} from '../../system/accounts/invitation-delivery.ts';
import { generateCode, hashCode } from './one-time-code.ts';

type TextKey = Role | 'subject' | 'introduction' | 'child' | 'children' | 'action' | 'validity';

const TEXTS: Record<Language, Record<TextKey, string>> = {
  cs: {
    subject: 'Pozvánka do školního systému',
    introduction: 'Dobrý den, škola vás zve do svého informačního systému.',
    admin: 'Vedení školy',
    teacher: 'Učitel',
    student: 'Žák',
    parent: 'Rodič',
    child: 'Dítě',
    children: 'Děti',
    action: 'Přijmout pozvánku',
    validity: `Pozvánka platí ${INVITATION_LIFETIME_DAYS} dní a lze ji použít jen jednou. Nikomu ji nepřeposílejte. Pokud není pro vás, dejte prosím vědět škole.`,
  },
  sk: {
    subject: 'Pozvánka do školského systému',
    introduction: 'Dobrý deň, škola vás pozýva do svojho informačného systému.',
    admin: 'Vedenie školy',
    teacher: 'Učiteľ',
    student: 'Žiak',
    parent: 'Rodič',
    child: 'Dieťa',
    children: 'Deti',
    action: 'Prijať pozvánku',
    validity: `Pozvánka platí ${INVITATION_LIFETIME_DAYS} dní a dá sa použiť iba raz. Nikomu ju nepreposielajte. Ak nie je pre vás, dajte, prosím, vedieť škole.`,
  },
  en: {
    subject: 'Invitation to the school system',
    introduction: 'Hello, the school invites you to its information system.',
    admin: 'Management',
    teacher: 'Teacher',
    student: 'Student',
    parent: 'Parent',
    child: 'Child',
    children: 'Children',
    action: 'Accept the invitation',
    validity: `The invitation is valid for ${INVITATION_LIFETIME_DAYS} days and works once. Do not forward it. If it is not meant for you, please tell the school.`,
  },
};

async function composeInvitationMail(
  { db, config, clock }: Services,
  invitation: UnsentInvitation,
  code: string,
): Promise<Mail> {
  const { email, language, role, displayName, schoolName, country } = invitation;
  const texts = TEXTS[language];
  const paragraphs = [texts.introduction, `${texts[role]}: ${displayName}`];

  const today = getSchoolTime(clock(), country).date;
  const children = role === 'parent' ? await listChildren(db, invitation, today) : [];
  if (children.length > 0) {
    const names = sortByName(children, country).map((child) => child.displayName);
    paragraphs.push(`${names.length === 1 ? texts.child : texts.children}: ${names.join(', ')}`);
  }

  return renderMail({
    to: email,
    language,
    subject: `${texts.subject} – ${schoolName}`,
    heading: schoolName,
    paragraphs,
    // Browsers do not send the fragment, so the code reaches no access log.
    action: { label: texts.action, url: `${config.publicUrl}/invite#${code}` },
    code: formatCode(code),
    notes: [texts.validity],
  });
}

/** The code is generated here, so that it exists in plain text only in the mail. */
export const sendInvitationJob: Job<InvitationKey> = {
  name: 'send-invitation',
  maxAttempts: 12,
  async run(key, services): Promise<void> {
    const { db, clock, mailer } = services;
    const invitation = await findUnsentInvitation(db, key, clock());
    if (!invitation) {
      return;
    }
    const code = generateCode();
    const mail = await composeInvitationMail(services, invitation, code);
    await addInvitationCode(db, key, hashCode(code));
    try {
      await mailer.sendMail(mail);
    } catch (error) {
      await recordDelivery(db, key, { mailFailedAt: clock() });
      throw error;
    }
    await recordDelivery(db, key, { sentAt: clock(), mailFailedAt: null });
  },
};
