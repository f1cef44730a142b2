import type { Schedule } from '@sis/contract/agenda';
import { isTestOfLesson, type PlannedTest } from '@sis/contract/planned-tests';
import { getInstant } from '@sis/rules/instants';
import createCalendar, { type ICalEventData, ICalEventTransparency } from 'ical-generator';
import type { DueWork, FeedContent } from './load-feed-content.ts';
import { FEED_TEXTS, type FeedTexts } from './texts.ts';

const REFRESH_INTERVAL_SECONDS = 3600;
const { OPAQUE, TRANSPARENT } = ICalEventTransparency;

type Lesson = Schedule['lessons'][number];

interface RenderContext extends FeedContent {
  texts: FeedTexts;
  timeZone: string;
}

/** ical-generator escapes neither control characters nor the calendar's name. */
function joinAsLine(...parts: (string | false | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join(' · ')
    .replace(/\p{Cc}+/gu, ' ');
}

function formatCourse(
  { owner }: RenderContext,
  { subjectName, audienceName }: Pick<Lesson, 'subjectName' | 'audienceName'>,
): string {
  return joinAsLine(subjectName, owner.view === 'teacher' && audienceName);
}

/** A cancelled lesson says so in its title, because some calendars hide `STATUS:CANCELLED`. */
function buildLessonEvent(context: RenderContext, lesson: Lesson): ICalEventData {
  const { owner, texts, timeZone, tests } = context;
  const { entryId, date, period, teachers, rooms } = lesson;
  const test = tests.find((candidate) => isTestOfLesson(candidate, lesson));
  const isReplaced = owner.view === 'teacher' && !teachers.some(({ id }) => id === owner.id);
  return {
    id: `lesson-${entryId}-${date}@${owner.id}`,
    start: getInstant({ date, time: period.startTime }, timeZone),
    end: getInstant({ date, time: period.endTime }, timeZone),
    summary: joinAsLine(
      lesson.isCancelled && texts.cancelled,
      isReplaced && texts.coveredByColleague,
      formatCourse(context, lesson),
      test && `${texts[test.type]}: ${test.title}`,
      lesson.isAdded && texts.added,
      lesson.hasSubstitute && !isReplaced && texts.substitute,
      lesson.hasRoomChange && texts.roomChange,
      lesson.isTentative && texts.tentative,
    ),
    location: joinAsLine(...rooms.map(({ name }) => name)) || null,
    description:
      joinAsLine(...teachers.map(({ name }) => name), lesson.changeNote, test?.description) || null,
    transparency: lesson.isCancelled || isReplaced ? TRANSPARENT : OPAQUE,
  };
}

function buildUnscheduledTestEvent(context: RenderContext, test: PlannedTest): ICalEventData {
  const { owner, texts } = context;
  return {
    id: `test-${test.id}@${owner.id}`,
    start: new Date(test.date),
    allDay: true,
    summary: joinAsLine(
      texts.needsDate,
      formatCourse(context, test),
      `${texts[test.type]}: ${test.title}`,
    ),
    transparency: TRANSPARENT,
  };
}

function buildDueEvent(context: RenderContext, work: DueWork): ICalEventData {
  return {
    id: `assignment-${work.id}@${context.owner.id}`,
    start: new Date(work.dueAt),
    summary: joinAsLine(`${context.texts.due}: ${work.title}`, formatCourse(context, work)),
    transparency: TRANSPARENT,
  };
}

/** Writes each lesson as an event of its own in UTC, so no reader needs the school's time zone. */
export function renderCalendar(content: FeedContent, timeZone: string, now: Date): string {
  const context = { ...content, timeZone, texts: FEED_TEXTS[content.language] };
  const unscheduledTests = content.tests.filter(({ lesson }) => lesson === null);
  const events = [
    ...content.lessons.map((lesson) => buildLessonEvent(context, lesson)),
    ...unscheduledTests.map((test) => buildUnscheduledTestEvent(context, test)),
    ...content.work.map((work) => buildDueEvent(context, work)),
  ];
  return createCalendar({
    name: joinAsLine(context.texts.timetable, content.givenName),
    prodId: { company: 'School Information System', product: 'Calendar feed', language: 'EN' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map((event) => ({ ...event, stamp: now })),
  }).toString();
}
