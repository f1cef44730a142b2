import type { ResolvedLesson } from '@sis/contract/lessons';
import type { Input } from '@sis/contract/route';
import type { LessonBooking, listBookings } from '@sis/contract/timetable';
import { type CourseAttendees, haveSharedStudents } from '@sis/rules/clashes';
import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { occursOn } from '@sis/rules/occurrence';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { normalizeWeeklyRule } from './entries.ts';
import { resolveLessons } from './resolve-lessons.ts';

/** Returns those of `otherCourseIds` that have a student of `courseId` on `date`. */
async function findOverlappingCourseIds(
  db: Database,
  courseId: string,
  otherCourseIds: string[],
  date: IsoDate,
): Promise<string[]> {
  const courses: (CourseAttendees & { id: string })[] = await db
    .selectFrom('course')
    .select((eb) => [
      'id',
      jsonArrayFrom(
        eb
          .selectFrom('courseAudience')
          .select(['classId', 'groupId'])
          .whereRef('courseId', '=', 'course.id'),
      ).as('audiences'),
      selectArray(
        eb
          .selectFrom('courseStudent')
          .select('studentId')
          .whereRef('courseId', '=', 'course.id')
          .where(isRowValidOn('courseStudent', date)),
      ).as('studentIds'),
    ])
    .where(isAnyOf('id', [courseId, ...otherCourseIds]))
    .execute();
  const course = courses.find(({ id }) => id === courseId);
  return courses.filter((other) => course && haveSharedStudents(course, other)).map(({ id }) => id);
}

function getBookingKey({ entryId, teachers, rooms }: ResolvedLesson): string {
  return [entryId, ...teachers.map(({ id }) => id), ...rooms.map(({ id }) => id)].join();
}

/** Lists the lessons that take place whenever the described lesson would. */
export async function findBookings(
  db: Database,
  input: Input<typeof listBookings>,
): Promise<LessonBooking[]> {
  const { courseId, periodId, weekday, validFrom, validTo, ignoredEntryId } = input;
  const recurrence = { ...normalizeWeeklyRule(input), validFrom, validTo };
  const { endDate } = await db
    .selectFrom('course')
    .innerJoin('schoolYear', 'schoolYear.id', 'course.schoolYearId')
    .select('schoolYear.endDate')
    .where('course.id', '=', courseId)
    .executeTakeFirstOrThrow();
  const toDate = validTo !== null && validTo < endDate ? validTo : endDate;

  const lessons = await resolveLessons(db, { fromDate: validFrom, toDate, periodId, weekday });
  const concurrentLessons = lessons.filter(
    (lesson) =>
      !lesson.isCancelled && lesson.entryId !== ignoredEntryId && occursOn(recurrence, lesson.date),
  );
  const firstLessons = [...groupBy(concurrentLessons, getBookingKey).values()].flatMap((repeats) =>
    repeats.slice(0, 1),
  );

  const overlappingCourseIds = await findOverlappingCourseIds(
    db,
    courseId,
    firstLessons.map((lesson) => lesson.courseId),
    validFrom,
  );
  return firstLessons.map((lesson) => ({
    ...lesson,
    hasSharedStudents: overlappingCourseIds.includes(lesson.courseId),
  }));
}
