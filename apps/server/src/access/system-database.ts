import { PostgresQueryCompiler, WithSchemaPlugin } from 'kysely';
import { createHandle, getHandleConfig } from '../db/handle.ts';
import { type Database, SCHEMA_NAME } from '../db/tables.ts';

const compiler = new PostgresQueryCompiler();
const plugins = [new WithSchemaPlugin(SCHEMA_NAME)];

/**
 * Returns a handle with no row filter on the connection, and so in the transaction, of `db`.
 * It is for narrow functions in src/system; the linter keeps it out of src/features.
 */
export function getSystemDatabase(db: Database): Database {
  const { client, actorId } = getHandleConfig(db);
  return createHandle({ client, scope: 'system', compiler, plugins, actorId });
}
