import { createTestSchool } from '../test-school.ts';
import { TEST_TODAY } from '../test-server.ts';

// Rows in the matrix are about Eva and today's mathematics lesson. Each relationship is named for
// how its user relates to them.
const TEACHERS = ['classTeacher', 'courseTeacher', 'substitute', 'unrelatedTeacher'];
export const STAFF = ['admin', ...TEACHERS];
export const FAMILY = ['student', 'parent'];
export const WHOLE_SCHOOL = [...STAFF, ...FAMILY, 'classmate', 'classmateParent', 'formerParent'];

/** Creates a Czech and a Slovak school, and returns the first with a user for each relationship. */
export async function createRelationships(server) {
  const school = await createTestSchool(server);
  const foreignSchool = await createTestSchool(server, { country: 'SK' });

  const substitute = await school.createUser('teacher', 'Ivo', 'Blažek');
  await school.insertRow('timetableChange', {
    entryId: school.entries.math[2].id,
    date: TEST_TODAY,
    kind: 'substitute',
    substituteTeacherId: substitute.id,
  });
  const formerParent = await school.createUser('parent', 'Karel', 'Horák');
  await school.insertRow('parentLink', {
    parentId: formerParent.id,
    studentId: school.eva.id,
    validFrom: '2026-09-01',
    validTo: '2026-12-31',
  });

  const usersByRelationship = {
    admin: school.admin,
    classTeacher: school.classTeacher,
    courseTeacher: school.mathTeacher,
    substitute,
    unrelatedTeacher: school.otherTeacher,
    student: school.eva,
    parent: school.parent,
    classmate: school.jan,
    classmateParent: school.otherParent,
    formerParent,
    foreignAdmin: foreignSchool.admin,
    foreignTeacher: foreignSchool.classTeacher,
    foreignStudent: foreignSchool.eva,
    foreignParent: foreignSchool.parent,
  };
  return { school, usersByRelationship };
}
