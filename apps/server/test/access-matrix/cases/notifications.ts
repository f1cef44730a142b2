import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  notification: {
    buildRow: ({ school }) => ({
      readAt: TEST_NOW,
      userId: school.parent.id,
      studentId: school.eva.id,
      content: JSON.stringify({ kind: 'absence' }),
      createdAt: TEST_NOW,
    }),
    select: ['parent'],
    update: ['parent'],
  },
};
