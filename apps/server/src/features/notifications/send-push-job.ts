import { sql } from 'kysely';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { deletePushToken, findPushToken } from '../../system/notifications/push-tokens.ts';
import { findReaderContext } from '../../system/notifications/reader-context.ts';
import { findAlerts } from './alerts.ts';
import { findQuietHoursEnd, loadPreferences } from './preferences.ts';

const MAX_ATTEMPTS = 2;

interface PushPayload {
  notificationId: string;
  userId: string;
  sessionId: string;
}

async function sendPush(payload: PushPayload, services: Services): Promise<void> {
  const { notificationId, userId, sessionId } = payload;
  const { db, clock, pushSender } = services;
  const token = await findPushToken(db, sessionId, clock());
  const reader = await findReaderContext(services, userId);
  if (!pushSender || !token || !reader) {
    return;
  }
  const preferences = await loadPreferences(reader);
  const [alert] = await findAlerts(reader, preferences, sql`id = ${notificationId}`);
  if (!alert) {
    return;
  }
  const quietHoursEnd = findQuietHoursEnd(reader, preferences);
  if (quietHoursEnd) {
    const key = `push:${sessionId}:${notificationId}`;
    await enqueueJob(db, sendPushJob, payload, { runAt: quietHoursEnd, key });
    return;
  }
  if ((await pushSender.send(token, alert.title, alert.data)) === 'invalidToken') {
    await deletePushToken(db, token);
  }
}

/** Pushes one notification to one device, unless it has been read in the meantime. */
export const sendPushJob: Job<PushPayload> = {
  name: 'send_push',
  maxAttempts: MAX_ATTEMPTS,
  async run(payload, context) {
    try {
      await sendPush(payload, context);
    } catch (error) {
      // The worker logs the first failure. A job that fails its last attempt would stay in the queue.
      if (context.attempt < MAX_ATTEMPTS) {
        throw error;
      }
    }
  },
};
