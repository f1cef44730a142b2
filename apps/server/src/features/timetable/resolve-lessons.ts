import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import { groupBy } from '@sis/rules/collections';
import { prepareQuery } from '../../access/prepare-query.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import type { Database } from '../../db/tables.ts';
import {
  type LessonChange,
  type LessonData,
  selectLessonData,
} from '../../system/timetable/lesson-data.ts';
import { type LessonFilter, selectOccurrences } from './select-occurrences.ts';

const loadLessonData = prepareQuery((db, filter: LessonFilter) =>
  selectLessonData(db, selectOccurrences(db, filter)),
);

function createLookup<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) {
      throw new Error(`A lesson refers to id ${id}, which selectLessonData did not return`);
    }
    return item;
  };
}

function joinNotes(changes: LessonChange[]): string {
  return [...new Set(changes.map(({ note }) => note))].filter(Boolean).join(' · ');
}

function applyChanges(data: LessonData): ResolvedLesson[] {
  const getCourse = createLookup(data.courses);
  const getPeriod = createLookup(data.periods);
  const getTeacher = createLookup(data.teachers);
  const getRoom = createLookup(data.rooms);
  const changesByEntryId = groupBy(data.changes, ({ entryId }) => entryId);

  return data.lessons.map((lesson) => {
    const { entryId, date, courseId } = lesson;
    const { subjectId, subjectName, subjectCode, audienceName } = getCourse(courseId);
    const changes = changesByEntryId.get(entryId)?.filter((change) => change.date === date) ?? [];
    const substituteId = changes.find(({ kind }) => kind === 'substitute')?.teacherId;
    const changedRoomId = changes.find(({ kind }) => kind === 'room')?.roomId;
    const regularTeachers = lesson.teacherIds.map(getTeacher);
    const regularRooms = lesson.roomIds.map(getRoom);
    return {
      entryId,
      date,
      period: getPeriod(lesson.periodId),
      semesterId: lesson.semesterId,
      courseId,
      subjectId,
      subjectName,
      subjectCode,
      audienceName,
      teachers: substituteId ? [getTeacher(substituteId)] : regularTeachers,
      rooms: changedRoomId ? [getRoom(changedRoomId)] : regularRooms,
      regularTeachers,
      regularRooms,
      isCancelled: changes.some(({ kind }) => kind === 'cancelled'),
      isAdded: lesson.isAdded,
      hasSubstitute: Boolean(substituteId),
      hasRoomChange: Boolean(changedRoomId),
      changeNote: joinNotes(changes) || lesson.note,
    };
  });
}

export function compareLessons(left: ResolvedLesson, right: ResolvedLesson): number {
  return (
    left.date.localeCompare(right.date) ||
    left.period.number - right.period.number ||
    left.audienceName.localeCompare(right.audienceName) ||
    left.entryId.localeCompare(right.entryId)
  );
}

/**
 * Returns the lessons that match `filter` with each date's changes applied, ordered by date and
 * period. Free days and dates outside a semester have none. Cancelled lessons are included.
 */
export async function resolveLessons(
  db: Database,
  filter: LessonFilter,
): Promise<ResolvedLesson[]> {
  const data = parseJsonRow<LessonData>(await loadLessonData(db, filter));
  return applyChanges(data).sort(compareLessons);
}

/** Returns one lesson, or throws `not_found` if the entry has none on that date. */
export async function resolveLesson(
  db: Database,
  { entryId, date }: LessonKey,
): Promise<ResolvedLesson> {
  const [lesson] = await resolveLessons(db, { entryId, fromDate: date, toDate: date });
  if (!lesson) {
    throw createError('not_found');
  }
  return lesson;
}
