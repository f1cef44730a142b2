import type { Policies } from '../policy.ts';
import { anyOf, grantToEveryRole, isActor, NO_WRITES } from '../predicates.ts';
import { isReadableAssignmentFile } from './assignments.ts';
import { isReadableExcuseFile } from './excuses.ts';

export const filePolicies = {
  file: {
    ...NO_WRITES,
    select: grantToEveryRole(
      anyOf<'id' | 'ownerId'>(isActor('ownerId'), isReadableAssignmentFile, isReadableExcuseFile),
    ),
    insert: grantToEveryRole(isActor('ownerId')),
  },
  deletedFile: null,
} satisfies Partial<Policies>;
