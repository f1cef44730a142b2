import { createError } from '@sis/contract/errors';
import { UUID_PATTERN } from '@sis/contract/fields';
import { getRouteKey, HEADERS, type Route } from '@sis/contract/route';
import { DAY_MS } from '@sis/rules/durations';
import type { FastifyRequest } from 'fastify';
import type { Insertable } from 'kysely';
import { prepareQuery } from '../access/prepare-query.ts';
import type { Tables } from '../db/tables.ts';
import type { ActorContext } from './handler.ts';

const MAX_COMMAND_AGE_MS = 366 * DAY_MS;

/** Most commands end so. A receipt starts with this result, and is updated only for another. */
const USUAL_RESULT = JSON.stringify({ conflicts: [] });

const insertReceipt = prepareQuery((db, receipt: Insertable<Tables['commandReceipt']>) =>
  db
    .insertInto('commandReceipt')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .returning('commandId'),
);

const storeResult = prepareQuery(
  (db, { commandId, result }: { commandId: string; result: string }) =>
    db.updateTable('commandReceipt').set({ result }).where('commandId', '=', commandId),
);

function readCommandHeaders({ headers }: FastifyRequest): { commandId: string; ageMs: number } {
  const commandId = String(headers[HEADERS.commandId]);
  if (!UUID_PATTERN.test(commandId)) {
    throw createError('invalid_input', { field: HEADERS.commandId });
  }
  const ageMs = Number(headers[HEADERS.commandAge] ?? 0);
  if (Number.isNaN(ageMs)) {
    throw createError('invalid_input', { field: HEADERS.commandAge });
  }
  // A device whose clock was reset while the command waited reports an impossible age.
  return { commandId, ageMs: Math.min(Math.max(ageMs, 0), MAX_COMMAND_AGE_MS) };
}

/**
 * Runs `execute` once for each command id and returns the stored result on every replay. The
 * receipt is the transaction's first write, so a concurrent duplicate waits on its primary key.
 */
export async function executeCommandOnce(
  route: Route,
  context: ActorContext,
  execute: (context: ActorContext) => Promise<object>,
): Promise<object> {
  const { db, actor, now, request } = context;
  const { commandId, ageMs } = readCommandHeaders(request);
  const routeKey = getRouteKey(route);

  const [newReceipt] = await insertReceipt(db, {
    schoolId: actor.schoolId,
    userId: actor.userId,
    commandId,
    route: routeKey,
    result: USUAL_RESULT,
    createdAt: now,
  });

  if (!newReceipt) {
    const receipt = await db
      .selectFrom('commandReceipt')
      .select('result')
      .where('commandId', '=', commandId)
      .where('route', '=', routeKey)
      .executeTakeFirstOrThrow(() => createError('already_exists', { field: HEADERS.commandId }));
    return receipt.result as object;
  }

  const result = await execute({ ...context, madeAt: new Date(now.getTime() - ageMs) });
  const resultJson = JSON.stringify(result);
  if (resultJson !== USUAL_RESULT) {
    await storeResult(db, { commandId, result: resultJson });
  }
  return result;
}
