import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { getCycleIndex } from '@sis/rules/occurrence';
import type { Row, SchoolState, StoredEntry } from '../school-state.ts';
import type { SelectedLesson } from './select-lessons.ts';
import { getLatestDate } from './start-date.ts';

type EntryColumns = Pick<
  Row<'timetableEntry'>,
  | 'id'
  | 'courseId'
  | 'weekday'
  | 'periodId'
  | 'weekPattern'
  | 'cycleMask'
  | 'cycleStartDate'
  | 'validFrom'
  | 'validTo'
>;

export interface Entry extends EntryColumns {
  teacherIds: string[];
  roomIds: string[];
}

/** A lesson of the file as it should be stored. */
export interface FileEntry extends Entry {
  validTo: IsoDate;
  lesson: SelectedLesson;
}

export interface EntryPlan {
  added: FileEntry[];
  /** These end on the day before the start date. */
  ended: StoredEntry[];
  unchangedCount: number;
}

/** Equal for the versions of one lesson, whatever their teachers, rooms and weeks. */
export function getSlotKey({ courseId, weekday, periodId }: Entry): string {
  return `${courseId} ${weekday} ${periodId}`;
}

/** Keeps the stored entries that already agree with the file from `startDate` on, and ends the rest. */
export function planEntries(
  { schoolYear }: SchoolState,
  replaceableEntries: StoredEntry[],
  fileEntries: FileEntry[],
  startDate: IsoDate,
): EntryPlan {
  const getFirstDate = (entry: Entry): IsoDate => getLatestDate(entry.validFrom, startDate);
  const getLastDate = (entry: Entry): IsoDate => entry.validTo ?? schoolYear.endDate;

  function getContentKey(entry: Entry): string {
    const { weekPattern, cycleMask, cycleStartDate, teacherIds, roomIds } = entry;
    return JSON.stringify([
      getSlotKey(entry),
      weekPattern,
      cycleMask,
      cycleMask && cycleStartDate && getCycleIndex(startDate, cycleStartDate, cycleMask.length),
      [...teacherIds].sort(),
      [...roomIds].sort(),
      getFirstDate(entry),
      getLastDate(entry),
    ]);
  }

  const currentEntries = replaceableEntries.filter(
    (entry) => getFirstDate(entry) <= getLastDate(entry),
  );
  const unmatchedByKey = groupBy(currentEntries, getContentKey);
  const added: FileEntry[] = [];
  for (const entry of fileEntries) {
    const keptEntry = unmatchedByKey.get(getContentKey(entry))?.shift();
    if (!keptEntry) {
      added.push(entry);
    }
  }
  return {
    added,
    ended: [...unmatchedByKey.values()].flat(),
    unchangedCount: fileEntries.length - added.length,
  };
}
