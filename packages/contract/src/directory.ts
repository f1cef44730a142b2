import { createListField, dateField, idField, object, stringField } from './fields.ts';
import { periodSchema } from './lessons.ts';
import { defineRoute, type Output, STAFF_ROLES } from './route.ts';

export const getDirectory = defineRoute({
  summary:
    'What staff pick from: classes, courses and periods of a school year, teachers and rooms',
  method: 'GET',
  path: '/school-years/:schoolYearId/directory',
  access: STAFF_ROLES,
  topics: ['school', 'people'],
  input: object({ schoolYearId: idField }),
  output: object({
    classes: createListField(
      object({ id: idField, name: stringField, classTeacherId: idField.nullable() }),
    ),
    courses: createListField(
      object({
        id: idField,
        subjectId: idField,
        subjectName: stringField,
        audienceName: stringField,
        classIds: createListField(idField),
        teacherIds: createListField(idField),
      }),
    ),
    periods: createListField(periodSchema),
    /** Management can teach too, so admins are listed. */
    teachers: createListField(
      object({ id: idField, givenName: stringField, familyName: stringField }),
    ),
    rooms: createListField(object({ id: idField, name: stringField })),
  }),
});
export type Directory = Output<typeof getDirectory>;

export const listClassStudents = defineRoute({
  summary: 'Students enrolled in a class on a date',
  method: 'GET',
  path: '/classes/:classId/students',
  access: STAFF_ROLES,
  topics: ['people'],
  input: object({ classId: idField, date: dateField }),
  output: object({
    students: createListField(
      object({ id: idField, givenName: stringField, familyName: stringField }),
    ),
  }),
});
