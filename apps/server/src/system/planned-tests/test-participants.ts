import type { IsoDate } from '@sis/rules/dates';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

interface ParticipantQuery {
  schoolId: string;
  courseId: string;
  rosterDate: IsoDate;
  fromDate: IsoDate;
  toDate: IsoDate;
}

export interface TestParticipant {
  testId: string;
  date: IsoDate;
  studentId: string;
}

/**
 * Pairs each student of a course with their tests in any course. It is unscoped because a teacher
 * cannot read colleagues' rosters, so the caller may reveal only counts.
 */
export function listTestParticipants(
  db: Database,
  { schoolId, courseId, rosterDate, fromDate, toDate }: ParticipantQuery,
): Promise<TestParticipant[]> {
  return getSystemDatabase(db)
    .selectFrom('courseStudent as roster')
    .innerJoin('courseStudent as membership', 'membership.studentId', 'roster.studentId')
    .innerJoin('resolvedPlannedTest as test', 'test.courseId', 'membership.courseId')
    .select(['test.id as testId', 'test.date', 'roster.studentId'])
    .distinct()
    .where('roster.schoolId', '=', schoolId)
    .where('membership.schoolId', '=', schoolId)
    .where('test.schoolId', '=', schoolId)
    .where('roster.courseId', '=', courseId)
    .where(isRowValidOn('roster', rosterDate))
    .where((eb) => isRowValidOn('membership', eb.ref('test.date')))
    .where((eb) => eb.between('test.date', fromDate, toDate))
    .execute();
}
