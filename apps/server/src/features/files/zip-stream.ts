import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  /** False by default, as photos and documents are compressed already. */
  isCompressed?: boolean;
  openContent: () => Readable;
}

/** Opens one entry at a time and reads it only as fast as the result is read. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const destroyOutput = (error: Error): void => void output.destroy(error);
  let currentInput: Readable | undefined;
  zip.on('error', destroyOutput);
  // Releases the open entry when the client disconnects.
  output.on('close', () => currentInput?.destroy());

  for (const { path, modifiedAt, isCompressed = false, openContent } of entries) {
    zip.addReadStreamLazy(path, { compress: isCompressed, mtime: modifiedAt }, (provideStream) => {
      if (!output.destroyed) {
        currentInput = openContent().on('error', destroyOutput);
        provideStream(null, currentInput);
      }
    });
  }
  zip.end();
  return output;
}
