import { stat } from 'node:fs/promises';
import { createFileError, type StoredFile } from '@sis/contract/files';
import { sanitizeFileName } from '@sis/rules/file-names';
import type { ActorContext } from '../../http/handler.ts';
import { isOutageError } from '../../outage.ts';
import { deleteStoredFile, getStoredPath, writeStoredFile } from './file-store.ts';

/** Types that cannot run as a page. Any other content is stored as a plain download. */
const RECOGNIZED_MIME_TYPES = [
  'application/pdf',
  'image/gif',
  'image/heic',
  'image/jpeg',
  'image/png',
  'image/webp',
];

async function detectMimeType(path: string): Promise<string> {
  // Imported on demand, so that only a process that stores a file holds the library.
  const { fileTypeFromFile } = await import('file-type');
  const detected = await fileTypeFromFile(path);
  return (
    RECOGNIZED_MIME_TYPES.find((mime) => mime === detected?.mime) ?? 'application/octet-stream'
  );
}

/** Stores `content` as a file of the actor: first the bytes, then the row that points to them. */
export async function saveFile(
  { db, actor, config, now }: Pick<ActorContext, 'db' | 'actor' | 'config' | 'now'>,
  name: string,
  content: AsyncIterable<Buffer> | Buffer,
): Promise<StoredFile> {
  const storageKey = await writeStoredFile(config, content);
  try {
    const path = getStoredPath(config, storageKey);
    const { size } = await stat(path);
    if (size === 0) {
      throw createFileError('file_empty');
    }
    return await db
      .insertInto('file')
      .values({
        schoolId: actor.schoolId,
        ownerId: actor.userId,
        name: sanitizeFileName(name),
        mime: await detectMimeType(path),
        sizeBytes: size,
        storageKey,
        createdAt: now,
      })
      .returning(['id', 'name', 'mime', 'sizeBytes'])
      .executeTakeFirstOrThrow();
  } catch (error) {
    // After a lost connection the row may have been committed, and must still find its bytes.
    if (!isOutageError(error)) {
      await deleteStoredFile(config, storageKey);
    }
    throw error;
  }
}
