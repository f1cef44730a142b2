import type { IsoDate } from '@sis/rules/dates';
import { type PersonName, sortByName } from '@sis/rules/names';
import type { Expression, SelectQueryBuilder } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface RosterStudent extends PersonName {
  id: string;
  /** The student's class on the date of the roster. */
  classId: string;
}

export function selectRoster(
  db: Database,
  courseId: string | Expression<string>,
  date: IsoDate,
): SelectQueryBuilder<Tables, never, RosterStudent> {
  return db
    .selectFrom('courseStudent')
    .innerJoin('userDirectory as student', 'student.id', 'courseStudent.studentId')
    .select(['student.id', 'student.givenName', 'student.familyName', 'courseStudent.classId'])
    .distinct()
    .where('courseStudent.courseId', '=', courseId)
    .where(isRowValidOn('courseStudent', date));
}

const listStudents = prepareQuery((db, { courseId, date }: { courseId: string; date: IsoDate }) =>
  selectRoster(db, courseId, date),
);

/** Lists the students who attend `courseId` on `date`, in alphabetical order. */
export async function listCourseRoster(
  { db, actor }: Pick<ActorContext, 'db' | 'actor'>,
  courseId: string,
  date: IsoDate,
): Promise<RosterStudent[]> {
  const students = await listStudents(db, { courseId, date });
  return sortByName(students, actor.country);
}
