import type { Language } from '@sis/contract/fields';
import { HOUR_MS } from '@sis/rules/durations';
import { enqueueJobs } from '../../jobs/enqueue-jobs.ts';
import type { Job } from '../../jobs/job.ts';
import { renderMail } from '../../mail/render-mail.ts';
import { findReaderContext } from '../../system/notifications/reader-context.ts';
import {
  claimDailyMail,
  findMailAccount,
  listUnreportedUserIds,
  recordMailDelivery,
} from '../../system/notifications/unread-mails.ts';
import { findAlerts, isCreatedBetween, loadRecipient } from './alerts.ts';
import { loadPreferences } from './preferences.ts';

/** A younger notification may still be read in the app, so it waits for the next day's mail. */
const MIN_UNREAD_AGE_MS = HOUR_MS;

const TEXTS: Record<Language, Record<'subject' | 'introduction' | 'action' | 'note', string>> = {
  cs: {
    subject: 'Nepřečtená oznámení',
    introduction: 'Dobrý den, ve školním systému na vás čeká:',
    action: 'Zobrazit oznámení',
    note: 'Tento e-mail posíláme nejvýše jednou denně. Vypnete ho v aplikaci: Nastavení → Oznámení.',
  },
  sk: {
    subject: 'Neprečítané oznámenia',
    introduction: 'Dobrý deň, v školskom systéme na vás čaká:',
    action: 'Zobraziť oznámenia',
    note: 'Tento e-mail posielame najviac raz denne. Vypnete ho v aplikácii: Nastavenia → Oznámenia.',
  },
  en: {
    subject: 'Unread notifications',
    introduction: 'Hello, this is waiting for you in the school system:',
    action: 'Show notifications',
    note: 'We send this e-mail once a day at most. Turn it off in the app: Settings → Notifications.',
  },
};

export const sendUnreadMailJob: Job<{ userId: string }> = {
  name: 'send_unread_mail',
  maxAttempts: 3,
  async run({ userId }, services) {
    const { db, config, mailer } = services;
    const account = await findMailAccount(db, userId);
    const reader = await findReaderContext(services, userId);
    if (!account || !reader) {
      return;
    }
    const preferences = await loadPreferences(reader);
    if (!preferences.isEmailEnabled) {
      return;
    }
    const until = new Date(reader.now.getTime() - MIN_UNREAD_AGE_MS);
    const isUnreported = isCreatedBetween(account.reportedUntil ?? new Date(0), until);
    const alerts = await findAlerts(reader, preferences, isUnreported);
    // A mail can arrive although its attempt failed, so a failed one is repeated only the next day.
    if (alerts.length === 0 || !(await claimDailyMail(db, account.accountId, reader.actor.today))) {
      return;
    }

    const { language, schoolName } = await loadRecipient(reader);
    const texts = TEXTS[language];
    await mailer.sendMail(
      renderMail({
        to: account.email,
        language,
        subject: `${texts.subject} – ${schoolName}`,
        heading: schoolName,
        paragraphs: [texts.introduction, ...new Set(alerts.map(({ title }) => `• ${title}`))],
        action: { label: texts.action, url: `${config.publicUrl}/notifications` },
        notes: [texts.note],
      }),
    );
    await recordMailDelivery(db, account.accountId, until);
  },
};

export const queueUnreadMailsJob: Job<unknown> = {
  name: 'queue_unread_mails',
  // 17:00 in winter and 18:00 in summer, after the school day.
  schedule: '0 16 * * *',
  async run(_payload, { db, clock }) {
    const until = new Date(clock().getTime() - MIN_UNREAD_AGE_MS);
    const userIds = await listUnreportedUserIds(db, until);
    await enqueueJobs(
      db,
      sendUnreadMailJob,
      userIds.map((userId) => ({ userId })),
    );
  },
};
