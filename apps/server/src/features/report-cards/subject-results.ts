import { groupBy } from '@sis/rules/collections';
import { computeAverage } from '@sis/rules/grades';
import { proposeResult, type SubjectResult } from '@sis/rules/results';
import {
  listGradeTotals,
  listSubjectRecords,
  type RecordContext,
  type RecordFilter,
  type SubjectRecord,
} from '../../system/report-cards/semester-records.ts';

export interface AveragedRecord extends SubjectRecord {
  averageHundredths: number | null;
  /** Also true if the grades have points only or are all "missed". */
  hasGrades: boolean;
}

export interface ResolvedRecord extends AveragedRecord {
  /** What the report card would state. Null leaves the subject off. */
  result: SubjectResult | null;
}

export async function listAveragedRecords(
  context: RecordContext,
  filter: RecordFilter,
): Promise<AveragedRecord[]> {
  const records = await listSubjectRecords(context, filter);
  const totals = await listGradeTotals(context, filter.semesterId, records);
  const totalsByKey = groupBy(totals, ({ studentId, subjectId }) => `${studentId}:${subjectId}`);
  return records.map((record) => {
    const grades = totalsByKey.get(`${record.studentId}:${record.subjectId}`) ?? [];
    return { ...record, averageHundredths: computeAverage(grades), hasGrades: grades.length > 0 };
  });
}

/**
 * Applies the defaults of the close. An unconfirmed subject gets its proposal, or else "not
 * assessed". A subject in which nobody in the class has a grade or a result is left off, because
 * it may be ungraded or taught in the other semester, and must not fail the whole class.
 */
export async function listResolvedRecords(
  context: RecordContext,
  filter: Omit<RecordFilter, 'courseIds'>,
): Promise<ResolvedRecord[]> {
  const records = await listAveragedRecords(context, filter);
  const classSubjects = groupBy(records, ({ classId, subjectId }) => `${classId}:${subjectId}`);
  return [...classSubjects.values()].flatMap((classRecords) => {
    const isAssessed = classRecords.some(({ final, hasGrades }) => final !== null || hasGrades);
    const fallback = isAssessed ? ('notAssessed' as const) : null;
    return classRecords.map((record) => ({
      ...record,
      result: record.final ?? proposeResult(record.averageHundredths) ?? fallback,
    }));
  });
}
