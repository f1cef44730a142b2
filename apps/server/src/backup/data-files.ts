import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** The parts of DATA_DIRECTORY that a backup holds: stored files and published app updates. */
const DATA_SUBDIRECTORIES = ['files', 'updates'];

export const FILE_CONCURRENCY = 8;

/** Returns paths relative to `directory`, which is DATA_DIRECTORY or a backup. */
export async function listDataFiles(directory: string): Promise<string[]> {
  const subdirectories = DATA_SUBDIRECTORIES.map((name) => join(directory, name)).filter(
    existsSync,
  );
  const entries = await Promise.all(
    subdirectories.map((path) => readdir(path, { recursive: true, withFileTypes: true })),
  );
  return entries
    .flat()
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

export async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Copies `sourcePath` to a file that only its owner can read, and flushes that file to disk. */
export async function copyDataFile(sourcePath: string, targetPath: string): Promise<void> {
  const source = await open(sourcePath);
  try {
    await mkdir(dirname(targetPath), { recursive: true, mode: 0o700 });
    await writeFile(targetPath, source.createReadStream(), { mode: 0o600, flush: true });
  } finally {
    await source.close();
  }
}
