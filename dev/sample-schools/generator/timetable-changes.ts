import { addDays, getWeekStart, type IsoDate } from '@sis/rules/dates';
import { occursOn } from '@sis/rules/occurrence';
import type { SampleChange, SampleClass, SampleEntry } from '../model.ts';
import { getItem } from '../random.ts';
import type { YearContext } from './context.ts';

const CHANGE_KINDS = ['substitute', 'room', 'cancelled'] as const;

interface Occurrence {
  entry: SampleEntry;
  date: IsoDate;
  /** The whole school's entries on `date`. */
  dayEntries: SampleEntry[];
}

/** Returns undefined if the change would cause a clash or leave a hole in the class's day. */
function createChange(
  { profile, people, rooms, random }: YearContext,
  { entry, date, dayEntries }: Occurrence,
  kind: SampleChange['kind'],
): SampleChange | undefined {
  const note = profile.vocabulary.changeNotes[kind];
  const change = { entry, date, kind, note, substituteTeacherId: null, roomId: null };
  switch (kind) {
    case 'cancelled': {
      const hasLaterLesson = dayEntries.some(
        ({ course, period }) =>
          course.classId === entry.course.classId && period.number > entry.period.number,
      );
      return hasLaterLesson ? undefined : change;
    }
    case 'substitute': {
      const busyTeachers = dayEntries
        .filter(({ period }) => period === entry.period)
        .map(({ course }) => course.teacher);
      const substitute = [
        people.personas.classTeacher,
        ...random.shuffleItems(people.teachers),
      ].find((teacher) => !busyTeachers.includes(teacher));
      return substitute && { ...change, substituteTeacherId: substitute.id };
    }
    case 'room': {
      const spareRooms = rooms.filter(({ name }) => name === profile.vocabulary.spareRoomName);
      return { ...change, roomId: getItem(spareRooms, 0).id };
    }
  }
}

/** Gives the personas' class and one other a change of each kind, in this week and in the next. */
export function generateChanges(
  context: YearContext,
  classes: SampleClass[],
  entries: SampleEntry[],
): SampleChange[] {
  const { calendar, people, today, random } = context;
  const isPersonaClass = ({ classTeacher }: SampleClass): boolean =>
    classTeacher === people.personas.classTeacher;
  const changes: SampleChange[] = [];

  function addChange(candidates: Occurrence[], kind: SampleChange['kind']): void {
    for (const occurrence of random.shuffleItems(candidates)) {
      // Two changes never share a period, so they cannot compete for a substitute or a room.
      const isPeriodTaken = changes.some(
        ({ entry, date }) => date === occurrence.date && entry.period === occurrence.entry.period,
      );
      const change = isPeriodTaken ? undefined : createChange(context, occurrence, kind);
      if (change) {
        changes.push(change);
        return;
      }
    }
  }

  for (const weekStart of [getWeekStart(today), getWeekStart(addDays(today, 7))]) {
    const weekEnd = addDays(weekStart, 6);
    const occurrences = calendar.schoolDays
      .filter(({ date }) => weekStart <= date && date <= weekEnd)
      .flatMap(({ date }) => {
        const dayEntries = entries.filter((entry) => occursOn(entry, date));
        return dayEntries.map((entry) => ({ entry, date, dayEntries }));
      });
    const otherClass = random.pickItem(
      classes.filter((schoolClass) => !isPersonaClass(schoolClass)),
    );
    for (const { id } of [...classes.filter(isPersonaClass), otherClass]) {
      const wholeClassLessons = occurrences.filter(
        ({ entry }) => entry.course.classId === id && entry.course.groupId === null,
      );
      for (const kind of CHANGE_KINDS) {
        addChange(wholeClassLessons, kind);
      }
    }
  }
  return changes;
}
