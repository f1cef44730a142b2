import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';
import type { GradeResolution } from './conflicts.ts';

interface GradeWrite {
  courseId: string;
  /** Every student whose grades the write has touched. */
  studentIds: string[];
  insertedGrades?: { id: string; studentId: string }[];
  edits?: GradeResolution[];
}

function hasNewResult({ isApplied, ownMark, otherMark }: GradeResolution): boolean {
  return isApplied && (ownMark.value !== otherMark.value || ownMark.points !== otherMark.points);
}

/** Refreshes the open screens that show the grades, and notifies families of new results. */
export async function announceGrades(
  context: ActorContext,
  { courseId, studentIds, insertedGrades = [], edits = [] }: GradeWrite,
): Promise<void> {
  const grades = [
    ...insertedGrades.map(({ id, studentId }) => ({ gradeId: id, studentId })),
    ...edits
      .filter(hasNewResult)
      .flatMap(({ gradeId, studentId }) =>
        gradeId ? { gradeId, studentId, isChanged: true } : [],
      ),
  ];
  await createNotificationsInBulk(
    context,
    grades.map((grade) => ({
      audience: { familiesOf: [grade.studentId] },
      content: { kind: 'grade', ...grade },
    })),
  );
  // A notification shows the current state of its grade and is deleted with it.
  await publishRefetchHint(context, ['grades', 'notifications'], {
    familiesOf: studentIds,
    classTeachersOf: studentIds,
    teachersOf: [courseId],
    roles: ['admin'],
  });
}
