import { expect, test } from 'vitest';
import { getDayHeadline, hasDayEnded, listAgendaDays } from './agenda.ts';

const [THURSDAY, FRIDAY, SATURDAY, MONDAY] = [
  '2027-01-14',
  '2027-01-15',
  '2027-01-16',
  '2027-01-18',
];
const PERIODS = [
  { startTime: '08:00', endTime: '08:45' },
  { startTime: '08:55', endTime: '09:40' },
  { startTime: '10:00', endTime: '10:45' },
];
const CANCELLED = { isCancelled: true };
const ADDED = { isAdded: true };

function buildDay(date, changesByIndex = {}) {
  return PERIODS.map((period, index) => ({
    date,
    period,
    isCancelled: false,
    isAdded: false,
    ...changesByIndex[index],
  }));
}

function getHeadlineAt(lessons, date, time) {
  const now = { date, time };
  const day = listAgendaDays(lessons, date).find((candidate) => !hasDayEnded(candidate, now));
  return { date: day.date, ...getDayHeadline(day, now) };
}

test.each([
  ['before the first lesson', THURSDAY, '06:30', THURSDAY, 'regularHours'],
  ['during lessons', THURSDAY, '10:44', THURSDAY, 'ends'],
  ['at the last bell', THURSDAY, '10:45', FRIDAY, 'regularHours'],
  ['on Friday evening', FRIDAY, '19:00', MONDAY, 'regularHours'],
  ['on Saturday morning', SATURDAY, '08:30', MONDAY, 'regularHours'],
])('the headline %s is about the next day that has not ended', (_name, today, time, date, kind) => {
  const lessons = [THURSDAY, FRIDAY, MONDAY].flatMap((lessonDate) => buildDay(lessonDate));
  expect(getHeadlineAt(lessons, today, time)).toMatchObject({ date, kind });
});

test.each([
  [
    { kind: 'startsLater', time: '08:55' },
    { 0: CANCELLED, 2: CANCELLED },
  ],
  [{ kind: 'startsEarlier', time: '08:00' }, { 0: ADDED }],
  [{ kind: 'endsEarlier', time: '09:40' }, { 2: CANCELLED }],
  [{ kind: 'endsLater', time: '10:45' }, { 2: ADDED }],
  [{ kind: 'regularHours', startTime: '08:00', endTime: '10:45' }, { 1: CANCELLED }],
  [{ kind: 'allCancelled' }, { 0: CANCELLED, 1: CANCELLED, 2: CANCELLED }],
])('the headline is %j after the changes %j', (expected, changes) => {
  expect(getHeadlineAt(buildDay(FRIDAY, changes), THURSDAY, '19:00')).toMatchObject(expected);
});

test('a late start is not the headline once lessons have begun', () => {
  const lessons = buildDay(FRIDAY, { 0: CANCELLED });
  expect(getHeadlineAt(lessons, FRIDAY, '09:00')).toMatchObject({ kind: 'ends', time: '10:45' });
});
