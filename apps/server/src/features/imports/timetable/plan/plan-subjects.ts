import { randomUUID } from 'node:crypto';
import { uniqueBy } from '../collections.ts';
import type { SchoolState } from '../school-state.ts';
import { getSubjectKey, type SourceSubject } from '../source-timetable.ts';
import type { SelectedLesson } from './select-lessons.ts';
import {
  createRule,
  matchOneToOne,
  type MatchRule,
  normalizeCode,
  type TablePlan,
} from './table-plan.ts';

const MATCH_RULES: MatchRule<SourceSubject, SourceSubject>[] = [
  createRule(getSubjectKey),
  createRule(({ name }) => normalizeCode(name)),
  // A format without subject names, whose subjects the school may have named since.
  {
    ...createRule(({ shortCode }) => normalizeCode(shortCode)),
    isAllowed: ({ name, shortCode }) => name === shortCode,
  },
];

/** The ids are keyed by `getSubjectKey`. */
export function planSubjects(
  { schoolId, subjects }: SchoolState,
  lessons: SelectedLesson[],
): TablePlan<'subject'> {
  const sources = uniqueBy(
    lessons.map(({ subject }) => subject),
    getSubjectKey,
  );
  const matches = matchOneToOne(sources, subjects, MATCH_RULES);
  const plan: TablePlan<'subject'> = { added: [], changed: [], ids: new Map() };
  for (const source of sources) {
    const stored = matches.get(source);
    const id = stored?.id ?? randomUUID();
    plan.ids.set(getSubjectKey(source), id);
    if (!stored) {
      plan.added.push({ schoolId, id, ...source });
    } else if (stored.isArchived) {
      plan.changed.push({ ...stored, isArchived: false });
    }
  }
  return plan;
}
