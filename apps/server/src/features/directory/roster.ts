import type { IsoDate } from '@sis/rules/dates';
import { type PersonName, sortByName } from '@sis/rules/names';
import { isRowValidOn } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface RosterStudent extends PersonName {
  id: string;
  /** The student's class on the date of the roster. */
  classId: string;
}

/** Lists the students who attend `courseId` on `date`, in alphabetical order. */
export async function listCourseRoster(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  courseId: string,
  date: IsoDate,
): Promise<RosterStudent[]> {
  const students = await db
    .selectFrom('courseStudent')
    .innerJoin('userDirectory as student', 'student.id', 'courseStudent.studentId')
    .select(['student.id', 'student.givenName', 'student.familyName', 'courseStudent.classId'])
    .distinct()
    .where('courseStudent.courseId', '=', courseId)
    .where(isRowValidOn('courseStudent', date))
    .execute();
  return sortByName(students, actor.country);
}
