import { getClassBookLesson } from '@sis/contract/class-book';
import { type PersonName, sortByName } from '@sis/rules/names';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { getAbsenceHints } from '../../system/class-book/absence-hints.ts';
import { proposeLessonNumber } from './course-lessons.ts';
import { type LoadedLesson, loadLesson } from './load-lesson.ts';

/** A backdated transfer removes a student from the roster, but their mark must stay correctable. */
async function listFormerStudents(
  db: Database,
  { roster, record }: LoadedLesson,
): Promise<(PersonName & { id: string })[]> {
  const rosterIds = new Set(roster.map(({ id }) => id));
  const formerIds = (record?.marks ?? []).map(({ id }) => id).filter((id) => !rosterIds.has(id));
  if (formerIds.length === 0) {
    return [];
  }
  return db
    .selectFrom('userDirectory')
    .select(['id', 'givenName', 'familyName'])
    .where(isAnyOf('id', formerIds))
    .execute();
}

export const getClassBookLessonHandler = defineHandler(getClassBookLesson, async (key, context) => {
  const { db, actor } = context;
  const loaded = await loadLesson(context, key);
  const { lesson, courseKey, canRecord, roster, record } = loaded;

  const marksByStudentId = new Map(record?.marks.map((mark) => [mark.id, mark]));
  const formerStudents = await listFormerStudents(db, loaded);
  const students = sortByName([...roster, ...formerStudents], actor.country);
  const unmarkedIds = roster.map(({ id }) => id).filter((id) => !marksByStudentId.has(id));
  const hints = await getAbsenceHints(context, lesson, roster, unmarkedIds);

  return {
    lesson,
    canRecord,
    canGrade: actor.role === 'admin' || actor.courseIds.includes(lesson.courseId),
    isInFuture: lesson.date > actor.today,
    isRecorded: record !== null,
    topic: record?.topic ?? '',
    number: record ? record.number : await proposeLessonNumber(context, courseKey, lesson),
    students: students.map(({ id, givenName, familyName }) => ({
      id,
      givenName,
      familyName,
      mark: marksByStudentId.get(id) ?? null,
      excusedUntil: hints.excusedUntil[id] ?? null,
      previousLesson: hints.previousLessons[id] ?? null,
    })),
  };
});
