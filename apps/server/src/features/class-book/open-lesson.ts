import { getClassBookLesson } from '@sis/contract/class-book';
import type { LessonKey } from '@sis/contract/lessons';
import { sortByName } from '@sis/rules/names';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { prepareQuery } from '../../access/prepare-query.ts';
import { defineHandler } from '../../http/handler.ts';
import { getAbsenceHints } from '../../system/class-book/absence-hints.ts';
import { loadLesson } from './load-lesson.ts';

const selectLessonRecord = prepareQuery((db, key: LessonKey) =>
  db
    .selectFrom('lesson')
    .select(['topic', 'number'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('attendance')
          .innerJoin('userDirectory as student', 'student.id', 'attendance.studentId')
          .select(['student.id', 'givenName', 'familyName', 'attendance.status', 'lateMinutes'])
          .where('attendance.entryId', '=', key.entryId)
          .where('attendance.date', '=', key.date),
      ).as('marks'),
    )
    .where('entryId', '=', key.entryId)
    .where('date', '=', key.date),
);

export const getClassBookLessonHandler = defineHandler(getClassBookLesson, async (key, context) => {
  const { db, actor } = context;
  const [{ lesson, canRecord, proposedNumber, roster }, [record]] = await Promise.all([
    loadLesson(context, key),
    selectLessonRecord(db, key),
  ]);

  const marks = record?.marks ?? [];
  const marksByStudentId = new Map(marks.map((mark) => [mark.id, mark]));
  // A backdated transfer removes a student from the roster, but their mark must stay correctable.
  const formerStudents = marks.filter((mark) => !roster.some(({ id }) => id === mark.id));
  const students = sortByName([...roster, ...formerStudents], actor.country);
  const hints = await getAbsenceHints(
    context,
    lesson,
    roster.map(({ id }) => id),
  );

  return {
    lesson,
    canRecord,
    canGrade: actor.role === 'admin' || actor.courseIds.includes(lesson.courseId),
    isInFuture: lesson.date > actor.today,
    isRecorded: record !== undefined,
    topic: record?.topic ?? '',
    number: record ? record.number : proposedNumber,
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
