import type { CoverAbsence, CoverLesson } from '@sis/contract/cover';
import { getLessonId } from '@sis/contract/lessons';
import { groupBy } from '@sis/rules/collections';
import { needsDecision } from '@sis/rules/cover';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import type { LessonFilter } from '../timetable/select-occurrences.ts';
import { listAffectedCourseIds } from './affected-courses.ts';

export interface Schedule {
  absences: CoverAbsence[];
  lessons: CoverLesson[];
}

export function listAbsences(
  db: Database,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<CoverAbsence[]> {
  return db
    .selectFrom('coverAbsence')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'coverAbsence.teacherId')
    .leftJoin('class', 'class.id', 'coverAbsence.classId')
    .selectAll('coverAbsence')
    .select(sql<string>`coalesce(teacher.display_name, class.name)`.as('name'))
    .where('toDate', '>=', fromDate)
    .where('fromDate', '<=', toDate)
    .orderBy('fromDate')
    .orderBy('fromPeriod')
    .execute();
}

/** Loads the lessons that match `filter`, and the whole school's absences between its dates. */
export async function loadSchedule(db: Database, filter: LessonFilter): Promise<Schedule> {
  const { fromDate, toDate } = filter;
  const absences = await listAbsences(db, fromDate, toDate);
  const lessons = await resolveLessons(db, filter);
  const audiences = await db
    .selectFrom('courseAudience')
    .select(['courseId', 'classId', 'groupId'])
    .where(isAnyOf('courseId', [...new Set(lessons.map(({ courseId }) => courseId))]))
    .execute();
  const records = await db
    .selectFrom('lesson')
    .select(['entryId', 'date'])
    .where(isAnyOf('entryId', [...new Set(lessons.map(({ entryId }) => entryId))]))
    .where((eb) => eb.between('date', fromDate, toDate))
    .execute();
  const moves = await db
    .selectFrom('timetableChange as change')
    .innerJoin('timetableEntry as target', 'target.id', 'change.movedToEntryId')
    .innerJoin('period', 'period.id', 'target.periodId')
    .select(['change.entryId', 'change.date', 'target.validFrom', 'period.label'])
    .select((eb) =>
      eb
        .exists(eb.selectFrom('lesson').whereRef('lesson.entryId', '=', 'target.id'))
        .as('isRecorded'),
    )
    .where((eb) => eb.between('change.date', fromDate, toDate))
    .execute();

  const audiencesByCourseId = groupBy(audiences, ({ courseId }) => courseId);
  const recordedKeys = new Set(records.map(getLessonId));
  const movesByKey = new Map(moves.map((move) => [getLessonId(move), move]));
  return {
    absences,
    lessons: lessons.map((lesson) => {
      const key = getLessonId(lesson);
      const move = movesByKey.get(key);
      return {
        ...lesson,
        audiences: audiencesByCourseId.get(lesson.courseId) ?? [],
        isRecorded: recordedKeys.has(key) || Boolean(move?.isRecorded),
        movedTo: move ? { date: move.validFrom, periodLabel: move.label } : null,
      };
    }),
  };
}

/** Lists the lessons between two inclusive dates that still need a decision. */
export async function listUncoveredLessons(
  db: Database,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<CoverLesson[]> {
  const courseIds = await listAffectedCourseIds(db, fromDate, toDate);
  const schedule = await loadSchedule(db, { fromDate, toDate, courseIds });
  return schedule.lessons.filter((lesson) => needsDecision(schedule, lesson));
}
