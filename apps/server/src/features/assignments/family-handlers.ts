import {
  createAssignmentError,
  markAssignmentRead,
  submitWork,
  untickWork,
} from '@sis/contract/assignments';
import { defineHandler } from '../../http/handler.ts';
import { markNotificationsRead } from '../notifications/create-notifications.ts';
import { assertOwnUpload, publishAssignmentChange } from './assignments.ts';

export const submitWorkHandler = defineHandler(
  submitWork,
  async ({ assignmentId, fileId }, context) => {
    const { db, actor, now } = context;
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
        studentId: actor.userId,
      })
      .onConflict((conflict) => {
        const target = conflict.columns(['schoolId', 'assignmentId', 'studentId']);
        // A tick never replaces a file that was submitted while the assignment required one.
        return fileId === null ? target.doNothing() : target.doUpdateSet(work);
      })
      .execute();
    await publishAssignmentChange(context, courseId, [actor.userId]);
    return {};
  },
);

export const untickWorkHandler = defineHandler(untickWork, async ({ assignmentId }, context) => {
  const { db, actor } = context;
  const deleted = await db
    .deleteFrom('submission')
    .where('assignmentId', '=', assignmentId)
    .where('studentId', '=', actor.userId)
    .where('fileId', 'is', null)
    .returning('courseId')
    .executeTakeFirst();
  if (deleted) {
    await publishAssignmentChange(context, deleted.courseId, [actor.userId]);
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
