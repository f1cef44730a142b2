import type { IsoDate } from '@sis/rules/dates';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';

/** Both dates are inclusive. A lesson must match every field that is given. */
export interface LessonFilter {
  fromDate: IsoDate;
  toDate: IsoDate;
  entryId?: string;
  courseId?: string;
  classId?: string;
  /** Matches the lessons on whose roster the student is on that date. */
  studentId?: string;
  /** Matches the regular teachers and the substitute. */
  teacherId?: string;
  /** Matches the regular rooms and the changed room. */
  roomId?: string;
  periodId?: string;
  weekday?: number;
}

interface LessonTables extends Tables {
  entry: Tables['timetableEntry'];
  occurrence: { date: IsoDate };
}

type Condition = Expression<SqlBool>;

/** Builds expressions over the `entry` and `occurrence` rows of the query in `resolveLessons`. */
export const lessonBuilder = expressionBuilder<LessonTables, 'entry' | 'occurrence'>();

function isOfClass(classId: string): Condition {
  const courseIds = lessonBuilder
    .selectFrom('courseAudience')
    .select('courseAudience.courseId')
    .where('classId', '=', classId);
  return sql`entry.course_id = any(${selectArray(courseIds)})`;
}

function isOfStudent(studentId: string): Condition {
  const courseIds = lessonBuilder
    .selectFrom('courseStudent as roster')
    .select('roster.courseId')
    .where('roster.studentId', '=', studentId);
  // The first condition selects entries by index; the second one tests each date.
  return lessonBuilder.and([
    sql<boolean>`entry.course_id = any(${selectArray(courseIds)})`,
    lessonBuilder.exists(
      courseIds
        .whereRef('roster.courseId', '=', 'entry.courseId')
        .where(isRowValidOn('roster', lessonBuilder.ref('occurrence.date'))),
    ),
  ]);
}

function isRegularOrChangedTo(
  regularEntryIds: Expression<{ entryId: string }>,
  changedColumn: 'substituteTeacherId' | 'roomId',
  id: string,
  { fromDate, toDate }: LessonFilter,
): Condition {
  const changes = lessonBuilder
    .selectFrom('timetableChange as changed')
    .select('changed.entryId')
    .where(`changed.${changedColumn}`, '=', id)
    .where('changed.date', '>=', fromDate)
    .where('changed.date', '<=', toDate);
  return sql`
    entry.id = any(${selectArray(regularEntryIds)} || ${selectArray(changes)})
    and (entry.id in ${regularEntryIds}
      or (entry.id, occurrence.date) in ${changes.select('changed.date')})`;
}

function isOfTeacher(teacherId: string, filter: LessonFilter): Condition {
  const entryIds = lessonBuilder
    .selectFrom('entryTeacher')
    .select('entryId')
    .where('teacherId', '=', teacherId);
  return isRegularOrChangedTo(entryIds, 'substituteTeacherId', teacherId, filter);
}

function isInRoom(roomId: string, filter: LessonFilter): Condition {
  const entryIds = lessonBuilder
    .selectFrom('entryRoom')
    .select('entryId')
    .where('roomId', '=', roomId);
  return isRegularOrChangedTo(entryIds, 'roomId', roomId, filter);
}

export function buildLessonCondition(filter: LessonFilter): Condition {
  const { entryId, courseId, classId, studentId, teacherId, roomId, periodId, weekday } = filter;
  const conditions = [
    entryId !== undefined && lessonBuilder('entry.id', '=', entryId),
    courseId !== undefined && lessonBuilder('entry.courseId', '=', courseId),
    classId !== undefined && isOfClass(classId),
    studentId !== undefined && isOfStudent(studentId),
    teacherId !== undefined && isOfTeacher(teacherId, filter),
    roomId !== undefined && isInRoom(roomId, filter),
    periodId !== undefined && lessonBuilder('entry.periodId', '=', periodId),
    weekday !== undefined && lessonBuilder('entry.weekday', '=', weekday),
  ];
  return lessonBuilder.and(conditions.filter((condition) => condition !== false));
}
