import Papa from 'papaparse';
import { decodeText } from '../../decode-text.ts';
import { scoreHeader } from './headings.ts';
import { assertLineLimits, assertRowCount } from '../../limits.ts';
import { createError } from '../notices.ts';
import {
  assertRowNumber,
  cleanCell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

const DELIMITERS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 32_768;

export function readCsv(bytes: Uint8Array): Sheet {
  const rawText = decodeText(bytes).trimEnd();
  if (rawText.includes('\0') || /^(<|%PDF)/.test(rawText.trimStart())) {
    throw createError('unsupportedFormat', {});
  }
  assertLineLimits(rawText, assertRowNumber);
  // Cleaning is the slowest step, so it follows the check of the row count.
  const rows = splitRows(rawText.replaceAll(/\r\n?/g, '\n'))
    .map(({ number, cells }) => ({ number, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
  return { name: '', rows };
}

function splitRows(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text.slice(0, SAMPLE_LENGTH)),
    newline: '\n',
    // Fast mode splits the whole text into lines before the first limit can be checked.
    fastMode: false,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw createError('unbalancedQuotes', {}, number);
      }
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
      if (data.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) {
        throw createError('tooManyColumns', { limit: MAX_COLUMN_COUNT }, number);
      }
      if (data.some((cell) => cell.trim() !== '')) {
        rows.push({ number, cells: data.slice(0, MAX_COLUMN_COUNT) });
      }
    },
  });
  return rows;
}

/** Picks the delimiter that yields the best header. Title rows mislead Papa Parse's own guess. */
function chooseDelimiter(sample: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    return Math.max(0, ...data.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}
