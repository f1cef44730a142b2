import { groupBy } from '@sis/rules/collections';
import { getCountryRules } from '@sis/rules/country-rules';
import { getWeekday } from '@sis/rules/dates';
import { getInstant } from '@sis/rules/instants';
import { occursOn } from '@sis/rules/occurrence';
import type { SampleChange, SampleEntry, SampleLesson } from '../model.ts';
import { getItem } from '../random.ts';
import type { YearContext } from './context.ts';

const RECENT_SCHOOL_DAY_COUNT = 5;
const PERSONA_UNRECORDED_COUNT = 2;

type ScheduledLesson = Omit<SampleLesson, 'number' | 'unit' | 'topic' | 'isRecorded'>;

function scheduleLessons(
  { profile, calendar }: YearContext,
  entries: SampleEntry[],
  changes: SampleChange[],
): ScheduledLesson[] {
  const { timeZone } = getCountryRules(profile.country);
  const entriesByWeekday = groupBy(entries, ({ weekday }) => weekday);
  const lessons: ScheduledLesson[] = [];
  for (const { date, semesterId } of calendar.schoolDays) {
    const dayEntries = entriesByWeekday
      .get(getWeekday(date))
      ?.filter((entry) => occursOn(entry, date));
    for (const [period, periodEntries] of groupBy(dayEntries ?? [], (entry) => entry.period)) {
      const endsAt = getInstant({ date, time: period.endTime }, timeZone);
      for (const entry of periodEntries) {
        const change = changes.find(
          (candidate) => candidate.entry === entry && candidate.date === date,
        );
        if (change?.kind !== 'cancelled') {
          const teacherId = change?.substituteTeacherId ?? entry.course.teacher.id;
          lessons.push({ entry, date, semesterId, teacherId, endsAt });
        }
      }
    }
  }
  return lessons;
}

/** Removes a few recent lessons from the class book, some of them the class teacher persona's. */
function markUnrecorded(
  { profile, people, calendar, today, random }: YearContext,
  lessons: SampleLesson[],
): void {
  const recentDates = calendar.schoolDays
    .map(({ date }) => date)
    .filter((date) => date < today)
    .slice(-RECENT_SCHOOL_DAY_COUNT);
  const recentLessons = lessons.filter(({ date }) => recentDates.includes(date));
  const personaLessons = recentLessons.filter(
    ({ teacherId }) => teacherId === people.personas.classTeacher.id,
  );
  for (const lesson of [
    ...recentLessons.filter(() => random.nextBoolean(profile.unrecordedLessonRate)),
    ...random.shuffleItems(personaLessons).slice(0, PERSONA_UNRECORDED_COUNT),
  ]) {
    lesson.isRecorded = false;
  }
}

export function generateLessons(
  context: YearContext,
  entries: SampleEntry[],
  changes: SampleChange[],
): SampleLesson[] {
  const { lessonPhases } = context.profile.vocabulary;
  const lessonsByCourse = groupBy(
    scheduleLessons(context, entries, changes),
    ({ entry }) => entry.course,
  );
  const lessons = [...lessonsByCourse].flatMap(([{ syllabus }, courseLessons]) =>
    courseLessons.map((lesson, index) => {
      // The integer part selects the unit and the fraction selects the phase within it.
      const progress = (index / courseLessons.length) * syllabus.units.length;
      const unit = getItem(syllabus.units, Math.floor(progress));
      const phase = getItem(lessonPhases, Math.floor((progress % 1) * lessonPhases.length));
      return {
        ...lesson,
        number: index + 1,
        unit,
        topic: syllabus.isPractical ? unit : `${unit} – ${phase}`,
        isRecorded: lesson.endsAt <= context.now,
      };
    }),
  );
  markUnrecorded(context, lessons);
  return lessons.sort((first, second) => first.endsAt.getTime() - second.endsAt.getTime());
}
