import type { CourseAttendees } from './clashes.ts';
import type { IsoDate } from './dates.ts';

/** `fromPeriod` applies on `fromDate` and `toPeriod` on `toDate`. Null means the whole day. */
export interface Absence {
  teacherId: string | null;
  classId: string | null;
  fromDate: IsoDate;
  toDate: IsoDate;
  fromPeriod: number | null;
  toPeriod: number | null;
}

interface Slot {
  date: IsoDate;
  period: { number: number };
}

interface Lesson extends Slot, Pick<CourseAttendees, 'audiences'> {
  entryId: string;
  subjectId: string;
  teachers: { id: string }[];
  regularTeachers: { id: string }[];
  isCancelled: boolean;
  hasSubstitute: boolean;
}

interface Schedule<ScheduledLesson extends Lesson = Lesson> {
  absences: readonly Absence[];
  lessons: readonly ScheduledLesson[];
}

interface Teacher {
  id: string;
  subjectIds: string[];
  classIds: string[];
  /** Covers in the month of the lesson. */
  coverCount: number;
}

export interface Candidate<RankedTeacher> {
  teacher: RankedTeacher;
  teachesSubject: boolean;
  knowsClass: boolean;
  teachesThatDay: boolean;
}

export type CoverIssue = 'classAbsent' | 'teacherAbsent' | 'substituteBusy';

export function includesSlot(absence: Absence, { date, period }: Slot): boolean {
  const { fromDate, toDate, fromPeriod, toPeriod } = absence;
  const hasStarted = date > fromDate || (date === fromDate && period.number >= (fromPeriod ?? 0));
  const hasEnded = date > toDate || (date === toDate && period.number > (toPeriod ?? Infinity));
  return hasStarted && !hasEnded;
}

export function isTeacherAbsent(
  absences: readonly Absence[],
  teacherId: string,
  slot: Slot,
): boolean {
  return absences.some((absence) => absence.teacherId === teacherId && includesSlot(absence, slot));
}

/** A lesson of several classes takes place while one of them is at school. */
export function areAllClassesAbsent(absences: readonly Absence[], lesson: Lesson): boolean {
  return (
    lesson.audiences.length > 0 &&
    lesson.audiences.every(({ classId }) =>
      absences.some((absence) => absence.classId === classId && includesSlot(absence, lesson)),
    )
  );
}

/** Tells whether one of the lesson's classes, regular teachers or substitutes is in `absence`. */
export function affectsLesson(absence: Absence, lesson: Lesson): boolean {
  return (
    includesSlot(absence, lesson) &&
    ([...lesson.regularTeachers, ...lesson.teachers].some(({ id }) => id === absence.teacherId) ||
      lesson.audiences.some(({ classId }) => classId === absence.classId))
  );
}

/** Lists the other lessons that take place in the period of `lesson`. */
export function listConcurrentLessons<ScheduledLesson extends Lesson>(
  { lessons }: Schedule<ScheduledLesson>,
  lesson: Lesson,
): ScheduledLesson[] {
  return lessons.filter(
    ({ entryId, date, period, isCancelled }) =>
      !isCancelled &&
      entryId !== lesson.entryId &&
      date === lesson.date &&
      period.number === lesson.period.number,
  );
}

function collectTeacherIds(lessons: readonly Lesson[]): Set<string> {
  return new Set(lessons.flatMap(({ teachers }) => teachers.map(({ id }) => id)));
}

/** Returns why `lesson` cannot take place as planned, or null. One of two co-teachers is enough. */
export function findCoverIssue(schedule: Schedule, lesson: Lesson): CoverIssue | null {
  const { absences } = schedule;
  const { teachers } = lesson;
  if (lesson.isCancelled) {
    return null;
  }
  if (areAllClassesAbsent(absences, lesson)) {
    return 'classAbsent';
  }
  if (teachers.length > 0 && teachers.every(({ id }) => isTeacherAbsent(absences, id, lesson))) {
    return 'teacherAbsent';
  }
  if (!lesson.hasSubstitute) {
    return null;
  }
  const busyIds = collectTeacherIds(listConcurrentLessons(schedule, lesson));
  return teachers.some(({ id }) => busyIds.has(id)) ? 'substituteBusy' : null;
}

/**
 * Lists the teachers who are neither absent nor teaching during `lesson`, best first: teaches the
 * subject, knows the class, has the fewest covers, teaches that day. Ties keep the given order.
 */
export function rankSubstitutes<RankedTeacher extends Teacher>(
  schedule: Schedule,
  lesson: Lesson,
  teachers: readonly RankedTeacher[],
): Candidate<RankedTeacher>[] {
  const busyIds = collectTeacherIds(listConcurrentLessons(schedule, lesson));
  // A teacher whose lessons are all cancelled still has a working day.
  const teachingIds = collectTeacherIds(
    schedule.lessons.filter(({ date }) => date === lesson.date),
  );
  return teachers
    .filter(({ id }) => !busyIds.has(id) && !isTeacherAbsent(schedule.absences, id, lesson))
    .map((teacher) => ({
      teacher,
      teachesSubject: teacher.subjectIds.includes(lesson.subjectId),
      knowsClass: lesson.audiences.some(({ classId }) => teacher.classIds.includes(classId)),
      teachesThatDay: teachingIds.has(teacher.id),
    }))
    .sort(
      (left, right) =>
        Number(right.teachesSubject) - Number(left.teachesSubject) ||
        Number(right.knowsClass) - Number(left.knowsClass) ||
        left.teacher.coverCount - right.teacher.coverCount ||
        Number(right.teachesThatDay) - Number(left.teachesThatDay),
    );
}

/** A recorded lesson has taken place, whatever the plan says. */
export function needsDecision(
  schedule: Schedule,
  lesson: Lesson & { isRecorded: boolean },
): boolean {
  return !lesson.isRecorded && findCoverIssue(schedule, lesson) !== null;
}
