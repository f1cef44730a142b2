import type { QueryCompiler } from 'kysely';
import { createHandle, getHandleConfig } from '../db/handle.ts';
import type { Pool } from '../db/pool.ts';
import type { Database } from '../db/tables.ts';
import type { Actor } from './actor.ts';
import { ScopedQueryCompiler } from './scoped-compiler.ts';

const denyAllCompiler: QueryCompiler = {
  compileQuery(): never {
    throw new Error('This handle has no actor: scope it, or pass it to a function in src/system');
  },
};

/** Creates the root handle, which runs no query itself. Scoped and system handles derive from it. */
export function createAnonymousDatabase(pool: Pool): Database {
  return createHandle({
    client: pool,
    scope: 'anonymous',
    compiler: denyAllCompiler,
    plugins: [],
    actorId: null,
  });
}

/** Returns a handle on the connection of `db` that applies the policies of `actor` to every query. */
export function scopeDatabase(db: Database, actor: Actor): Database {
  return createHandle({
    client: getHandleConfig(db).client,
    scope: actor,
    // A compiler is costly to construct, and a request that runs only prepared queries needs none.
    compiler: {
      compileQuery(node, queryId) {
        return new ScopedQueryCompiler(actor).compileQuery(node, queryId);
      },
    },
    plugins: [],
    actorId: actor.userId,
  });
}
