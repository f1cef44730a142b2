import { TEST_NOW, TEST_TODAY } from '../../test-server.ts';
import { FAMILY } from '../relationships.ts';

export const cases = {
  // A pending excuse that the tested user submitted. Eva is a minor.
  excuse: {
    buildRow: ({ school, user }) => ({
      state: 'pending',
      studentId: school.eva.id,
      fromDate: TEST_TODAY,
      toDate: TEST_TODAY,
      reason: 'Nemoc',
      submittedBy: user.schoolId === school.id ? user.id : school.parent.id,
      submittedAt: TEST_NOW,
    }),
    select: ['admin', 'classTeacher', ...FAMILY],
    insert: ['admin', 'classTeacher', 'parent'],
    update: ['admin', 'classTeacher', ...FAMILY],
  },
};
