import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { array, type InferType, number, object, string } from 'yup';
import { OperatorError } from '../operator-error.ts';

export const DUMP_FILE_NAME = 'database.dump';
const MANIFEST_FILE_NAME = 'manifest.json';

const tableSchema = object({
  name: string().required(),
  rowCount: number().required(),
  checksum: string().required(),
});
export type TableSummary = InferType<typeof tableSchema>;

const manifestSchema = object({
  createdAt: string().required(),
  dumpSha256: string().required(),
  tables: array(tableSchema).required(),
  /** Each `path` is relative both to the backup and to DATA_DIRECTORY. */
  files: array(object({ path: string().required(), sha256: string().required() })).required(),
});
export type Manifest = InferType<typeof manifestSchema>;

export function writeManifest(backupDirectory: string, manifest: Manifest): Promise<void> {
  const path = join(backupDirectory, MANIFEST_FILE_NAME);
  return writeFile(path, JSON.stringify(manifest, null, 2), { flush: true });
}

export async function readManifest(backupDirectory: string): Promise<Manifest> {
  try {
    const text = await readFile(join(backupDirectory, MANIFEST_FILE_NAME), 'utf8');
    return manifestSchema.validateSync(JSON.parse(text));
  } catch (cause) {
    throw new OperatorError(
      `"${backupDirectory}" is not a complete backup: ${MANIFEST_FILE_NAME} is missing or unreadable.`,
      { cause },
    );
  }
}
