import type { LessonSave, Mark } from '@sis/contract/class-book';
import type { Conflict } from '@sis/contract/commands';
import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import { resolveEdit } from '@sis/rules/edits';
import { sql } from 'kysely';
import { prepareInsert } from '../../access/prepare-insert.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordSupersededEdits, type SupersededEdit } from '../../system/superseded-edits.ts';
import { describeOffRosterValues } from '../directory/off-roster-conflicts.ts';
import type { LoadedLesson } from './load-lesson.ts';

type MarkEdit = LessonSave['marks'][number];

interface StoredMark extends Mark {
  studentName: string;
  authorName: string;
  isDefault: boolean;
  updatedBy: string;
  updatedAt: Date;
}

/** By student id. */
type StoredMarks = ReadonlyMap<string, StoredMark>;

const insertMarks = prepareInsert(
  'attendance',
  ['schoolId', 'entryId', 'date', 'courseId', 'periodId', 'semesterId', 'updatedBy', 'updatedAt'],
  ['studentId', 'classId', 'status', 'lateMinutes', 'isDefault'],
);

function normalizeMark({ status, lateMinutes }: Mark): Mark {
  return { status, lateMinutes: status === 'late' ? lateMinutes : null };
}

export async function getStoredMarks(
  { db }: ActorContext,
  { entryId, date }: LessonKey,
): Promise<StoredMarks> {
  const marks = await db
    .selectFrom('attendance')
    .innerJoin('userDirectory as student', 'student.id', 'attendance.studentId')
    .innerJoin('userDirectory as author', 'author.id', 'attendance.updatedBy')
    .select([
      'studentId',
      'attendance.status',
      'lateMinutes',
      'isDefault',
      'updatedBy',
      'updatedAt',
    ])
    .select(['student.displayName as studentName', 'author.displayName as authorName'])
    .where('entryId', '=', entryId)
    .where('date', '=', date)
    .execute();
  return new Map(marks.map((mark) => [mark.studentId, mark]));
}

/**
 * Inserts the marks and defaults of students who have no stored mark, and reports the marks of
 * students who are not on the roster.
 */
export async function insertMissingMarks(
  { db, actor, madeAt }: ActorContext,
  { lesson, roster }: LoadedLesson,
  save: LessonSave,
  storedMarks: StoredMarks,
): Promise<Conflict[]> {
  const newMarks = new Map<string, Mark & { isDefault: boolean }>();
  for (const studentId of save.defaultPresentIds) {
    newMarks.set(studentId, { status: 'present', lateMinutes: null, isDefault: true });
  }
  for (const studentId of save.defaultAbsentIds) {
    newMarks.set(studentId, { status: 'absent', lateMinutes: null, isDefault: true });
  }
  for (const edit of save.marks) {
    newMarks.set(edit.studentId, { ...normalizeMark(edit), isDefault: false });
  }

  const rows = roster.flatMap(({ id, classId }) => {
    const mark = newMarks.get(id);
    return mark && !storedMarks.has(id) ? { ...mark, studentId: id, classId } : [];
  });
  const sharedValues = {
    schoolId: actor.schoolId,
    entryId: lesson.entryId,
    date: lesson.date,
    courseId: lesson.courseId,
    periodId: lesson.period.id,
    semesterId: lesson.semesterId,
    updatedBy: actor.userId,
    updatedAt: madeAt,
  };
  await insertMarks(db, sharedValues, rows);

  const offRosterValues = save.marks
    .filter(
      ({ studentId }) => !storedMarks.has(studentId) && !roster.some(({ id }) => id === studentId),
    )
    .map(({ studentId, status }) => ({ studentId, ownValue: status }));
  return describeOffRosterValues(db, 'attendance', offRosterValues);
}

async function overwriteMarks(
  { db, actor, madeAt }: ActorContext,
  { entryId, date }: LessonKey,
  edits: MarkEdit[],
): Promise<void> {
  if (edits.length === 0) {
    return;
  }
  const records = edits.map(({ studentId, status, lateMinutes }) => ({
    student_id: studentId,
    status,
    late_minutes: lateMinutes,
  }));
  const editRows = sql<MarkEdit>`json_populate_recordset(null::sis.attendance, ${JSON.stringify(records)})`;
  const updatedRows = await db
    .updateTable('attendance')
    .from(editRows.as('edit'))
    .set((eb) => ({
      status: eb.ref('edit.status'),
      lateMinutes: eb.ref('edit.lateMinutes'),
      isDefault: false,
      updatedBy: actor.userId,
      updatedAt: madeAt,
    }))
    .where('attendance.entryId', '=', entryId)
    .where('attendance.date', '=', date)
    .whereRef('attendance.studentId', '=', 'edit.studentId')
    .returning('attendance.studentId')
    .execute();
  if (updatedRows.length !== edits.length) {
    throw createError('forbidden');
  }
}

/** Applies the edits of students who have a stored mark. The mark that was made last stands. */
export async function updateStoredMarks(
  context: ActorContext,
  lesson: ResolvedLesson,
  edits: MarkEdit[],
  storedMarks: StoredMarks,
): Promise<Conflict[]> {
  const keptEdits: MarkEdit[] = [];
  const supersededEdits: SupersededEdit[] = [];
  const conflicts: Conflict[] = [];

  for (const edit of edits) {
    const stored = storedMarks.get(edit.studentId);
    if (!stored) {
      continue;
    }
    const mark = normalizeMark(edit);
    const { isApplied, isConflict } = resolveEdit(
      { ...stored, updatedAt: stored.isDefault ? null : stored.updatedAt },
      { seen: edit.seen, edited: mark, authorId: context.actor.userId, madeAt: context.madeAt },
    );

    if (isApplied) {
      keptEdits.push({ ...edit, ...mark });
    } else if (isConflict) {
      supersededEdits.push({
        tableName: 'attendance',
        courseId: lesson.courseId,
        studentId: edit.studentId,
        fields: { ...mark, entryId: lesson.entryId, date: lesson.date },
      });
    }
    if (isConflict && mark.status !== stored.status) {
      conflicts.push({
        kind: 'attendance',
        studentName: stored.studentName,
        ownValue: mark.status,
        otherValue: stored.status,
        otherAuthorName: stored.authorName,
        isOwnValueKept: isApplied,
      });
    }
  }

  await overwriteMarks(context, lesson, keptEdits);
  await recordSupersededEdits(context, supersededEdits);
  return conflicts;
}
