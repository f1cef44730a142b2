import { createError } from '@sis/contract/errors';
import { createSetupError, setBellSchedule } from '@sis/contract/school-setup';
import type { PlannedPeriod } from '@sis/rules/school-year-plan';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { getSchoolYear } from './school-years.ts';
import { defineSetupHandler } from './setup-handler.ts';

/** An imported schedule can overlap on purpose, so two periods that keep their times may. */
function assertChronological(periods: PlannedPeriod[], storedPeriods: PlannedPeriod[]): void {
  const keepsTimes = ({ number, startTime, endTime }: PlannedPeriod): boolean =>
    storedPeriods.some(
      (stored) =>
        stored.number === number && stored.startTime === startTime && stored.endTime === endTime,
    );
  for (const [index, period] of periods.entries()) {
    const previous = periods[index - 1];
    if (previous && previous.number >= period.number) {
      throw createError('invalid_input');
    }
    if (previous && previous.endTime > period.startTime && ![previous, period].every(keepsTimes)) {
      throw createSetupError('periods_overlap', { params: { label: period.label } });
    }
  }
}

async function deleteUnusedPeriods(db: Database, periodIds: string[]): Promise<void> {
  const usedPeriod = await db
    .selectFrom('timetableEntry')
    .innerJoin('period', 'period.id', 'timetableEntry.periodId')
    .select('period.label')
    .where(isAnyOf('period.id', periodIds))
    .limit(1)
    .executeTakeFirst();
  if (usedPeriod) {
    throw createSetupError('period_in_use', { params: { label: usedPeriod.label } });
  }
  await db.deleteFrom('period').where(isAnyOf('id', periodIds)).execute();
}

export const setBellScheduleHandler = defineSetupHandler(
  setBellSchedule,
  async ({ schoolYearId, periods }, { db }) => {
    const { schoolId } = await getSchoolYear(db, schoolYearId);
    const storedPeriods = await db
      .selectFrom('period')
      .selectAll()
      .where('schoolYearId', '=', schoolYearId)
      .execute();
    assertChronological(periods, storedPeriods);

    const removedIds = storedPeriods
      .filter((stored) => !periods.some(({ number }) => number === stored.number))
      .map(({ id }) => id);
    await deleteUnusedPeriods(db, removedIds);
    const rows = periods.map((period) => ({ ...period, schoolId, schoolYearId }));
    await insertRows(db, 'period', rows)
      .onConflict((conflict) =>
        conflict.columns(['schoolId', 'schoolYearId', 'number']).doUpdateSet((eb) => ({
          label: eb.ref('excluded.label'),
          startTime: eb.ref('excluded.startTime'),
          endTime: eb.ref('excluded.endTime'),
        })),
      )
      .execute();
    return {};
  },
);
