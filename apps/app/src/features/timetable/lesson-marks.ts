import type { ResolvedLesson } from '@sis/contract/lessons';
import type { TimetableOwner } from '@sis/contract/timetable';
import type { Tone } from '../../ui/theme.ts';

export interface GridLesson extends ResolvedLesson {
  /** Its group has no members yet, so it may or may not be the student's lesson. */
  isTentative?: boolean;
  hasTest?: boolean;
}

export interface LessonMark {
  name: 'cancelled' | 'added' | 'substitute' | 'roomChange' | 'test' | 'tentative';
  flag: keyof GridLesson;
  tone: Tone;
}

/** Most important first: a cell takes the tone of its first mark. */
const LESSON_MARKS: LessonMark[] = [
  { name: 'cancelled', flag: 'isCancelled', tone: 'danger' },
  { name: 'added', flag: 'isAdded', tone: 'success' },
  { name: 'substitute', flag: 'hasSubstitute', tone: 'warning' },
  { name: 'roomChange', flag: 'hasRoomChange', tone: 'accent' },
  { name: 'test', flag: 'hasTest', tone: 'primary' },
  { name: 'tentative', flag: 'isTentative', tone: 'neutral' },
];

export function listLessonMarks(lesson: GridLesson): LessonMark[] {
  return LESSON_MARKS.filter(({ flag }) => lesson[flag]);
}

/** False for a cancelled lesson, and for one that a change took from this teacher or room. */
export function occupiesOwner(lesson: ResolvedLesson, { view, id }: TimetableOwner): boolean {
  if (view === 'teacher' || view === 'room') {
    const resources = view === 'teacher' ? lesson.teachers : lesson.rooms;
    return !lesson.isCancelled && resources.some((resource) => resource.id === id);
  }
  return !lesson.isCancelled;
}
