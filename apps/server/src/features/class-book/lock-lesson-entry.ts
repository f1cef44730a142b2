import type { LessonKey } from '@sis/contract/lessons';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import type { Database } from '../../db/tables.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';

const lockEntry = prepareQuery((db, { entryId }: { entryId: string }) =>
  db
    .selectFrom('timetableEntry')
    .select(['courseId', 'periodId', 'validTo'])
    .where('id', '=', entryId)
    .forShare(),
);

/**
 * Share-locks the lesson's timetable entry, so that a save and a change of the entry wait for each
 * other, and returns its id. If a permanent change has replaced the entry since the save was made,
 * it is the entry that now holds the same course in the same period.
 */
export async function lockLessonEntry(db: Database, { entryId, date }: LessonKey): Promise<string> {
  const { courseId, periodId, validTo } = takeFirstOrThrow(await lockEntry(db, { entryId }));
  if (validTo === null || validTo >= date) {
    return entryId;
  }
  const [successor] = await resolveLessons(db, {
    courseId,
    periodId,
    fromDate: date,
    toDate: date,
  });
  return successor ? lockLessonEntry(db, successor) : entryId;
}
