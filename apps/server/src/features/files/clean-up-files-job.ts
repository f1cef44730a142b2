import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@sis/rules/durations';
import { runInTransaction } from '../../db/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteUnattachedFiles, takeExpiredStorageKeys } from '../../system/files/file-cleanup.ts';
import { deleteStoredFile, getIncomingDirectory } from './file-store.ts';

/** Long enough for a draft that holds an upload, and for a running backup to copy its files. */
const RETENTION_MS = 7 * DAY_MS;

/** Removes what a killed process left half-written. */
async function deleteAbandonedUploads(directory: string, modifiedBefore: Date): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  for (const fileName of await readdir(directory)) {
    const path = join(directory, fileName);
    if ((await stat(path)).mtime < modifiedBefore) {
      await rm(path, { force: true });
    }
  }
}

export const cleanUpFilesJob: Job<unknown> = {
  name: 'clean_up_files',
  schedule: '20 2 * * *',
  async run(_payload, { db, config, clock }) {
    const now = clock();
    const cutoff = new Date(now.getTime() - RETENTION_MS);
    await deleteUnattachedFiles(db, cutoff, now);
    await runInTransaction(db, async (transaction) => {
      for (const storageKey of await takeExpiredStorageKeys(transaction, cutoff)) {
        await deleteStoredFile(config, storageKey);
      }
    });
    await deleteAbandonedUploads(getIncomingDirectory(config), cutoff);
  },
};
