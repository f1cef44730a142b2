import { groupBy } from '@sis/rules/collections';
import { listUnique, uniqueBy } from './collections.ts';
import { deriveGroups } from './derive-groups.ts';
import { createError } from './notices.ts';
import {
  EVERY_WEEK,
  getAudienceKey,
  getSubjectKey,
  getTeacherLabel,
  type SourceAudience,
  type SourceLesson,
  type SourceTimetable,
  type WeekParity,
} from './source-timetable.ts';

type GetKeys = (lesson: SourceLesson) => string[];

const getAudienceKeys: GetKeys = ({ audiences }) => audiences.map(getAudienceKey).sort();
const getTeacherKeys: GetKeys = ({ teachers }) => teachers.map(getTeacherLabel).sort();
const getRoomKeys: GetKeys = ({ rooms }) => [...rooms].sort();

/** Returns a key that is equal for lessons of one subject and time that also agree in `aspects`. */
function getLessonKey(lesson: SourceLesson, aspects: GetKeys[]): string {
  const { weekday, periodKey, weeks, termMask, hasUnknownGroup, subject } = lesson;
  const aspectKeys = aspects.map((getKeys) => getKeys(lesson));
  return JSON.stringify([
    weekday,
    periodKey,
    weeks,
    termMask,
    hasUnknownGroup,
    getSubjectKey(subject),
    aspectKeys,
  ]);
}

function mergeAudiences(audiences: SourceAudience[]): SourceAudience[] {
  const wholeClassNames = new Set(
    audiences.filter(({ group }) => !group).map(({ className }) => className),
  );
  return uniqueBy(audiences, getAudienceKey).filter(
    ({ className, group }) => !group || !wholeClassNames.has(className),
  );
}

function mergeBy(lessons: SourceLesson[], aspects: GetKeys[]): SourceLesson[] {
  const partsByKey = groupBy(lessons, (lesson) => getLessonKey(lesson, aspects));
  return [...partsByKey.values()].map((parts) => ({
    ...(parts[0] as SourceLesson),
    audiences: mergeAudiences(parts.flatMap(({ audiences }) => audiences)),
    teachers: uniqueBy(
      parts.flatMap(({ teachers }) => teachers),
      getTeacherLabel,
    ),
    rooms: listUnique(parts.flatMap(({ rooms }) => rooms)),
  }));
}

/** Joins the rows in which one teacher teaches one subject to several audiences at once. */
function mergeJointLessons(lessons: SourceLesson[]): SourceLesson[] {
  const isJoinable = ({ teachers, audiences }: SourceLesson): boolean =>
    teachers.length > 0 && audiences.length > 0;
  return [
    ...mergeBy(lessons.filter(isJoinable), [getTeacherKeys]),
    ...lessons.filter((lesson) => !isJoinable(lesson)),
  ];
}

/** Returns one lesson for each subject, audience and time, however the format repeats its rows. */
export function mergeLessons({ format, lessons }: SourceTimetable): SourceLesson[] {
  switch (format) {
    case 'asc-2012':
    case 'asc-2008':
      return mergeBy(lessons, [getAudienceKeys]);
    case 'bakalari-xml':
      return mergeBy(mergeJointLessons(lessons), [getAudienceKeys]);
    case 'untis-gpu001': {
      const coTaughtLessons = mergeBy(mergeJointLessons(lessons), [getAudienceKeys, getRoomKeys]);
      return mergeBy(deriveGroups(coTaughtLessons), [getAudienceKeys]);
    }
  }
}

function indexWeek(timetables: SourceTimetable[], parity: WeekParity): Map<string, SourceLesson> {
  const timetable = timetables.find(({ loneWeek }) => loneWeek === parity);
  if (!timetable) {
    throw createError('incompatibleWeeks', {});
  }
  return new Map(
    mergeLessons(timetable).map((lesson) => [
      getLessonKey(lesson, [getAudienceKeys, getTeacherKeys, getRoomKeys]),
      { ...lesson, weeks: { weekPattern: parity, cycleMask: null } },
    ]),
  );
}

/** Combines a Bakaláři odd week and even week, given in either order, into one timetable. */
export function combineWeeks(first: SourceTimetable, second: SourceTimetable): SourceTimetable {
  const oddLessons = indexWeek([first, second], 'odd');
  const evenLessons = indexWeek([first, second], 'even');
  const lessons = [...new Map([...oddLessons, ...evenLessons])].map(([key, lesson]) =>
    oddLessons.has(key) && evenLessons.has(key) ? { ...lesson, weeks: EVERY_WEEK } : lesson,
  );
  return {
    format: 'bakalari-xml',
    periods: [],
    classes: [],
    lessons,
    warnings: [...first.warnings, ...second.warnings],
  };
}
