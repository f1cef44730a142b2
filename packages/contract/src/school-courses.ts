import { boolean, createListField, dateField, idField, object } from './fields.ts';
import { defineRoute } from './route.ts';
import {
  audienceSchema,
  idSchema,
  roomSchema,
  STRUCTURE_WRITE,
  subjectSchema,
} from './school-structure.ts';

const courseFields = {
  audiences: createListField(audienceSchema).min(1).max(60),
  teacherIds: createListField(idField).max(20),
};

export const createCourses = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add one course for each subject, all with the same audiences and teachers',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/courses',
  isCommand: true,
  input: object({
    schoolYearId: idField,
    subjectIds: createListField(idField).min(1).max(40),
    ...courseFields,
  }),
  output: object({ ids: createListField(idField) }),
});

export const updateCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Set who attends a course, and who teaches it and its timetabled lessons from a date on',
  method: 'PUT',
  path: '/setup/courses/:id',
  input: object({
    id: idField,
    date: dateField,
    allowsClashes: boolean().required(),
    ...courseFields,
  }),
  output: object({}),
});

export const endCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Take a course off the permanent timetable from a date on. Its records stay',
  method: 'PUT',
  path: '/setup/courses/:id/end',
  input: object({ id: idField, date: dateField }),
  output: object({}),
});

export const deleteCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a course that has no records, with its timetable entries',
  method: 'DELETE',
  path: '/setup/courses/:id',
  input: idSchema,
  output: object({}),
});

export const createSubjects = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add subjects',
  method: 'POST',
  path: '/setup/subjects',
  isCommand: true,
  input: object({ subjects: createListField(subjectSchema).min(1).max(100) }),
  output: object({}),
});

export const updateSubject = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Change, archive or restore a subject',
  method: 'PUT',
  path: '/setup/subjects/:id',
  input: subjectSchema.shape({ id: idField, isArchived: boolean().required() }),
  output: object({}),
});

export const deleteSubject = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a subject that nothing refers to',
  method: 'DELETE',
  path: '/setup/subjects/:id',
  input: idSchema,
  output: object({}),
});

export const createRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a room',
  method: 'POST',
  path: '/setup/rooms',
  isCommand: true,
  input: roomSchema,
  output: idSchema,
});

export const updateRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Rename, archive or restore a room',
  method: 'PUT',
  path: '/setup/rooms/:id',
  input: roomSchema.shape({ id: idField, isArchived: boolean().required() }),
  output: object({}),
});

export const deleteRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a room that nothing refers to',
  method: 'DELETE',
  path: '/setup/rooms/:id',
  input: idSchema,
  output: object({}),
});
