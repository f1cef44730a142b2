import { createListField, idField, instantField, object, stringField } from './fields.ts';
import { defineRoute, ROLES } from './route.ts';

/** Whose timetable a feed holds: the caller, or a parent's child. */
const feedKey = object({ personId: idField });

export const listCalendarFeeds = defineRoute({
  summary: 'List my calendar feeds, without their addresses',
  method: 'GET',
  path: '/calendar-feeds',
  access: ROLES,
  topics: ['account'],
  input: object({}),
  output: object({ feeds: createListField(feedKey.shape({ createdAt: instantField })) }),
});

/** Not a command, because a receipt would store the address. */
export const createCalendarFeed = defineRoute({
  summary: 'Create a private calendar address in place of any earlier one. It is returned once',
  method: 'POST',
  path: '/calendar-feeds/:personId',
  access: ROLES,
  topics: ['account'],
  input: feedKey,
  output: object({ url: stringField }),
});

export const revokeCalendarFeed = defineRoute({
  summary: 'Revoke a calendar address',
  method: 'DELETE',
  path: '/calendar-feeds/:personId',
  access: ROLES,
  topics: ['account'],
  input: feedKey,
  output: object({}),
});

export const downloadCalendar = defineRoute({
  summary: 'Lessons, changes, tests and due dates as iCalendar. The token is the credential',
  method: 'GET',
  path: '/calendars/:token/calendar.ics',
  access: 'public',
  topics: [],
  transfer: 'download',
  input: object({ token: stringField.max(100) }),
  output: object({}),
});
