import { cancelAssignmentGrading, startAssignmentGrading } from '@sis/contract/assignments';
import { createError } from '@sis/contract/errors';
import type { Output } from '@sis/contract/route';
import { sql } from 'kysely';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { lockAssessment } from '../grades/assessments.ts';
import { type AssignmentRow, lockAssignment } from './assignments.ts';

const OUTPUT_COLUMNS = ['id as assessmentId', 'date', 'semesterId'] as const;

/** Dates the column at the due date or today, whichever is earlier, within an open semester. */
async function insertAssessment(
  { db, actor, now }: ActorContext,
  { courseId, title, dueDate }: AssignmentRow,
): Promise<Omit<Output<typeof startAssignmentGrading>, 'createdAt'>> {
  const preferredDate = sql`least(${dueDate}::date, ${actor.today}::date)`;
  const nearestDate = sql<string>`least(greatest(${preferredDate}, semester.start_date), semester.end_date)`;
  const placement = await db
    .selectFrom('course')
    .innerJoin('semester', 'semester.schoolYearId', 'course.schoolYearId')
    .select(['course.subjectId', 'semester.id as semesterId', nearestDate.as('date')])
    .where('course.id', '=', courseId)
    .where('semester.state', '=', 'open')
    .orderBy(sql`abs(${nearestDate} - ${preferredDate})`)
    .executeTakeFirstOrThrow(() => createError('semester_closed'));
  return db
    .insertInto('assessment')
    .values({
      ...placement,
      schoolId: actor.schoolId,
      courseId,
      title,
      type: 'homework',
      weight: 1,
      teacherId: actor.userId,
      updatedBy: actor.userId,
      updatedAt: now,
    })
    .returning(OUTPUT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export const startAssignmentGradingHandler = defineHandler(
  startAssignmentGrading,
  async ({ assignmentId }, context) => {
    const { db, now } = context;
    const assignment = await lockAssignment(context, assignmentId);
    if (assignment.assessmentId) {
      const existingAssessment = await db
        .selectFrom('assessment')
        .select(OUTPUT_COLUMNS)
        .where('id', '=', assignment.assessmentId)
        .executeTakeFirstOrThrow();
      return { ...existingAssessment, createdAt: null };
    }
    const assessment = await insertAssessment(context, assignment);
    await db
      .updateTable('assignment')
      .set({ assessmentId: assessment.assessmentId })
      .where('id', '=', assignmentId)
      .execute();
    await publishRefetchHint(context, ['grades'], { teachersOf: [assignment.courseId] });
    return { ...assessment, createdAt: now.toISOString() };
  },
);

export const cancelAssignmentGradingHandler = defineHandler(
  cancelAssignmentGrading,
  async ({ assignmentId, createdAt }, context) => {
    const { assessmentId, courseId } = await lockAssignment(context, assignmentId);
    if (!assessmentId) {
      return {};
    }
    const { gradesByStudent, updatedAt } = await lockAssessment(context, assessmentId);
    if (gradesByStudent.size === 0 && updatedAt.getTime() === Date.parse(createdAt)) {
      await context.db.deleteFrom('assessment').where('id', '=', assessmentId).execute();
      await publishRefetchHint(context, ['grades'], { teachersOf: [courseId] });
    }
    return {};
  },
);
