import type { TimetableFormat } from '@sis/contract/imports';
import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName, sortByText } from '@sis/rules/names';
import type { ImportNotice } from '../import-error.ts';
import { getOrThrow } from './collections.ts';
import { type LessonSummary, summarizeLessons } from './lesson-summary.ts';
import { createWarning } from './notices.ts';
import type { ImportPlan, TimetableImportOptions } from './plan/plan-import.ts';
import type { SchoolState } from './school-state.ts';
import type { SourceTimetable } from './source-timetable.ts';

export interface NameChanges {
  added: string[];
  changed: string[];
}

interface StructureSummary {
  /** Changed: a new class teacher. */
  classes: NameChanges;
  /** Changed: a new code. */
  teachers: NameChanges;
  /** Changed, here and in `rooms`: no longer archived. */
  subjects: NameChanges;
  rooms: NameChanges;
  groups: NameChanges;
  periods: NameChanges & { removed: string[] };
  emptyGroups: { id: string; name: string }[];
}

/** What an import did or, as a preview, would do. */
export interface TimetableImportSummary extends LessonSummary, StructureSummary {
  format: TimetableFormat;
  schoolYearName: string;
  startDate: IsoDate;
  /** The Monday of week A; null if no lesson follows a cycle. */
  cycleStartDate: IsoDate | null;
  warnings: ImportNotice[];
}

function summarizeStructure(state: SchoolState, plan: ImportPlan): StructureSummary {
  const sortNames = (names: string[]): string[] => sortByText(names, String, state.country);
  const listNames = (rows: { name: string }[]): string[] => sortNames(rows.map(({ name }) => name));
  const listLabels = (rows: { label: string }[]): string[] => rows.map(({ label }) => label);

  const { classes, teachers, subjects, rooms, groups, periods } = plan;
  const classNames = new Map(
    [...state.classes, ...classes.added].map(({ id, name }) => [id, name]),
  );
  const labelGroups = (rows: typeof groups.added): StructureSummary['emptyGroups'] =>
    rows.map(({ id, classId, name }) => ({
      id,
      name: classId ? `${getOrThrow(classNames, classId)} ${name}` : name,
    }));
  const usedGroupIds = new Set(groups.ids.values());
  const emptyGroups = [...state.groups, ...groups.added].filter(
    ({ id }) => usedGroupIds.has(id) && !state.groupIdsWithMembers.has(id),
  );

  return {
    classes: { added: listNames(classes.added), changed: listNames(classes.changed) },
    teachers: {
      added: sortNames(teachers.added.map(formatRosterName)),
      changed: sortNames(teachers.changed.map(({ displayName }) => displayName)),
    },
    subjects: { added: listNames(subjects.added), changed: listNames(subjects.changed) },
    rooms: { added: listNames(rooms.added), changed: listNames(rooms.changed) },
    groups: { added: listNames(labelGroups(groups.added)), changed: [] },
    periods: {
      added: listLabels(periods.added),
      changed: listLabels(periods.changed),
      removed: listLabels(periods.removed),
    },
    emptyGroups: sortByText(labelGroups(emptyGroups), ({ name }) => name, state.country),
  };
}

function listWarnings(
  state: SchoolState,
  timetable: SourceTimetable,
  options: TimetableImportOptions,
  plan: ImportPlan,
): ImportNotice[] {
  const warnings = [...timetable.warnings];
  if (timetable.loneWeek) {
    warnings.push(createWarning('loneWeek', {}));
  }
  if (plan.cycleStartDate && !options.cycleStartDate) {
    warnings.push(createWarning('assumedCycleStart', { date: plan.cycleStartDate }));
  }
  if (plan.periods.hasAssumedTimes) {
    warnings.push(createWarning('assumedPeriodTimes', {}));
  }
  const importedClassIds = new Set(plan.classes.ids.values());
  const otherClassNames = state.classes
    .filter(({ id }) => !importedClassIds.has(id))
    .map(({ name }) => name);
  if (otherClassNames.length > 0) {
    warnings.push(
      createWarning('classesWithoutLessons', {
        names: sortByText(otherClassNames, String, state.country).join(', '),
      }),
    );
  }
  return warnings;
}

export function summarizeImport(
  state: SchoolState,
  timetable: SourceTimetable,
  options: TimetableImportOptions,
  plan: ImportPlan,
): TimetableImportSummary {
  return {
    format: timetable.format,
    schoolYearName: state.schoolYear.name,
    startDate: plan.startDate,
    cycleStartDate: plan.cycleStartDate,
    ...summarizeLessons(state, timetable, plan),
    ...summarizeStructure(state, plan),
    warnings: listWarnings(state, timetable, options, plan),
  };
}
