import { createError } from '@sis/contract/errors';
import { type OperationNode, type RawBuilder, sql } from 'kysely';
import { toSnakeCase } from '../db/tables.ts';
import type { Actor } from './actor.ts';
import { policies } from './policies.ts';
import type { Operation, Policy, Predicate } from './policy.ts';

// The compiler runs after the camel-case plugin, so it knows tables by their SQL names.
const policiesBySqlName = new Map(
  Object.entries(policies).map(([table, policy]) => [
    toSnakeCase(table),
    policy as Policy<string> | null,
  ]),
);

const isInActorSchool: Predicate<'schoolId'> = (row, actor) =>
  sql`${row('schoolId')} = ${actor.schoolId}`;

function getPolicy(tableName: string): Policy<string> {
  const policy = policiesBySqlName.get(tableName);
  if (!policy) {
    throw new Error(`Table "${tableName}" has no policy, so a scoped handle cannot reach it`);
  }
  return policy;
}

/** Builds the condition under which `actor` may apply `operation` to the row named `rowAlias`. */
export function buildRowCondition(
  actor: Actor,
  operation: Operation,
  tableName: string,
  rowAlias: string,
): OperationNode {
  const policy = getPolicy(tableName);
  const predicate = policy[operation][actor.role];
  if (!predicate) {
    return sql`false`.toOperationNode();
  }
  const tenant = policy.tenant ?? isInActorSchool;
  const row = (column: string): RawBuilder<unknown> => sql.id(rowAlias, toSnakeCase(column));
  return sql`(${tenant(row, actor)} and (${predicate(row, actor)}))`.toOperationNode();
}

export function assertColumnsUpdatable(
  actor: Actor,
  tableName: string,
  columnNames: string[],
): void {
  const updatableNames = getPolicy(tableName).updatableColumns?.[actor.role]?.map(toSnakeCase);
  if (updatableNames && columnNames.some((name) => !updatableNames.includes(name))) {
    throw createError('forbidden');
  }
}
