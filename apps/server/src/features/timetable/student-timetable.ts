import type { ResolvedLesson } from '@sis/contract/lessons';
import type { TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { isValidOn } from '@sis/rules/occurrence';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import type { ActorContext } from '../../http/handler.ts';
import { getClassTimetable, getWeekContext, selectRevisionIds } from './timetable-cache.ts';

interface StudentRange {
  studentId: string;
  fromDate: IsoDate;
  toDate: IsoDate;
}

const selectAttendedCourses = prepareQuery((db, { studentId, fromDate, toDate }: StudentRange) => {
  const enrollments = db
    .selectFrom('enrollment')
    .select((eb) => [
      'classId',
      'validFrom',
      'validTo',
      jsonArrayFrom(
        eb
          .selectFrom('courseStudent as membership')
          .select(['courseId', 'membership.validFrom', 'membership.validTo'])
          .where('membership.studentId', '=', studentId)
          .whereRef('membership.classId', '=', 'enrollment.classId'),
      ).as('memberships'),
    ])
    .where('studentId', '=', studentId)
    .where('validFrom', '<=', toDate)
    .where((eb) => eb('validTo', 'is', null).or('validTo', '>=', fromDate))
    .orderBy('validFrom');
  return db.selectNoFrom([
    selectRevisionIds(db).as('revisionIds'),
    jsonArrayFrom(enrollments).as('enrollments'),
  ]);
});

function isDuringOwnLesson(lesson: ResolvedLesson, ownLessons: ResolvedLesson[]): boolean {
  return ownLessons.some(
    ({ date, period }) => date === lesson.date && period.id === lesson.period.id,
  );
}

/** Picks the student's lessons from those of their classes. An empty group's are tentative. */
export async function loadStudentTimetable(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  range: StudentRange,
): Promise<TimetableWeek> {
  const { revisionIds, enrollments } = takeFirstOrThrow(await selectAttendedCourses(db, range));
  const { fromDate, toDate } = range;
  const key = { schoolId: actor.schoolId, revisionIds, fromDate, toDate };

  const lessons: ResolvedLesson[] = [];
  const emptyGroupLessons: ResolvedLesson[] = [];
  for (const enrollment of enrollments) {
    const timetable = await getClassTimetable(db, key, enrollment.classId);
    for (const lesson of timetable.lessons.filter(({ date }) => isValidOn(enrollment, date))) {
      const isAttended = enrollment.memberships.some(
        (membership) =>
          membership.courseId === lesson.courseId && isValidOn(membership, lesson.date),
      );
      if (isAttended) {
        lessons.push(lesson);
      } else if (timetable.emptyGroupCourseIds.includes(lesson.courseId)) {
        emptyGroupLessons.push(lesson);
      }
    }
  }
  return {
    ...(await getWeekContext(db, key)),
    lessons,
    tentativeLessons: emptyGroupLessons.filter((lesson) => !isDuringOwnLesson(lesson, lessons)),
  };
}
