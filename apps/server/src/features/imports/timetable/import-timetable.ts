import type { Actor } from '../../../access/actor.ts';
import type { Database } from '../../../db/tables.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import { notifyTimetableChange } from './notify-timetable-change.ts';
import { planImport, type TimetableImportOptions } from './plan/plan-import.ts';
import { loadSchoolState, lockTimetable } from './school-state.ts';
import type { SourceTimetable } from './source-timetable.ts';
import { summarizeImport, type TimetableImportSummary } from './summary.ts';
import { writePlan } from './write-plan.ts';

interface ImportContext {
  /** Scoped to `actor`, who must be an admin. */
  db: Database;
  actor: Actor;
  now: Date;
}

/** Returns the summary or throws the refusal that `importTimetable` would, and writes nothing. */
export async function previewTimetableImport(
  { db, actor }: ImportContext,
  timetable: SourceTimetable,
  options: TimetableImportOptions = {},
): Promise<TimetableImportSummary> {
  const state = await loadSchoolState(db, actor, options.startDate);
  return summarizeImport(state, timetable, options, planImport(state, timetable, options));
}

/** Makes `timetable` the timetable of its classes from a date on, in one transaction. Idempotent. */
export function importTimetable(
  { db, actor, now }: ImportContext,
  timetable: SourceTimetable,
  options: TimetableImportOptions = {},
): Promise<TimetableImportSummary> {
  return runInTransaction(db, async (transaction) => {
    await lockTimetable(transaction);
    const state = await loadSchoolState(transaction, actor, options.startDate);
    const plan = planImport(state, timetable, options);
    await writePlan(transaction, actor.schoolId, plan);
    // The first timetable of a school year changes nothing that anyone relied on.
    if (state.entries.length > 0) {
      await notifyTimetableChange({ db: transaction, actor, now }, plan);
    }
    return summarizeImport(state, timetable, options, plan);
  });
}
