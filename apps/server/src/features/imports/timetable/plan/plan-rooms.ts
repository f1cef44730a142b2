import { randomUUID } from 'node:crypto';
import { listUnique } from '../collections.ts';
import type { SchoolState } from '../school-state.ts';
import type { SourceLesson } from '../source-timetable.ts';
import { matchByName, normalizeCode, type TablePlan } from './table-plan.ts';

/** The ids are keyed by the room's name in the file. */
export function planRooms(
  { schoolId, rooms }: SchoolState,
  lessons: SourceLesson[],
): TablePlan<'room'> {
  const candidates = listUnique(lessons.flatMap((lesson) => lesson.rooms)).map((name) => ({
    schoolId,
    id: randomUUID(),
    name,
  }));
  const matches = matchByName(candidates, rooms, normalizeCode);
  return {
    added: candidates.filter((room) => !matches.has(room)),
    changed: [...matches.values()]
      .filter(({ isArchived }) => isArchived)
      .map((room) => ({ ...room, isArchived: false })),
    ids: new Map(candidates.map((room) => [room.name, (matches.get(room) ?? room).id])),
  };
}
