import type { LeftOutReason } from '@sis/contract/imports';
import { groupBy } from '@sis/rules/collections';
import { getOrThrow } from './collections.ts';
import { getSlotKey } from './plan/plan-entries.ts';
import type { ImportPlan } from './plan/plan-import.ts';
import type { Row, SchoolState, StoredEntry } from './school-state.ts';
import { getAudienceLabel, type SourceLesson, type SourceTimetable } from './source-timetable.ts';

export interface LessonDescription {
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  periodLabel: string;
  subjectName: string;
  audienceName: string;
  teacherNames: string[];
}

export interface LessonSummary {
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

export function summarizeLessons(
  state: SchoolState,
  timetable: SourceTimetable,
  plan: ImportPlan,
): LessonSummary {
  const labelsByKey = new Map(timetable.periods.map(({ key, label }) => [key, label]));
  const labelsById = new Map(state.periods.map(({ id, label }) => [id, label]));
  const coursesById = new Map(state.courses.map((course) => [course.id, course]));
  const staffNames = new Map(state.staff.map(({ id, displayName }) => [id, displayName]));
  const audiencesByCourseId = groupBy(state.audiences, ({ courseId }) => courseId);
  const namesById = new Map(
    [...state.subjects, ...state.classes, ...state.groups].map(({ id, name }) => [id, name]),
  );
  const getName = (id: string): string => getOrThrow(namesById, id);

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
    const subjectName = getName(getOrThrow(coursesById, courseId).subjectId);
    const audienceName = getOrThrow(audiencesByCourseId, courseId)
      .map(({ classId, groupId }) =>
        groupId ? `${getName(classId)} ${getName(groupId)}` : getName(classId),
      )
      .sort()
      .join(', ');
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
