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
import { periodNumberField, resolvedLessonSchema } from './lessons.ts';
import { defineRoute, type Output } from './route.ts';

const COVER_ERRORS = {
  absence_range_reversed: 422,
  absence_overlap: 409,
  substitute_unavailable: 409,
  move_target_occupied: 409,
  cover_lesson_missing: 409,
} as const;
export type CoverErrorCode = keyof typeof COVER_ERRORS;
export const createCoverError = defineErrors(COVER_ERRORS);

const MAX_DECISION_COUNT = 500;

/** Exactly one of `teacherId` and `classId` is set. */
const absenceInputSchema = object({
  teacherId: idField.nullable(),
  classId: idField.nullable(),
  fromDate: dateField,
  toDate: dateField,
  /** Applies on `fromDate`, as `toPeriod` does on `toDate`. Null means the whole day. */
  fromPeriod: periodNumberField,
  toPeriod: periodNumberField,
  /** Shown on a class's cancelled lessons, and ignored for a teacher. */
  note: createTextField(200),
});

const absenceSchema = absenceInputSchema.shape({ id: idField, name: stringField });
export type CoverAbsence = InferType<typeof absenceSchema>;

const coverLessonSchema = resolvedLessonSchema.shape({
  audiences: createListField(object({ classId: idField, groupId: idField.nullable() })),
  /** The lesson, or the one that it was moved to, is in the class book. */
  isRecorded: boolean().required(),
  movedTo: object({ date: dateField, periodLabel: stringField }).defined().nullable(),
});
export type CoverLesson = InferType<typeof coverLessonSchema>;

const decisionSchema = object({
  entryId: idField,
  date: dateField,
  action: createEnumField(['substitute', 'move', 'cancel', 'restore']),
  /** Required for `substitute` and `move`. */
  teacherId: idField.optional(),
  /** Required for `move`. */
  target: object({ date: dateField, periodId: idField, roomId: idField.nullable() })
    .optional()
    .default(undefined),
});
export type CoverDecision = InferType<typeof decisionSchema>;

const ADMIN_READ = {
  method: 'GET',
  access: ['admin'],
  topics: ['timetable', 'school', 'people'],
} as const;
const ADMIN_COMMAND = {
  method: 'POST',
  access: ['admin'],
  topics: ['timetable'],
  isCommand: true,
} as const;

export const getCoverDay = defineRoute({
  ...ADMIN_READ,
  summary: "A day's absences and lessons, and the teachers who could cover them",
  path: '/cover/days/:date',
  input: object({ date: dateField }),
  output: object({
    absences: createListField(absenceSchema),
    lessons: createListField(coverLessonSchema),
    teachers: createListField(
      object({
        id: idField,
        name: stringField,
        subjectIds: createListField(idField),
        classIds: createListField(idField),
        /** Published covers in the month of `date`. */
        coverCount: number().required(),
      }),
    ),
  }),
});
export type CoverDay = Output<typeof getCoverDay>;
export type CoverTeacher = CoverDay['teachers'][number];

export const listUncoveredDays = defineRoute({
  ...ADMIN_READ,
  summary: 'The days of the next two weeks that have lessons without cover',
  path: '/cover/uncovered-days',
  input: object({}),
  output: object({
    days: createListField(object({ date: dateField, lessonCount: number().required() })),
  }),
});

export const createAbsence = defineRoute({
  ...ADMIN_COMMAND,
  summary: 'Mark a teacher or a class away. Nobody is notified until cover is published',
  path: '/cover/absences',
  input: absenceInputSchema,
  output: object({ absenceId: idField }),
});

export const endAbsence = defineRoute({
  ...ADMIN_COMMAND,
  summary: 'End an absence before a date, and undo the cover that is no longer needed',
  path: '/cover/absences/:absenceId/end',
  input: object({ absenceId: idField, returnDate: dateField }),
  output: object({ restoredCount: number().required() }),
});

export const publishCover = defineRoute({
  ...ADMIN_COMMAND,
  summary: 'Apply all decisions or none, and notify each person affected once',
  path: '/cover/publications',
  input: object({ decisions: createListField(decisionSchema).min(1).max(MAX_DECISION_COUNT) }),
  output: object({}),
});

export const printCoverSheet = defineRoute({
  ...ADMIN_READ,
  summary: "A day's absences and published changes as a PDF",
  path: '/cover/days/:date/sheet.pdf',
  transfer: 'download',
  input: object({ date: dateField }),
  output: object({}),
});

export const getCoverMonth = defineRoute({
  ...ADMIN_READ,
  summary: "Each teacher's covers in the month of a date",
  path: '/cover/months/:date',
  input: object({ date: dateField }),
  output: object({
    teachers: createListField(
      object({
        id: idField,
        name: stringField,
        recordedCount: number().required(),
        covers: createListField(
          object({
            entryId: idField,
            date: dateField,
            periodLabel: stringField,
            subjectName: stringField,
            audienceName: stringField,
            isRecorded: boolean().required(),
          }),
        ),
      }),
    ),
  }),
});
export type TeacherCovers = Output<typeof getCoverMonth>['teachers'][number];

export const downloadCoverMonth = defineRoute({
  ...ADMIN_READ,
  summary: "Each teacher's covers in the month of a date as XLSX",
  path: '/cover/months/:date/payroll.xlsx',
  transfer: 'download',
  input: object({ date: dateField }),
  output: object({}),
});
