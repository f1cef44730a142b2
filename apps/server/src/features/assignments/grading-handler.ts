import { getAssignmentColumn } from '@sis/contract/assignments';
import { createError } from '@sis/contract/errors';
import type { IsoDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { getAssessmentPlacement } from '../grades/assessments.ts';
import { type AssignmentRow, canManageCourse } from './assignments.ts';

/** Dates a new column at the due date or today, whichever is earlier, within an open semester. */
function getColumnPlacement(
  { db, actor }: ActorContext,
  { courseId, dueDate }: Pick<AssignmentRow, 'courseId' | 'dueDate'>,
): Promise<{ semesterId: string; date: IsoDate }> {
  const preferredDate = sql`least(${dueDate}::date, ${actor.today}::date)`;
  const nearestDate = sql<IsoDate>`least(greatest(${preferredDate}, semester.start_date), semester.end_date)`;
  return db
    .selectFrom('course')
    .innerJoin('semester', 'semester.schoolYearId', 'course.schoolYearId')
    .select(['semester.id as semesterId', nearestDate.as('date')])
    .where('course.id', '=', courseId)
    .where('semester.state', '=', 'open')
    .orderBy(sql`abs(${nearestDate} - ${preferredDate})`)
    .executeTakeFirstOrThrow(() => createError('semester_closed'));
}

export const getAssignmentColumnHandler = defineHandler(
  getAssignmentColumn,
  async ({ assignmentId }, context) => {
    const { db, actor } = context;
    const assignment = await db
      .selectFrom('assignment')
      .select(['courseId', 'dueDate', 'assessmentId'])
      .where('id', '=', assignmentId)
      .executeTakeFirstOrThrow();
    if (!canManageCourse(actor, assignment.courseId)) {
      throw createError('forbidden');
    }
    if (assignment.assessmentId === null) {
      // The trigger `link_assignment_column` links an assessment that is created with this id.
      return { assessmentId: assignmentId, ...(await getColumnPlacement(context, assignment)) };
    }
    return getAssessmentPlacement(db, assignment.assessmentId);
  },
);
