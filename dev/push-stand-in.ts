import { getSystemDatabase } from '@sis/server/access/system-database';
import { pushEventSource } from '@sis/server/features/notifications/push-event';
import type { PushSender } from '@sis/server/features/notifications/push-sender';
import { publishEvent } from '@sis/server/live/event-source';
import type { Services } from '@sis/server/services';

const MAX_QUEUE_LENGTH = 100;

interface Push {
  token: string;
  title: string;
  data: Record<string, string>;
}

interface PushStandIn extends PushSender {
  listPushes(userId: string): Push[];
}

/** Replaces APNs and FCM: records each push in its user's queue and sends it over their WebSocket. */
export function createPushSender({ db }: Pick<Services, 'db'>): PushStandIn {
  const queuesByUserId = new Map<string, Push[]>();
  const listPushes = (userId: string): Push[] => queuesByUserId.get(userId) ?? [];

  return {
    listPushes,
    async send(token, title, data) {
      const profiles = await getSystemDatabase(db)
        .selectFrom('pushToken')
        .innerJoin('session', 'session.id', 'pushToken.sessionId')
        .innerJoin('user', 'user.authId', 'session.accountId')
        .select(['user.schoolId', 'user.id as userId'])
        .where('token', '=', token)
        .execute();
      if (profiles.length === 0) {
        return 'invalidToken';
      }
      const queue = [...listPushes(data.profileId), { token, title, data }];
      queuesByUserId.set(data.profileId, queue.slice(-MAX_QUEUE_LENGTH));
      // The device's socket belongs to whichever profile of the account is open.
      for (const { schoolId, userId } of profiles) {
        await publishEvent(db, pushEventSource, schoolId, { userId, title, data });
      }
      return 'sent';
    },
  };
}
