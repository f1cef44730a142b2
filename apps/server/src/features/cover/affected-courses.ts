import type { IsoDate } from '@sis/rules/dates';
import type { Database } from '../../db/tables.ts';

/**
 * Lists the courses whose lessons between two inclusive dates can have or cause a cover issue: those
 * of an absent class or teacher, those with a substitute, and a substitute's own in that period.
 */
export async function listAffectedCourseIds(
  db: Database,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<string[]> {
  const absences = db
    .selectFrom('coverAbsence as absence')
    .where('absence.toDate', '>=', fromDate)
    .where('absence.fromDate', '<=', toDate);
  const substitutions = db
    .selectFrom('timetableChange as change')
    .innerJoin('timetableEntry as covered', 'covered.id', 'change.entryId')
    .where('change.kind', '=', 'substitute')
    .where((eb) => eb.between('change.date', fromDate, toDate));
  const absentClassCourses = absences
    .innerJoin('courseAudience as audience', 'audience.classId', 'absence.classId')
    .select('audience.courseId');
  const absentTeacherCourses = absences
    .innerJoin('entryTeacher', 'entryTeacher.teacherId', 'absence.teacherId')
    .innerJoin('timetableEntry as entry', 'entry.id', 'entryTeacher.entryId')
    .select('entry.courseId');
  const concurrentCourses = substitutions
    .innerJoin('entryTeacher', 'entryTeacher.teacherId', 'change.substituteTeacherId')
    .innerJoin('timetableEntry as entry', 'entry.id', 'entryTeacher.entryId')
    .select('entry.courseId')
    .whereRef('entry.periodId', '=', 'covered.periodId')
    .whereRef('entry.weekday', '=', 'covered.weekday');
  const rows = await substitutions
    .select('covered.courseId')
    .union([absentClassCourses, absentTeacherCourses, concurrentCourses])
    .execute();
  return rows.map(({ courseId }) => courseId);
}
