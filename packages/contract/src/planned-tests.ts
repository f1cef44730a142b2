import { defineErrors } from './errors.ts';
import {
  boolean,
  countField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  object,
  stringField,
} from './fields.ts';
import { assessmentDetailsSchema, MAX_TITLE_LENGTH } from './grades.ts';
import { type LessonKey, lessonKeySchema, periodSchema } from './lessons.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';
import { getTimetableWeek } from './timetable.ts';

const MAX_DESCRIPTION_LENGTH = 1000;

const PLANNED_TEST_ERRORS = {
  test_lesson_unavailable: 422,
  test_lesson_taken: 409,
  test_already_graded: 409,
  test_in_future: 409,
} as const;
export type PlannedTestErrorCode = keyof typeof PLANNED_TEST_ERRORS;
export const createPlannedTestError = defineErrors(PLANNED_TEST_ERRORS);

const testKey = object({ testId: idField });

const detailsSchema = assessmentDetailsSchema.pick(['type', 'weight']).shape({
  title: createTextField(MAX_TITLE_LENGTH).required(),
  description: createTextField(MAX_DESCRIPTION_LENGTH),
});

export const plannedTestSchema = detailsSchema.shape({
  id: idField,
  courseId: idField,
  subjectName: stringField,
  audienceName: stringField,
  date: dateField,
  /** Null if the lesson was cancelled or has left the timetable; the test then needs a new date. */
  lesson: object({ entryId: idField, period: periodSchema.required() }).defined().nullable(),
  /** The test has followed its lesson to another date or period. */
  isMoved: boolean().required(),
  hasGradeColumn: boolean().required(),
});
export type PlannedTest = InferType<typeof plannedTestSchema>;

export function isTestOfLesson(test: PlannedTest, { entryId, date }: LessonKey): boolean {
  return test.date === date && test.lesson?.entryId === entryId;
}

const READ = { method: 'GET', topics: ['timetable'] } as const;
const WRITE = { access: STAFF_ROLES, topics: ['timetable'] } as const;

export const listWeekTests = defineRoute({
  ...READ,
  summary: 'The planned tests in the week of a student, class, teacher or room',
  path: '/planned-tests',
  access: ROLES,
  input: getTimetableWeek.input,
  output: object({ tests: createListField(plannedTestSchema) }),
});

export const listLessonTests = defineRoute({
  ...READ,
  summary: "A lesson's planned test, and its course's tests of that date that have no lesson",
  path: '/timetable/lessons/:entryId/:date/tests',
  access: ROLES,
  input: lessonKeySchema,
  output: object({ tests: createListField(plannedTestSchema), canAnnounce: boolean().required() }),
});

export const getPlannedTest = defineRoute({
  ...READ,
  summary: 'One planned test',
  path: '/planned-tests/:testId',
  access: ROLES,
  topics: ['timetable', 'grades'],
  input: testKey,
  output: plannedTestSchema.shape({ canManage: boolean().required() }),
});

export const listTestLessons = defineRoute({
  ...READ,
  summary: "A course's lessons that have not started and are not cancelled",
  path: '/courses/:courseId/test-lessons',
  access: STAFF_ROLES,
  input: object({ courseId: idField }),
  output: object({
    subjectName: stringField,
    audienceName: stringField,
    lessons: createListField(lessonKeySchema.shape({ periodLabel: stringField })),
  }),
});
export type TestLessons = Output<typeof listTestLessons>;

export const getTestLoad = defineRoute({
  ...READ,
  summary: "The tests that a course's students already have in the week of a date",
  path: '/courses/:courseId/test-load',
  access: STAFF_ROLES,
  input: object({ courseId: idField, date: dateField, excludedTestId: idField.optional() }),
  output: object({
    /** Each count is the highest of any one student, so parallel groups are not added up. */
    weekCount: countField,
    days: createListField(object({ date: dateField, count: countField })),
    tests: createListField(plannedTestSchema),
  }),
});
export type TestLoad = Output<typeof getTestLoad>;

export const announceTest = defineRoute({
  ...WRITE,
  summary: 'Announce a test on a future lesson and notify its families',
  method: 'POST',
  path: '/planned-tests',
  isCommand: true,
  input: detailsSchema.concat(lessonKeySchema),
  output: testKey,
});

export const editPlannedTest = defineRoute({
  ...WRITE,
  summary: 'Change a planned test, or move it to another future lesson of its course',
  method: 'PUT',
  path: '/planned-tests/:testId',
  input: announceTest.input.concat(testKey),
  output: object({}),
});

export const withdrawPlannedTest = defineRoute({
  ...WRITE,
  summary: 'Delete a planned test; its grades stay',
  method: 'DELETE',
  path: '/planned-tests/:testId',
  isCommand: true,
  input: testKey,
  output: object({}),
});

export const getTestColumn = defineRoute({
  summary: "The test's gradebook column, or the id and date reserved for it",
  method: 'GET',
  path: '/planned-tests/:testId/assessment',
  access: STAFF_ROLES,
  topics: ['grades', 'timetable'],
  input: testKey,
  output: object({ assessmentId: idField, date: dateField, semesterId: idField }),
});
