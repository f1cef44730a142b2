import type { IsoDate } from '@sis/rules/dates';
import { isRowValidSince } from '../../db/dated-rows.ts';
import type { Database } from '../../db/tables.ts';

/** Lists each removed teacher with the courses in which they are timetabled on `date` or later. */
export function listRemovedTeachers(
  db: Database,
  schoolYearId: string,
  date: IsoDate,
): Promise<{ courseId: string; teacherId: string }[]> {
  return db
    .selectFrom('timetableEntry')
    .innerJoin('course', 'course.id', 'timetableEntry.courseId')
    .innerJoin('entryTeacher', 'entryTeacher.entryId', 'timetableEntry.id')
    .innerJoin('userDirectory', 'userDirectory.id', 'entryTeacher.teacherId')
    .select(['courseId', 'teacherId'])
    .distinct()
    .where('userDirectory.status', '=', 'removed')
    .where('isAdded', '=', false)
    .where(isRowValidSince('timetableEntry', date))
    .where('course.schoolYearId', '=', schoolYearId)
    .execute();
}
