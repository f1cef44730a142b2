import { type CoverLesson, createAbsence, createCoverError, endAbsence } from '@sis/contract/cover';
import { createError } from '@sis/contract/errors';
import { getLessonId } from '@sis/contract/lessons';
import { type Absence, affectsLesson, findCoverIssue, includesSlot } from '@sis/rules/cover';
import { addDays } from '@sis/rules/dates';
import { lockSchool } from '../../db/lock-school.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { assertCanTeach } from '../timetable/guards.ts';
import { announceCover, type CoverChange } from './announce-cover.ts';
import { applyDecision } from './apply-decision.ts';
import { listAbsences, loadSchedule } from './schedule.ts';

function includesStartOf(absence: Absence, other: Absence): boolean {
  return includesSlot(absence, { date: other.fromDate, period: { number: other.fromPeriod ?? 0 } });
}

async function assertValidAbsence(db: Database, absence: Absence): Promise<void> {
  const { teacherId, classId, fromDate, toDate } = absence;
  if (teacherId && !classId) {
    await assertCanTeach(db, [teacherId], 'teacherId');
  } else if (classId && !teacherId) {
    await db.selectFrom('class').select('id').where('id', '=', classId).executeTakeFirstOrThrow();
  } else {
    throw createError('invalid_input', { field: 'teacherId' });
  }
  if (!includesStartOf(absence, absence)) {
    throw createCoverError('absence_range_reversed', {
      field: toDate < fromDate ? 'toDate' : 'toPeriod',
    });
  }
  const hasOverlap = (await listAbsences(db, fromDate, toDate))
    .filter((other) => other.teacherId === teacherId && other.classId === classId)
    .some((other) => includesStartOf(other, absence) || includesStartOf(absence, other));
  if (hasOverlap) {
    throw createCoverError('absence_overlap');
  }
}

export const createAbsenceHandler = defineHandler(createAbsence, async (input, context) => {
  const { db, actor } = context;
  await lockSchool(db);
  await assertValidAbsence(db, input);
  await publishRefetchHint(context, ['timetable'], { roles: ['admin'] });
  return db
    .insertInto('coverAbsence')
    .values({ ...input, schoolId: actor.schoolId, note: input.classId ? input.note : '' })
    .returning('id as absenceId')
    .executeTakeFirstOrThrow();
});

/** Lists the unrecorded lessons whose cover only `removedAbsence` made necessary. */
async function listRestorableLessons(
  db: Database,
  removedAbsence: Absence,
): Promise<CoverLesson[]> {
  const { fromDate, toDate } = removedAbsence;
  const coverChanges = await db
    .selectFrom('timetableChange')
    .innerJoin('timetableEntry as entry', 'entry.id', 'timetableChange.entryId')
    .select(['entryId', 'date', 'entry.courseId'])
    .where('isCover', '=', true)
    .where('kind', '<>', 'room')
    .where((eb) => eb.between('date', fromDate, toDate))
    .orderBy('date')
    .execute();
  const coveredKeys = new Set(coverChanges.map(getLessonId));
  const schedule = await loadSchedule(db, {
    fromDate,
    toDate: coverChanges.at(-1)?.date ?? fromDate,
    courseIds: coverChanges.map(({ courseId }) => courseId),
  });
  return schedule.lessons.filter((lesson) => {
    const regularLesson = {
      ...lesson,
      teachers: lesson.regularTeachers,
      isCancelled: false,
      hasSubstitute: false,
    };
    return (
      coveredKeys.has(getLessonId(lesson)) &&
      !lesson.isRecorded &&
      affectsLesson(removedAbsence, regularLesson) &&
      findCoverIssue(schedule, regularLesson) === null
    );
  });
}

export const endAbsenceHandler = defineHandler(
  endAbsence,
  async ({ absenceId, returnDate }, context) => {
    const { db } = context;
    await lockSchool(db);
    const absence = await db
      .selectFrom('coverAbsence')
      .selectAll()
      .where('id', '=', absenceId)
      .executeTakeFirstOrThrow();
    if (returnDate > absence.toDate) {
      return { restoredCount: 0 };
    }
    const isShortened = returnDate > absence.fromDate;
    if (isShortened) {
      await db
        .updateTable('coverAbsence')
        .set({ toDate: addDays(returnDate, -1), toPeriod: null })
        .where('id', '=', absenceId)
        .execute();
    } else {
      await db.deleteFrom('coverAbsence').where('id', '=', absenceId).execute();
    }

    const removedAbsence = isShortened
      ? { ...absence, fromDate: returnDate, fromPeriod: null }
      : absence;
    const changes: CoverChange[] = [];
    for (const lesson of await listRestorableLessons(db, removedAbsence)) {
      changes.push(await applyDecision(context, lesson, { action: 'restore' }, []));
    }
    await announceCover(context, changes);
    return { restoredCount: changes.length };
  },
);
