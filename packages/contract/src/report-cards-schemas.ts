import { COUNTRIES } from '@sis/rules/country';
import {
  isVerbalResult,
  MEASURE_KINDS,
  OVERALL_RESULTS,
  SEXES,
  SUBJECT_RESULTS,
} from '@sis/rules/results';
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

export const MAX_MEASURE_COUNT = 10;
export const MAX_MEASURE_REASON_LENGTH = 300;

const REPORT_CARD_ERRORS = {
  result_not_allowed: 422,
  conduct_not_allowed: 422,
  semester_not_started: 409,
  semester_not_closed: 409,
  early_close_unconfirmed: 409,
  report_card_outdated: 409,
};
export type ReportCardErrorCode = keyof typeof REPORT_CARD_ERRORS;
export const createReportCardError = defineErrors(REPORT_CARD_ERRORS);

export const resultField = createEnumField(SUBJECT_RESULTS);

/** A null `result` withdraws the teacher's decision. */
export const decisionSchema = object({
  result: resultField.nullable(),
  verbalText: createTextField(2000).when('result', ([result], field) =>
    isVerbalResult(result) ? field.required() : field,
  ),
});
export type Decision = InferType<typeof decisionSchema>;

const measureSchema = object({
  kind: createEnumField(MEASURE_KINDS),
  reason: createTextField(MAX_MEASURE_REASON_LENGTH),
});

export const conductSchema = object({
  /** Null where conduct is not assessed, as in external study. */
  conduct: number().defined().nullable().integer().min(1).max(4),
  measures: createListField(measureSchema).max(MAX_MEASURE_COUNT),
});
export type ConductRecord = InferType<typeof conductSchema>;

const subjectSchema = object({
  subjectId: idField,
  /** The student's courses of this subject. */
  courseIds: createListField(idField),
  name: stringField,
  shortCode: stringField,
  isCompulsory: boolean().required(),
  averageHundredths: number().defined().nullable(),
  /** Null for a subject that is left off the report card. */
  result: resultField.nullable(),
  /** False while `result` is only the default that the close would apply. */
  isConfirmed: boolean().required(),
  verbalText: stringField,
  label: stringField,
});
export type ReportCardSubject = InferType<typeof subjectSchema>;

/** Everything that a report card states. Labels are in the country's language. */
export const contentSchema = object({
  country: createEnumField(COUNTRIES),
  schoolName: stringField,
  schoolType: createEnumField(['primary', 'secondary']),
  schoolYearName: stringField,
  semesterNumber: number().required(),
  semesterName: stringField,
  className: stringField,
  yearLevel: number().defined().nullable(),
  classTeacherName: stringField.nullable(),
  givenName: stringField,
  familyName: stringField,
  birthDate: dateField.nullable(),
  sex: createEnumField(SEXES).nullable(),
  subjects: createListField(subjectSchema),
  conduct: number().defined().nullable(),
  conductLabel: stringField,
  measures: createListField(measureSchema.shape({ label: stringField })),
  overallResult: createEnumField(OVERALL_RESULTS).nullable(),
  overallLabel: stringField,
  meanHundredths: number().defined().nullable(),
  excusedHours: number().required(),
  unexcusedHours: number().required(),
});
export type ReportCardContent = InferType<typeof contentSchema>;
