import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  idField,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES } from './route.ts';

export const REPORT_STATES = ['open', 'resolved'] as const;

export const reportMessage = defineRoute({
  summary: "Disclose one received message to the school's management",
  method: 'PUT',
  path: '/messages/:messageId/report',
  access: ROLES,
  topics: [],
  input: object({ messageId: idField, reason: createTextField(500) }),
  output: object({}),
});

export const listMessageReports = defineRoute({
  summary: 'A page of reported messages, the newest report first',
  method: 'GET',
  path: '/message-reports',
  access: ['admin'],
  topics: ['messages'],
  input: object({
    state: createEnumField(REPORT_STATES),
    offset: number().integer().min(0).max(1_000_000).optional(),
  }),
  output: object({
    reports: createListField(
      object({
        id: idField,
        body: stringField,
        sentAt: instantField,
        senderName: stringField,
        senderRole: createEnumField(ROLES),
        reporterName: stringField,
        reason: stringField,
        reportedAt: instantField,
        resolvedAt: instantField.nullable(),
      }),
    ),
    hasMore: boolean().required(),
  }),
});
export type MessageReport = Output<typeof listMessageReports>['reports'][number];

export const setReportState = defineRoute({
  summary: 'Mark a report as resolved, or open it again',
  method: 'PUT',
  path: '/message-reports/:reportId/state',
  access: ['admin'],
  topics: ['messages'],
  input: object({ reportId: idField, state: createEnumField(REPORT_STATES) }),
  output: object({}),
});
