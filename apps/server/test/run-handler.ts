import { scopeDatabase } from '../src/access/scoped-database.ts';
import { findUserActor } from '../src/system/actors.ts';

/** Runs `handler` as `user` inside the transaction that `raceTransactions` holds open. */
export function runHandlerAs(server, user, handler, input) {
  return async (transaction) => {
    const now = server.services.clock();
    const actor = await findUserActor(server.db, user.id, now);
    const db = scopeDatabase(transaction, actor);
    await handler.handle(input, { ...server.services, db, actor, now, madeAt: now });
  };
}
