import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  idField,
  type InferType,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES } from './route.ts';

export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_GROUP_SIZE = 300;

const MESSAGE_ERRORS = {
  recipient_not_allowed: 403,
  conversation_read_only: 403,
  group_too_large: 422,
  audience_empty: 422,
  no_report_reviewer: 422,
} as const;
export type MessageErrorCode = keyof typeof MESSAGE_ERRORS;
export const createMessageError = defineErrors(MESSAGE_ERRORS);

export const titleField = createTextField(120).required();
export const bodyField = createTextField(MAX_MESSAGE_LENGTH).required();
const kindField = createEnumField(['direct', 'group', 'announcement']);
const userIdsField = createListField(idField).min(1).max(MAX_GROUP_SIZE);
export const conversationKey = object({ conversationId: idField });

export const contactSchema = object({
  id: idField,
  role: createEnumField(ROLES),
  name: stringField,
  /** False until the person accepts an invitation. What is sent to them waits. */
  hasAccount: boolean().required(),
  /** A student's class, the classes of a parent's children, or those that a teacher teaches. */
  classIds: createListField(idField),
  /** A parent's children, as far as the caller may know their names. */
  childNames: createListField(stringField),
  /** What a teacher teaches in `classIds`. */
  subjectNames: createListField(stringField),
});
export type Contact = InferType<typeof contactSchema>;

const classesField = createListField(
  object({ id: idField, name: stringField, classTeacherId: idField.nullable() }),
);

const messageSchema = object({
  id: idField,
  senderId: idField,
  senderName: stringField,
  body: stringField,
  /** Unique in its conversation, and increasing in commit order. */
  createdAt: instantField,
});
export type Message = InferType<typeof messageSchema>;

export const listContacts = defineRoute({
  summary: 'Everyone the user may write to, and their classes',
  method: 'GET',
  path: '/contacts',
  access: ROLES,
  topics: ['people', 'school'],
  input: object({}),
  output: object({
    contacts: createListField(contactSchema),
    classes: classesField,
  }),
});
export type ContactList = Output<typeof listContacts>;

export const CONVERSATION_FILTERS = ['all', 'unread', 'announcements'] as const;

export const listConversations = defineRoute({
  summary: "A page of the user's conversations, the most recently active first",
  method: 'GET',
  path: '/conversations',
  access: ROLES,
  topics: ['messages'],
  input: object({
    filter: createEnumField(CONVERSATION_FILTERS).optional(),
    search: createTextField(100).optional(),
    /** `activeAt` and `id` of the previous page's last conversation. */
    beforeAt: instantField.optional(),
    beforeId: idField.optional(),
  }),
  output: object({
    conversations: createListField(
      object({
        id: idField,
        kind: kindField,
        /** For a direct conversation, the other person's name. */
        title: stringField,
        activeAt: instantField,
        isMuted: boolean().required(),
        needsConfirmation: boolean().required(),
        unreadCount: number().required(),
        lastMessage: object({
          senderId: idField,
          senderName: stringField,
          preview: stringField,
        }).nullable(),
      }),
    ),
    hasMore: boolean().required(),
  }),
});
export type ConversationSummary = Output<typeof listConversations>['conversations'][number];

export const countUnreadMessages = defineRoute({
  summary: 'The number of unread messages in conversations that are not muted',
  method: 'GET',
  path: '/messages/unread-count',
  access: ROLES,
  topics: ['messages'],
  input: object({}),
  output: object({ unreadCount: number().required() }),
});

export const getConversation = defineRoute({
  summary: "One conversation with its participants and the user's own state in it",
  method: 'GET',
  path: '/conversations/:conversationId',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey,
  output: object({
    id: idField,
    kind: kindField,
    title: stringField,
    createdBy: idField,
    canWrite: boolean().required(),
    isMuted: boolean().required(),
    lastReadAt: instantField,
    /** Empty for an announcement. */
    participants: createListField(contactSchema),
    /** The classes that `participants` refer to. */
    classes: classesField,
    announcement: object({
      /** Empty for the whole school. */
      classNames: createListField(stringField),
      requiresConfirmation: boolean().required(),
      confirmedAt: instantField.nullable(),
      /** Null for everyone but the sender. */
      totals: object({
        recipientCount: number().required(),
        readCount: number().required(),
        confirmedCount: number().required(),
      }).nullable(),
    }).nullable(),
  }),
});
export type Conversation = Output<typeof getConversation>;

export const openDirectConversation = defineRoute({
  summary: 'Find or create the one direct conversation with a person',
  method: 'PUT',
  path: '/contacts/:userId/conversation',
  access: ROLES,
  topics: ['messages'],
  input: object({ userId: idField }),
  output: conversationKey,
});

export const createGroup = defineRoute({
  summary: 'Create a group conversation',
  method: 'POST',
  path: '/conversations',
  access: ROLES,
  topics: ['messages'],
  isCommand: true,
  input: object({ title: titleField, userIds: userIdsField }),
  output: conversationKey,
});

export const renameGroup = defineRoute({
  summary: 'Rename a group conversation',
  method: 'PUT',
  path: '/conversations/:conversationId/title',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ title: titleField }),
  output: object({}),
});

export const addParticipants = defineRoute({
  summary: 'Add people to a group; they see the messages that are sent from now on',
  method: 'POST',
  path: '/conversations/:conversationId/participants',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ userIds: userIdsField }),
  output: object({}),
});

export const removeParticipant = defineRoute({
  summary: 'Leave a group or, as its creator, remove someone from it',
  method: 'DELETE',
  path: '/conversations/:conversationId/participants/:userId',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ userId: idField }),
  output: object({}),
});

export const setConversationMuted = defineRoute({
  summary: "Turn a conversation's notifications off or on",
  method: 'PUT',
  path: '/conversations/:conversationId/muted',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ isMuted: boolean().required() }),
  output: object({}),
});

export const listMessages = defineRoute({
  summary: 'A page of messages, oldest first: the latest, those before a stamp or those after one',
  method: 'GET',
  path: '/conversations/:conversationId/messages',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ before: instantField.optional(), after: instantField.optional() }),
  output: object({
    messages: createListField(messageSchema),
    /** Whether there are newer messages (with `after`) or older ones (without it). */
    hasMore: boolean().required(),
  }),
});
export type MessagePage = Output<typeof listMessages>;

export const sendMessage = defineRoute({
  summary: 'Send a message under a client-made id; a repeat returns the stored message',
  method: 'PUT',
  path: '/conversations/:conversationId/messages/:messageId',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey.shape({ messageId: idField, body: bodyField }),
  output: messageSchema.omit(['senderName']),
});

export const markConversationRead = defineRoute({
  summary: 'Mark messages as read, up to the stamp of the last one that was displayed',
  method: 'PUT',
  path: '/conversations/:conversationId/read',
  access: ROLES,
  topics: ['messages', 'notifications'],
  input: conversationKey.shape({ lastReadAt: instantField }),
  output: object({}),
});
