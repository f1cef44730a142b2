import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  deletionRequest: {
    buildRow: ({ school }) => ({
      state: 'pending',
      requestedBy: school.eva.id,
      requestedAt: TEST_NOW,
    }),
    select: ['admin', 'student'],
    insert: ['student'],
    update: ['admin'],
    delete: ['student'],
  },
};
