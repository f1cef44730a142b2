import { readFile } from 'node:fs/promises';
import type { SheetCorrection } from '@sis/contract/imports';
import type { ActorContext } from '../../http/handler.ts';
import { workerPool } from '../../worker-pool.ts';
import { getStoredPath } from '../files/file-store.ts';
import type { ImportOutcome } from './import-error.ts';
import type { ParsedPeopleFile, PeopleParseTask } from './parse-people-file.ts';
import type { SourceTimetable } from './timetable/source-timetable.ts';

const WORKER_URL = new URL('./parse-worker.js', import.meta.url);

async function readOwnFile(
  { db, actor, config }: ActorContext,
  fileId: string,
): Promise<Uint8Array> {
  const { storageKey } = await db
    .selectFrom('file')
    .select('storageKey')
    .where('id', '=', fileId)
    .where('ownerId', '=', actor.userId)
    .executeTakeFirstOrThrow();
  return readFile(getStoredPath(config, storageKey));
}

/** Runs `parsePeopleFile` on a worker thread. */
export async function parsePeopleUpload(
  context: ActorContext,
  fileId: string,
  corrections: SheetCorrection[],
): Promise<ParsedPeopleFile> {
  const task: PeopleParseTask = { bytes: await readOwnFile(context, fileId), corrections };
  return workerPool.run(task, { filename: WORKER_URL.href, name: 'parsePeopleFile' });
}

/** Runs `parseTimetableFiles` on a worker thread. */
export async function parseTimetableUploads(
  context: ActorContext,
  fileIds: string[],
): Promise<ImportOutcome<SourceTimetable>> {
  const files: Uint8Array[] = [];
  for (const fileId of fileIds) {
    files.push(await readOwnFile(context, fileId));
  }
  return workerPool.run(files, { filename: WORKER_URL.href, name: 'parseTimetableFiles' });
}
