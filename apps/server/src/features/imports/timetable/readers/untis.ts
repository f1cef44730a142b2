import Papa from 'papaparse';
import { createError } from '../notices.ts';
import { EVERY_WEEK, type SourceLesson, type SourceTimetable } from '../source-timetable.ts';
import { cleanText, DAYS_PER_WEEK, MAX_PERIOD_KEY, parseInteger } from './fields.ts';

const DELIMITERS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 4096;

/** The user picks both characters when exporting. */
export interface UntisDialect {
  delimiter: string;
  quoteChar: string;
}

function isInteger(text = ''): boolean {
  return /^\d+$/.test(text.trim());
}

function isLessonRow(fields: string[]): boolean {
  const [lessonNumber, , , , , day, period] = fields;
  return isInteger(lessonNumber) && /^\s*[1-7]\s*$/.test(day ?? '') && isInteger(period);
}

/** Recognizes a title or headings that were added in a spreadsheet. */
function isHeadingRow(fields: string[]): boolean {
  const [lessonNumber, , , , , day, period] = fields;
  return ![lessonNumber, day, period].some(isInteger);
}

/** Returns the dialect in which `text` starts with GPU001 rows, or undefined if there is none. */
export function findUntisDialect(text: string): UntisDialect | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const quoteChar = /^\d+[;,\t|]+'/m.test(sample) ? "'" : '"';
  return DELIMITERS.map((delimiter) => ({ delimiter, quoteChar })).find((dialect) =>
    Papa.parse<string[]>(sample, { ...dialect }).data.some(isLessonRow),
  );
}

function readRow(fields: string[], line: number): SourceLesson {
  const [, className, teacherCode, subjectCode, roomList = '', day = '', period = ''] = fields;
  const getLine = (): number => line;
  const weekday = parseInteger({ name: 'Day (field 6)', value: day, getLine }, 1, DAYS_PER_WEEK);
  return {
    audiences: className ? [{ className, group: null }] : [],
    dayPosition: weekday,
    weekday,
    periodKey: parseInteger(
      { name: 'Period (field 7)', value: period, getLine },
      0,
      MAX_PERIOD_KEY,
    ),
    subject: subjectCode ? { name: subjectCode, shortCode: subjectCode } : null,
    teachers: teacherCode ? [{ name: '', shortCode: teacherCode }] : [],
    rooms: roomList.split('~').map(cleanText).filter(Boolean),
    weeks: EVERY_WEEK,
  };
}

/** Reads GPU001.TXT. A coupled lesson stays repeated for each class and teacher. */
export function readUntisTimetable(text: string, dialect: UntisDialect): SourceTimetable {
  const { data, errors } = Papa.parse<string[]>(text.replaceAll(/\r\n?/g, '\n'), { ...dialect });
  const [error] = errors;
  if (error) {
    throw createError('malformedRow', { cause: error.message }, (error.row ?? 0) + 1);
  }
  const firstIndex = data.findIndex((fields) => !isHeadingRow(fields));
  const lessons = data.flatMap((rawFields, index) => {
    const fields = rawFields.map(cleanText);
    return index >= firstIndex && fields.some(Boolean) ? [readRow(fields, index + 1)] : [];
  });
  return { format: 'untis-gpu001', periods: [], classes: [], lessons, warnings: [] };
}
