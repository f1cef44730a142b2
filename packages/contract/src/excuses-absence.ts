import { WARNING_KINDS } from '@sis/rules/absence';
import {
  boolean,
  createEnumField,
  createListField,
  dateField,
  idField,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

const TOPICS = ['attendance', 'excuses', 'timetable', 'school'] as const;

const warningListField = createListField(
  object({
    kind: createEnumField(WARNING_KINDS),
    count: number().required(),
    limit: number().required(),
    fromDate: dateField.nullable(),
  }),
);

export const getAbsenceNotices = defineRoute({
  summary: "The warnings and the deadline that follow from a student's absences in a semester",
  method: 'GET',
  path: '/students/:studentId/absence-notices',
  access: ROLES,
  topics: TOPICS,
  input: object({ studentId: idField, semesterId: idField }),
  output: object({
    warnings: warningListField,
    /** The unexcused hours that await a decision. */
    pendingHours: number().required(),
    /** A recent absence without an excuse. `dueDate` is null where the law sets no deadline. */
    absenceToExcuse: object({
      fromDate: dateField,
      toDate: dateField,
      dueDate: dateField.nullable(),
    }).nullable(),
  }),
});
export type AbsenceNotices = Output<typeof getAbsenceNotices>;

export const listClassAbsenceWarnings = defineRoute({
  summary: "The students of a class who exceed one of the country's statutory limits",
  method: 'GET',
  path: '/classes/:classId/absence-warnings',
  access: STAFF_ROLES,
  topics: [...TOPICS, 'people'],
  input: object({ classId: idField, semesterId: idField }),
  output: object({
    students: createListField(
      object({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        warnings: warningListField,
      }),
    ),
  }),
});

export const downloadMonthlyAbsence = defineRoute({
  summary: "Each student's excused and unexcused hours in a month as XLSX, in a Slovak school",
  method: 'GET',
  path: '/monthly-absence',
  access: STAFF_ROLES,
  topics: [],
  transfer: 'download',
  input: object({
    /** Any day of the month. */
    date: dateField,
    /** Management omits it for the whole school. */
    classId: idField.optional(),
  }),
  output: object({}),
});

const parentViewSchema = object({ isAllowed: boolean().required() });

export const getParentView = defineRoute({
  summary: "Whether the student's parents see their records",
  method: 'GET',
  path: '/profile/parent-view',
  access: ['student'],
  topics: ['people'],
  input: object({}),
  output: parentViewSchema,
});

export const setParentView = defineRoute({
  summary: "Withdraw or restore the parents' view, as an adult student of a Slovak school",
  method: 'PUT',
  path: '/profile/parent-view',
  access: ['student'],
  topics: ['people'],
  input: parentViewSchema,
  output: object({}),
});
