import {
  type AssignmentDetails,
  createAssignment,
  createAssignmentError,
  deleteAssignment,
  editAssignment,
  isMissingWork,
  remindMissingStudents,
} from '@sis/contract/assignments';
import { getCountryRules } from '@sis/rules/country-rules';
import { getInstant } from '@sis/rules/instants';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { deleteAssignmentNotifications } from '../../system/assignments/delete-notifications.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { assertOwnUpload, lockAssignment, publishAssignmentChange } from './assignments.ts';
import { listRoster, listRosterStudentIds } from './roster.ts';

/** Converts the due date and time to an instant. The date must be in the course's school year. */
async function resolveDueAt(
  { db, actor }: ActorContext,
  courseId: string,
  { dueDate, dueTime }: Pick<AssignmentDetails, 'dueDate' | 'dueTime'>,
): Promise<Date> {
  const { startDate, endDate } = await db
    .selectFrom('course')
    .innerJoin('schoolYear', 'schoolYear.id', 'course.schoolYearId')
    .select(['schoolYear.startDate', 'schoolYear.endDate'])
    .where('course.id', '=', courseId)
    .executeTakeFirstOrThrow();
  if (dueDate < startDate || dueDate > endDate) {
    throw createAssignmentError('due_outside_school_year', { field: 'dueDate' });
  }
  return getInstant({ date: dueDate, time: dueTime }, getCountryRules(actor.country).timeZone);
}

export const createAssignmentHandler = defineHandler(
  createAssignment,
  async ({ courseId, dueDate, dueTime, ...details }, context) => {
    const { db, actor, now } = context;
    const dueAt = await resolveDueAt(context, courseId, { dueDate, dueTime });
    if (dueAt <= now) {
      throw createAssignmentError('due_in_past', { field: 'dueDate' });
    }
    await assertOwnUpload(context, details.attachmentFileId);
    const { id: assignmentId } = await db
      .insertInto('assignment')
      .values({
        ...details,
        schoolId: actor.schoolId,
        courseId,
        teacherId: actor.userId,
        assignedDate: actor.today,
        dueDate,
        dueAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    const studentIds = await listRosterStudentIds(context, assignmentId);
    await createNotifications(
      context,
      { familiesOf: studentIds },
      { kind: 'assignment', assignmentId, title: details.title },
    );
    await publishAssignmentChange(context, courseId, studentIds);
    return { assignmentId };
  },
);

export const editAssignmentHandler = defineHandler(
  editAssignment,
  async ({ assignmentId, dueDate, dueTime, ...details }, context) => {
    const stored = await lockAssignment(context, assignmentId);
    const { courseId, assignedDate, attachmentFileId } = stored;
    const dueAt = await resolveDueAt(context, courseId, { dueDate, dueTime });
    if (dueDate < assignedDate) {
      throw createAssignmentError('due_in_past', { field: 'dueDate' });
    }
    if (details.attachmentFileId !== attachmentFileId) {
      await assertOwnUpload(context, details.attachmentFileId);
    }

    // A new due date can change the roster.
    const previousStudentIds = await listRosterStudentIds(context, assignmentId);
    await context.db
      .updateTable('assignment')
      .set({ ...details, dueDate, dueAt })
      .where('id', '=', assignmentId)
      .execute();
    const studentIds = await listRosterStudentIds(context, assignmentId);
    if (dueAt.getTime() !== stored.dueAt.getTime()) {
      await createNotifications(
        context,
        { familiesOf: studentIds },
        { kind: 'assignmentRescheduled', assignmentId, title: details.title },
      );
    }
    await publishAssignmentChange(context, courseId, [
      ...new Set([...previousStudentIds, ...studentIds]),
    ]);
    return {};
  },
);

export const deleteAssignmentHandler = defineHandler(
  deleteAssignment,
  async ({ assignmentId }, context) => {
    const { db, actor } = context;
    const { courseId } = await lockAssignment(context, assignmentId);
    const studentIds = await listRosterStudentIds(context, assignmentId);
    await db.deleteFrom('assignment').where('id', '=', assignmentId).execute();
    await deleteAssignmentNotifications(db, actor.schoolId, assignmentId);
    await publishAssignmentChange(context, courseId, studentIds);
    await publishRefetchHint(context, ['notifications'], { familiesOf: studentIds });
    return {};
  },
);

export const remindMissingStudentsHandler = defineHandler(
  remindMissingStudents,
  async ({ assignmentId }, context) => {
    const { db, actor } = context;
    const { courseId, title, remindedDate } = await lockAssignment(context, assignmentId);
    if (remindedDate === actor.today) {
      return {};
    }
    const roster = await listRoster(context, assignmentId);
    const studentIds = roster.filter(({ status }) => isMissingWork(status)).map(({ id }) => id);
    await db
      .updateTable('assignment')
      .set({ remindedDate: actor.today })
      .where('id', '=', assignmentId)
      .execute();
    await createNotifications(
      context,
      { familiesOf: studentIds },
      { kind: 'assignmentReminder', assignmentId, title },
    );
    await publishAssignmentChange(context, courseId, []);
    return {};
  },
);
