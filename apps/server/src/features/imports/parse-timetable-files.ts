import { catchRefusal, type ImportOutcome } from './import-error.ts';
import { combineWeeks } from './timetable/merge-lessons.ts';
import { readTimetable } from './timetable/read-timetable.ts';
import type { SourceTimetable } from './timetable/source-timetable.ts';

export function parseTimetableFiles(files: Uint8Array[]): Promise<ImportOutcome<SourceTimetable>> {
  return catchRefusal(() => files.map(readTimetable).reduce(combineWeeks));
}
