import type { GradeValue } from '@sis/rules/grades';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { RecordContext } from '../report-cards/semester-records.ts';
import { refreshCourseTotals } from './course-totals.ts';

/** Counts the whole school's grades by teacher and value. The caller must be management. */
export async function countGivenGrades(
  { db, actor: { schoolId } }: RecordContext,
  semesterId: string,
): Promise<{ teacherId: string; value: GradeValue | null; count: number }[]> {
  await refreshCourseTotals(db, { schoolId, semesterId });
  return getSystemDatabase(db)
    .selectFrom('gradeValueTotal')
    .select(({ fn }) => ['teacherId', 'value', fn.sum<number>('gradeCount').as('count')])
    .where((eb) => eb.and({ schoolId, semesterId }))
    .groupBy(['teacherId', 'value'])
    .execute();
}
