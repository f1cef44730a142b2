import type { IsoDate } from '@sis/rules/dates';
import type { PeopleContext } from './guards.ts';

/**
 * Finds the last day whose records would change if the student left or, with `newClassId`, moved:
 * a day with their attendance or grade in another class, a past day with a recorded lesson of the
 * new class, or the end of a closed semester.
 */
export async function findLastRecordedDate(
  { db, actor }: PeopleContext,
  studentId: string,
  newClassId: string | null = null,
): Promise<IsoDate | undefined> {
  const attendanceDates = db
    .selectFrom('attendance')
    .select('date')
    .where('studentId', '=', studentId)
    .where('classId', 'is distinct from', newClassId);
  const gradeDates = db
    .selectFrom('grade')
    .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
    .select('date')
    .where('studentId', '=', studentId)
    .where('classId', 'is distinct from', newClassId);
  const newClassLessonDates = db
    .selectFrom('lesson')
    .innerJoin('courseAudience', 'courseAudience.courseId', 'lesson.courseId')
    .select('date')
    .where('classId', '=', newClassId)
    .where('date', '<', actor.today);
  const closedSemesterEndDates = db
    .selectFrom('semester')
    .select('endDate as date')
    .where('state', '=', 'closed');

  const latest = await attendanceDates
    .unionAll(gradeDates)
    .unionAll(newClassLessonDates)
    .unionAll(closedSemesterEndDates)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.date;
}
