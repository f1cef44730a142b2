import { getDirectory, listClassStudents } from '@sis/contract/directory';
import { afterAll, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
const school = await createTestSchool(server);
afterAll(() => server.close());

test('courses are named by their classes and groups', async () => {
  const { courses } = await server
    .actAs(school.mathTeacher)
    .call(getDirectory, { schoolYearId: school.schoolYear.id });
  expect(courses[0]).toMatchObject({
    subjectName: 'Anglický jazyk',
    audienceName: '7.A AJ1',
    classIds: [school.classA.id],
    teacherIds: [school.englishTeacher.id],
  });
});

test('a class list is for staff only and in Czech order', async () => {
  const input = { classId: school.classA.id, date: TEST_TODAY };
  const { students } = await server.actAs(school.mathTeacher).call(listClassStudents, input);
  expect(students.map(({ familyName }) => familyName)).toEqual(['Čermák', 'Horáková', 'Chalupa']);
  await expect(server.actAs(school.parent).call(listClassStudents, input)).rejects.toThrow(
    'forbidden',
  );
});
