import { expect, test } from 'vitest';
import { getEasterSunday } from './easter.ts';
import { getInitialStartYear, planSchoolYear } from './school-year-plan.ts';

const isFreeDay = ({ freeDays }, date) =>
  freeDays.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate);

test.each([
  '2008-03-23',
  '2025-04-20',
  '2026-04-05',
  '2027-03-28',
  '2028-04-16',
  '2038-04-25',
  '2049-04-18',
])('%s is Easter Sunday', (date) => {
  expect(getEasterSunday(Number(date.slice(0, 4)))).toBe(date);
});

test.each([
  ['2027-01-12', 2026],
  ['2027-06-30', 2026],
  ['2027-07-01', 2027],
])('a school created on %s starts with the year from September %i', (today, expected) => {
  expect(getInitialStartYear(today)).toBe(expected);
});

test('semesters end on 31 January and 30 June', () => {
  expect(planSchoolYear('SK', 2026, null).semesters).toMatchObject([
    { startDate: '2026-09-01', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-06-30' },
  ]);
});

test.each([
  ['CZ', 'Liberec', '2027-02-01'],
  ['CZ', 'Praha 6', '2027-03-01'],
  ['SK', 'Košický kraj', '2027-02-22'],
  ['CZ', null, undefined],
])('the spring break of 2027 in %s, %s, starts on %s', (country, region, expected) => {
  const { freeDays } = planSchoolYear(country, 2026, region);
  expect(freeDays.find(({ name }) => name.startsWith('Jarn'))?.fromDate).toBe(expected);
});

test.each([
  ['CZ', 2026, '2026-11-17', true],
  ['SK', 2026, '2026-11-17', false],
  ['SK', 2026, '2026-09-15', false],
  ['SK', 2027, '2027-09-15', true],
  ['CZ', 2026, '2027-01-29', true],
  ['CZ', 2026, '2027-03-30', false],
  ['SK', 2026, '2027-03-30', true],
  ['CZ', 2025, '2025-12-22', true],
  ['CZ', 2024, '2025-01-03', true],
  ['CZ', 2027, '2028-01-03', false],
])('in %s, year %i, %s is free: %s', (country, startYear, date, expected) => {
  expect(isFreeDay(planSchoolYear(country, startYear, null), date)).toBe(expected);
});
