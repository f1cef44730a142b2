import { sql } from 'kysely';
import type { Policies, Predicate } from '../policy.ts';

export const isReadableAssignmentFile: Predicate<'id'> = () => sql`false`;

export const assignmentPolicies = {} satisfies Partial<Policies>;
