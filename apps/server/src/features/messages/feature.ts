import type { Feature } from '../../feature.ts';
import { newMessageSource } from '../../system/messages/message-delivery.ts';
import { announcementHandlers } from './announcement-handlers.ts';
import { listContactsHandler } from './contacts.ts';
import { getConversationHandler } from './conversation-detail.ts';
import { conversationListHandlers } from './conversation-list.ts';
import { membershipHandlers } from './membership-handlers.ts';
import { reportHandlers } from './report-handlers.ts';
import { threadHandlers } from './thread-handlers.ts';

export const messagesFeature: Feature = {
  handlers: [
    listContactsHandler,
    getConversationHandler,
    ...conversationListHandlers,
    ...membershipHandlers,
    ...threadHandlers,
    ...announcementHandlers,
    ...reportHandlers,
  ],
  eventSources: [newMessageSource],
};
