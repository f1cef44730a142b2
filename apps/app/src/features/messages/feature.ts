import { ROLES, STAFF_ROLES } from '@sis/contract/route';
import type { ComponentType } from 'react';
import type { AppFeature } from '../../shell/feature.ts';
import { createLazyScreen } from '../../shell/lazy-component.tsx';
import { MessageUpdates, UnreadBadge } from './message-updates.tsx';
import type * as screens from './screens.ts';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    /** `conversationId` is the thread beside the list in the wide layout. */
    Messages: { conversationId?: string } | undefined;
    Conversation: { conversationId: string };
    ConversationDetails: { conversationId: string };
    AddParticipants: { conversationId: string };
    NewConversation: undefined;
    NewAnnouncement: undefined;
    MessageReports: undefined;
  }
}

function loadScreen(name: keyof typeof screens): ComponentType {
  return createLazyScreen(async () => (await import('./screens.ts'))[name]);
}

export const messagesFeature: AppFeature = {
  screens: [
    {
      name: 'Messages',
      path: 'messages',
      access: ROLES,
      component: loadScreen('MessagesScreen'),
      TabBadge: UnreadBadge,
    },
    {
      name: 'NewConversation',
      path: 'messages/new',
      access: ROLES,
      component: loadScreen('NewConversationScreen'),
    },
    {
      name: 'NewAnnouncement',
      path: 'messages/new-announcement',
      access: STAFF_ROLES,
      component: loadScreen('NewAnnouncementScreen'),
    },
    {
      name: 'MessageReports',
      path: 'messages/reports',
      access: ['admin'],
      component: loadScreen('ReportsScreen'),
    },
    {
      name: 'Conversation',
      path: 'conversations/:conversationId',
      access: ROLES,
      component: loadScreen('ConversationScreen'),
    },
    {
      name: 'ConversationDetails',
      path: 'conversations/:conversationId/details',
      access: ROLES,
      component: loadScreen('DetailsScreen'),
    },
    {
      name: 'AddParticipants',
      path: 'conversations/:conversationId/add',
      access: ROLES,
      component: loadScreen('AddParticipantsScreen'),
    },
  ],
  ProfileEffects: MessageUpdates,
};
