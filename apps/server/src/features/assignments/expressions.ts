import type { WorkStatus } from '@sis/contract/assignments';
import type { StoredFile } from '@sis/contract/files';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../db/tables.ts';

/** The columns of a listed assignment, for a query that joins `assignment` and `courseLabel`. */
export const SUMMARY_COLUMNS = [
  'assignment.id',
  'assignment.courseId',
  'assignment.title',
  'assignment.assignedDate',
  'assignment.dueAt',
  'assignment.requiresFile',
  'courseLabel.subjectName',
  'courseLabel.audienceName',
] as const;

/** A tick does not count while the assignment requires a file. */
export const IS_SUBMITTED = sql<boolean>`(
  submission.file_id is not null
  or (submission.submitted_at is not null and not assignment.requires_file))`;

/** For a query that left-joins `submission` to `assignment`. Only a required file can be late. */
export function selectWorkStatus(now: Date): RawBuilder<WorkStatus> {
  return sql`case
    when not ${IS_SUBMITTED} and assignment.due_at < ${now} then 'overdue'
    when not ${IS_SUBMITTED} then 'due'
    when assignment.requires_file and submission.submitted_at > assignment.due_at then 'late'
    else 'submitted'
  end`;
}

export function selectStoredFile(fileIdColumn: string): RawBuilder<StoredFile | null> {
  return jsonObjectFrom(
    expressionBuilder<Tables>()
      .selectFrom('file')
      .select(['file.id', 'file.name', 'file.mime', 'file.sizeBytes'])
      .where('file.id', '=', sql.ref<string>(fileIdColumn)),
  );
}
