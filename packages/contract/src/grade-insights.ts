import { GRADE_VALUES, isMinusMark } from '@sis/rules/grades';
import { findUnorderedStepIndex, SCALE_VALUES } from '@sis/rules/points-scale';
import {
  createEnumField,
  createListField,
  idField,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { pointsField } from './grades.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

/** A change of a grade fills the first two fields, and a change of its assessment the other two. */
const correctedFieldsSchema = object({
  value: createEnumField(GRADE_VALUES).nullable(),
  points: number().defined().nullable(),
  weight: number().defined().nullable(),
  maxPoints: number().defined().nullable(),
}).required();

export const listGradeCorrections = defineRoute({
  summary: "Changes to the values, points and weights of a student's grades in one semester",
  method: 'GET',
  path: '/students/:studentId/grade-corrections',
  access: ROLES,
  topics: ['grades', 'people'],
  input: object({ studentId: idField, semesterId: idField }),
  output: object({
    /** Newest first. */
    corrections: createListField(
      object({
        id: stringField,
        gradeId: idField,
        changedAt: instantField,
        authorName: stringField,
        before: correctedFieldsSchema,
        after: correctedFieldsSchema,
      }),
    ),
  }),
});
export type GradeCorrection = Output<typeof listGradeCorrections>['corrections'][number];

const OPTIONAL_VALUES = SCALE_VALUES.filter(isMinusMark);

const stepsField = createListField(
  object({
    value: createEnumField(SCALE_VALUES),
    minPercent: pointsField
      .max(100)
      .moreThan(0)
      .test(
        'whole-value',
        'required',
        (minPercent, { parent }) => minPercent !== null || OPTIONAL_VALUES.includes(parent.value),
      ),
  }),
).max(SCALE_VALUES.length);

export const getPointsScale = defineRoute({
  summary: "The user's percentage table for converting points, or the default one",
  method: 'GET',
  path: '/points-scale',
  access: STAFF_ROLES,
  topics: ['account', 'school'],
  input: object({}),
  output: object({ steps: stepsField }),
});

export const setPointsScale = defineRoute({
  summary: "Replace the user's percentage table; stored grades do not change",
  method: 'PUT',
  path: '/points-scale',
  access: STAFF_ROLES,
  topics: ['account'],
  input: object({
    steps: stepsField
      .test('complete', 'invalid', (steps) =>
        SCALE_VALUES.every((value, index) => steps[index]?.value === value),
      )
      .test('descending', 'not_descending', (steps, { path, createError }) => {
        const index = findUnorderedStepIndex(steps);
        return index === -1 || createError({ path: `${path}[${index}].minPercent` });
      }),
  }),
  output: object({}),
});
