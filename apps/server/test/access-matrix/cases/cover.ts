import { TEST_TODAY } from '../../test-server.ts';

export const cases = {
  coverAbsence: {
    buildRow: ({ school }) => ({
      toDate: TEST_TODAY,
      fromDate: TEST_TODAY,
      teacherId: school.mathTeacher.id,
    }),
    select: ['admin', 'courseTeacher'],
    insert: ['admin'],
    update: ['admin'],
    delete: ['admin'],
  },
};
