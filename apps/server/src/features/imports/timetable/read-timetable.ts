import { assertFileSize, assertLineLimits, assertRowCount } from '../limits.ts';
import { createError } from './notices.ts';
import { readAscTimetable } from './readers/asc.ts';
import { readBakalariTimetable } from './readers/bakalari.ts';
import { findUntisDialect, readUntisTimetable } from './readers/untis.ts';
import { decodeDocument, parseXml } from './readers/xml.ts';
import type { SourceTimetable } from './source-timetable.ts';

/** Also keeps a name within the size of a PostgreSQL index entry. */
const MAX_NAME_LENGTH = 254;

/** Checks every text in `value`, at any depth. */
function assertNameLengths(value: unknown): void {
  if (typeof value === 'string' && value.length > MAX_NAME_LENGTH) {
    throw createError('nameTooLong', { value: value.slice(0, 40), limit: MAX_NAME_LENGTH });
  }
  if (typeof value === 'object' && value !== null) {
    Object.values(value).forEach(assertNameLengths);
  }
}

function assertCardCount(xml: string): void {
  const cardPattern = /<(?:card|TimetableAtom)[\s/>]/g;
  for (let cardCount = 1; cardPattern.test(xml); cardCount += 1) {
    assertRowCount(cardCount);
  }
}

function readXmlTimetable(text: string): SourceTimetable {
  assertCardCount(text);
  const document = parseXml(text);
  const ascRoot = document.findChild('timetable');
  if (ascRoot) {
    return readAscTimetable(ascRoot);
  }
  const bakalariRoot = document.findChild('BakalariDataInterface');
  if (bakalariRoot) {
    return readBakalariTimetable(bakalariRoot);
  }
  throw createError('unknownTimetableFormat', {});
}

function readDelimitedTimetable(text: string): SourceTimetable {
  const dialect = findUntisDialect(text);
  if (!dialect) {
    throw createError('unknownTimetableFormat', {});
  }
  assertLineLimits(text.trimEnd(), assertRowCount);
  return readUntisTimetable(text.trimEnd(), dialect);
}

/** Reads a timetable file, whose format is judged by its content. Throws an `ImportError`. */
export function readTimetable(bytes: Uint8Array): SourceTimetable {
  assertFileSize(bytes.length);
  const text = decodeDocument(bytes);
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw createError('emptyTimetableFile', {});
  }
  const timetable = trimmedText.startsWith('<')
    ? readXmlTimetable(text)
    : readDelimitedTimetable(text);
  if (timetable.lessons.length === 0) {
    throw createError('noLessons', {});
  }
  assertRowCount(timetable.lessons.length);
  assertNameLengths([timetable.periods, timetable.classes, timetable.lessons]);
  return timetable;
}
