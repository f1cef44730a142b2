import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Pool } from './pool.ts';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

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
export async function migrateDatabase(pool: Pool): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw error;
  }
  await migrateJobQueue({ pgPool: pool });
}
