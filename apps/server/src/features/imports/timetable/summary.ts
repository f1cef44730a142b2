import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName, sortByText } from '@sis/rules/names';
import type { ImportNotice } from '../import-error.ts';
import { getOrThrow } from './collections.ts';
import { createWarning } from './notices.ts';
import { getSlotKey } from './plan/plan-entries.ts';
import type { ImportPlan, TimetableImportOptions } from './plan/plan-import.ts';
import type { LeftOutReason } from './plan/select-lessons.ts';
import type { Row, SchoolState, StoredEntry } from './school-state.ts';
import {
  getAudienceLabel,
  type SourceLesson,
  type SourceTimetable,
  type TimetableFormat,
} from './source-timetable.ts';

export interface LessonDescription {
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  periodLabel: string;
  subjectName: string;
  audienceName: string;
  teacherNames: string[];
}

export interface NameChanges {
  added: string[];
  changed: string[];
}

interface LessonSummary {
  lessons: {
    added: LessonDescription[];
    /** The same course, day and period with other teachers, rooms, weeks or dates. */
    changed: LessonDescription[];
    ended: LessonDescription[];
    unchangedCount: number;
  };
  leftOut: (LessonDescription & { reason: LeftOutReason })[];
  oneDayChanges: {
    carriedCount: number;
    removed: (LessonDescription & Pick<Row<'timetableChange'>, 'date' | 'kind'>)[];
  };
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

function summarizeLessons(
  state: SchoolState,
  timetable: SourceTimetable,
  plan: ImportPlan,
): LessonSummary {
  const labelsByKey = new Map(timetable.periods.map(({ key, label }) => [key, label]));
  const labelsById = new Map(state.periods.map(({ id, label }) => [id, label]));
  const coursesById = new Map(state.courses.map((course) => [course.id, course]));
  const staffNames = new Map(state.staff.map(({ id, displayName }) => [id, displayName]));

  function describeLesson({ lesson }: { lesson: SourceLesson }): LessonDescription {
    return {
      weekday: lesson.weekday,
      periodLabel: labelsByKey.get(lesson.periodKey) ?? String(lesson.periodKey),
      subjectName: lesson.subject?.name ?? '',
      audienceName: lesson.audiences.map(getAudienceLabel).join(', '),
      teacherNames: lesson.teachers.map(({ name, shortCode }) => name || shortCode),
    };
  }

  function describeEntry({
    courseId,
    periodId,
    weekday,
    teacherIds,
  }: StoredEntry): LessonDescription {
    const { subjectName, audienceName } = getOrThrow(coursesById, courseId);
    const teacherNames = teacherIds.flatMap((id) => staffNames.get(id) ?? []);
    return {
      weekday,
      periodLabel: getOrThrow(labelsById, periodId),
      subjectName,
      audienceName,
      teacherNames,
    };
  }

  const { added, ended, unchangedCount } = plan.entries;
  const addedSlots = new Set(added.map(getSlotKey));
  const endedSlots = new Set(ended.map(getSlotKey));
  return {
    lessons: {
      added: added.filter((entry) => !endedSlots.has(getSlotKey(entry))).map(describeLesson),
      changed: added.filter((entry) => endedSlots.has(getSlotKey(entry))).map(describeLesson),
      ended: ended.filter((entry) => !addedSlots.has(getSlotKey(entry))).map(describeEntry),
      unchangedCount,
    },
    leftOut: plan.leftOut.map((item) => ({ ...describeLesson(item), reason: item.reason })),
    oneDayChanges: {
      carriedCount: plan.oneDayChanges.carried.length,
      removed: plan.oneDayChanges.removed.map(({ entry, change: { date, kind } }) => ({
        ...describeEntry(entry),
        date,
        kind,
      })),
    },
  };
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
