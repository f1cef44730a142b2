import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ImportError } from '../../import-error.ts';
import { assertRowCount, assertXmlLimits } from '../../limits.ts';
import { createError } from '../notices.ts';
import {
  assertRowNumber,
  cleanCell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type Sheet,
} from './sheet.ts';

const MAX_UNPACKED_MEGABYTES = 200;
const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Deflate expands a chunk at most about a thousand times. */
const INFLATE_CHUNK_BYTES = 8192;

/** Matches the start tag of a row (`r="7"`) or a cell (`r="B7"`). */
const ADDRESSED_TAG_PATTERN =
  /<(?:\w+:)?(?:row|c)(?=\s)(?=[^<>]*?\sr=["']([^"'\d<>]*)(\d[^"'<>]*))[^<>]*>/g;

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    assertSheetDimensions(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(formatCell) }))
        .filter(({ cells }) => cells.some(Boolean)),
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : createError('damagedWorkbook', {});
  }
}

/** Reads only the ZIP directory. fflate never allocates more than the size declared there. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw createError('unpackedTooLarge', { limit: MAX_UNPACKED_MEGABYTES });
  }
  assertDeclaredSize(bytes, byteCount);
}

/** `unzipSync` discards what exceeds the declared size, but takes the time to inflate all of it. */
function assertDeclaredSize(bytes: Uint8Array, declaredByteCount: number): void {
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      byteCount += error ? 0 : chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + INFLATE_CHUNK_BYTES));
    if (byteCount > declaredByteCount) {
      throw createError('damagedWorkbook', {});
    }
  }
}

/** `readXlsxFile` allocates the whole rectangle up to the last value, however sparse it is. */
function assertSheetDimensions(bytes: Uint8Array): void {
  const parts = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') });
  let rowCount = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    let lastRowNumber = HEADER_SEARCH_ROW_COUNT;
    for (const [tag, letters, digits] of xml.matchAll(ADDRESSED_TAG_PATTERN)) {
      const rowNumber = Number(digits);
      if (letters && !tag.endsWith('/>')) {
        assertColumnInRange(letters, rowNumber);
        rowCount += Math.max(0, rowNumber - lastRowNumber);
        lastRowNumber = Math.max(lastRowNumber, rowNumber);
      }
      assertRowCount(rowCount);
      assertRowNumber(rowNumber);
    }
    assertXmlLimits(xml);
  }
}

function assertColumnInRange(letters: string, rowNumber: number): void {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  if (columnNumber > MAX_COLUMN_COUNT) {
    throw createError('tooManyColumns', { limit: MAX_COLUMN_COUNT }, rowNumber);
  }
}

function formatCell(value: string | number | boolean | Date | null): string {
  if (value === null) {
    return '';
  }
  return value instanceof Date ? value.toISOString().slice(0, 10) : cleanCell(String(value));
}
