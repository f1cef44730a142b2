import { EARLY_WARNING_KINDS } from '@sis/rules/early-warning';
import {
  boolean,
  countField,
  createEnumField,
  createListField,
  dateField,
  idField,
  type InferType,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, STAFF_ROLES } from './route.ts';

const TOPICS = [
  'grades',
  'attendance',
  'excuses',
  'reportCards',
  'timetable',
  'people',
  'school',
] as const;
const ADMIN_READ = { method: 'GET', access: ['admin'], topics: TOPICS } as const;
/** A teacher gets only the students of the classes that they lead. */
const STAFF_READ = { method: 'GET', access: STAFF_ROLES, topics: TOPICS } as const;

const nullableNumberField = number().defined().nullable();
const personFields = { id: idField, givenName: stringField, familyName: stringField };
/** How many grades 1 to 5 were given. A minus mark counts as its whole grade. */
const gradeCountsField = createListField(countField);

const figuresSchema = object({
  /** The mean of the subject averages that the students see. */
  averageHundredths: nullableNumberField,
  recordedHours: countField,
  excusedHours: countField,
  unexcusedHours: countField,
  /** Current students whose unexcused hours have reached the school's threshold. */
  atThresholdCount: countField,
});
export type Figures = InferType<typeof figuresSchema>;

const classFiguresSchema = figuresSchema.shape({
  id: idField,
  name: stringField,
  classTeacherName: stringField.nullable(),
  studentCount: countField,
});
export type ClassFigures = InferType<typeof classFiguresSchema>;

export const getSchoolOverview = defineRoute({
  ...ADMIN_READ,
  summary: 'Averages and attendance of a semester by class',
  path: '/semesters/:semesterId/overview',
  input: object({ semesterId: idField }),
  output: object({
    averageHundredths: nullableNumberField,
    classes: createListField(classFiguresSchema),
  }),
});
export type SchoolOverview = Output<typeof getSchoolOverview>;

export const getTeachingOverview = defineRoute({
  ...ADMIN_READ,
  summary: "Teachers' load, records and grades in a semester",
  path: '/semesters/:semesterId/overview/teaching',
  input: object({ semesterId: idField }),
  output: object({
    recordedLessonCount: countField,
    unrecordedLessonCount: countField,
    gradeCounts: gradeCountsField,
    teachers: createListField(
      object({
        ...personFields,
        /** Fractional if some lessons do not take place every week. */
        weeklyLessonCount: countField,
        coverCount: countField,
        unrecordedLessonCount: countField,
        gradeCount: countField,
        /** The unweighted mean of the grades given. */
        averageHundredths: nullableNumberField,
      }),
    ),
  }),
});
export type TeachingOverview = Output<typeof getTeachingOverview>;

export const getTodayOverview = defineRoute({
  ...ADMIN_READ,
  summary: "Today's attendance, and the excuses and invitations that await someone",
  path: '/overview/today',
  input: object({}),
  output: object({
    studentCount: countField,
    /** Enrolled students who were not absent at their latest mark. Null before the first mark. */
    presentCount: nullableNumberField,
    pendingExcuseCount: countField,
    pendingInvitationCount: countField,
    /** The pending invitations that have expired or could not be mailed. */
    failedInvitationCount: countField,
  }),
});

export const getClassOverview = defineRoute({
  ...ADMIN_READ,
  summary: 'Averages and attendance of a class by student',
  path: '/semesters/:semesterId/overview/classes/:classId',
  input: object({ semesterId: idField, classId: idField }),
  output: classFiguresSchema.shape({
    gradeCounts: gradeCountsField,
    students: createListField(
      figuresSchema.shape({ ...personFields, hasLeft: boolean().required() }),
    ),
  }),
});

export const getStudentOverview = defineRoute({
  ...STAFF_READ,
  summary: "A student's name and their class in a semester",
  path: '/semesters/:semesterId/overview/students/:studentId',
  input: object({ semesterId: idField, studentId: idField }),
  output: object({
    ...personFields,
    classId: idField.nullable(),
    className: stringField.nullable(),
  }),
});

export const HISTORY_KINDS = [
  'grade',
  'assessment',
  'attendance',
  'excused_range',
  'final_grade',
  'conduct_record',
] as const;

const historyStateSchema = object({
  /** By kind: the grade, weight, attendance status, subject result or conduct grade. */
  value: stringField.nullable(),
  points: nullableNumberField,
  lateMinutes: nullableNumberField,
  note: stringField,
});
export type HistoryState = InferType<typeof historyStateSchema>;

const historyEntrySchema = object({
  id: countField,
  kind: createEnumField(HISTORY_KINDS),
  changedAt: instantField,
  actorName: stringField.nullable(),
  subjectName: stringField.nullable(),
  assessmentTitle: stringField.nullable(),
  periodLabel: stringField.nullable(),
  /** The date of the lesson or assessment, or the first excused day. */
  date: dateField.nullable(),
  toDate: dateField.nullable(),
  /** Null if the record was created. */
  oldState: historyStateSchema.defined().nullable(),
  /** Null if the record was deleted. */
  newState: historyStateSchema.defined().nullable(),
  /** The edit lost to a later one and was never applied. */
  isSuperseded: boolean().required(),
});
export type HistoryEntry = InferType<typeof historyEntrySchema>;

export const listStudentHistory = defineRoute({
  ...STAFF_READ,
  summary: "A page of the changes to a student's records, newest first",
  path: '/students/:studentId/history',
  input: object({
    studentId: idField,
    beforeId: number().integer().min(1).max(Number.MAX_SAFE_INTEGER).optional(),
    /** Leaves out the first entry of each record. */
    isCorrectionOnly: boolean().optional(),
  }),
  output: object({
    entries: createListField(historyEntrySchema),
    nextBeforeId: nullableNumberField,
  }),
});

const warningKindField = createEnumField(EARLY_WARNING_KINDS);

const warnedStudentSchema = object({
  ...personFields,
  className: stringField,
  warnings: createListField(
    object({
      kind: warningKindField,
      subjectId: idField,
      subjectName: stringField,
      value: countField,
      reference: countField,
    }),
  ),
});
export type WarnedStudent = InferType<typeof warnedStudentSchema>;

export const WARNED_STUDENTS_PER_PAGE = 25;

export const listEarlyWarnings = defineRoute({
  ...STAFF_READ,
  summary: 'A page of the students who meet an early warning rule, most urgent first',
  path: '/semesters/:semesterId/early-warnings',
  input: object({
    semesterId: idField,
    classId: idField.optional(),
    kind: warningKindField.optional(),
    pageIndex: number().integer().min(0).optional(),
  }),
  output: object({
    students: createListField(warnedStudentSchema),
    /** The last page if the requested one is past the end. */
    pageIndex: countField,
    totalCount: countField,
    /** Counted without the `kind` filter. */
    studentCounts: createListField(object({ kind: warningKindField, count: countField })),
  }),
});
