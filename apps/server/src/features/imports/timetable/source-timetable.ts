import type { TimetableFormat } from '@sis/contract/imports';
import type { ClockTime } from '@sis/rules/dates';
import type { PersonName } from '@sis/rules/names';
import type { Recurrence } from '@sis/rules/occurrence';
import type { ImportNotice } from '../import-error.ts';

export type WeekParity = 'odd' | 'even';
export type Weeks = Pick<Recurrence, 'weekPattern' | 'cycleMask'>;

const DEFAULT_CODE_LENGTH = 3;

export const EVERY_WEEK: Weeks = { weekPattern: 'every', cycleMask: null };

/** `name` and `shortCode` together identify a teacher within a file. Either can be empty. */
export interface SourceTeacher {
  name: string;
  shortCode: string;
  /** Present if the file has the parts of `name` in separate fields. */
  nameParts?: PersonName;
}

export interface SourceSubject {
  name: string;
  shortCode: string;
}

export interface SourceClass {
  name: string;
  classTeacher: SourceTeacher | null;
}

export interface SourceGroup {
  name: string;
  /** `name`, numbered if an earlier group of the class has that name too. */
  uniqueName: string;
  /** All classes share one group of this name. */
  isShared?: boolean;
}

export interface SourceAudience {
  className: string;
  /** Null means the whole class. */
  group: SourceGroup | null;
}

export interface SourcePeriod {
  key: number;
  label: string;
  times: { startTime: ClockTime; endTime: ClockTime } | null;
}

/** One period of teaching on one day. */
export interface SourceLesson {
  audiences: SourceAudience[];
  /** The 1-based position of the day in the school's week, which need not start on Monday. */
  dayPosition: number;
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  periodKey: number;
  subject: SourceSubject | null;
  teachers: SourceTeacher[];
  rooms: string[];
  weeks: Weeks;
  /** One character a term, `1` for the terms in which the lesson runs. Absent for the whole year. */
  termMask?: string;
  /** The lesson refers to a group that the file does not define, so its students are unknown. */
  hasUnknownGroup?: boolean;
}

/** The content of a timetable file, independent of its format and of any database. */
export interface SourceTimetable {
  format: TimetableFormat;
  /** Empty if the format has no bell schedule. */
  periods: SourcePeriod[];
  /** Empty if the format names classes only in lessons. */
  classes: SourceClass[];
  lessons: SourceLesson[];
  /** Present if the file shows one particular week and not the whole cycle. */
  loneWeek?: WeekParity | 'unknown';
  warnings: ImportNotice[];
}

/** Returns a text that is unique among the teachers of a file, such as `Novák Jan (NOV)`. */
export function getTeacherLabel({ name, shortCode }: SourceTeacher): string {
  return name && shortCode ? `${name} (${shortCode})` : name || shortCode;
}

export function getAudienceKey({ className, group }: SourceAudience): string {
  return JSON.stringify([className, group?.uniqueName]);
}

export function getAudienceLabel({ className, group }: SourceAudience): string {
  return group ? `${className} ${group.uniqueName}` : className;
}

export function getSubjectKey(subject: SourceSubject | null): string {
  return JSON.stringify([subject?.name, subject?.shortCode]);
}

/** Completes a subject that lacks its name or its code. The timetable grid shows the code. */
export function createSubject(name: string, shortCode: string): SourceSubject {
  return {
    name: name || shortCode,
    shortCode: shortCode || name.slice(0, DEFAULT_CODE_LENGTH).trim().toUpperCase(),
  };
}
