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
import { defineRoute, type Output } from './route.ts';
import { classSchema } from './school-structure.ts';

const ROLLOVER_ERRORS = {
  rollover_too_early: 409,
  rollover_outdated: 409,
  rollover_name_repeated: 422,
} as const;
export type RolloverErrorCode = keyof typeof ROLLOVER_ERRORS;
export const createRolloverError = defineErrors(ROLLOVER_ERRORS);

/** What the class `classId` becomes. The students of a final class leave the school. */
export const classPlanSchema = classSchema.shape({
  classId: idField,
  isFinal: boolean().required(),
});
export type ClassPlan = InferType<typeof classPlanSchema>;

/** A student who does not follow their class. */
export const studentExceptionSchema = object({
  studentId: idField,
  /** Their class in the new year, created at their present level if missing. Null leaves the school. */
  className: createTextField(60).min(1).nullable(),
});
export type StudentException = InferType<typeof studentExceptionSchema>;

export const previewRollover = defineRoute({
  summary: 'The students of a school year who await the next one, with a proposal for each class',
  method: 'GET',
  path: '/school-years/:schoolYearId/rollover',
  access: ['admin'],
  topics: ['school', 'people'],
  input: object({ schoolYearId: idField }),
  output: object({
    /** `id` is null until the first rollover has created the year. */
    nextYear: object({
      id: idField.nullable(),
      name: stringField,
      startDate: dateField,
      classNames: createListField(stringField),
    }),
    availableFrom: dateField,
    classes: createListField(
      object({
        name: stringField,
        proposal: classPlanSchema,
        students: createListField(
          object({
            id: idField,
            givenName: stringField,
            familyName: stringField,
            /** By their latest report card of the second semester. */
            hasFailed: boolean().required(),
          }),
        ),
      }),
    ),
  }),
});
export type RolloverPreview = Output<typeof previewRollover>;

export const runRollover = defineRoute({
  summary:
    'Create the next school year and enrol the students who await it. A repeat changes nothing',
  method: 'POST',
  path: '/school-years/:schoolYearId/rollover',
  access: ['admin'],
  topics: ['school', 'people', 'timetable'],
  isCommand: true,
  input: object({
    schoolYearId: idField,
    classes: createListField(classPlanSchema).max(500),
    exceptions: createListField(studentExceptionSchema).max(5000),
    copiesCourses: boolean().required(),
  }),
  output: object({ schoolYearId: idField, enrolledCount: countField, leaverCount: countField }),
});
