import type { CoverAbsence, CoverDecision, CoverLesson } from '@sis/contract/cover';
import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import { affectsLesson } from '@sis/rules/cover';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { type ChangeContext, isSameAsRegular, lockEntry } from '../timetable/entries.ts';
import { assertSemestersOpen } from '../timetable/guards.ts';
import {
  applyLessonChange,
  moveOneDayLesson,
  revertLessonChange,
} from '../timetable/one-day-changes.ts';
import type { CoverChange } from './announce-cover.ts';

export interface AppliedDecision extends CoverChange {
  /** Where the lesson now takes place with a chosen teacher, which must be checked for clashes. */
  placement?: LessonKey;
}

/** Lists who substitutes in the lesson that `lesson` was moved to. A new decision removes it. */
async function listMovedSubstituteIds(db: Database, lesson: CoverLesson): Promise<string[]> {
  if (!lesson.movedTo) {
    return [];
  }
  const changes = await db
    .selectFrom('timetableChange as source')
    .innerJoin('timetableChange as target', 'target.entryId', 'source.movedToEntryId')
    .select('target.substituteTeacherId')
    .where('source.entryId', '=', lesson.entryId)
    .where('source.date', '=', lesson.date)
    .execute();
  return changes.flatMap(({ substituteTeacherId }) => substituteTeacherId ?? []);
}

/** Unlike `revertLessonChange`, this keeps a changed room and an added lesson. */
async function restoreLesson(context: ChangeContext, lesson: CoverLesson): Promise<void> {
  const { db } = context;
  const { entryId, date } = lesson;
  if (lesson.movedTo) {
    await revertLessonChange(context, lesson);
    return;
  }
  await lockEntry(db, entryId);
  await assertSemestersOpen(db, date, date);
  await db
    .deleteFrom('timetableChange')
    .where((eb) => eb.and({ entryId, date }))
    .where('kind', '<>', 'room')
    .execute();
}

function assignSubstitute(
  context: ChangeContext,
  lesson: ResolvedLesson,
  teacherId: string,
): Promise<void> {
  return applyLessonChange(context, {
    entryId: lesson.entryId,
    date: lesson.date,
    isCancelled: false,
    substituteTeacherId: teacherId,
    roomId: lesson.hasRoomChange ? (lesson.rooms[0]?.id ?? null) : null,
    note: lesson.isCancelled ? '' : lesson.changeNote,
  });
}

/** Any teacher but a regular one is entered as a substitute, so that the lesson counts for payroll. */
async function moveLesson(
  context: ChangeContext,
  lesson: CoverLesson,
  teacherId: string,
  { date, periodId, roomId }: NonNullable<CoverDecision['target']>,
): Promise<LessonKey> {
  const regularTeachers = await context.db
    .selectFrom('userDirectory')
    .select('id')
    .where(
      isAnyOf(
        'id',
        lesson.regularTeachers.map(({ id }) => id),
      ),
    )
    .where('status', '<>', 'removed')
    .execute();
  const regularIds = regularTeachers.map(({ id }) => id);
  const isRegular = regularIds.includes(teacherId);
  const key = await moveOneDayLesson(context, {
    entryId: lesson.entryId,
    originalDate: lesson.date,
    date,
    periodId,
    teacherIds: isRegular ? [teacherId] : regularIds,
    roomIds: roomId ? [roomId] : [],
    note: '',
  });
  if (!isRegular) {
    await applyLessonChange(context, {
      ...key,
      isCancelled: false,
      substituteTeacherId: teacherId,
      roomId: null,
      note: '',
    });
  }
  return key;
}

export async function applyDecision(
  context: ChangeContext,
  lesson: CoverLesson,
  { action, teacherId, target }: Pick<CoverDecision, 'action' | 'teacherId' | 'target'>,
  absences: CoverAbsence[],
): Promise<AppliedDecision> {
  const key = { entryId: lesson.entryId, date: lesson.date };
  const change = { lesson, otherTeacherIds: await listMovedSubstituteIds(context.db, lesson) };
  if (action === 'restore') {
    await restoreLesson(context, lesson);
    return { ...change, type: 'restored' };
  }
  if (action === 'cancel') {
    const note =
      absences.find((absence) => absence.note && affectsLesson(absence, lesson))?.note ?? '';
    await applyLessonChange(context, {
      ...key,
      isCancelled: true,
      substituteTeacherId: null,
      roomId: null,
      note,
    });
    return { ...change, type: 'cancelled' };
  }

  if (!teacherId) {
    throw createError('invalid_input', { field: 'teacherId' });
  }
  change.otherTeacherIds.push(teacherId);
  if (action === 'move') {
    if (!target) {
      throw createError('invalid_input', { field: 'target' });
    }
    const placement = await moveLesson(context, lesson, teacherId, target);
    // A past lesson that is moved ahead is announced under its new date.
    const date = lesson.date < context.actor.today ? target.date : lesson.date;
    return { ...change, lesson: { ...lesson, date }, type: 'moved', placement };
  }
  if (
    isSameAsRegular(
      teacherId,
      lesson.regularTeachers.map(({ id }) => id),
    )
  ) {
    await restoreLesson(context, lesson);
    return { ...change, type: 'restored', placement: key };
  }
  await assignSubstitute(context, lesson, teacherId);
  return { ...change, type: 'substitute', placement: key };
}
