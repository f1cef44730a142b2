import { createError } from '@sis/contract/errors';
import {
  createExcuseError,
  type ExcuseInput,
  recordPaperExcuse,
  submitExcuse,
} from '@sis/contract/excuses';
import { type Selectable, sql, type Updateable } from 'kysely';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { insertRows, isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';
import {
  insertExcusedRanges,
  lockOpenSemesters,
  publishExcuseChange,
  publishExcusedRangeChange,
} from './excused-ranges.ts';

async function assertEnrolled(
  { db }: ActorContext,
  { studentIds, fromDate, toDate }: ExcuseInput,
): Promise<void> {
  const enrollments = await db
    .selectFrom('enrollment')
    .select('studentId')
    .distinct()
    .where(isAnyOf('studentId', studentIds))
    .where(
      sql<boolean>`daterange(valid_from, valid_to + 1) && daterange(${fromDate}, ${toDate}, '[]')`,
    )
    .execute();
  if (enrollments.length < new Set(studentIds).size) {
    throw createExcuseError('excuse_without_class');
  }
}

/** Inserts an excuse for every student of `input`, or throws. */
async function insertExcuses(
  context: ActorContext,
  input: ExcuseInput,
  overrides: Updateable<Tables['excuse']>,
): Promise<Selectable<Tables['excuse']>[]> {
  const { db, actor, now } = context;
  const { studentIds, ...columns } = input;
  if (!studentIds.every((studentId) => canSeeWholeRecord(actor, studentId))) {
    throw createError('not_found');
  }
  await assertEnrolled(context, input);
  // A fixed order keeps two requests for the same students from deadlocking.
  const rows = [...new Set(studentIds)].sort().map((studentId) => ({
    ...columns,
    ...overrides,
    schoolId: actor.schoolId,
    studentId,
    submittedBy: actor.userId,
    submittedAt: now,
  }));
  const excuses = await insertRows(db, 'excuse', rows)
    .onConflict((conflict) => conflict.constraint('excuse_no_pending_overlap').doNothing())
    .returningAll()
    .execute();
  if (excuses.length < rows.length) {
    throw createExcuseError('excuse_overlap');
  }
  return excuses;
}

async function findStudentsWithClassTeacher(
  { db, actor }: ActorContext,
  studentIds: string[],
): Promise<Set<string>> {
  const enrollments = await db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    .innerJoin('userDirectory as classTeacher', 'classTeacher.id', 'class.classTeacherId')
    .select('enrollment.studentId')
    .where(isAnyOf('enrollment.studentId', studentIds))
    .where(isRowValidOn('enrollment', actor.today))
    .where('classTeacher.status', '<>', 'removed')
    .execute();
  return new Set(enrollments.map(({ studentId }) => studentId));
}

export const submitExcuseHandler = defineHandler(submitExcuse, async (input, context) => {
  await lockOpenSemesters(context, input);
  const excuses = await insertExcuses(context, input, { hasDoctorNote: input.fileId !== null });
  const idsWithClassTeacher = await findStudentsWithClassTeacher(context, input.studentIds);
  await createNotificationsInBulk(
    context,
    excuses.map(({ id: excuseId, studentId }) => ({
      audience: idsWithClassTeacher.has(studentId)
        ? { classTeachersOf: [studentId] }
        : { roles: ['admin'] },
      content: { kind: 'excuseSubmitted', excuseId, studentId },
    })),
  );
  await publishExcuseChange(context, input.studentIds);
  return { excuseIds: excuses.map(({ id }) => id) };
});

export const recordPaperExcuseHandler = defineHandler(recordPaperExcuse, async (input, context) => {
  const semesters = await lockOpenSemesters(context, input);
  const excuses = await insertExcuses(context, input, {
    hasDoctorNote: input.hasDoctorNote || input.fileId !== null,
    isPaper: true,
    state: 'approved',
    decidedBy: context.actor.userId,
    decidedAt: context.now,
  });
  await insertExcusedRanges(context, excuses, semesters);
  await publishExcusedRangeChange(context, input.studentIds);
  return { excuseIds: excuses.map(({ id }) => id) };
});
