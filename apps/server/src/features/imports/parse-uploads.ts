import type { SheetCorrection } from '@sis/contract/imports';
import type { ActorContext } from '../../http/handler.ts';
import { workerPool } from '../../worker-pool.ts';
import { getStoredPath } from '../files/file-store.ts';
import type { ImportOutcome } from './import-error.ts';
import type { ParsedPeopleFile } from './parse-people-file.ts';
import type { SourceTimetable } from './timetable/source-timetable.ts';

const WORKER_URL = new URL('./parse-worker.js', import.meta.url);

async function getOwnFilePath(
  { db, actor, config }: ActorContext,
  fileId: string,
): Promise<string> {
  const { storageKey } = await db
    .selectFrom('file')
    .select('storageKey')
    .where('id', '=', fileId)
    .where('ownerId', '=', actor.userId)
    .executeTakeFirstOrThrow();
  return getStoredPath(config, storageKey);
}

/** Runs `parsePeopleFile` on a worker thread. */
export async function parsePeopleUpload(
  context: ActorContext,
  fileId: string,
  corrections: SheetCorrection[],
): Promise<ParsedPeopleFile> {
  const task = { path: await getOwnFilePath(context, fileId), corrections };
  return workerPool.run(task, { filename: WORKER_URL.href, name: 'parsePeopleFile' });
}

/** Runs `parseTimetableFiles` on a worker thread. */
export async function parseTimetableUploads(
  context: ActorContext,
  fileIds: string[],
): Promise<ImportOutcome<SourceTimetable>> {
  const paths: string[] = [];
  for (const fileId of fileIds) {
    paths.push(await getOwnFilePath(context, fileId));
  }
  return workerPool.run(paths, { filename: WORKER_URL.href, name: 'parseTimetableFiles' });
}
