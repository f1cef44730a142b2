import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  invitation: {
    buildRow: ({ school: { eva } }) => ({
      revokedAt: TEST_NOW,
      userId: eva.id,
      email: eva.email,
      role: eva.role,
      createdAt: TEST_NOW,
      expiresAt: TEST_NOW,
    }),
    select: ['admin'],
    insert: ['admin'],
    update: ['admin'],
  },
};
