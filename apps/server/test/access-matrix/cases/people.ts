import { TEST_NOW } from '../../test-server.ts';
import { FAMILY, STAFF } from '../relationships.ts';

const MEMBERSHIP_ACCESS = { select: [...STAFF, ...FAMILY], insert: ['admin'], update: ['admin'] };
const LAST_YEAR = { validFrom: '2025-09-01', validTo: '2026-08-31' };

export const cases = {
  // A user with no relationship to anyone. user-access.test.ts covers related users.
  user: {
    buildRow: () => ({ language: 'en', role: 'student', givenName: 'Nový', familyName: 'Žák' }),
    select: ['admin'],
    insert: ['admin'],
    update: ['admin'],
  },
  userDirectory: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ id: school.eva.id }),
    select: [...STAFF, ...FAMILY],
  },
  courseStudent: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ studentId: school.eva.id }),
    select: [...STAFF, ...FAMILY],
  },
  parentLink: {
    ...MEMBERSHIP_ACCESS,
    buildRow: ({ school }) => ({
      ...LAST_YEAR,
      parentId: school.parent.id,
      studentId: school.eva.id,
    }),
  },
  enrollment: {
    ...MEMBERSHIP_ACCESS,
    buildRow: ({ school }) => ({
      ...LAST_YEAR,
      classId: school.classA.id,
      studentId: school.eva.id,
    }),
  },
  groupMember: {
    ...MEMBERSHIP_ACCESS,
    buildRow: ({ school }) => ({
      ...LAST_YEAR,
      groupId: school.group.id,
      studentId: school.eva.id,
    }),
  },
  // Eva is a minor in a Czech school, so she cannot insert it.
  parentViewWithdrawal: {
    buildRow: ({ school }) => ({ withdrawnAt: TEST_NOW, studentId: school.eva.id }),
    select: ['admin', 'classTeacher', 'student'],
    delete: ['student'],
  },
};
