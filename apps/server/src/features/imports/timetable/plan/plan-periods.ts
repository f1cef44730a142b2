import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  LESSON_MINUTES,
  listUsualPeriods,
  type PlannedPeriod,
} from '@sis/rules/school-year-plan';
import { listUnique } from '../collections.ts';
import { createError } from '../notices.ts';
import type { Row, SchoolState } from '../school-state.ts';
import type { SourceLesson, SourcePeriod } from '../source-timetable.ts';
import type { TablePlan } from './table-plan.ts';

const ASSUMED_BREAK_MINUTES = 10;

type Times = NonNullable<SourcePeriod['times']>;

export interface PeriodPlan extends TablePlan<'period', number> {
  removed: Row<'period'>[];
  hasAssumedTimes: boolean;
}

function isSamePeriod(left: PlannedPeriod, right: PlannedPeriod): boolean {
  return (
    left.number === right.number &&
    left.label === right.label &&
    left.startTime === right.startTime &&
    left.endTime === right.endTime
  );
}

/**
 * Numbers the periods by their labels if those are ascending integers, so that a number stays with
 * its period when a later export adds period 0 and shifts every key.
 */
function numberPeriods(
  filePeriods: SourcePeriod[],
  lessons: SourceLesson[],
): (SourcePeriod & { number: number })[] {
  const periods = listUnique([
    ...filePeriods.map(({ key }) => key),
    ...lessons.map(({ periodKey }) => periodKey),
  ])
    .sort((left, right) => left - right)
    .map(
      (key) =>
        filePeriods.find((period) => period.key === key) ?? {
          key,
          label: String(key),
          times: null,
        },
    );
  const byLabel = periods.map((period) => ({
    ...period,
    number: Number(/^\d{1,2}(?![\d:])/.exec(period.label)?.[0]),
  }));
  const isAscending = byLabel.every(
    ({ number }, index) => number > (byLabel[index - 1]?.number ?? -1),
  );
  return isAscending ? byLabel : periods.map((period) => ({ ...period, number: period.key }));
}

/** Continues `schedule` from its nearest period. Returns null if the result does not fit the day. */
function extrapolateTimes(number: number, schedule: PlannedPeriod[]): Times | null {
  const sortedSchedule = [...schedule].sort((left, right) => left.number - right.number);
  const previous = sortedSchedule.findLast((period) => period.number < number);
  const next = sortedSchedule.find((period) => period.number > number);
  const nearest = previous ?? next;
  if (!nearest) {
    return null;
  }
  const nearestStart = previous ? addMinutes(previous.endTime, -LESSON_MINUTES) : nearest.startTime;
  const startTime = addMinutes(
    nearestStart,
    (number - nearest.number) * (LESSON_MINUTES + ASSUMED_BREAK_MINUTES),
  );
  const endTime = addMinutes(startTime, LESSON_MINUTES);
  const isInOrder =
    startTime < endTime &&
    (!previous || previous.endTime <= startTime) &&
    (!next || startTime < next.startTime);
  return isInOrder ? { startTime, endTime } : null;
}

/** Lists the periods that the school was given on creation and has neither edited nor used. */
function listUntouchedPeriods({ periods, entries, country }: SchoolState): Row<'period'>[] {
  const usedIds = new Set(entries.map(({ periodId }) => periodId));
  const usualPeriods = listUsualPeriods(country);
  return periods.filter(
    (period) =>
      !usedIds.has(period.id) && usualPeriods.some((usual) => isSamePeriod(usual, period)),
  );
}

/** A file's bell schedule replaces the school's. Without one, the school's is used and extended. */
export function planPeriods(
  state: SchoolState,
  filePeriods: SourcePeriod[],
  lessons: SourceLesson[],
): PeriodPlan {
  const periods = numberPeriods(filePeriods, lessons);
  const timedPeriods = periods.flatMap(({ number, label, times }) =>
    times ? [{ number, label, ...times }] : [],
  );
  const removed = listUntouchedPeriods(state).filter(
    ({ number }) => timedPeriods.length > 0 && !periods.some((period) => period.number === number),
  );
  const schedule = timedPeriods.length > 0 ? timedPeriods : state.periods;
  const plan: PeriodPlan = {
    added: [],
    changed: [],
    removed,
    ids: new Map(),
    hasAssumedTimes: timedPeriods.length < periods.length,
  };

  for (const { key, number, label, times: fileTimes } of periods) {
    const stored = state.periods.find((period) => period.number === number);
    const id = stored?.id ?? randomUUID();
    plan.ids.set(key, id);
    if (!stored) {
      const times = fileTimes ?? extrapolateTimes(number, schedule);
      if (!times) {
        throw createError('unknownPeriodTimes', { period: label });
      }
      plan.added.push({
        schoolId: state.schoolId,
        schoolYearId: state.schoolYear.id,
        id,
        number,
        label,
        ...times,
      });
    } else if (fileTimes && !isSamePeriod(stored, { number, label, ...fileTimes })) {
      plan.changed.push({ ...stored, label, ...fileTimes });
    }
  }
  return plan;
}
