import {
  type CoverDecision,
  type CoverLesson,
  createCoverError,
  publishCover,
} from '@sis/contract/cover';
import { createError } from '@sis/contract/errors';
import { getLessonId, type LessonKey } from '@sis/contract/lessons';
import { findClashes } from '@sis/rules/clashes';
import { areAllClassesAbsent, isTeacherAbsent, listConcurrentLessons } from '@sis/rules/cover';
import { getWeekday } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { lockSchool } from '../../db/lock-school.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { findBookings } from '../timetable/bookings.ts';
import { announceCover } from './announce-cover.ts';
import { type AppliedDecision, applyDecision } from './apply-decision.ts';
import { loadSchedule, type Schedule } from './schedule.ts';

/** Loads only the dates of `keys`, which can lie months apart. `courseIds` defaults to all courses. */
async function loadScheduleOfLessons(
  db: Database,
  keys: LessonKey[],
  courseIds?: string[],
): Promise<Schedule> {
  const days: Schedule[] = [];
  for (const date of new Set(keys.map((key) => key.date))) {
    days.push(await loadSchedule(db, { fromDate: date, toDate: date, courseIds }));
  }
  return {
    absences: days.flatMap(({ absences }) => absences),
    lessons: days.flatMap(({ lessons }) => lessons),
  };
}

async function listCourseIds(db: Database, keys: LessonKey[]): Promise<string[]> {
  const entryIds = keys.map(({ entryId }) => entryId);
  const entries = await db
    .selectFrom('timetableEntry')
    .select('courseId')
    .where(isAnyOf('id', entryIds))
    .execute();
  return entries.map(({ courseId }) => courseId);
}

function getLesson({ lessons }: Schedule, { entryId, date }: LessonKey): CoverLesson {
  const lesson = lessons.find((other) => other.entryId === entryId && other.date === date);
  if (!lesson) {
    throw createCoverError('cover_lesson_missing', { params: { date } });
  }
  return lesson;
}

function isAlreadyApplied(lesson: CoverLesson, { action, teacherId }: CoverDecision): boolean {
  switch (action) {
    case 'substitute':
      return lesson.hasSubstitute && lesson.teachers[0]?.id === teacherId;
    case 'cancel':
      return lesson.isCancelled && !lesson.movedTo;
    case 'restore':
      return !lesson.isCancelled && !lesson.hasSubstitute;
    case 'move':
      return false;
  }
}

function assertTeachersAvailable(schedule: Schedule, lesson: CoverLesson): void {
  const busyTeachers = listConcurrentLessons(schedule, lesson).flatMap(({ teachers }) => teachers);
  for (const { id, name } of lesson.teachers) {
    if (
      isTeacherAbsent(schedule.absences, id, lesson) ||
      busyTeachers.some((teacher) => teacher.id === id)
    ) {
      throw createCoverError('substitute_unavailable', {
        params: { name, date: lesson.date, period: lesson.period.label },
      });
    }
  }
}

async function assertTargetFree(
  db: Database,
  schedule: Schedule,
  lesson: CoverLesson,
): Promise<void> {
  const { entryId, courseId, date, period, rooms, audienceName } = lesson;
  const bookings = await findBookings(db, {
    courseId,
    periodId: period.id,
    weekday: getWeekday(date),
    weekPattern: 'every',
    cycleMask: null,
    cycleStartDate: null,
    validFrom: date,
    validTo: date,
    ignoredEntryId: entryId,
  });
  const [clash] = findClashes({ teacherIds: [], roomIds: rooms.map(({ id }) => id) }, bookings);
  if (clash || areAllClassesAbsent(schedule.absences, lesson)) {
    throw createCoverError('move_target_occupied', {
      params: { name: clash?.name ?? audienceName, date, period: period.label },
    });
  }
}

async function markAsCover(db: Database, keys: LessonKey[]): Promise<void> {
  const entryIds = keys.map(({ entryId }) => entryId);
  const dates = keys.map(({ date }) => date);
  await db
    .updateTable('timetableChange')
    .set({ isCover: true })
    .where(
      sql<boolean>`(entry_id, date) in (select * from unnest(${entryIds}::uuid[], ${dates}::date[]))`,
    )
    .execute();
}

export const publishCoverHandler = defineHandler(publishCover, async ({ decisions }, context) => {
  const { db } = context;
  if (new Set(decisions.map(getLessonId)).size < decisions.length) {
    throw createError('invalid_input', { field: 'decisions' });
  }
  await lockSchool(db);
  const oldSchedule = await loadScheduleOfLessons(
    db,
    decisions,
    await listCourseIds(db, decisions),
  );
  const newDecisions = decisions.filter(
    (decision) => !isAlreadyApplied(getLesson(oldSchedule, decision), decision),
  );
  const changes: AppliedDecision[] = [];
  for (const decision of newDecisions) {
    changes.push(
      await applyDecision(
        context,
        getLesson(oldSchedule, decision),
        decision,
        oldSchedule.absences,
      ),
    );
  }
  await markAsCover(db, newDecisions);

  // The result is checked as a whole, because one decision can free the teacher of another.
  const newSchedule = await loadScheduleOfLessons(
    db,
    changes.flatMap(({ placement }) => placement ?? []),
  );
  for (const { type, placement } of changes) {
    if (placement) {
      const lesson = getLesson(newSchedule, placement);
      assertTeachersAvailable(newSchedule, lesson);
      if (type === 'moved') {
        await assertTargetFree(db, newSchedule, lesson);
      }
    }
  }
  await announceCover(context, changes);
  return {};
});
