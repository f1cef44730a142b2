import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { occursOn } from '@sis/rules/occurrence';
import type { Row, SchoolState, StoredEntry } from '../school-state.ts';
import { type EntryPlan, getSlotKey } from './plan-entries.ts';

export interface OneDayChangePlan {
  /** Each has the id of its new entry. */
  carried: Row<'timetableChange'>[];
  removed: { change: Row<'timetableChange'>; entry: StoredEntry }[];
}

/** Carries each later change of an ended entry to the lesson of that course, date and period. */
export function planOneDayChanges(
  { oneDayChanges }: SchoolState,
  { added, ended }: EntryPlan,
  startDate: IsoDate,
): OneDayChangePlan {
  const endedById = new Map(ended.map((entry) => [entry.id, entry]));
  const addedBySlot = groupBy(added, getSlotKey);
  const carriedKeys = new Set<string>();
  const plan: OneDayChangePlan = { carried: [], removed: [] };
  for (const change of oneDayChanges) {
    const entry = endedById.get(change.entryId);
    if (!entry || change.date < startDate) {
      continue;
    }
    const successor = addedBySlot
      .get(getSlotKey(entry))
      ?.find((candidate) => occursOn(candidate, change.date));
    // A lesson holds one change of each kind.
    const key = `${successor?.id} ${change.date} ${change.kind}`;
    if (successor && !carriedKeys.has(key)) {
      carriedKeys.add(key);
      plan.carried.push({ ...change, entryId: successor.id });
    } else {
      plan.removed.push({ change, entry });
    }
  }
  return plan;
}
