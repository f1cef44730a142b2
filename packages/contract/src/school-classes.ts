import {
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output } from './route.ts';
import { classSchema, idSchema, STRUCTURE_WRITE } from './school-structure.ts';

export const createClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a class. A null yearLevel is read from its name',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/classes',
  isCommand: true,
  input: classSchema.shape({ schoolYearId: idField }),
  output: idSchema,
});

export const updateClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Change the name, year level or class teacher of a class',
  method: 'PUT',
  path: '/setup/classes/:id',
  input: classSchema.shape({ id: idField }),
  output: object({}),
});

export const deleteClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a class that never had a student and has no course',
  method: 'DELETE',
  path: '/setup/classes/:id',
  input: idSchema,
  output: object({}),
});

export const groupSchema = object({
  name: createTextField(100).required(),
  classId: idField.nullable(),
});

export const createStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a group of one class, or with a null classId of several',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/groups',
  isCommand: true,
  input: groupSchema.shape({ schoolYearId: idField }),
  output: idSchema,
});

export const renameStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Rename a group',
  method: 'PUT',
  path: '/setup/groups/:id',
  input: groupSchema.pick(['name']).shape({ id: idField }),
  output: object({}),
});

export const deleteStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a group that has no course',
  method: 'DELETE',
  path: '/setup/groups/:id',
  input: idSchema,
  output: object({}),
});

export const listGroupCandidates = defineRoute({
  summary: 'The students who can be in a group from a date on, with their groups on that date',
  method: 'GET',
  path: '/setup/groups/:id/candidates',
  access: ['admin'],
  topics: ['people'],
  input: object({ id: idField, date: dateField }),
  output: object({
    students: createListField(
      object({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        sex: createEnumField(['female', 'male']).nullable(),
        classId: idField,
        className: stringField,
        memberships: createListField(
          object({ groupId: idField, validFrom: dateField, validTo: dateField.nullable() }),
        ),
      }),
    ),
  }),
});
export type GroupCandidate = Output<typeof listGroupCandidates>['students'][number];

export const changeGroupMembers = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add students to a group and remove others, from a date on',
  method: 'PATCH',
  path: '/setup/groups/:id/members',
  input: object({
    id: idField,
    date: dateField,
    addedIds: createListField(idField).max(2000),
    removedIds: createListField(idField).max(2000),
  }),
  output: object({}),
});
