import type { AffectedLesson, Excuse, ExcuseDetail } from '@sis/contract/excuses';
import { groupBy } from '@sis/rules/collections';
import { coversLesson, type ExcuseRange } from '@sis/rules/excuses';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { coversAttendance } from '../../system/excuses/covers-attendance.ts';
import { attendanceStatus } from '../attendance/expressions.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';

type CoveredLesson = AffectedLesson & { excuseId: string; periodNumber: number };

/** Lists the recorded lessons that each excuse covers, by excuse id. */
async function listRecordedLessons(
  { db }: ActorContext,
  excuseIds: string[],
): Promise<Map<string, CoveredLesson[]>> {
  const lessons = await db
    .selectFrom('excuse')
    .innerJoin('resolvedAttendance as attendance', (join) => join.on(coversAttendance))
    .innerJoin('course', 'course.id', 'attendance.courseId')
    .innerJoin('subject', 'subject.id', 'course.subjectId')
    .select([
      'excuse.id as excuseId',
      'attendance.entryId',
      'attendance.date',
      'attendance.periodNumber',
      'attendance.periodLabel',
      'subject.name as subjectName',
      'subject.shortCode as subjectCode',
      attendanceStatus,
    ])
    .where(isAnyOf('excuse.id', excuseIds))
    .orderBy('attendance.date')
    .orderBy('attendance.periodNumber')
    .execute();
  return groupBy(lessons, ({ excuseId }) => excuseId);
}

/** Lists the student's timetabled lessons on the days of each excuse, with one query for each class. */
async function listTimetabledLessons(
  { db }: ActorContext,
  excuseIds: string[],
): Promise<Map<string, CoveredLesson[]>> {
  const memberships = await db
    .selectFrom('excuse')
    .innerJoin('courseStudent as roster', 'roster.studentId', 'excuse.studentId')
    .select([
      'excuse.id as excuseId',
      'roster.classId',
      'roster.courseId',
      sql<string>`greatest(excuse.from_date, roster.valid_from)`.as('fromDate'),
      sql<string>`least(excuse.to_date, roster.valid_to)`.as('toDate'),
    ])
    .where(isAnyOf('excuse.id', excuseIds))
    .execute();
  const validMemberships = memberships.filter(({ fromDate, toDate }) => fromDate <= toDate);

  const lessons: CoveredLesson[] = [];
  for (const [classId, classMemberships] of groupBy(
    validMemberships,
    (membership) => membership.classId,
  )) {
    const dates = classMemberships.flatMap(({ fromDate, toDate }) => [fromDate, toDate]);
    const classLessons = await resolveLessons(db, {
      classId,
      fromDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
      toDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
    });
    const lessonsByCourseId = groupBy(classLessons, ({ courseId }) => courseId);
    for (const { excuseId, courseId, fromDate, toDate } of classMemberships) {
      for (const { period, ...lesson } of lessonsByCourseId.get(courseId) ?? []) {
        if (!lesson.isCancelled && lesson.date >= fromDate && lesson.date <= toDate) {
          lessons.push({
            ...lesson,
            excuseId,
            periodNumber: period.number,
            periodLabel: period.label,
            status: null,
          });
        }
      }
    }
  }
  return groupBy(lessons, ({ excuseId }) => excuseId);
}

/** Adds to each excuse the lessons that it covers, recorded or not, in time order. */
export async function addAffectedLessons(
  context: ActorContext,
  excuses: (Excuse & ExcuseRange)[],
): Promise<ExcuseDetail[]> {
  const excuseIds = excuses.map(({ id }) => id);
  const [timetabledLessons, recordedLessons] = await Promise.all([
    listTimetabledLessons(context, excuseIds),
    listRecordedLessons(context, excuseIds),
  ]);
  return excuses.map((excuse) => {
    // A recorded lesson comes later, so it replaces the timetabled one with the same key.
    const candidates = [
      ...(timetabledLessons.get(excuse.id) ?? []),
      ...(recordedLessons.get(excuse.id) ?? []),
    ];
    const lessonsByKey = new Map(
      candidates.map((lesson) => [lesson.entryId + lesson.date, lesson]),
    );
    const lessons = [...lessonsByKey.values()]
      .filter(({ date, periodNumber }) => coversLesson(excuse, date, periodNumber))
      .sort(
        (left, right) =>
          left.date.localeCompare(right.date) || left.periodNumber - right.periodNumber,
      );
    return { ...excuse, lessons };
  });
}
