import {
  getNotificationPreferences,
  listAlerts,
  LOCAL_TOKEN_PREFIX,
  registerPushToken,
  setNotificationPreferences,
} from '@sis/contract/notifications';
import { DAY_MS } from '@sis/rules/durations';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteNotificationsBefore } from '../../system/notifications/delete-notifications.ts';
import { bindPushToken, findPushToken } from '../../system/notifications/push-tokens.ts';
import { findAlerts, isCreatedBetween } from './alerts.ts';
import {
  getNotificationHandler,
  getNotificationSummaryHandler,
  listNotificationsHandler,
  readNotificationsHandler,
} from './list-handlers.ts';
import { findQuietHoursEnd, loadPreferences, savePreferences } from './preferences.ts';
import { pushEventSource } from './push-event.ts';
import { sendPushJob } from './send-push-job.ts';
import { queueUnreadMailsJob, sendUnreadMailJob } from './unread-mail.ts';

const MAX_ALERT_AGE_MS = DAY_MS;
/** Longer than a school year, because a dedupe key lasts only as long as its row. */
const RETENTION_MS = 400 * DAY_MS;

const listAlertsHandler = defineHandler(listAlerts, async (_input, context) => {
  const { db, now, session, pushSender } = context;
  const token = pushSender && (await findPushToken(db, session.sessionId, now));
  const isShownByPushService = token !== undefined && !token.startsWith(LOCAL_TOKEN_PREFIX);
  const preferences = await loadPreferences(context);
  if (isShownByPushService || findQuietHoursEnd(context, preferences)) {
    return { alerts: [] };
  }
  const isRecent = isCreatedBetween(new Date(now.getTime() - MAX_ALERT_AGE_MS), now);
  return { alerts: await findAlerts(context, preferences, isRecent) };
});

const deleteOldNotificationsJob: Job<unknown> = {
  name: 'delete_old_notifications',
  schedule: '40 2 * * *',
  run: (_payload, { db, clock }) =>
    deleteNotificationsBefore(db, new Date(clock().getTime() - RETENTION_MS)),
};

export const notificationsFeature: Feature = {
  handlers: [
    getNotificationSummaryHandler,
    listNotificationsHandler,
    getNotificationHandler,
    readNotificationsHandler,
    listAlertsHandler,
    defineHandler(getNotificationPreferences, (_input, context) => loadPreferences(context)),
    defineHandler(setNotificationPreferences, async (preferences, context) => {
      await savePreferences(context, preferences);
      return {};
    }),
    defineHandler(registerPushToken, async ({ token }, { db, session }) => {
      await bindPushToken(db, session.sessionId, token);
      return {};
    }),
  ],
  jobs: [sendPushJob, queueUnreadMailsJob, sendUnreadMailJob, deleteOldNotificationsJob],
  eventSources: [pushEventSource],
};
