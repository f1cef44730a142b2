import { expect, test } from 'vitest';
import { findNearestSchoolWeek, getDefaultWeekStart } from './school-weeks.ts';

const calendar = {
  semesters: [
    { startDate: '2026-09-01', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-06-30' },
  ],
  freeDays: [{ fromDate: '2026-12-23', toDate: '2027-01-03' }],
};

test.each([
  ['Monday', '2027-01-11', '2027-01-11'],
  ['Friday', '2027-01-15', '2027-01-11'],
  ['Saturday', '2027-01-16', '2027-01-18'],
  ['Sunday', '2027-01-17', '2027-01-18'],
])('on %s %s the timetable opens with the week of %s', (_weekday, today, expected) => {
  expect(getDefaultWeekStart(today)).toBe(expected);
});

test.each([
  ['a partly free week', '2026-12-21', '2026-12-21'],
  ['a free week', '2026-12-28', '2027-01-04'],
  ['a week before the first semester', '2026-08-03', '2026-08-31'],
  ['a week after the last semester', '2027-07-19', '2027-06-28'],
])('from %s, %s, the nearest school week starts on %s', (_title, weekStart, expected) => {
  expect(findNearestSchoolWeek(calendar, weekStart)).toBe(expected);
});
