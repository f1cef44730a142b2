import {
  countField,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  number,
  object,
  string,
  stringField,
} from './fields.ts';
import { defineRoute, type Input, type Output } from './route.ts';

export const LISTED_ROLES = ['student', 'teacher'] as const;
export type ListedRole = (typeof LISTED_ROLES)[number];

/** What a column of a list of people can hold. A heading is tested against them in this order. */
export const FIELDS = [
  'givenName',
  'familyName',
  'familyNameFirst',
  'givenNameFirst',
  'fullName',
  'email',
  'class',
  'yearLevel',
  'birthDate',
  'enrolledUntil',
  'sex',
  'groups',
  'role',
  'shortCode',
  'homeroomClass',
  'isLegalGuardian',
] as const;
export type Field = (typeof FIELDS)[number];

export const JOINED_NAME_FIELDS: Field[] = ['familyNameFirst', 'givenNameFirst', 'fullName'];
export const NAME_FIELDS: Field[] = ['givenName', 'familyName', ...JOINED_NAME_FIELDS];
export const PARENT_FIELDS: Field[] = [...NAME_FIELDS, 'email', 'isLegalGuardian'];

const LEFT_OUT_REASONS = [
  'weekend',
  'noClass',
  'excludedClass',
  'noSubject',
  'unknownGroup',
  'unknownTermDates',
  'termEnded',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

const TIMETABLE_FORMATS = ['asc-2012', 'asc-2008', 'bakalari-xml', 'untis-gpu001'] as const;
export type TimetableFormat = (typeof TIMETABLE_FORMATS)[number];

/** A preview is a POST because of its nested input. It writes nothing. */
const PREVIEW_ROUTE = { method: 'POST', access: ['admin'], topics: [] } as const;
const IMPORT_ROUTE = {
  method: 'POST',
  access: ['admin'],
  topics: ['people', 'school', 'timetable'],
} as const;

const nameListField = createListField(stringField);
/** A name exactly as a preview gave it, so it is not trimmed. */
const sourceNameField = string().defined().max(1000);

const noticeSchema = object({
  /** An `ImportNoticeCode`. */
  code: stringField,
  params: createListField(object({ name: stringField, value: stringField })),
  row: number().optional(),
  sheet: stringField.optional(),
});
export type Notice = InferType<typeof noticeSchema>;

/** Why nothing is imported. A response has either a refusal or a summary. */
const refusalField = noticeSchema.nullable().defined();

const columnTargetSchema = object({
  /** Null leaves the column unused. */
  field: createEnumField(FIELDS).nullable(),
  /** `mother`, `father`, `parent1`, `parent2`…, or null for the listed person. */
  parent: createTextField(20)
    .matches(/^(mother|father|parent\d+)$/)
    .nullable(),
}).test(
  'parent_field',
  'invalid',
  ({ field, parent }) => !field || !parent || PARENT_FIELDS.includes(field),
);

const sheetCorrectionSchema = object({
  sheet: sourceNameField,
  headerRow: number().integer().min(1).optional(),
  role: createEnumField(LISTED_ROLES).optional(),
  columns: createListField(columnTargetSchema.shape({ number: countField.integer().min(1) })).max(
    256,
  ),
});
export type SheetCorrection = InferType<typeof sheetCorrectionSchema>;

const peopleInputSchema = object({
  fileId: idField,
  schoolYearId: idField.optional(),
  corrections: createListField(sheetCorrectionSchema).max(256),
});

const sheetDescriptionSchema = object({
  name: stringField,
  /** Null if no row looks like a header; the sheet then has no columns. */
  headerRow: countField.nullable(),
  role: createEnumField(LISTED_ROLES).nullable(),
  /** The rows that can be chosen as the header. */
  firstRows: createListField(object({ number: countField, text: stringField })),
  columns: createListField(
    columnTargetSchema.shape({ number: countField, heading: stringField, samples: nameListField }),
  ),
});
export type SheetDescription = InferType<typeof sheetDescriptionSchema>;

const peopleSummarySchema = object({
  schoolYearName: stringField,
  added: object({
    students: nameListField,
    parents: nameListField,
    teachers: nameListField,
    classes: nameListField,
    groups: nameListField,
  }),
  changed: createListField(
    object({
      name: stringField,
      field: createEnumField([...FIELDS, 'group', 'parent']),
      from: stringField.nullable(),
      to: stringField.nullable(),
    }),
  ),
  leftOut: createListField(noticeSchema),
  warnings: createListField(noticeSchema),
});
export type PeopleSummary = InferType<typeof peopleSummarySchema>;

export const confirmPeopleImport = defineRoute({
  ...IMPORT_ROUTE,
  summary: 'Import an uploaded list of people. A second run changes nothing',
  path: '/imports/people',
  input: peopleInputSchema,
  output: object({ refusal: refusalField, summary: peopleSummarySchema.nullable().defined() }),
});

export const previewPeopleFile = defineRoute({
  ...PREVIEW_ROUTE,
  summary: 'How an uploaded list of people is read, and what importing it would do',
  path: '/imports/people/preview',
  input: peopleInputSchema,
  output: confirmPeopleImport.output.shape({ sheets: createListField(sheetDescriptionSchema) }),
});

const timetableInputSchema = object({
  /** Two files are a Bakaláři odd week and even week. */
  fileIds: createListField(idField).min(1).max(2),
  startDate: dateField.optional(),
  /** A day in week A. */
  cycleStartDate: dateField.optional(),
  excludedClasses: createListField(sourceNameField).max(1000),
  /** `reference` is a `label` from the preview. A null `userId` is a person who is new to the school. */
  teacherMatches: createListField(
    object({ reference: sourceNameField, userId: idField.nullable() }),
  ).max(1000),
});

const lessonSchema = object({
  weekday: countField,
  periodLabel: stringField,
  subjectName: stringField,
  audienceName: stringField,
  teacherNames: nameListField,
});
export type ImportedLesson = InferType<typeof lessonSchema>;

const nameChangesSchema = object({ added: nameListField, changed: nameListField });

const timetableSummarySchema = object({
  schoolYearName: stringField,
  startDate: dateField,
  cycleStartDate: dateField.nullable(),
  lessons: object({
    added: createListField(lessonSchema),
    changed: createListField(lessonSchema),
    ended: createListField(lessonSchema),
    unchangedCount: countField,
  }),
  leftOut: createListField(lessonSchema.shape({ reason: createEnumField(LEFT_OUT_REASONS) })),
  oneDayChanges: object({ removed: createListField(lessonSchema.shape({ date: dateField })) }),
  classes: nameChangesSchema,
  teachers: nameChangesSchema,
  subjects: nameChangesSchema,
  rooms: nameChangesSchema,
  groups: nameChangesSchema,
  periods: nameChangesSchema.shape({ removed: nameListField }),
  emptyGroups: createListField(object({ name: stringField })),
  warnings: createListField(noticeSchema),
});
export type TimetableSummary = InferType<typeof timetableSummarySchema>;

export const confirmTimetableImport = defineRoute({
  ...IMPORT_ROUTE,
  summary: 'Import an uploaded timetable from a date. A second run changes nothing',
  path: '/imports/timetable',
  input: timetableInputSchema,
  output: object({ refusal: refusalField, summary: timetableSummarySchema.nullable().defined() }),
});
export type TimetableImportInput = Input<typeof confirmTimetableImport>;

export const previewTimetableFiles = defineRoute({
  ...PREVIEW_ROUTE,
  summary: 'The classes and teachers of an uploaded timetable, and what importing it would do',
  path: '/imports/timetable/preview',
  input: timetableInputSchema,
  output: confirmTimetableImport.output.shape({
    /** Null if the files cannot be read. */
    source: object({
      format: createEnumField(TIMETABLE_FORMATS),
      /** Present if the file shows one particular week. */
      loneWeek: createEnumField(['odd', 'even', 'unknown']).optional(),
      classes: createListField(object({ name: stringField, lessonCount: countField })),
      /** A teacher with `candidateIds` needs an explicit match; any other without `userId` is new. */
      teachers: createListField(
        object({
          label: stringField,
          userId: idField.nullable(),
          candidateIds: createListField(idField),
        }),
      ),
      staff: createListField(
        object({
          id: idField,
          displayName: stringField,
          shortCode: stringField.nullable(),
          email: stringField.nullable(),
        }),
      ),
    })
      .nullable()
      .defined(),
  }),
});
export type TimetableSource = NonNullable<Output<typeof previewTimetableFiles>['source']>;
