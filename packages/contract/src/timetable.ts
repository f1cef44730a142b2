import { WEEK_PATTERNS } from '@sis/rules/occurrence';
import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  number,
  object,
  stringField,
} from './fields.ts';
import { lessonKeySchema, periodSchema, resolvedLessonSchema } from './lessons.ts';
import { defineRoute, type Input, type Output, ROLES } from './route.ts';

const TIMETABLE_ERRORS = {
  lesson_already_recorded: 409,
  later_lessons_recorded: 409,
  entry_already_ended: 409,
  not_school_day: 422,
  lesson_change_empty: 422,
} as const;
export type TimetableErrorCode = keyof typeof TIMETABLE_ERRORS;
export const createTimetableError = defineErrors(TIMETABLE_ERRORS);

export const TIMETABLE_VIEWS = ['class', 'teacher', 'room', 'student'] as const;
export type TimetableView = (typeof TIMETABLE_VIEWS)[number];

const noteField = createTextField(200);
const idListField = createListField(idField).max(10);

const weeklyRuleSchema = object({
  weekday: number().required().integer().min(1).max(5),
  weekPattern: createEnumField(WEEK_PATTERNS),
  /** Required for the pattern `cycle`, like `cycleStartDate`, and ignored for any other. */
  cycleMask: stringField
    .matches(/^(?=.*1)[01]{2,52}$/)
    .nullable()
    .default(null),
  cycleStartDate: dateField.nullable().default(null),
});
export type WeeklyRule = InferType<typeof weeklyRuleSchema>;

/** When, with whom and where. In a permanent change, `date` is the first day that it applies to. */
const placementSchema = object({
  date: dateField,
  periodId: idField,
  teacherIds: idListField,
  roomIds: idListField,
});
export type Placement = InferType<typeof placementSchema>;

/** The school's A/B/… cycle. The week of `startDate` is week A. */
const weekCycleSchema = object({ startDate: dateField, weekCount: number().required() });
export type WeekCycle = InferType<typeof weekCycleSchema>;

export const getTimetableWeek = defineRoute({
  summary: 'The week of a student, class, teacher or room. Families get their own students only',
  method: 'GET',
  path: '/timetable',
  access: ROLES,
  topics: ['timetable', 'school', 'people'],
  input: object({
    /** Any date of the week. */
    week: dateField,
    view: createEnumField(TIMETABLE_VIEWS),
    id: idField,
  }),
  output: object({
    periods: createListField(periodSchema),
    /** Those of this week and the following three months, for finding the next school week. */
    freeDays: createListField(
      object({ name: stringField, fromDate: dateField, toDate: dateField }),
    ),
    cycle: weekCycleSchema.defined().nullable(),
    lessons: createListField(resolvedLessonSchema),
    /** Lessons that a student may have: those of their class's groups that have no members yet. */
    tentativeLessons: createListField(resolvedLessonSchema),
  }),
});
export type TimetableWeek = Output<typeof getTimetableWeek>;
export type TimetableOwner = Omit<Input<typeof getTimetableWeek>, 'week'>;

const linkedLessonField = lessonKeySchema.shape({ periodLabel: stringField }).defined().nullable();

export const getLessonDetail = defineRoute({
  summary: 'One lesson with its changes, its timetable entry and its recorded topic',
  method: 'GET',
  path: '/timetable/lessons/:entryId/:date',
  access: ROLES,
  topics: ['timetable', 'attendance'],
  input: lessonKeySchema,
  output: object({
    lesson: resolvedLessonSchema.required(),
    entry: weeklyRuleSchema
      .shape({ validFrom: dateField, validTo: dateField.nullable() })
      .required(),
    cycle: weekCycleSchema.defined().nullable(),
    /** Null if the lesson is not in the class book, or the user may not read it there. */
    record: object({ topic: stringField, number: number().defined().nullable() })
      .defined()
      .nullable(),
    movedTo: linkedLessonField,
    movedFrom: linkedLessonField,
    canKeepClassBook: boolean().required(),
  }),
});
export type LessonDetail = Output<typeof getLessonDetail>;

export const listBookings = defineRoute({
  summary: 'The lessons that a lesson of the course would meet in a period, for finding clashes',
  method: 'GET',
  path: '/timetable/bookings',
  access: ['admin'],
  topics: ['timetable'],
  input: weeklyRuleSchema.shape({
    courseId: idField,
    periodId: idField,
    validFrom: dateField,
    /** Null means until the end of the school year. */
    validTo: dateField.nullable().default(null),
    /** The entry that is being changed. */
    ignoredEntryId: idField.optional(),
  }),
  output: object({
    /** A lesson that repeats unchanged is listed once, with its first date. */
    bookings: createListField(
      resolvedLessonSchema
        .pick(['date', 'subjectName', 'audienceName', 'teachers', 'rooms'])
        .shape({ hasSharedStudents: boolean().required() }),
    ),
  }),
});
export type LessonBooking = Output<typeof listBookings>['bookings'][number];

const ADMIN_WRITE = { access: ['admin'], topics: ['timetable'] } as const;

export const changeLesson = defineRoute({
  ...ADMIN_WRITE,
  summary: 'Cancel one lesson, or set its substitute and room. Replaces its earlier changes',
  method: 'PUT',
  path: '/timetable/lessons/:entryId/:date/change',
  input: lessonKeySchema.shape({
    isCancelled: boolean().required(),
    substituteTeacherId: idField.nullable(),
    roomId: idField.nullable(),
    note: noteField,
  }),
  output: object({}),
});

export const undoLessonChange = defineRoute({
  ...ADMIN_WRITE,
  summary: 'Restore one lesson, or remove an added one. A move is undone from either end',
  method: 'DELETE',
  path: '/timetable/lessons/:entryId/:date/change',
  input: lessonKeySchema,
  output: object({}),
});

export const addLesson = defineRoute({
  ...ADMIN_WRITE,
  summary: 'Add a lesson for one day',
  method: 'POST',
  path: '/timetable/lessons',
  isCommand: true,
  input: placementSchema.shape({ courseId: idField, note: noteField }),
  output: lessonKeySchema,
});

export const moveLesson = defineRoute({
  ...ADMIN_WRITE,
  summary: 'Cancel one lesson and add it at another time',
  method: 'POST',
  path: '/timetable/lessons/:entryId/:originalDate/move',
  isCommand: true,
  input: placementSchema.shape({ entryId: idField, originalDate: dateField, note: noteField }),
  output: lessonKeySchema,
});

/** The `school` topic is listed because a permanent change can give a course a new teacher. */
const PERMANENT_CHANGE = {
  method: 'POST',
  access: ['admin'],
  topics: ['timetable', 'school'],
  isCommand: true,
} as const;

const permanentPlacementSchema = placementSchema.concat(weeklyRuleSchema);

export const createEntry = defineRoute({
  ...PERMANENT_CHANGE,
  summary: 'Place a new permanent lesson from a date',
  path: '/timetable/entries',
  input: permanentPlacementSchema.shape({ courseId: idField }),
  output: object({ entryId: idField }),
});

export const replaceEntry = defineRoute({
  ...PERMANENT_CHANGE,
  summary: 'Change a lesson permanently from a date, carrying its later one-day changes along',
  path: '/timetable/entries/:entryId/replacement',
  input: permanentPlacementSchema.shape({ entryId: idField }),
  output: object({
    entryId: idField,
    /** Dates whose one-day changes were dropped, because the new entry has no lesson that week. */
    droppedChangeDates: createListField(dateField),
  }),
});

export const endEntry = defineRoute({
  ...PERMANENT_CHANGE,
  summary: 'Remove a lesson from the timetable from a date on',
  path: '/timetable/entries/:entryId/end',
  input: lessonKeySchema,
  output: object({}),
});
