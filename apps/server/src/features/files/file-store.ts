import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ServerConfig } from '../../services.ts';

export function getStoredPath({ dataDirectory }: ServerConfig, storageKey: string): string {
  return join(dataDirectory, 'files', storageKey.slice(0, 2), storageKey);
}

/** Holds uploads in progress. A file appears under its storage key only when it is complete. */
export function getIncomingDirectory({ dataDirectory }: ServerConfig): string {
  return join(dataDirectory, 'incoming');
}

/** Writes `chunks` to disk and returns their new storage key. A failure leaves no file. */
export async function writeStoredFile(
  config: ServerConfig,
  chunks: AsyncIterable<Buffer> | Buffer,
): Promise<string> {
  const storageKey = randomUUID();
  const incomingPath = join(getIncomingDirectory(config), storageKey);
  const storedPath = getStoredPath(config, storageKey);
  await mkdir(dirname(incomingPath), { recursive: true, mode: 0o700 });
  try {
    await writeFile(incomingPath, chunks, { flush: true, mode: 0o600 });
    await mkdir(dirname(storedPath), { recursive: true, mode: 0o700 });
    await rename(incomingPath, storedPath);
  } finally {
    await rm(incomingPath, { force: true });
  }
  return storageKey;
}

export async function openStoredFile(config: ServerConfig, storageKey: string): Promise<Readable> {
  const handle = await open(getStoredPath(config, storageKey));
  return handle.createReadStream();
}

export function deleteStoredFile(config: ServerConfig, storageKey: string): Promise<void> {
  return rm(getStoredPath(config, storageKey), { force: true });
}
