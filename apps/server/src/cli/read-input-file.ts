import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@sis/contract/files';
import { OperatorError } from '../operator-error.ts';

/** Reads at most one byte more than `MAX_FILE_BYTES`, which is enough for a reader to refuse it. */
export function readInputFile(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((cause: Error) => {
    throw new OperatorError(`Cannot read ${path}: ${cause.message}`, { cause });
  });
}
