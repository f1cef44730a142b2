import { queuedCommandOutput } from './commands.ts';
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
import { lessonKeySchema, resolvedLessonSchema } from './lessons.ts';
import { defineRoute, type Input, type Output, STAFF_ROLES } from './route.ts';

const CLASS_BOOK_ERRORS = {
  lesson_is_cancelled: 409,
  lesson_in_future: 422,
} as const;
export type ClassBookErrorCode = keyof typeof CLASS_BOOK_ERRORS;
export const createClassBookError = defineErrors(CLASS_BOOK_ERRORS);

export const RECORDED_STATUSES = ['present', 'late', 'absent'] as const;
export type RecordedStatus = (typeof RECORDED_STATUSES)[number];

export const MAX_TOPIC_LENGTH = 500;
const MAX_ROSTER_SIZE = 500;

export const lessonNumberField = number().defined().nullable().integer().min(1).max(9999);
export const lateMinutesField = number().defined().nullable().integer().min(1).max(240);

const markSchema = object({
  status: createEnumField(RECORDED_STATUSES),
  /** Null unless the student was late and the teacher gave the minutes. */
  lateMinutes: lateMinutesField,
});
export type Mark = InferType<typeof markSchema>;

export function isSameMark(left: Mark | null, right: Mark | null): boolean {
  return left?.status === right?.status && left?.lateMinutes === right?.lateMinutes;
}

/** Whose class book is listed. With neither field it is the actor's own. */
const ownerSchema = object({ teacherId: idField.optional(), classId: idField.optional() });
export type ClassBookOwner = InferType<typeof ownerSchema>;

export const getClassBookWeek = defineRoute({
  summary: 'The lessons of a teacher or class in the week of a date, with what is recorded',
  method: 'GET',
  path: '/class-book/weeks/:date',
  access: STAFF_ROLES,
  topics: ['attendance', 'timetable'],
  input: ownerSchema.shape({ date: dateField }),
  output: object({
    lessons: createListField(
      resolvedLessonSchema.shape({
        record: object({
          topic: stringField,
          absentCount: number().required(),
          lateCount: number().required(),
        }).nullable(),
      }),
    ),
    /** The first lesson after this week. Given only for the current week. */
    nextLesson: resolvedLessonSchema.nullable(),
    /** The last day with lessons. Given only for the current week, if no lesson follows it. */
    lastLessonDate: dateField.nullable(),
  }),
});
export type ClassBookWeek = Output<typeof getClassBookWeek>;

export const listUnrecordedLessons = defineRoute({
  summary: 'Finished lessons of open semesters that have no record, newest first',
  method: 'GET',
  path: '/class-book/unrecorded-lessons',
  access: STAFF_ROLES,
  topics: ['attendance', 'timetable'],
  input: ownerSchema,
  output: object({
    totalCount: number().required(),
    /** At most 50. */
    lessons: createListField(resolvedLessonSchema),
  }),
});

export const getClassBookLesson = defineRoute({
  summary: 'One lesson with its topic, roster and attendance',
  method: 'GET',
  path: '/class-book/lessons/:entryId/:date',
  access: STAFF_ROLES,
  topics: ['attendance', 'timetable', 'excuses', 'people'],
  input: lessonKeySchema,
  output: object({
    lesson: resolvedLessonSchema.required(),
    /** False for a class teacher who may only correct the recorded marks of their class. */
    canRecord: boolean().required(),
    /** False for a substitute and anyone else who does not teach the course. */
    canGrade: boolean().required(),
    isInFuture: boolean().required(),
    isRecorded: boolean().required(),
    topic: stringField,
    /** The recorded running number, or the proposed one for an unrecorded lesson. */
    number: lessonNumberField,
    students: createListField(
      object({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        mark: markSchema.nullable(),
        /** The last day of the approved excuse that covers this lesson. */
        excusedUntil: dateField.nullable(),
        /** The latest recorded lesson earlier that day, of a student with no `mark` or with an absence. */
        previousLesson: object({
          periodNumber: number().required(),
          periodLabel: stringField,
          isAbsent: boolean().required(),
        }).nullable(),
      }),
    ),
  }),
});
export type ClassBookLesson = Output<typeof getClassBookLesson>;
export type ClassBookStudent = ClassBookLesson['students'][number];

export const saveClassBookLesson = defineRoute({
  summary: 'Record or correct the attendance, topic and number of a lesson',
  method: 'PUT',
  path: '/class-book/lessons/:entryId/:date',
  access: STAFF_ROLES,
  topics: ['attendance'],
  isCommand: true,
  input: lessonKeySchema.shape({
    /** Sent only if the author changed it. */
    topic: createTextField(MAX_TOPIC_LENGTH).optional(),
    /** Sent only if the author changed it. A new record otherwise gets the proposed number. */
    number: lessonNumberField.optional(),
    /** The topic that the author saw; sent with `topic`. */
    seenTopic: createTextField(MAX_TOPIC_LENGTH).optional(),
    /** Marks that the author set, each with the recorded mark that they saw. */
    marks: createListField(markSchema.shape({ studentId: idField, seen: markSchema.nullable() }))
      .max(MAX_ROSTER_SIZE)
      .test(
        'unique',
        'invalid',
        (marks) => new Set(marks.map(({ studentId }) => studentId)).size === marks.length,
      ),
    /** Students whom the author left as offered. They are stored only where no mark exists. */
    defaultPresentIds: createListField(idField).max(MAX_ROSTER_SIZE),
    defaultAbsentIds: createListField(idField).max(MAX_ROSTER_SIZE),
  }),
  output: queuedCommandOutput,
});
export type LessonSave = Input<typeof saveClassBookLesson>;
