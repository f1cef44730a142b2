import { existsSync } from 'node:fs';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBackup } from '@sis/server/backup/create-backup';
import { restoreBackup } from '@sis/server/backup/restore-backup';
import { migrateDatabase } from '@sis/server/db/migrate';
import { saveFile } from '@sis/server/features/files/save-file';
import { createTestSchool } from '@sis/server/test/test-school';
import { beforeAll, expect, test } from 'vitest';
import { createCleanupRegistry } from './cleanup-registry.ts';
import { openStorage } from './deployment.ts';
import { startScratchCluster } from './scratch-cluster.ts';

const registerCleanup = createCleanupRegistry();
const directory = await mkdtemp(join(tmpdir(), 'sis-backup-'));
registerCleanup(() => rm(directory, { recursive: true }));
const backupDirectory = join(directory, 'backup');
const source = { DATA_DIRECTORY: join(directory, 'source') };
const target = { DATA_DIRECTORY: join(directory, 'target') };
let manifest;

beforeAll(async () => {
  const cluster = await startScratchCluster();
  registerCleanup(() => cluster.remove());
  source.DATABASE_URL = await cluster.createDatabase('source');
  target.DATABASE_URL = await cluster.createDatabase('target');
  const storage = await openStorage(source, registerCleanup);
  await migrateDatabase(storage.pool);
  const school = await createTestSchool(storage);
  const actor = { schoolId: school.id, userId: school.eva.id };
  await saveFile(
    { db: storage.db, config: storage, actor, now: new Date() },
    'a.txt',
    Buffer.from('text'),
  );
  ({ manifest } = await createBackup(source, backupDirectory));
});

async function copyBackup() {
  const copyDirectory = await mkdtemp(join(directory, 'copy-'));
  await cp(backupDirectory, copyDirectory, { recursive: true });
  return copyDirectory;
}

test('a backup never overwrites another', async () => {
  await expect(createBackup(source, backupDirectory)).rejects.toThrow('already exists');
});

test('a failed backup leaves no directory', async () => {
  const path = join(directory, 'failed');
  await expect(createBackup(target, path)).rejects.toThrow('DATABASE_URL');
  expect(existsSync(path)).toBe(false);
});

test('a backup reports files that the file store lacks', async () => {
  const settings = { ...source, DATA_DIRECTORY: join(directory, 'unmounted') };
  const { missingStorageKeys } = await createBackup(settings, join(directory, 'without-files'));
  expect(missingStorageKeys).toHaveLength(1);
});

test('a database with tables is not restored into', async () => {
  await expect(restoreBackup(source, backupDirectory)).rejects.toThrow('is not empty');
});

test('an interrupted backup is not restored', async () => {
  const copyDirectory = await copyBackup();
  await rm(join(copyDirectory, 'manifest.json'));
  await expect(restoreBackup(target, copyDirectory)).rejects.toThrow('not a complete backup');
});

test('a backup with a damaged file is refused before anything is written', async () => {
  const copyDirectory = await copyBackup();
  await appendFile(join(copyDirectory, manifest.files[0].path), 'x');

  await expect(restoreBackup(target, copyDirectory)).rejects.toThrow(manifest.files[0].path);
  expect(existsSync(target.DATA_DIRECTORY)).toBe(false);
});

test('the intact backup restores after these refusals', async () => {
  await restoreBackup(target, backupDirectory);

  const restored = await createBackup(target, join(directory, 'second'));
  expect(restored.manifest).toMatchObject({ tables: manifest.tables, files: manifest.files });
});
