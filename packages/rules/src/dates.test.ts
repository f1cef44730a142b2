import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { getIsoWeekNumber, isIsoDate, listDates } from './dates.ts';
import { getInstant } from './instants.ts';
import { getLocalTime } from './local-time.ts';

test('ISO week numbers agree with Temporal', () => {
  const dates = listDates('2025-12-01', '2033-01-31');
  const expected = dates.map((date) => Temporal.PlainDate.from(date).weekOfYear);
  expect(dates.map(getIsoWeekNumber)).toEqual(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['0000-01-01', false],
  ['1. 2. 2027', false],
])('isIsoDate(%s) is %s', (value, expected) => {
  expect(isIsoDate(value)).toBe(expected);
});

test('the date changes at midnight in the time zone of the school', () => {
  const localTime = getLocalTime(new Date('2027-01-10T23:30Z'), 'Europe/Prague');
  expect(localTime).toEqual({ date: '2027-01-11', time: '00:30' });
});

test.each([
  ['2027-03-26', '2027-03-26T07:00Z'],
  ['2027-03-30', '2027-03-30T06:00Z'],
])('08:00 in Prague on %s is %s', (date, expected) => {
  expect(getInstant({ date, time: '08:00' }, 'Europe/Prague')).toEqual(new Date(expected));
});
