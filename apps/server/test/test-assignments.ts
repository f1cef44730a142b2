import {
  createAssignment,
  editAssignment,
  getAssignment,
  submitWork,
} from '@sis/contract/assignments';
import { uploadFile } from '@sis/contract/files';

/** The due instant of a test assignment: Thursday 08:55 in Prague. */
export const TEST_DUE_AT = '2027-01-14T07:55:00.000Z';
export const AFTER_DUE_AT = '2027-01-14T07:55:01.000Z';

/** Sets an assignment through the API, by default in 7.A's mathematics, and returns its actions. */
export async function createTestAssignment(
  server,
  school,
  { teacher = school.mathTeacher, ...overrides } = {},
) {
  const details = {
    courseId: school.courses.math.id,
    title: 'Zlomky',
    description: 'Cvičení 4 a 5.',
    dueDate: '2027-01-14',
    dueTime: '08:55',
    requiresFile: true,
    attachmentFileId: null,
    ...overrides,
  };
  const key = await server.actAs(teacher).call(createAssignment, details);
  const callRoute = (route, user = teacher, input = {}) =>
    server.actAs(user).call(route, { ...key, ...input });

  return {
    key,
    callRoute,
    editDetails: (changes, user = teacher) =>
      callRoute(editAssignment, user, { ...details, ...changes }),
    async submitFile(student, name = 'úkol.txt', content = Buffer.from('42')) {
      const file = await server.actAs(student).upload(uploadFile, { name }, content);
      await callRoute(submitWork, student, { fileId: file.id });
      return file;
    },
    /** Returns the status of each student whom `user` sees, by name. */
    async getStatuses(user = teacher) {
      const { students } = await callRoute(getAssignment, user);
      return Object.fromEntries(students.map(({ name, status }) => [name, status]));
    },
  };
}
