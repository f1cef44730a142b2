import type { Country } from '@sis/rules/country';
import { prepareInsert } from '../../access/prepare-insert.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface UncheckedSemester {
  schoolId: string;
  semesterId: string;
  country: Country;
}

const insertChecks = prepareInsert('absenceCheck', ['schoolId', 'semesterId'], ['studentId']);

/** Call it when the unexcused hours of `studentIds` may have risen. Each warning is sent once. */
export function enqueueAbsenceCheck(
  { db, actor: { schoolId } }: Pick<ActorContext, 'db' | 'actor'>,
  semesterId: string,
  studentIds: string[],
): Promise<void> {
  const rows = studentIds.map((studentId) => ({ studentId }));
  return insertChecks(getSystemDatabase(db), { schoolId, semesterId }, rows);
}

export function listUncheckedSemesters(db: Database): Promise<UncheckedSemester[]> {
  return getSystemDatabase(db)
    .selectFrom('absenceCheck')
    .innerJoin('school', 'school.id', 'absenceCheck.schoolId')
    .select(['schoolId', 'semesterId', 'country'])
    .distinct()
    .execute();
}

/** Removes the semester's checks in the transaction of `db`, and returns their students' ids. */
export async function dequeueAbsenceChecks(
  db: Database,
  { schoolId, semesterId }: UncheckedSemester,
): Promise<string[]> {
  const checks = await getSystemDatabase(db)
    .deleteFrom('absenceCheck')
    .where((eb) => eb.and({ schoolId, semesterId }))
    .returning('studentId')
    .execute();
  return [...new Set(checks.map(({ studentId }) => studentId))];
}
