import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  // A file that is attached to nothing.
  file: {
    buildRow: ({ school }) => ({
      name: 'úkol.txt',
      ownerId: school.eva.id,
      mime: 'application/octet-stream',
      sizeBytes: 1,
      storageKey: randomUUID(),
      createdAt: TEST_NOW,
    }),
    select: ['student'],
    insert: ['student'],
  },
};
