import { createError } from '@sis/contract/errors';
import type { PersonName } from '@sis/rules/names';
import { sql } from 'kysely';
import type { ActorContext } from '../../http/handler.ts';

const isEnrolledDuringSemester = sql<boolean>`
  daterange(enrollment.valid_from, enrollment.valid_to + 1)
    && daterange(semester.start_date, semester.end_date, '[]')`;

/** Lists who was in the class during the semester, for its class teacher and management only. */
export function listSemesterStudents(
  { db, actor }: ActorContext,
  classId: string,
  semesterId: string,
): Promise<(PersonName & { id: string })[]> {
  if (actor.role !== 'admin' && !actor.homeroomClassIds.includes(classId)) {
    throw createError('not_found');
  }
  return db
    .selectFrom('enrollment')
    .innerJoin('semester', (join) => join.on(isEnrolledDuringSemester))
    .innerJoin('userDirectory as student', 'student.id', 'enrollment.studentId')
    .select(['student.id', 'student.givenName', 'student.familyName'])
    .distinct()
    .where('enrollment.classId', '=', classId)
    .where('semester.id', '=', semesterId)
    .execute();
}
