import { randomUUID } from 'node:crypto';
import { getWeekStart, type IsoDate } from '@sis/rules/dates';
import { getOrThrow, listUnique } from '../collections.ts';
import { mergeLessons } from '../merge-lessons.ts';
import type { SchoolState, StoredEntry } from '../school-state.ts';
import { getTeacherLabel, type SourceTimetable } from '../source-timetable.ts';
import type { TeacherMatch } from './match-teachers.ts';
import { listTaughtClasses, planClasses, planGroups } from './plan-classes.ts';
import { type CourseTeacherPlan, planCourseTeachers } from './plan-course-teachers.ts';
import { type CoursePlan, planCourses } from './plan-courses.ts';
import { type EntryPlan, type FileEntry, planEntries } from './plan-entries.ts';
import { type OneDayChangePlan, planOneDayChanges } from './plan-one-day-changes.ts';
import { type PeriodPlan, planPeriods } from './plan-periods.ts';
import { planRooms } from './plan-rooms.ts';
import { planSubjects } from './plan-subjects.ts';
import { listSourceTeachers, planTeachers, type TeacherPlan } from './plan-teachers.ts';
import {
  type LeftOutLesson,
  listClassNames,
  resolveExcludedClasses,
  type SelectedLesson,
  selectLessons,
} from './select-lessons.ts';
import {
  assertNoRecordsFrom,
  getLatestDate,
  getSchoolWeekStart,
  resolveStartDate,
} from './start-date.ts';
import type { TablePlan } from './table-plan.ts';

export interface TimetableImportOptions {
  /** The first day of the new timetable. See `resolveStartDate` for the default. */
  startDate?: IsoDate;
  /** A day in week A. The default continues the stored cycle, or starts with the school year. */
  cycleStartDate?: IsoDate;
  excludedClasses?: readonly string[];
  teacherMatches?: readonly TeacherMatch[];
}

interface StructurePlan {
  periods: PeriodPlan;
  subjects: TablePlan<'subject'>;
  rooms: TablePlan<'room'>;
  teachers: TeacherPlan;
  classes: TablePlan<'class'>;
  groups: TablePlan<'studentGroup'>;
  courses: CoursePlan;
}

/** Everything that an import will write. */
export interface ImportPlan extends StructurePlan {
  startDate: IsoDate;
  /** Null if no lesson follows a cycle. */
  cycleStartDate: IsoDate | null;
  entries: EntryPlan;
  courseTeachers: CourseTeacherPlan;
  oneDayChanges: OneDayChangePlan;
  leftOut: LeftOutLesson[];
}

function planStructure(
  state: SchoolState,
  timetable: SourceTimetable,
  lessons: SelectedLesson[],
  teacherMatches: readonly TeacherMatch[],
): StructurePlan {
  const sourceClasses = listTaughtClasses(timetable.classes, lessons);
  const teachers = planTeachers(state, listSourceTeachers(lessons, sourceClasses), teacherMatches);
  const subjects = planSubjects(state, lessons);
  const classes = planClasses(state, sourceClasses, teachers.ids);
  const groups = planGroups(state, lessons, classes.ids);
  return {
    teachers,
    subjects,
    classes,
    groups,
    courses: planCourses(state, lessons, { subjects, classes, groups }),
    periods: planPeriods(state, timetable.periods, lessons),
    rooms: planRooms(state, lessons),
  };
}

/** A file replaces the regular lessons of the classes that it has lessons for, and no others. */
function listReplaceableEntries(
  { audiences, entries }: SchoolState,
  classes: TablePlan<'class'>,
): StoredEntry[] {
  const classIds = new Set(classes.ids.values());
  const courseIds = new Set(
    audiences.filter(({ classId }) => classIds.has(classId)).map(({ courseId }) => courseId),
  );
  return entries.filter(({ courseId, isAdded }) => !isAdded && courseIds.has(courseId));
}

function getDefaultCycleStart({ entries, schoolYear }: SchoolState): IsoDate {
  const latestCycleEntry = entries.findLast(
    ({ cycleStartDate, validFrom, validTo }) =>
      cycleStartDate !== null && (validTo === null || validFrom <= validTo),
  );
  return latestCycleEntry?.cycleStartDate ?? getSchoolWeekStart(schoolYear.startDate);
}

function createFileEntry(
  { semesters, schoolYear }: SchoolState,
  { courses, periods, teachers, rooms }: StructurePlan,
  lesson: SelectedLesson,
  { startDate, cycleStartDate }: { startDate: IsoDate; cycleStartDate: IsoDate },
): FileEntry {
  const term = semesters.find(({ number }) => number === lesson.semesterNumber) ?? schoolYear;
  return {
    id: randomUUID(),
    lesson,
    courseId: getOrThrow(courses.ids, lesson),
    weekday: lesson.weekday,
    periodId: getOrThrow(periods.ids, lesson.periodKey),
    ...lesson.weeks,
    cycleStartDate: lesson.weeks.weekPattern === 'cycle' ? cycleStartDate : null,
    validFrom: getLatestDate(startDate, term.startDate),
    validTo: term.endDate,
    teacherIds: listUnique(
      lesson.teachers.map((teacher) => getOrThrow(teachers.ids, getTeacherLabel(teacher))),
    ),
    roomIds: lesson.rooms.map((name) => getOrThrow(rooms.ids, name)),
  };
}

/** Compares a file with the stored school year. It does no I/O, and throws an `ImportError`. */
export function planImport(
  state: SchoolState,
  timetable: SourceTimetable,
  options: TimetableImportOptions,
): ImportPlan {
  const excludedClasses = resolveExcludedClasses(options.excludedClasses ?? [], [
    ...timetable.classes.map(({ name }) => name),
    ...listClassNames(timetable.lessons),
  ]);
  const { selected, leftOut } = selectLessons(mergeLessons(timetable), excludedClasses);
  const structure = planStructure(state, timetable, selected, options.teacherMatches ?? []);

  const replaceableEntries = listReplaceableEntries(state, structure.classes);
  const startDate = resolveStartDate(state, replaceableEntries, options.startDate);
  const cycleStartDate = getWeekStart(options.cycleStartDate ?? getDefaultCycleStart(state));
  const fileEntries: FileEntry[] = [];
  for (const lesson of selected) {
    const entry = createFileEntry(state, structure, lesson, { startDate, cycleStartDate });
    if (entry.validFrom <= entry.validTo) {
      fileEntries.push(entry);
    } else {
      leftOut.push({ lesson, reason: 'termEnded' });
    }
  }

  const entries = planEntries(state, replaceableEntries, fileEntries, startDate);
  assertNoRecordsFrom(startDate, entries.ended);
  return {
    ...structure,
    startDate,
    cycleStartDate: fileEntries.some(({ weekPattern }) => weekPattern === 'cycle')
      ? cycleStartDate
      : null,
    entries,
    courseTeachers: planCourseTeachers(state, fileEntries, entries.ended, startDate),
    oneDayChanges: planOneDayChanges(state, entries, startDate),
    leftOut,
  };
}
