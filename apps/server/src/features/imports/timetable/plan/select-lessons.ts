import type { LeftOutReason } from '@sis/contract/imports';
import { FRIDAY } from '@sis/rules/dates';
import { getClassKey } from '../../class-names.ts';
import { listUnique } from '../collections.ts';
import { createError } from '../notices.ts';
import type { SourceLesson, SourceSubject } from '../source-timetable.ts';

export interface SelectedLesson extends SourceLesson {
  subject: SourceSubject;
  /** Null for the whole year. */
  semesterNumber: number | null;
}

export interface LeftOutLesson {
  lesson: SourceLesson;
  reason: LeftOutReason;
}

export function listClassNames(lessons: readonly SourceLesson[]): string[] {
  return listUnique(
    lessons.flatMap(({ audiences }) => audiences.map(({ className }) => className)),
  );
}

/** Files give no dates for terms, so only the first or the second half of them can be placed. */
function findSemesterNumber(termMask: string): number | undefined {
  const half = Math.floor(termMask.length / 2);
  const [ones, zeros] = ['1'.repeat(half), '0'.repeat(half)];
  const index = [ones + zeros, zeros + ones].indexOf(termMask);
  return index === -1 ? undefined : index + 1;
}

/** Returns the file's spellings of `requestedNames`. */
export function resolveExcludedClasses(
  requestedNames: readonly string[],
  classNames: string[],
): Set<string> {
  return new Set(
    requestedNames.flatMap((name) => {
      const matches = classNames.includes(name)
        ? [name]
        : classNames.filter((className) => getClassKey(className) === getClassKey(name));
      if (matches.length === 0) {
        throw createError('unknownExcludedClass', { name });
      }
      return matches;
    }),
  );
}

function selectLesson(
  lesson: SourceLesson,
  excludedClassNames: Set<string>,
): SelectedLesson | LeftOutReason {
  const { subject, termMask } = lesson;
  const audiences = lesson.audiences.filter(({ className }) => !excludedClassNames.has(className));
  const semesterNumber = termMask === undefined ? null : findSemesterNumber(termMask);
  if (lesson.weekday > FRIDAY) {
    return 'weekend';
  }
  if (audiences.length === 0) {
    return lesson.audiences.length === 0 ? 'noClass' : 'excludedClass';
  }
  if (!subject) {
    return 'noSubject';
  }
  if (lesson.hasUnknownGroup) {
    return 'unknownGroup';
  }
  if (semesterNumber === undefined) {
    return 'unknownTermDates';
  }
  return { ...lesson, subject, audiences, semesterNumber };
}

/** Separates the lessons that can be stored from those that cannot, or that the admin excluded. */
export function selectLessons(
  lessons: SourceLesson[],
  excludedClassNames: Set<string>,
): { selected: SelectedLesson[]; leftOut: LeftOutLesson[] } {
  const selected: SelectedLesson[] = [];
  const leftOut: LeftOutLesson[] = [];
  for (const lesson of lessons) {
    const result = selectLesson(lesson, excludedClassNames);
    if (typeof result === 'string') {
      leftOut.push({ lesson, reason: result });
    } else {
      selected.push(result);
    }
  }
  if (selected.length === 0) {
    throw createError('noImportableLessons', {});
  }
  return { selected, leftOut };
}
