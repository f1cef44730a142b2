import type { EventSource } from '../../live/event-source.ts';
import type { PushData } from './push-sender.ts';

/** Lets a `PushSender` reach an open app over its WebSocket. */
export const pushEventSource: EventSource<{ userId: string; title: string; data: PushData }> = {
  name: 'push',
  listTopics: () => [],
  resolveDelivery: async ({ userId, title, data }) => ({
    userIds: [userId],
    event: { type: 'push', title, data },
  }),
};
