import { join, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { openPool, type Pool, resolveConnectionConfig } from '../db/pool.ts';
import { OperatorError } from '../operator-error.ts';
import type { StorageSettings } from '../settings.ts';
import { copyDataFile, FILE_CONCURRENCY, hashFile, listDataFiles } from './data-files.ts';
import { DUMP_FILE_NAME, type Manifest, readManifest } from './manifest.ts';
import { runPostgresProgram } from './postgres-program.ts';
import { summarizeTables } from './table-summaries.ts';

async function assertDatabaseIsEmpty(pool: Pool): Promise<void> {
  const { rowCount } = await pool.query(
    "select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  if (rowCount !== 0) {
    throw new OperatorError(
      `The database of DATABASE_URL is not empty: it has ${rowCount} tables. Nothing was restored.\n` +
        'Create a new database, and restore into it before a server starts on it.',
    );
  }
}

async function assertFilesAreIntact(backupDirectory: string, manifest: Manifest): Promise<void> {
  const files = [{ path: DUMP_FILE_NAME, sha256: manifest.dumpSha256 }, ...manifest.files];
  await pLimit(FILE_CONCURRENCY).map(files, async ({ path, sha256 }) => {
    const actualSha256 = await hashFile(join(backupDirectory, path)).catch(() => null);
    if (actualSha256 !== sha256) {
      throw new OperatorError(
        `"${path}" of the backup is missing or damaged. Nothing was restored.`,
      );
    }
  });
}

async function assertRowsAreEqual(pool: Pool, manifest: Manifest): Promise<void> {
  const restoredTables = await summarizeTables(pool);
  const differingNames = manifest.tables
    .filter((expected) => !restoredTables.some((actual) => isDeepStrictEqual(actual, expected)))
    .map(({ name }) => name);
  if (differingNames.length > 0) {
    throw new OperatorError(
      `The restored rows differ from the backup's manifest in: ${differingNames.join(', ')}.`,
    );
  }
}

/**
 * Restores a backup into an empty database. The database comes last and in one transaction, so an
 * interrupted restore can simply be repeated.
 */
export async function restoreBackup(
  settings: StorageSettings,
  backupDirectory: string,
): Promise<Manifest> {
  const manifest = await readManifest(backupDirectory);
  const pool = await openPool(resolveConnectionConfig(settings.DATABASE_URL));
  try {
    await assertDatabaseIsEmpty(pool);
    await assertFilesAreIntact(backupDirectory, manifest);
    await pLimit(FILE_CONCURRENCY).map(await listDataFiles(backupDirectory), (path) =>
      copyDataFile(join(backupDirectory, path), join(settings.DATA_DIRECTORY, path)),
    );
    await runPostgresProgram(
      'pg_restore',
      [
        // Without --dbname, pg_restore prints a script. An empty URL defers to the environment.
        '--dbname=postgresql://',
        '--single-transaction',
        '--no-owner',
        '--no-privileges',
        resolve(backupDirectory, DUMP_FILE_NAME),
      ],
      settings.DATABASE_URL,
    );
    await assertRowsAreEqual(pool, manifest);
    // A dump holds no planner statistics.
    await pool.query('analyze');
    return manifest;
  } finally {
    await pool.end();
  }
}
