import { randomUUID } from 'node:crypto';
import { createAnnouncement } from '@sis/contract/messages-announcements';
import {
  countUnreadMessages,
  createGroup,
  listConversations,
  listMessages,
  openDirectConversation,
  sendMessage,
} from '@sis/contract/messages';

/** Messaging calls as `user`. A conversation is the `{ conversationId }` that its creation returns. */
export function createMessenger(server, user) {
  const { call } = server.actAs(user);
  return {
    call,
    openDirect: (other) => call(openDirectConversation, { userId: other.id }),
    createGroup: (members, title = 'Výlet') =>
      call(createGroup, { title, userIds: members.map(({ id }) => id) }),
    createAnnouncement: (overrides = {}) =>
      call(createAnnouncement, {
        title: 'Třídní schůzky',
        body: 'Ve čtvrtek v 17:00.',
        classIds: null,
        groups: ['students', 'parents'],
        requiresConfirmation: false,
        ...overrides,
      }),
    sendMessage: (conversation, body, messageId = randomUUID()) =>
      call(sendMessage, { ...conversation, messageId, body }),
    listBodies: async (conversation) =>
      (await call(listMessages, conversation)).messages.map(({ body }) => body),
    listConversations: async (input = {}) => (await call(listConversations, input)).conversations,
    countUnread: async () => (await call(countUnreadMessages)).unreadCount,
  };
}
