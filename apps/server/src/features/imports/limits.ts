import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@sis/contract/files';
import { Parser } from 'saxen';
import { defineImportNotices } from './import-error.ts';

const MAX_ROW_COUNT = 50_000;
const MAX_ROW_LENGTH = 100_000;
const MAX_XML_DEPTH = 50;

type Limit = { limit: number };

const { createError } = defineImportNotices({
  fileTooLarge: ({ limit }: Limit) => `The file is larger than ${limit} MB.`,
  tooManyRows: ({ limit }: Limit) => `The file has more than ${limit} rows.`,
  rowTooLong: ({ limit }: Limit) => `A row of the file has more than ${limit} characters.`,
  xmlEntityDefinitions: () => 'XML with entity definitions is not accepted.',
  xmlTooDeep: ({ limit }: Limit) => `The XML is nested more than ${limit} levels deep.`,
  xmlTooManyElements: ({ limit }: Limit) => `The XML has more than ${limit} elements.`,
});

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw createError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createError('tooManyRows', { limit: MAX_ROW_COUNT });
  }
}

export function assertRowLength(characterCount: number): void {
  if (characterCount > MAX_ROW_LENGTH) {
    throw createError('rowTooLong', { limit: MAX_ROW_LENGTH });
  }
}

/** Checks the number and length of lines in constant memory, before a parser splits `text`. */
export function assertLineLimits(text: string, assertLineCount: (count: number) => void): void {
  let lineCount = 0;
  let lineStartIndex = 0;
  for (const lineEnd of text.matchAll(/\r\n?|\n|$/g)) {
    lineCount += 1;
    assertLineCount(lineCount);
    assertRowLength(lineEnd.index - lineStartIndex);
    lineStartIndex = lineEnd.index + lineEnd[0].length;
  }
}

/** Checks the structure of `xml` without building its tree, and stops at the first violation. */
export function assertXmlLimits(xml: string, maxElementCount = Infinity): void {
  if (xml.includes('<!ENTITY')) {
    throw createError('xmlEntityDefinitions', {});
  }
  let depth = 0;
  let elementCount = 0;
  new Parser()
    .on('openTag', () => {
      depth += 1;
      elementCount += 1;
      if (depth > MAX_XML_DEPTH) {
        throw createError('xmlTooDeep', { limit: MAX_XML_DEPTH });
      }
      if (elementCount > maxElementCount) {
        throw createError('xmlTooManyElements', { limit: maxElementCount });
      }
    })
    .on('closeTag', () => {
      depth -= 1;
    })
    // The caller's own parser reports malformed XML.
    .on('error', () => {})
    .parse(xml);
}
