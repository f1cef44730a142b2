import {
  boolean,
  createEnumField,
  createListField,
  idField,
  instantField,
  object,
} from './fields.ts';
import { bodyField, contactSchema, conversationKey, titleField } from './messages.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

/** In an announcement to classes, `staff` means their class teachers. */
export const AUDIENCE_GROUPS = ['students', 'parents', 'staff'] as const;

export const createAnnouncement = defineRoute({
  summary: 'Send an announcement to classes or to the whole school',
  method: 'POST',
  path: '/announcements',
  access: STAFF_ROLES,
  topics: ['messages'],
  isCommand: true,
  input: object({
    title: titleField,
    body: bodyField,
    /** Null for the whole school. */
    classIds: createListField(idField).min(1).max(200).nullable(),
    groups: createListField(createEnumField(AUDIENCE_GROUPS)).min(1).max(AUDIENCE_GROUPS.length),
    requiresConfirmation: boolean().required(),
  }),
  output: conversationKey,
});

export const confirmAnnouncement = defineRoute({
  summary: 'Confirm an announcement that asks for it',
  method: 'PUT',
  path: '/announcements/:conversationId/confirmation',
  access: ROLES,
  topics: ['messages'],
  input: conversationKey,
  output: object({}),
});

export const listAnnouncementRecipients = defineRoute({
  summary: 'Who has read and confirmed an announcement; only its sender may ask',
  method: 'GET',
  path: '/announcements/:conversationId/recipients',
  access: STAFF_ROLES,
  topics: ['messages'],
  input: conversationKey,
  output: object({
    recipients: createListField(
      contactSchema.shape({ hasRead: boolean().required(), confirmedAt: instantField.nullable() }),
    ),
  }),
});
export type AnnouncementRecipient = Output<typeof listAnnouncementRecipients>['recipients'][number];
