import { countDaysBetween, isIsoDate } from '@sis/rules/dates';
import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { storedFileSchema } from './files.ts';
import { periodNumberField, periodSchema } from './lessons.ts';
import { defineRoute, FAMILY_ROLES, ROLES, STAFF_ROLES } from './route.ts';

const MAX_EXCUSE_DAYS = 31;
export const MAX_REASON_LENGTH = 500;
const MAX_STUDENT_COUNT = 50;

const EXCUSE_ERRORS = {
  excuse_overlap: 409,
  excuse_state_changed: 409,
  excuse_without_class: 422,
} as const;
export type ExcuseErrorCode = keyof typeof EXCUSE_ERRORS;
export const createExcuseError = defineErrors(EXCUSE_ERRORS);

export const EXCUSE_QUEUE_VIEWS = ['pending', 'decided'] as const;

const reasonField = createTextField(MAX_REASON_LENGTH).required();

/** Counts both ends. An invalid date counts as one day, so that only its own error is reported. */
function countRangeDays(fromDate: string, toDate: string): number {
  return isIsoDate(fromDate) && isIsoDate(toDate) ? countDaysBetween(fromDate, toDate) + 1 : 1;
}

const excuseInput = object({
  /** Each student gets an excuse of their own. */
  studentIds: createListField(idField).min(1).max(MAX_STUDENT_COUNT),
  fromDate: dateField,
  toDate: dateField
    .test(
      'order',
      'excuse_dates_reversed',
      (toDate, { parent }) => countRangeDays(parent.fromDate, toDate) >= 1,
    )
    .test(
      'length',
      `excuse_too_long:${MAX_EXCUSE_DAYS}`,
      (toDate, { parent }) => countRangeDays(parent.fromDate, toDate) <= MAX_EXCUSE_DAYS,
    ),
  /** The number of the first excused period of `fromDate`; null for the start of the day. */
  fromPeriod: periodNumberField,
  /** The number of the last excused period of `toDate`; null for the end of the day. */
  toPeriod: periodNumberField.test(
    'order',
    'excuse_periods_reversed',
    (toPeriod, { parent }) =>
      parent.fromDate !== parent.toDate || (toPeriod ?? Infinity) >= (parent.fromPeriod ?? 0),
  ),
  reason: reasonField,
  /** A doctor's note that the caller has uploaded. */
  fileId: idField.nullable(),
});
export type ExcuseInput = InferType<typeof excuseInput>;

const excuseSchema = object({
  id: idField,
  studentId: idField,
  studentName: stringField,
  className: stringField.nullable(),
  fromDate: dateField,
  toDate: dateField,
  fromPeriod: periodNumberField,
  toPeriod: periodNumberField,
  fromPeriodLabel: stringField.nullable(),
  toPeriodLabel: stringField.nullable(),
  reason: stringField,
  isPaper: boolean().required(),
  hasDoctorNote: boolean().required(),
  file: storedFileSchema.nullable(),
  state: createEnumField(['pending', 'approved', 'rejected', 'withdrawn']),
  submittedBy: idField,
  /** Null if the submitter is another parent, whom the caller cannot see. */
  submitterName: stringField.nullable(),
  submittedAt: instantField,
  deciderName: stringField.nullable(),
  decidedAt: instantField.nullable(),
  rejectReason: stringField.nullable(),
});
export type Excuse = InferType<typeof excuseSchema>;

const affectedLessonSchema = object({
  entryId: idField,
  date: dateField,
  periodLabel: stringField,
  subjectName: stringField,
  subjectCode: stringField,
  /** Null for a lesson that is not recorded yet. */
  status: createEnumField(['present', 'late', 'absent', 'excused']).nullable(),
});
export type AffectedLesson = InferType<typeof affectedLessonSchema>;

const excuseDetailSchema = excuseSchema.shape({ lessons: createListField(affectedLessonSchema) });
export type ExcuseDetail = InferType<typeof excuseDetailSchema>;

const excuseIdInput = object({ excuseId: idField });
const excuseIdsOutput = object({ excuseIds: createListField(idField) });
const COMMAND = { method: 'POST', topics: ['excuses'], isCommand: true } as const;

export const submitExcuse = defineRoute({
  ...COMMAND,
  summary: "Ask for an absence to be excused, for a parent's children or an adult student",
  path: '/excuses',
  access: FAMILY_ROLES,
  input: excuseInput,
  output: excuseIdsOutput,
});

export const recordPaperExcuse = defineRoute({
  ...COMMAND,
  summary: 'Record an excuse that was handed in on paper, as approved',
  path: '/excuses/paper',
  access: STAFF_ROLES,
  input: excuseInput.shape({ hasDoctorNote: boolean().required() }),
  output: excuseIdsOutput,
});

export const withdrawExcuse = defineRoute({
  ...COMMAND,
  summary: "Withdraw one's own pending excuse",
  path: '/excuses/:excuseId/withdrawal',
  access: FAMILY_ROLES,
  input: excuseIdInput,
  output: object({}),
});

export const approveExcuse = defineRoute({
  ...COMMAND,
  summary: 'Approve a pending excuse for its days in open semesters',
  path: '/excuses/:excuseId/approval',
  access: STAFF_ROLES,
  input: excuseIdInput,
  output: object({}),
});

export const rejectExcuse = defineRoute({
  ...COMMAND,
  summary: 'Reject a pending excuse',
  path: '/excuses/:excuseId/rejection',
  access: STAFF_ROLES,
  input: excuseIdInput.shape({ reason: reasonField }),
  output: object({}),
});

export const revokeExcuseApproval = defineRoute({
  ...COMMAND,
  summary: 'Reject an approved excuse, which makes its hours in open semesters unexcused again',
  path: '/excuses/:excuseId/revocation',
  access: STAFF_ROLES,
  input: rejectExcuse.input,
  output: object({}),
});

export const getExcuse = defineRoute({
  summary: 'An excuse with every lesson that it covers, recorded or not',
  method: 'GET',
  path: '/excuses/:excuseId',
  access: ROLES,
  topics: ['excuses', 'attendance', 'timetable'],
  input: excuseIdInput,
  output: excuseDetailSchema,
});

export const listStudentExcuses = defineRoute({
  summary: "A student's excuses that cover or were submitted in a semester, latest first",
  method: 'GET',
  path: '/students/:studentId/excuses',
  access: ROLES,
  topics: ['excuses'],
  input: object({ studentId: idField, semesterId: idField }),
  output: object({ excuses: createListField(excuseSchema) }),
});

export const listExcuseQueue = defineRoute({
  summary: 'A page of the excuses that the caller may decide; pending ones with their lessons',
  method: 'GET',
  path: '/excuses',
  access: STAFF_ROLES,
  topics: ['excuses', 'attendance', 'timetable'],
  input: object({
    view: createEnumField(EXCUSE_QUEUE_VIEWS),
    classId: idField.optional(),
    /** An index past the last page returns the last page. */
    pageIndex: number().required().integer().min(0),
  }),
  output: object({
    excuses: createListField(excuseDetailSchema),
    pageIndex: number().required(),
    pageCount: number().required(),
  }),
});

export const countPendingExcuses = defineRoute({
  summary: 'The number of pending excuses that the caller may decide',
  method: 'GET',
  path: '/excuses/pending-count',
  access: STAFF_ROLES,
  topics: ['excuses', 'people'],
  input: object({}),
  output: object({
    pendingCount: number().required(),
    /** Leaves out those that wait for another class teacher. */
    assignedCount: number().required(),
  }),
});

export const listExcusePeriods = defineRoute({
  summary: 'The periods that an excuse for part of a day can name',
  method: 'GET',
  path: '/excuses/periods',
  access: ROLES,
  topics: ['school'],
  input: object({ schoolYearId: idField }),
  output: object({ periods: createListField(periodSchema) }),
});
