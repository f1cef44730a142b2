import type { ReportCardVersion } from '@sis/contract/report-cards';
import type { ReportCardContent } from '@sis/contract/report-cards-schemas';
import { groupBy } from '@sis/rules/collections';
import { sortSubjects } from '@sis/rules/result-rules';
import { sql } from 'kysely';
import type { Database } from '../../db/tables.ts';
import {
  listStudentRecords,
  type RecordContext,
  type RecordFilter,
} from '../../system/report-cards/semester-records.ts';
import { buildContent } from './content.ts';
import { listResolvedRecords } from './subject-results.ts';

interface DraftCard {
  studentId: string;
  classId: string;
  content: ReportCardContent;
}

export const contentColumn = sql<ReportCardContent>`content`.as('content');

/** Builds the report cards that a close would issue now. */
export async function buildDraftCards(
  context: RecordContext,
  filter: Omit<RecordFilter, 'courseIds'>,
): Promise<DraftCard[]> {
  const { db } = context;
  const heading = await db
    .selectFrom('semester')
    .innerJoin('schoolYear', 'schoolYear.id', 'semester.schoolYearId')
    .innerJoin('school', 'school.id', 'semester.schoolId')
    .select([
      'school.country',
      'school.name as schoolName',
      'school.type as schoolType',
      'schoolYear.name as schoolYearName',
      'semester.number as semesterNumber',
      'semester.name as semesterName',
    ])
    .where('semester.id', '=', filter.semesterId)
    .executeTakeFirstOrThrow();
  const subjects = await db
    .selectFrom('subject')
    .select(['id as subjectId', 'name', 'shortCode', 'isCompulsory'])
    .execute();
  const students = await listStudentRecords(context, filter);
  const records = await listResolvedRecords(context, filter);
  const recordsByStudent = groupBy(records, ({ studentId }) => studentId);
  const sortedSubjects = sortSubjects(subjects, heading);

  return students.map(({ studentId, classId, ...student }) => {
    const studentRecords = recordsByStudent.get(studentId) ?? [];
    const studentSubjects = sortedSubjects.flatMap((subject) =>
      studentRecords
        .filter(({ subjectId }) => subjectId === subject.subjectId)
        .map(({ courseIds, averageHundredths, result, final, verbalText }) => ({
          ...subject,
          courseIds,
          averageHundredths,
          result,
          verbalText,
          isConfirmed: final !== null,
        })),
    );
    const content = buildContent({ ...heading, ...student, subjects: studentSubjects });
    return { studentId, classId, content };
  });
}

/** Lists the latest version of each matching report card that `db` can read. */
export function listLatestCards(
  db: Database,
  { semesterId, classId, studentId }: { semesterId: string; classId?: string; studentId?: string },
): Promise<(DraftCard & ReportCardVersion)[]> {
  const latestCards = db
    .selectFrom('reportCard')
    .selectAll()
    .distinctOn('studentId')
    .where('semesterId', '=', semesterId)
    .orderBy('studentId')
    .orderBy('version', 'desc');
  return db
    .selectFrom(latestCards.as('card'))
    .select(['studentId', 'classId', 'version', 'issueDate', 'reason', contentColumn])
    .where((eb) => eb.and({ classId, studentId }))
    .execute();
}
