import {
  listStudentAssignments,
  type StudentWork,
  type WorkFilter,
} from '@sis/contract/assignments';
import { createError } from '@sis/contract/errors';
import type { IsoDate } from '@sis/rules/dates';
import { type Expression, type Nullable, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { selectArray } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { IS_SUBMITTED, selectWorkStatus, SUMMARY_COLUMNS } from './expressions.ts';
import { createPage, isAfterCursor, PAGE_ROW_LIMIT, type SortDirection } from './paging.ts';

type ReadContext = Pick<ActorContext, 'db' | 'actor' | 'now'>;
type WorkTables = Omit<Tables, 'submission'> & { submission: Nullable<Tables['submission']> };
type WorkQuery = SelectQueryBuilder<WorkTables, 'assignment' | 'submission', object>;

interface WorkOptions {
  /** An array, which is evaluated once. As a join, the planner can re-evaluate a view for each row. */
  assignmentIds: Expression<unknown>;
  conditions: Expression<SqlBool>[];
  direction: SortDirection;
  limit: number | null;
}

/** Selects the student's assignments of the school years that end on `fromDate` or later. */
function selectAssignedIds(
  { db }: ReadContext,
  studentId: string,
  fromDate: IsoDate,
): Expression<unknown> {
  const courseIds = db
    .selectFrom('courseStudent')
    .innerJoin('course', 'course.id', 'courseStudent.courseId')
    .innerJoin('schoolYear', 'schoolYear.id', 'course.schoolYearId')
    .select('course.id')
    .where('courseStudent.studentId', '=', studentId)
    .where('schoolYear.endDate', '>=', fromDate);
  return selectArray(
    db
      .selectFrom('assignmentStudent')
      .select('assignmentId')
      .where('studentId', '=', studentId)
      .where(sql<boolean>`course_id = any(${selectArray(courseIds)})`),
  );
}

function selectSubmittedIds({ db }: ReadContext, studentId: string): Expression<unknown> {
  return selectArray(
    db.selectFrom('submission').select('assignmentId').where('studentId', '=', studentId),
  );
}

function selectWork(
  { db }: ReadContext,
  studentId: string,
  assignmentIds: Expression<unknown>,
): WorkQuery {
  return db
    .selectFrom('assignment')
    .leftJoin('submission', (join) =>
      join
        .onRef('submission.assignmentId', '=', 'assignment.id')
        .on('submission.studentId', '=', studentId),
    )
    .where(sql<boolean>`assignment.id = any(${assignmentIds})`);
}

async function listWork(
  context: ReadContext,
  studentId: string,
  { assignmentIds, conditions, direction, limit }: WorkOptions,
): Promise<StudentWork[]> {
  const rows = await selectWork(context, studentId, assignmentIds)
    .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
    .select([...SUMMARY_COLUMNS, selectWorkStatus(context.now).as('status')])
    .where((eb) => eb.and(conditions))
    .orderBy('assignment.dueAt', direction)
    .orderBy('assignment.id', direction)
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, dueAt: row.dueAt.toISOString() }));
}

function matchesFilter({ now }: ReadContext, filter: WorkFilter): Expression<SqlBool> {
  if (filter === 'done') {
    return IS_SUBMITTED;
  }
  if (filter === 'due') {
    return sql`not ${IS_SUBMITTED} and assignment.due_at >= ${now}`;
  }
  return sql`not ${IS_SUBMITTED} and assignment.due_at < ${now}`;
}

interface WorkRange {
  fromDate: IsoDate;
  toDate: IsoDate;
  /** The date that must fall in the inclusive range. The default is `dueDate`. */
  dateColumn?: 'dueDate' | 'assignedDate';
}

/** Lists a student's work that is due, or was set, in a range of dates, earliest due first. */
export function listStudentWork(
  context: ReadContext,
  studentId: string,
  { fromDate, toDate, dateColumn = 'dueDate' }: WorkRange,
): Promise<StudentWork[]> {
  const date = sql.ref(`assignment.${dateColumn}`);
  return listWork(context, studentId, {
    assignmentIds: selectAssignedIds(context, studentId, fromDate),
    conditions: [sql`${date} between ${fromDate} and ${toDate}`],
    direction: 'asc',
    limit: null,
  });
}

export const listStudentAssignmentsHandler = defineHandler(
  listStudentAssignments,
  async ({ studentId, filter, ...cursor }, context) => {
    if (!canSeeWholeRecord(context.actor, studentId)) {
      throw createError('not_found');
    }
    const direction = filter === 'due' ? 'asc' : 'desc';
    // Missing work stops being listed when its school year ends.
    const assignedIds = selectAssignedIds(context, studentId, context.actor.today);
    const [work, counts] = await Promise.all([
      listWork(context, studentId, {
        assignmentIds: filter === 'done' ? selectSubmittedIds(context, studentId) : assignedIds,
        conditions: [matchesFilter(context, filter), isAfterCursor(cursor, direction)],
        direction,
        limit: PAGE_ROW_LIMIT,
      }),
      selectWork(context, studentId, assignedIds)
        .select(({ fn }) => [
          fn.countAll<number>().filterWhere(matchesFilter(context, 'due')).as('due'),
          fn.countAll<number>().filterWhere(matchesFilter(context, 'overdue')).as('overdue'),
        ])
        .executeTakeFirstOrThrow(),
    ]);
    return { ...createPage(work), counts };
  },
);
