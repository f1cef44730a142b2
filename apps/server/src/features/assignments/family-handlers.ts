import {
  createAssignmentError,
  markAssignmentRead,
  submitWork,
  untickWork,
} from '@sis/contract/assignments';
import { createError } from '@sis/contract/errors';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { markNotificationsRead } from '../notifications/create-notifications.ts';
import {
  assertOwnUpload,
  listRepresentedStudentIds,
  publishAssignmentChange,
} from './assignments.ts';

async function resolveStudentId(context: ActorContext, requestedId?: string): Promise<string> {
  const studentId = requestedId ?? context.actor.userId;
  if (!(await listRepresentedStudentIds(context)).includes(studentId)) {
    throw createError('forbidden');
  }
  return studentId;
}

export const submitWorkHandler = defineHandler(
  submitWork,
  async ({ assignmentId, fileId, ...input }, context) => {
    const { db, actor, now } = context;
    const studentId = await resolveStudentId(context, input.studentId);
    const { courseId, requiresFile } = await db
      .selectFrom('assignment')
      .select(['courseId', 'requiresFile'])
      .where('id', '=', assignmentId)
      .executeTakeFirstOrThrow();
    if (requiresFile && fileId === null) {
      throw createAssignmentError('submission_file_required');
    }
    if (!requiresFile && fileId !== null) {
      throw createAssignmentError('submission_file_not_accepted');
    }
    await assertOwnUpload(context, fileId);

    // Uses `now`, because `madeAt` depends on a command age that the device reports.
    const work = { fileId, submittedAt: now };
    await db
      .insertInto('submission')
      .values({
        ...work,
        schoolId: actor.schoolId,
        assignmentId,
        courseId,
        studentId,
      })
      .onConflict((conflict) => {
        const target = conflict.columns(['schoolId', 'assignmentId', 'studentId']);
        // A tick never replaces a file that was submitted while the assignment required one.
        return fileId === null ? target.doNothing() : target.doUpdateSet(work);
      })
      .execute();
    await publishAssignmentChange(context, courseId, [studentId]);
    return {};
  },
);

export const untickWorkHandler = defineHandler(untickWork, async (input, context) => {
  const studentId = await resolveStudentId(context, input.studentId);
  const deleted = await context.db
    .deleteFrom('submission')
    .where('assignmentId', '=', input.assignmentId)
    .where('studentId', '=', studentId)
    .where('fileId', 'is', null)
    .returning('courseId')
    .executeTakeFirst();
  if (deleted) {
    await publishAssignmentChange(context, deleted.courseId, [studentId]);
  }
  return {};
});

export const markAssignmentReadHandler = defineHandler(
  markAssignmentRead,
  async ({ assignmentId }, context) => {
    await markNotificationsRead(context, { assignmentId });
    return {};
  },
);
