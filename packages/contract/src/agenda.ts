import { ASSESSMENT_TYPES } from '@sis/rules/grades';
import { studentWorkSchema } from './assignments.ts';
import {
  boolean,
  createEnumField,
  createListField,
  dateField,
  idField,
  type InferType,
  object,
  stringField,
} from './fields.ts';
import { assessmentDetailsSchema, markSchema } from './grades.ts';
import { resolvedLessonSchema } from './lessons.ts';
import { plannedTestSchema } from './planned-tests.ts';
import { defineRoute, FAMILY_ROLES, type Output, ROLES, STAFF_ROLES } from './route.ts';

const dateRangeSchema = object({ fromDate: dateField, toDate: dateField });
export type DateRange = InferType<typeof dateRangeSchema>;

/** Reaches a few school days ahead, so that a saved response is still right offline on the next. */
const scheduleSchema = object({
  /** The last date that `lessons` covers. */
  toDate: dateField,
  lessons: createListField(resolvedLessonSchema.shape({ isTentative: boolean().optional() })),
  freeDays: createListField(dateRangeSchema.shape({ name: stringField })),
  tests: createListField(plannedTestSchema),
});
export type Schedule = InferType<typeof scheduleSchema>;

const studentAgendaSchema = scheduleSchema.shape({
  studentId: idField,
  work: createListField(studentWorkSchema),
  newGrades: createListField(
    markSchema.concat(assessmentDetailsSchema).shape({
      id: idField,
      subjectId: idField,
      subjectName: stringField,
      semesterId: idField,
    }),
  ),
  absenceToExcuse: dateRangeSchema.shape({ dueDate: dateField.nullable() }).defined().nullable(),
  recentAbsence: dateRangeSchema.defined().nullable(),
});
export type StudentAgenda = InferType<typeof studentAgendaSchema>;

export const getFamilyAgenda = defineRoute({
  summary: "The next school days of a student or of all of a parent's children",
  method: 'GET',
  path: '/agenda/family',
  access: FAMILY_ROLES,
  topics: ['timetable', 'school', 'people', 'assignments', 'grades', 'attendance', 'excuses'],
  input: object({}),
  output: object({ students: createListField(studentAgendaSchema) }),
});

export const getTeacherAgenda = defineRoute({
  summary: "A teacher's next teaching days, with their coming and ungraded tests",
  method: 'GET',
  path: '/agenda/teacher',
  access: STAFF_ROLES,
  topics: ['timetable', 'school', 'grades'],
  input: object({}),
  output: scheduleSchema.shape({
    /** Colleagues' tests in the lessons that the teacher covers. */
    coveredTests: createListField(plannedTestSchema),
  }),
});

const missedCourseSchema = object({
  courseId: idField,
  subjectName: stringField,
  lessons: createListField(
    object({ entryId: idField, date: dateField, periodLabel: stringField, topic: stringField }),
  ),
  work: createListField(studentWorkSchema),
  tests: createListField(
    object({
      id: idField,
      title: stringField,
      type: createEnumField(ASSESSMENT_TYPES),
      date: dateField,
      isGraded: boolean().required(),
    }),
  ),
});
export type MissedCourse = InferType<typeof missedCourseSchema>;

export const getCatchUpList = defineRoute({
  summary: 'The topics, work and tests of the lessons that a student missed in one absence',
  method: 'GET',
  path: '/students/:studentId/catch-up',
  access: ROLES,
  topics: ['attendance', 'assignments', 'grades', 'timetable'],
  input: object({
    studentId: idField,
    /** Any date of the absence. The default is the latest absence of the school year. */
    date: dateField.optional(),
  }),
  output: object({
    /** Those of the school year, latest first. */
    absences: createListField(dateRangeSchema),
    absence: dateRangeSchema.defined().nullable(),
    courses: createListField(missedCourseSchema),
  }),
});
export type CatchUpList = Output<typeof getCatchUpList>;
