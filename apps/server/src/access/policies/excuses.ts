import { sql } from 'kysely';
import type { Policies, Predicate } from '../policy.ts';

export const isReadableExcuseFile: Predicate<'id'> = () => sql`false`;

export const excusePolicies = {} satisfies Partial<Policies>;
