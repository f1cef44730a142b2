import {
  type ClassBookOwner,
  getClassBookWeek,
  listUnrecordedLessons,
} from '@sis/contract/class-book';
import { createError } from '@sis/contract/errors';
import { getLessonId, type ResolvedLesson } from '@sis/contract/lessons';
import { addDays, getWeekStart, type IsoDate } from '@sis/rules/dates';
import { getSchoolTime } from '@sis/rules/local-time';
import type { Actor } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import type { LessonFilter } from '../timetable/select-occurrences.ts';

const MAX_LISTED_UNRECORDED_LESSONS = 50;

/** Spans the summer holidays. */
const MAX_SEARCH_DAYS = 77;

/** An admin may list anyone's class book; a teacher their own and that of the class they lead. */
function authorizeOwner(
  actor: Actor,
  { classId, teacherId = actor.userId }: ClassBookOwner,
): ClassBookOwner {
  const isOwn = classId ? actor.homeroomClassIds.includes(classId) : teacherId === actor.userId;
  if (!isOwn && actor.role !== 'admin') {
    throw createError('not_found');
  }
  return classId ? { classId } : { teacherId };
}

function listEntryIds(lessons: ResolvedLesson[]): string[] {
  return [...new Set(lessons.map(({ entryId }) => entryId))];
}

async function findLessonAfter(
  db: Database,
  owner: ClassBookOwner,
  date: IsoDate,
): Promise<ResolvedLesson | null> {
  for (const dayCount of [7, MAX_SEARCH_DAYS]) {
    const range = { fromDate: addDays(date, 1), toDate: addDays(date, dayCount) };
    const lessons = await resolveLessons(db, { ...owner, ...range });
    const lesson = lessons.find(({ isCancelled }) => !isCancelled);
    if (lesson) {
      return lesson;
    }
  }
  return null;
}

async function findLastLessonDate(
  db: Database,
  owner: ClassBookOwner,
  toDate: IsoDate,
): Promise<IsoDate | null> {
  const fromDate = addDays(toDate, -MAX_SEARCH_DAYS);
  const lessons = await resolveLessons(db, { ...owner, fromDate, toDate });
  return lessons.at(-1)?.date ?? null;
}

export const getClassBookWeekHandler = defineHandler(
  getClassBookWeek,
  async (input, { db, actor }) => {
    const owner = authorizeOwner(actor, input);
    const fromDate = getWeekStart(input.date);
    const toDate = addDays(fromDate, 6);
    const isCurrentWeek = fromDate === getWeekStart(actor.today);
    const [lessons, nextLesson] = await Promise.all([
      resolveLessons(db, { ...owner, fromDate, toDate }),
      isCurrentWeek ? findLessonAfter(db, owner, toDate) : null,
    ]);
    const records = await db
      .selectFrom('lesson')
      .leftJoin('attendance', (join) =>
        join
          .onRef('attendance.entryId', '=', 'lesson.entryId')
          .onRef('attendance.date', '=', 'lesson.date'),
      )
      .select(['lesson.entryId', 'lesson.date', 'lesson.topic'])
      .select(({ fn }) => [
        fn.countAll<number>().filterWhere('status', '=', 'absent').as('absentCount'),
        fn.countAll<number>().filterWhere('status', '=', 'late').as('lateCount'),
      ])
      .where(isAnyOf('lesson.entryId', listEntryIds(lessons)))
      .where((eb) => eb.between('lesson.date', fromDate, toDate))
      .groupBy(['lesson.entryId', 'lesson.date', 'lesson.topic'])
      .execute();
    const recordsById = new Map(records.map((record) => [getLessonId(record), record]));
    return {
      lessons: lessons.map((lesson) => ({
        ...lesson,
        record: recordsById.get(getLessonId(lesson)) ?? null,
      })),
      nextLesson,
      lastLessonDate:
        isCurrentWeek && !nextLesson ? await findLastLessonDate(db, owner, toDate) : null,
    };
  },
);

/** Lists the lessons of `filter` that have ended without a record, oldest first. */
export async function findUnrecordedLessons(
  { db, actor, now }: ActorContext,
  filter: LessonFilter,
): Promise<ResolvedLesson[]> {
  const toDate = filter.toDate < actor.today ? filter.toDate : actor.today;
  const lessons = await resolveLessons(db, { ...filter, toDate, isUnrecorded: true });
  const { time } = getSchoolTime(now, actor.country);
  return lessons.filter(
    (lesson) => !lesson.isCancelled && (lesson.date < actor.today || lesson.period.endTime <= time),
  );
}

export const listUnrecordedLessonsHandler = defineHandler(
  listUnrecordedLessons,
  async (input, context) => {
    const { db, actor } = context;
    const owner = authorizeOwner(actor, input);
    const openSemesters = await db
      .selectFrom('semester')
      .select(['id', 'startDate'])
      .where('state', '=', 'open')
      .where((eb) => eb.between('startDate', addDays(actor.today, -365), actor.today))
      .orderBy('startDate')
      .execute();
    const fromDate = openSemesters[0]?.startDate ?? actor.today;
    const lessons = await findUnrecordedLessons(context, {
      ...owner,
      fromDate,
      toDate: actor.today,
    });
    const unrecordedLessons = lessons.filter(({ semesterId }) =>
      openSemesters.some(({ id }) => id === semesterId),
    );
    return {
      totalCount: unrecordedLessons.length,
      lessons: unrecordedLessons.slice(-MAX_LISTED_UNRECORDED_LESSONS).reverse(),
    };
  },
);
