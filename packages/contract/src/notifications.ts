import type { IsoDate } from '@sis/rules/dates';
import { GRADE_VALUES } from '@sis/rules/grades';
import type { Schema } from 'yup';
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
  timeField,
} from './fields.ts';
import { defineRoute, ROLES } from './route.ts';

export type AbsenceWarning = 'threshold' | 'monthly' | 'yearly' | 'doctorNote';

export type TimetableChangeType =
  'cancelled' | 'substitute' | 'room' | 'added' | 'moved' | 'restored' | 'permanent' | 'mixed';
export type PlannedTestChange = 'testAnnounced' | 'testRescheduled' | 'testWithdrawn';

/** What a notification stores. Names of people and values of grades are joined on read. */
export type NotificationContent =
  /** `title` is the name of a group or an announcement, never the text of a message. */
  | { kind: 'message'; conversationId: string; title?: string | null }
  | { kind: 'messageReported' }
  | { kind: 'grade'; gradeId: string; studentId: string; isChanged?: boolean }
  | { kind: 'absence'; studentId: string; date: IsoDate }
  | { kind: 'absenceWarning'; studentId: string; warning: AbsenceWarning; lessonCount?: number }
  | { kind: 'timetableChange'; change: TimetableChangeType; date: IsoDate; subjectName?: string }
  | {
      kind: 'plannedTest';
      change: PlannedTestChange;
      date: IsoDate;
      subjectName: string;
      title: string;
    }
  | { kind: 'assignment'; assignmentId: string; title: string }
  | { kind: 'assignmentRescheduled'; assignmentId: string; title: string }
  | { kind: 'assignmentReminder'; assignmentId: string; title: string }
  | { kind: 'excuseSubmitted'; excuseId: string; studentId: string }
  | {
      kind: 'excuseDecided';
      excuseId: string;
      studentId: string;
      decision: 'approved' | 'rejected';
      reason?: string | null;
    }
  | { kind: 'reportCard'; studentId: string; semesterId: string }
  | { kind: 'deletionRequested' }
  | { kind: 'deletionRejected'; reason: string };

export type NotificationKind = NotificationContent['kind'];

/** Matches every notification whose content has these fields, such as `{ conversationId }`. */
export type NotificationSubject = Partial<NotificationContent>;

/** What a user can switch off. */
const NOTIFICATION_CATEGORIES = [
  'messages',
  'grades',
  'attendance',
  'excuses',
  'timetable',
  'assignments',
  'requests',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Starts the token of a device that has no APNs or FCM token, such as a browser. */
export const LOCAL_TOKEN_PREFIX = 'local:';

export const NOTIFICATION_PAGE_SIZE = 30;
const MAX_TOKEN_LENGTH = 512;

// yup has no unions, so this lists every field that any kind has.
const contentSchema = object({
  kind: stringField,
  assignmentId: idField.optional(),
  conversationId: idField.optional(),
  excuseId: idField.optional(),
  gradeId: idField.optional(),
  semesterId: idField.optional(),
  studentId: idField.optional(),
  change: stringField.optional(),
  date: stringField.optional(),
  decision: stringField.optional(),
  isChanged: boolean().optional(),
  lessonCount: number().optional(),
  reason: stringField.nullable().optional(),
  subjectName: stringField.optional(),
  title: stringField.nullable().optional(),
  warning: stringField.optional(),
}) as unknown as Schema<NotificationContent>;

const notificationSchema = object({
  id: idField,
  content: contentSchema,
  createdAt: instantField,
  isRead: boolean().required(),
  /** How many messages of one conversation the notification stands for. */
  eventCount: number().required(),
  authorName: stringField.nullable(),
  student: object({
    id: idField,
    givenName: stringField,
    displayName: stringField,
  }).nullable(),
  grade: object({
    subjectId: idField,
    subjectName: stringField,
    semesterId: idField,
    title: stringField,
    value: createEnumField(GRADE_VALUES).nullable(),
    points: number().defined().nullable(),
    maxPoints: number().defined().nullable(),
  }).nullable(),
});
export type NotificationItem = InferType<typeof notificationSchema>;

export const alertDataSchema = object({
  /** Differs for each message of a collapsed notification. */
  alertId: stringField,
  notificationId: idField,
  profileId: idField,
});

/** What a system notification shows and what its tap needs. It holds no personal content. */
const alertSchema = object({ title: stringField, data: alertDataSchema });
export type Alert = InferType<typeof alertSchema>;

const preferencesSchema = object({
  /** Covers system notifications and e-mail. The list in the app is always kept. */
  isEnabled: boolean().required(),
  isEmailEnabled: boolean().required(),
  mutedCategories: createListField(createEnumField(NOTIFICATION_CATEGORIES)).max(
    NOTIFICATION_CATEGORIES.length,
  ),
  hasQuietHours: boolean().required(),
  /** In the school's time zone. The range may cross midnight. */
  quietFrom: timeField,
  quietTo: timeField,
});
export type NotificationPreferences = InferType<typeof preferencesSchema>;

export const getNotificationSummary = defineRoute({
  summary: 'Count my unread notifications',
  method: 'GET',
  path: '/notifications/summary',
  access: ROLES,
  topics: ['notifications'],
  input: object({}),
  output: object({ unreadCount: number().required(), hasPushSender: boolean().required() }),
});

export const listNotifications = defineRoute({
  summary: 'List a page of my notifications, newest first',
  method: 'GET',
  path: '/notifications',
  access: ROLES,
  topics: ['notifications'],
  input: object({ cursor: number().integer().min(0).max(Number.MAX_SAFE_INTEGER).optional() }),
  output: object({
    notifications: createListField(notificationSchema),
    nextCursor: number().defined().nullable(),
  }),
});

export const getNotification = defineRoute({
  summary: 'Read one of my notifications',
  method: 'GET',
  path: '/notifications/:notificationId',
  access: ROLES,
  topics: ['notifications'],
  input: object({ notificationId: idField }),
  output: notificationSchema,
});

export const readNotifications = defineRoute({
  summary: 'Mark some of my notifications as read, or all of them without notificationIds',
  method: 'POST',
  path: '/notifications/read',
  access: ROLES,
  topics: ['notifications'],
  input: object({
    notificationIds: createListField(idField).max(NOTIFICATION_PAGE_SIZE).optional(),
  }),
  output: object({}),
});

export const listAlerts = defineRoute({
  summary: 'List the system notifications that this device has to raise by itself',
  method: 'GET',
  path: '/notifications/alerts',
  access: ROLES,
  topics: ['notifications'],
  input: object({}),
  output: object({ alerts: createListField(alertSchema) }),
});

export const getNotificationPreferences = defineRoute({
  summary: 'Read my notification settings',
  method: 'GET',
  path: '/notification-preferences',
  access: ROLES,
  topics: ['notifications'],
  input: object({}),
  output: preferencesSchema,
});

export const setNotificationPreferences = defineRoute({
  summary: 'Replace my notification settings',
  method: 'PUT',
  path: '/notification-preferences',
  access: ROLES,
  topics: ['notifications'],
  input: preferencesSchema,
  output: object({}),
});

export const registerPushToken = defineRoute({
  summary: "Bind this device's push token to my session",
  method: 'PUT',
  path: '/push-token',
  access: ROLES,
  topics: [],
  input: object({ token: createTextField(MAX_TOKEN_LENGTH).required() }),
  output: object({}),
});
