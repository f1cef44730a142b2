import type { ResolvedLesson } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import type { RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { listEmptyGroupCourseIds } from '../../system/timetable/empty-group-courses.ts';
import { loadWeekContext, type WeekContext } from '../../system/timetable/week-context.ts';
import { resolveLessons } from './resolve-lessons.ts';

// All families of a class read the same lessons, and after a change they do so at the same moment.
// These caches hold only what everyone in the school may read. Their keys contain the revision that
// the request has just read, so a changed timetable is never served from them.

const MAX_CACHED_LESSON_COUNT = 30_000;
const MAX_CACHED_CONTEXT_COUNT = 500;

interface TimetableKey {
  schoolId: string;
  revisionIds: string[];
  fromDate: IsoDate;
  toDate: IsoDate;
}

interface ClassTimetable {
  lessons: readonly ResolvedLesson[];
  emptyGroupCourseIds: readonly string[];
}

const weekContexts = new LRUCache<string, WeekContext>({ max: MAX_CACHED_CONTEXT_COUNT });

const classTimetables = new LRUCache<string, ClassTimetable>({
  maxSize: MAX_CACHED_LESSON_COUNT,
  sizeCalculation: ({ lessons }) => Math.max(lessons.length, 1),
});

export function selectRevisionIds(db: Database): RawBuilder<string[]> {
  return selectArray(
    db.selectFrom('timetableRevision as revision').select('revision.id').orderBy('revision.id'),
  );
}

function serializeKey({ schoolId, revisionIds, fromDate, toDate }: TimetableKey): string {
  return [schoolId, ...revisionIds, fromDate, toDate].join();
}

export async function getWeekContext(db: Database, key: TimetableKey): Promise<WeekContext> {
  const cacheKey = serializeKey(key);
  let context = weekContexts.get(cacheKey);
  if (!context) {
    context = await loadWeekContext(db, key);
    weekContexts.set(cacheKey, context);
  }
  return context;
}

export async function getClassTimetable(
  db: Database,
  key: TimetableKey,
  classId: string,
): Promise<ClassTimetable> {
  const { schoolId, fromDate, toDate } = key;
  const cacheKey = `${serializeKey(key)},${classId}`;
  let timetable = classTimetables.get(cacheKey);
  if (!timetable) {
    const [lessons, emptyGroupCourseIds] = await Promise.all([
      resolveLessons(db, { fromDate, toDate, classId }),
      listEmptyGroupCourseIds(db, { schoolId, classId }),
    ]);
    timetable = { lessons, emptyGroupCourseIds };
    classTimetables.set(cacheKey, timetable);
  }
  return timetable;
}
