import { expect, test } from 'vitest';
import { findAbsenceToExcuse, listAbsenceWarnings } from './absence-rules.ts';
import { addDays } from './dates.ts';
import { isAdult } from './excuses.ts';

const createDay = (date, overrides = {}) => ({
  date,
  unexcusedHours: 0,
  pendingHours: 0,
  undocumentedHours: 0,
  isWholeDay: true,
  previousSchoolDate: addDays(date, -1),
  ...overrides,
});

function listKinds(country, days) {
  const record = {
    semesterDays: days,
    schoolYearDays: days,
    weeklyLessonCount: 30,
    thresholdHours: 10,
  };
  return listAbsenceWarnings(country, record).map(({ kind }) => kind);
}

test.each([
  ['CZ', 'threshold', 10, 'unexcusedHours'],
  ['SK', 'monthly', 16, 'unexcusedHours'],
  ['SK', 'yearly', 61, 'unexcusedHours'],
  ['SK', 'doctorNoteHours', 91, 'undocumentedHours'],
])('%s: the %s warning starts at hour %i', (country, kind, hours, field) => {
  expect(listKinds(country, [createDay('2026-10-05', { [field]: hours - 1 })])).not.toContain(kind);
  expect(listKinds(country, [createDay('2026-10-05', { [field]: hours })])).toContain(kind);
});

test('SK: hours of two calendar months do not add up to the monthly limit', () => {
  const days = ['2026-09-30', '2026-10-01'].map((date) => createDay(date, { unexcusedHours: 8 }));
  expect(listKinds('SK', days)).not.toContain('monthly');
});

test("SK: a doctor's note is due from the sixth consecutive day", () => {
  const days = [0, 1, 2, 3, 4, 5].map((index) =>
    createDay(addDays('2026-10-05', index), { undocumentedHours: 6 }),
  );
  expect(listKinds('SK', days.slice(1))).toEqual([]);
  expect(listKinds('SK', days)).toEqual(['doctorNoteDays']);
});

test.each([
  ['CZ', '2027-01-14'],
  ['SK', null],
])('%s: the excuse of an absence from 11 January has the deadline %s', (country, dueDate) => {
  const days = [createDay('2027-01-11', { unexcusedHours: 2 })];
  expect(findAbsenceToExcuse(country, days, '2027-01-12')).toMatchObject({ dueDate });
});

test('an absence that a pending excuse covers needs no other', () => {
  const days = [createDay('2027-01-11', { unexcusedHours: 2, pendingHours: 2 })];
  expect(findAbsenceToExcuse('CZ', days, '2027-01-12')).toBeUndefined();
});

test.each([
  ['2009-01-12', true],
  ['2009-01-13', false],
  [null, false],
])('on 12 January 2027 isAdult(%s) is %s', (birthDate, expected) => {
  expect(isAdult(birthDate, '2027-01-12')).toBe(expected);
});
