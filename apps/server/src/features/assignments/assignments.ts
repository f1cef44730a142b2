import { createAssignmentError } from '@sis/contract/assignments';
import { createError } from '@sis/contract/errors';
import type { Selectable } from 'kysely';
import type { Actor } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';

export type AssignmentRow = Selectable<Tables['assignment']>;

export function canManageCourse(actor: Actor, courseId: string): boolean {
  return actor.role === 'admin' || actor.courseIds.includes(courseId);
}

/** A student hands in their own work, and a parent that of each child who has no account. */
export async function listRepresentedStudentIds({ db, actor }: ActorContext): Promise<string[]> {
  if (actor.role !== 'parent') {
    return actor.role === 'student' ? [actor.userId] : [];
  }
  const children = await db
    .selectFrom('user')
    .select('id')
    .where(isAnyOf('id', actor.studentIds))
    .where('authId', 'is', null)
    .execute();
  return children.map(({ id }) => id);
}

/** Loads an assignment for a write by its course's teacher or an admin. */
export async function lockAssignment(
  { db, actor }: ActorContext,
  assignmentId: string,
): Promise<AssignmentRow> {
  const assignment = await db
    .selectFrom('assignment')
    .selectAll()
    .where('id', '=', assignmentId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (!canManageCourse(actor, assignment.courseId)) {
    throw createError('forbidden');
  }
  return assignment;
}

/** Refuses a `fileId` that is not the actor's, such as an old draft's upload that was cleaned up. */
export async function assertOwnUpload(
  { db, actor }: ActorContext,
  fileId: string | null,
): Promise<void> {
  if (fileId === null) {
    return;
  }
  await db
    .selectFrom('file')
    .select('id')
    .where('id', '=', fileId)
    .where('ownerId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => createAssignmentError('upload_unavailable'));
}

/** Refreshes the open screens of everyone who sees the work of `studentIds` in `courseId`. */
export function publishAssignmentChange(
  context: ActorContext,
  courseId: string,
  studentIds: string[],
): Promise<void> {
  return publishRefetchHint(context, ['assignments'], {
    familiesOf: studentIds,
    classTeachersOf: studentIds,
    teachersOf: [courseId],
    roles: ['admin'],
  });
}
