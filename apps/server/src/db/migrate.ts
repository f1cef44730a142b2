import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { openPool, type Pool, resolveConnectionConfig } from './pool.ts';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);
const MIGRATION_LOCK_NAME = 'sis-migrations';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    migrations[fileName] = {
      async up(db): Promise<void> {
        const script = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
        await sql.raw(script).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. */
async function migrateSchema(pool: Pool): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Migrates the schema and the job queue. Processes that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [MIGRATION_LOCK_NAME]);
    await migrateSchema(pool);
    await migrateJobQueue({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}

/** Like `migrateDatabase`, on connections of its own that have no statement timeout. */
export async function connectAndMigrate(databaseUrl: string): Promise<void> {
  const pool = await openPool(resolveConnectionConfig(databaseUrl));
  try {
    await migrateDatabase(pool);
  } finally {
    await pool.end();
  }
}
