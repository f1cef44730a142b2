import type { Grants, Policies } from '../policy.ts';
import { isActor } from '../predicates.ts';

const owner: Grants<'userId'> = { admin: isActor('userId'), teacher: isActor('userId') };

export const gradeInsightPolicies = {
  pointsScale: { select: owner, insert: owner, update: owner, delete: {} },
} satisfies Partial<Policies>;
