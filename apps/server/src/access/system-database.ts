import { PostgresQueryCompiler, WithSchemaPlugin } from 'kysely';
import { createHandle, getHandleConfig } from '../db/handle.ts';
import { type Database, SCHEMA_NAME } from '../db/tables.ts';

const systemHandles = new WeakMap<Database, Database>();

/**
 * Returns a handle with no row filter on the connection, and so in the transaction, of `db`.
 * It is for narrow functions in src/system; the linter keeps it out of src/features.
 */
export function getSystemDatabase(db: Database): Database {
  let systemDb = systemHandles.get(db);
  if (!systemDb) {
    systemDb = createHandle({
      ...getHandleConfig(db),
      scope: 'system',
      compiler: new PostgresQueryCompiler(),
      plugins: [new WithSchemaPlugin(SCHEMA_NAME)],
    });
    systemHandles.set(db, systemDb);
  }
  return systemDb;
}
