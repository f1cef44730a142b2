import {
  boolean,
  createEnumField,
  createListField,
  dateField,
  idField,
  type InferType,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

/** An approval or a cancelled lesson changes the totals as a saved mark does. */
const TOPICS = ['attendance', 'excuses', 'timetable', 'school'] as const;

const studentSemesterInput = object({ studentId: idField, semesterId: idField });
export type StudentSemester = InferType<typeof studentSemesterInput>;

const studentSchema = object({ id: idField, givenName: stringField, familyName: stringField });

const totalsSchema = object({
  excusedHours: number().required(),
  unexcusedHours: number().required(),
  lateCount: number().required(),
});
export type AttendanceTotals = InferType<typeof totalsSchema>;

const missedShareSchema = object({
  recordedHours: number().required(),
  missedHours: number().required(),
});
export type MissedShare = InferType<typeof missedShareSchema>;

const attendedLessonSchema = object({
  entryId: idField,
  date: dateField,
  periodLabel: stringField,
  subjectId: idField,
  status: createEnumField(ATTENDANCE_STATUSES),
  lateMinutes: number().defined().nullable(),
});
export type AttendedLesson = InferType<typeof attendedLessonSchema>;

export const getStudentAttendance = defineRoute({
  summary: "A student's absences, late arrivals and totals for a semester",
  method: 'GET',
  path: '/students/:studentId/attendance',
  access: ROLES,
  topics: TOPICS,
  input: studentSemesterInput,
  output: object({
    totals: totalsSchema.required(),
    thresholdHours: number().required(),
    isAtThreshold: boolean().required(),
    /** Every lesson whose status is not `present`, newest day first. */
    absences: createListField(attendedLessonSchema),
  }),
});

export const listAttendanceDays = defineRoute({
  summary: "A page of a student's recorded days with their lessons, newest first",
  method: 'GET',
  path: '/students/:studentId/attendance/days',
  access: ROLES,
  topics: TOPICS,
  input: studentSemesterInput.shape({
    beforeDate: dateField.optional(),
    /** Leaves out the days on which the student was present in every lesson. */
    isAbsenceOnly: boolean().optional(),
  }),
  output: object({
    days: createListField(
      object({
        date: dateField,
        lessons: createListField(
          attendedLessonSchema.shape({
            subjectName: stringField,
            topic: stringField,
            /** An unexcused absence that a pending excuse covers. */
            isAwaitingDecision: boolean().required(),
          }),
        ),
      }),
    ),
    /** The `beforeDate` of the next page, or null on the last one. */
    nextBeforeDate: dateField.nullable(),
  }),
});
export type AttendanceDay = Output<typeof listAttendanceDays>['days'][number];

export const listSubjectAttendance = defineRoute({
  summary: 'The hours that a student missed in each subject in a semester',
  method: 'GET',
  path: '/students/:studentId/attendance/subjects',
  access: ROLES,
  topics: TOPICS,
  input: studentSemesterInput,
  output: object({
    subjects: createListField(missedShareSchema.shape({ id: idField, name: stringField })),
  }),
});

export const getClassAttendance = defineRoute({
  summary: "A class's absences by student and day, for its class teacher and management",
  method: 'GET',
  path: '/classes/:classId/attendance',
  access: STAFF_ROLES,
  topics: [...TOPICS, 'people'],
  input: object({ classId: idField, semesterId: idField }),
  output: object({
    thresholdHours: number().required(),
    /** Those that overlap the semester. */
    freeDays: createListField(object({ fromDate: dateField, toDate: dateField })),
    students: createListField(
      studentSchema.shape({
        /** Null if the actor no longer sees the student's whole record. */
        totals: totalsSchema.nullable(),
        isAtThreshold: boolean().required(),
        /** Only the days with an absence or a late arrival. */
        days: createListField(totalsSchema.shape({ date: dateField })),
      }),
    ),
  }),
});
export type ClassAttendance = Output<typeof getClassAttendance>;

export const getCourseAttendance = defineRoute({
  summary: 'The hours that each student missed in a course, for its teachers and management',
  method: 'GET',
  path: '/courses/:courseId/attendance',
  access: STAFF_ROLES,
  topics: TOPICS,
  input: object({ courseId: idField, semesterId: idField }),
  output: object({ students: createListField(studentSchema.concat(missedShareSchema)) }),
});
