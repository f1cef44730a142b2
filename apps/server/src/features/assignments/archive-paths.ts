import { parse } from 'node:path';
import { sanitizeFileName } from '@sis/rules/file-names';

/** Together with a counter, these stay under the 255 bytes that file systems allow in a name. */
const MAX_STEM_BYTES = 200;
const MAX_EXTENSION_BYTES = 30;

function truncateUtf8(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

/**
 * Returns a function that names the entries of one archive. Each path is a single segment and
 * differs from the earlier ones even on a file system that ignores letter case.
 */
export function createPathAllocator(): (studentName: string, fileName: string) => string {
  const usedPaths = new Set<string>();
  return (studentName, fileName) => {
    const { name, ext } = parse(sanitizeFileName(`${studentName} - ${fileName}`));
    const stem = truncateUtf8(name, MAX_STEM_BYTES);
    const extension = truncateUtf8(ext, MAX_EXTENSION_BYTES);
    let path = stem + extension;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber++) {
      path = `${stem} (${copyNumber})${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
