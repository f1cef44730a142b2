import { mkdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { openPool, resolveConnectionConfig } from '../db/pool.ts';
import { SCHEMA_NAME } from '../db/tables.ts';
import { OperatorError } from '../operator-error.ts';
import type { StorageSettings } from '../settings.ts';
import { copyDataFile, FILE_CONCURRENCY, hashFile, listDataFiles } from './data-files.ts';
import { DUMP_FILE_NAME, type Manifest, type TableSummary, writeManifest } from './manifest.ts';
import { runPostgresProgram } from './postgres-program.ts';
import { summarizeTables } from './table-summaries.ts';

interface BackupResult {
  manifest: Manifest;
  /** Files that the database refers to but DATA_DIRECTORY lacks. */
  missingStorageKeys: string[];
}

async function createBackupDirectory(path: string): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true });
    await mkdir(path, { mode: 0o700 });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const reason = code === 'EEXIST' ? 'it already exists' : code;
    throw new OperatorError(`Cannot create the backup directory "${path}": ${reason}.`, { cause });
  }
}

/** Dumps the database, and describes it as of the same snapshot. */
async function dumpDatabase(
  databaseUrl: string,
  dumpPath: string,
): Promise<{ tables: TableSummary[]; storageKeys: string[] }> {
  const pool = await openPool(resolveConnectionConfig(databaseUrl));
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const { rows: snapshots } = await client.query('select pg_export_snapshot() as id');
    await runPostgresProgram(
      'pg_dump',
      ['--format=custom', `--snapshot=${snapshots[0].id}`, `--file=${dumpPath}`],
      databaseUrl,
    );
    const tables = await summarizeTables(client);
    if (tables.length === 0) {
      throw new OperatorError(
        "The database of DATABASE_URL has none of this application's tables.",
      );
    }
    const { rows: files } = await client.query(`select storage_key from ${SCHEMA_NAME}.file`);
    return { tables, storageKeys: files.map((file) => file.storage_key) };
  } finally {
    client.release(true);
    await pool.end();
  }
}

async function copyFileStore(
  dataDirectory: string,
  backupDirectory: string,
): Promise<Manifest['files']> {
  const limit = pLimit(FILE_CONCURRENCY);
  await limit.map(await listDataFiles(dataDirectory), async (path) => {
    try {
      await copyDataFile(join(dataDirectory, path), join(backupDirectory, path));
    } catch (error) {
      // The running server may have deleted the file since it was listed.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
        limit.clearQueue();
        throw error;
      }
    }
  });
  return limit.map(await listDataFiles(backupDirectory), async (path) => ({
    path,
    sha256: await hashFile(join(backupDirectory, path)),
  }));
}

/**
 * Writes a backup into the new directory `backupDirectory`. The database comes first: a file is
 * stored before its row and deleted days after it, so a later copy holds every file of the dump.
 */
export async function createBackup(
  settings: StorageSettings,
  backupDirectory: string,
): Promise<BackupResult> {
  await createBackupDirectory(backupDirectory);
  try {
    const createdAt = new Date().toISOString();
    const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
    const { tables, storageKeys } = await dumpDatabase(settings.DATABASE_URL, dumpPath);
    const files = await copyFileStore(settings.DATA_DIRECTORY, backupDirectory);
    const manifest = { createdAt, dumpSha256: await hashFile(dumpPath), tables, files };
    await writeManifest(backupDirectory, manifest);

    const copiedNames = new Set(files.map(({ path }) => basename(path)));
    return { manifest, missingStorageKeys: storageKeys.filter((key) => !copiedNames.has(key)) };
  } catch (error) {
    await rm(backupDirectory, { recursive: true, maxRetries: 3 });
    throw error;
  }
}
