import { defineErrors } from './errors.ts';
import {
  boolean,
  countField,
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
  timeField,
} from './fields.ts';
import { storedFileSchema } from './files.ts';
import { markSchema, MAX_TITLE_LENGTH } from './grades.ts';
import { defineRoute, FAMILY_ROLES, type Output, ROLES, STAFF_ROLES } from './route.ts';

const MAX_DESCRIPTION_LENGTH = 5000;
export const ASSIGNMENT_PAGE_SIZE = 30;

const ASSIGNMENT_ERRORS = {
  due_in_past: 422,
  due_outside_school_year: 422,
  upload_unavailable: 422,
  submission_file_required: 409,
  submission_file_not_accepted: 409,
  no_submitted_files: 409,
} as const;
export type AssignmentErrorCode = keyof typeof ASSIGNMENT_ERRORS;
export const createAssignmentError = defineErrors(ASSIGNMENT_ERRORS);

const WORK_STATUSES = ['due', 'overdue', 'submitted', 'late'] as const;
/** The state of one student's work on one assignment, by the server's clock. */
export type WorkStatus = (typeof WORK_STATUSES)[number];

export function isMissingWork(status: WorkStatus): boolean {
  return status === 'due' || status === 'overdue';
}

export const WORK_FILTERS = ['due', 'overdue', 'done'] as const;
export type WorkFilter = (typeof WORK_FILTERS)[number];

export const DUE_FILTERS = ['upcoming', 'past'] as const;

const assignmentKey = object({ assignmentId: idField });
/** `studentId` defaults to the caller. A parent names a child who has no account. */
const workKey = assignmentKey.shape({ studentId: idField.optional() });

/** `dueDate` and `dueTime` are in the school's time zone. */
export const assignmentDetailsSchema = object({
  title: createTextField(MAX_TITLE_LENGTH).required(),
  description: createTextField(MAX_DESCRIPTION_LENGTH),
  dueDate: dateField,
  dueTime: timeField,
  /** False when nothing is handed in and students tick the work as done. */
  requiresFile: boolean().required(),
  attachmentFileId: idField.nullable(),
});
export type AssignmentDetails = InferType<typeof assignmentDetailsSchema>;

const summarySchema = object({
  id: idField,
  courseId: idField,
  subjectName: stringField,
  audienceName: stringField,
  title: stringField,
  assignedDate: dateField,
  dueAt: instantField,
  requiresFile: boolean().required(),
});

export const studentWorkSchema = summarySchema.shape({ status: createEnumField(WORK_STATUSES) });
export type StudentWork = InferType<typeof studentWorkSchema>;

/** The sort key of the last item of the previous page. The first page has neither field. */
const cursorSchema = object({ afterDueAt: instantField.optional(), afterId: idField.optional() });
export type AssignmentCursor = InferType<typeof cursorSchema>;

export const listStudentAssignments = defineRoute({
  summary: "A page of a student's due, overdue or done assignments",
  method: 'GET',
  path: '/students/:studentId/assignments',
  access: ROLES,
  topics: ['assignments'],
  input: cursorSchema.shape({ studentId: idField, filter: createEnumField(WORK_FILTERS) }),
  output: object({
    assignments: createListField(studentWorkSchema),
    nextCursor: cursorSchema.nullable(),
    counts: object({ due: countField, overdue: countField }).required(),
  }),
});

export const listAssignments = defineRoute({
  summary: 'A page of upcoming or past assignments with their submission counts',
  method: 'GET',
  path: '/assignments',
  access: STAFF_ROLES,
  topics: ['assignments'],
  input: cursorSchema.shape({
    filter: createEnumField(DUE_FILTERS),
    /** `own` keeps the courses that the caller teaches; `all` keeps whatever they may read. */
    scope: createEnumField(['own', 'all']),
    courseId: idField.optional(),
  }),
  output: object({
    assignments: createListField(
      summarySchema.shape({ studentCount: countField, submissionCount: countField }),
    ),
    nextCursor: cursorSchema.nullable(),
  }),
});

const rosterEntrySchema = object({
  id: idField,
  /** Surname first. Namesakes are numbered. */
  name: stringField,
  status: createEnumField(WORK_STATUSES),
  submittedAt: instantField.nullable(),
  file: storedFileSchema.nullable(),
  mark: markSchema.nullable(),
});
export type RosterEntry = InferType<typeof rosterEntrySchema>;

export const getAssignment = defineRoute({
  summary: 'An assignment with the work of each student whom the caller may see',
  method: 'GET',
  path: '/assignments/:assignmentId',
  access: ROLES,
  topics: ['assignments', 'grades'],
  input: assignmentKey,
  output: summarySchema.shape({
    description: stringField,
    teacherName: stringField,
    attachment: storedFileSchema.nullable(),
    isPastDue: boolean().required(),
    isRemindedToday: boolean().required(),
    canManage: boolean().required(),
    /** The students for whom the caller may hand in work. */
    representedStudentIds: createListField(idField),
    maxPoints: number().defined().nullable(),
    students: createListField(rosterEntrySchema),
  }),
});
export type Assignment = Output<typeof getAssignment>;

export const listNextLessons = defineRoute({
  summary: "The start of a course's first lesson on each of its next teaching days",
  method: 'GET',
  path: '/courses/:courseId/next-lessons',
  access: STAFF_ROLES,
  topics: ['timetable'],
  input: object({ courseId: idField }),
  output: object({ lessons: createListField(object({ date: dateField, time: timeField })) }),
});

export const createAssignment = defineRoute({
  summary: 'Set an assignment for a course and notify its families',
  method: 'POST',
  path: '/assignments',
  access: STAFF_ROLES,
  topics: ['assignments'],
  isCommand: true,
  input: assignmentDetailsSchema.shape({ courseId: idField }),
  output: assignmentKey,
});

export const editAssignment = defineRoute({
  summary: 'Change an assignment',
  method: 'PUT',
  path: '/assignments/:assignmentId',
  access: STAFF_ROLES,
  topics: ['assignments'],
  input: assignmentDetailsSchema.concat(assignmentKey),
  output: object({}),
});

export const deleteAssignment = defineRoute({
  summary: 'Delete an assignment with its submissions; its grades stay',
  method: 'DELETE',
  path: '/assignments/:assignmentId',
  access: STAFF_ROLES,
  topics: ['assignments'],
  isCommand: true,
  input: assignmentKey,
  output: object({}),
});

export const submitWork = defineRoute({
  summary: 'Hand in an uploaded file in place of any earlier one, or tick work without a file',
  method: 'PUT',
  path: '/assignments/:assignmentId/submission',
  access: FAMILY_ROLES,
  topics: ['assignments'],
  isCommand: true,
  input: workKey.shape({ fileId: idField.nullable() }),
  output: object({}),
});

export const untickWork = defineRoute({
  summary: 'Mark ticked work as not done; a submitted file stays',
  method: 'DELETE',
  path: '/assignments/:assignmentId/submission',
  access: FAMILY_ROLES,
  topics: ['assignments'],
  input: workKey,
  output: object({}),
});

export const markAssignmentRead = defineRoute({
  summary: "Mark the caller's notifications about an assignment as read",
  method: 'PUT',
  path: '/assignments/:assignmentId/read',
  access: FAMILY_ROLES,
  topics: ['notifications'],
  input: assignmentKey,
  output: object({}),
});

export const remindMissingStudents = defineRoute({
  summary: 'Notify the families of students whose work is missing, at most once a day',
  method: 'POST',
  path: '/assignments/:assignmentId/reminders',
  access: STAFF_ROLES,
  topics: ['assignments'],
  input: assignmentKey,
  output: object({}),
});

export const getAssignmentColumn = defineRoute({
  summary: "The assignment's gradebook column, or the id and date reserved for it",
  method: 'GET',
  path: '/assignments/:assignmentId/assessment',
  access: STAFF_ROLES,
  topics: ['grades'],
  input: assignmentKey,
  output: object({ assessmentId: idField, date: dateField, semesterId: idField }),
});

export const downloadSubmissions = defineRoute({
  summary: 'Download the submitted files of an assignment as a ZIP archive',
  method: 'GET',
  path: '/assignments/:assignmentId/archive',
  access: STAFF_ROLES,
  topics: [],
  transfer: 'download',
  input: assignmentKey,
  output: object({}),
});
