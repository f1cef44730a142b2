import type { WeightedGrade } from '@sis/rules/grades';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

/**
 * Lists the values and weights that `studentIds` got in the subject of `course` from other courses.
 * A subject teacher's scope hides those rows, but an average without them would be wrong.
 */
export function listOtherCourseGrades(
  db: Database,
  course: { schoolId: string; id: string; subjectId: string },
  semesterId: string,
  studentIds: string[],
): Promise<(WeightedGrade & { studentId: string })[]> {
  return getSystemDatabase(db)
    .selectFrom('grade')
    .innerJoin('assessment', (join) =>
      join
        .onRef('assessment.schoolId', '=', 'grade.schoolId')
        .onRef('assessment.id', '=', 'grade.assessmentId'),
    )
    .select(['grade.studentId', 'grade.value', 'assessment.weight'])
    .where('grade.schoolId', '=', course.schoolId)
    .where(isAnyOf('grade.studentId', studentIds))
    .where('grade.semesterId', '=', semesterId)
    .where('grade.subjectId', '=', course.subjectId)
    .where('grade.courseId', '<>', course.id)
    .where('grade.value', '<>', 'missed')
    .orderBy('assessment.date')
    .execute();
}
