import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  calendarFeed: {
    buildRow: ({ school }) => ({
      tokenHash: randomUUID(),
      userId: school.parent.id,
      personId: school.eva.id,
      createdAt: TEST_NOW,
    }),
    select: ['parent'],
    insert: ['parent'],
    delete: ['parent'],
  },
};
