import { createRolloverError, runRollover } from '@sis/contract/rollover';
import { sql } from 'kysely';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { insertSchoolYear } from '../../system/schools/insert-school-year.ts';
import { defineSetupHandler } from '../school-setup/setup-handler.ts';
import { copyCourses, copyGroups } from './copy-structure.ts';
import { planRollover } from './plan-rollover.ts';
import { loadRolloverState, type RolloverState } from './rollover-state.ts';

/** The new year takes its dates and free days from the country, and keeps the school's bell schedule. */
async function createNextYear(
  db: Database,
  { year, nextYearPlan }: RolloverState,
): Promise<string> {
  const periods = await db
    .selectFrom('period')
    .select(['number', 'label', 'startTime', 'endTime'])
    .where('schoolYearId', '=', year.id)
    .execute();
  return insertSchoolYear(db, year.schoolId, { ...nextYearPlan, periods });
}

/** Course teachers stay open-ended on purpose: that is what keeps their past gradebooks readable. */
async function endYearRows(
  db: Database,
  { year, rolloverDate, openEnrollments }: RolloverState,
): Promise<void> {
  const enrollmentIds = openEnrollments.map(({ id }) => id);
  const groupIds = db.selectFrom('studentGroup').select('id').where('schoolYearId', '=', year.id);
  const courseIds = db.selectFrom('course').select('id').where('schoolYearId', '=', year.id);
  await endRowsBefore(db, 'enrollment', rolloverDate, [isAnyOf('id', enrollmentIds)]);
  await endRowsBefore(db, 'groupMember', rolloverDate, [sql`group_id in ${groupIds}`]);
  await db
    .updateTable('timetableEntry')
    .set({ validTo: year.endDate })
    .where('courseId', 'in', courseIds)
    .where(isRowValidSince('timetableEntry', rolloverDate))
    .execute();
}

export const runRolloverHandler = defineSetupHandler(runRollover, async (input, { db, actor }) => {
  const state = await loadRolloverState(db, input.schoolYearId);
  if (actor.today < state.availableFrom) {
    throw createRolloverError('rollover_too_early');
  }
  const plan = planRollover(state, input, state.nextYear?.id ?? (await createNextYear(db, state)));
  const classTeacherIds = plan.newClasses.flatMap(({ classTeacherId }) => classTeacherId ?? []);
  if (classTeacherIds.some((id) => !state.staffIds.has(id))) {
    throw createRolloverError('rollover_outdated');
  }

  await endYearRows(db, state);
  await insertRows(db, 'class', plan.newClasses).execute();
  await insertRows(db, 'enrollment', plan.newEnrollments).execute();
  // A later run only places students who were enrolled since, and keeps the new year's structure.
  if (!state.nextYear) {
    const nextGroupIds = await copyGroups(db, state, plan);
    if (input.copiesCourses) {
      await copyCourses(db, state, plan, nextGroupIds);
    }
  }
  const enrolledCount = plan.newEnrollments.length;
  return {
    schoolYearId: plan.nextYearId,
    enrolledCount,
    leaverCount: state.openEnrollments.length - enrolledCount,
  };
});
