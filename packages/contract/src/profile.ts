import { COUNTRIES } from '@sis/rules/country';
import {
  boolean,
  createEnumField,
  createListField,
  dateField,
  idField,
  type InferType,
  LANGUAGES,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES } from './route.ts';

const semesterSchema = object({
  id: idField,
  schoolYearId: idField,
  schoolYearName: stringField,
  number: number().required(),
  startDate: dateField,
  endDate: dateField,
  state: createEnumField(['open', 'closed']),
});
export type Semester = InferType<typeof semesterSchema>;

const studentSchema = object({
  id: idField,
  givenName: stringField,
  familyName: stringField,
  birthDate: dateField.nullable(),
  className: stringField.nullable(),
});
export type ProfileStudent = InferType<typeof studentSchema>;

export const getProfile = defineRoute({
  summary: 'The acting user with their school, its semesters and their students',
  method: 'GET',
  path: '/profile',
  access: ROLES,
  topics: ['account', 'school', 'people'],
  input: object({}),
  output: object({
    user: object({
      id: idField,
      role: createEnumField(ROLES),
      givenName: stringField,
      familyName: stringField,
      displayName: stringField,
      email: stringField.nullable(),
      language: createEnumField(LANGUAGES).nullable(),
    }),
    school: object({
      id: idField,
      name: stringField,
      country: createEnumField(COUNTRIES),
      defaultLanguage: createEnumField(LANGUAGES),
      allowsMinusMarks: boolean().required(),
      unexcusedThresholdHours: number().required(),
    }),
    /** In date order. */
    semesters: createListField(semesterSchema),
    /** A parent's children, or the student themselves. Empty for staff. */
    students: createListField(studentSchema),
    /** Classes of which the user is the class teacher. */
    homeroomClasses: createListField(
      object({ id: idField, name: stringField, schoolYearId: idField }),
    ),
  }),
});
export type Profile = Output<typeof getProfile>;

export const setLanguage = defineRoute({
  summary: 'Set the language of the interface and of e-mail',
  method: 'PUT',
  path: '/profile/language',
  access: ROLES,
  topics: ['account'],
  input: object({ language: createEnumField(LANGUAGES) }),
  output: object({}),
});
