import type { Actor } from '../../access/actor.ts';
import { scopeDatabase } from '../../access/scoped-database.ts';
import type { Database } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { findUserActor } from '../actors.ts';

/** `db` is scoped to `actor`, whose notifications are read. */
export interface ReaderContext {
  db: Database;
  actor: Actor;
  now: Date;
}

/** Lets a job see exactly the notifications that `userId` may read now. Undefined for a removed user. */
export async function findReaderContext(
  { db, clock }: Services,
  userId: string,
): Promise<ReaderContext | undefined> {
  const now = clock();
  const actor = await findUserActor(db, userId, now);
  return actor && { db: scopeDatabase(db, actor), actor, now };
}
