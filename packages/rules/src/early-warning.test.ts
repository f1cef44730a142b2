import { expect, test } from 'vitest';
import { findEarlyWarnings, isGradeCountDue } from './early-warning.ts';

function findWarnings(values, overrides = {}) {
  const grades = values.map((value) => ({ value, weight: 1 }));
  return findEarlyWarnings({
    grades,
    recordedHours: 0,
    missedHours: 0,
    ...overrides,
  });
}

test('an average worse than 4.00 is heading for a 5', () => {
  expect(findWarnings(['4', '4'])).toEqual([]);
  expect(findWarnings(['4', '4-'])).toEqual([{ kind: 'failing', value: 425, reference: 400 }]);
});

test('the last three grades being 1.5 worse than the earlier ones is a drop', () => {
  expect(findWarnings(['1', '1', '1', '2', '2', '3'])).toEqual([]);
  expect(findWarnings(['1', '1', '1', '2', '2-', '3'])).toEqual([
    { kind: 'drop', value: 250, reference: 100 },
  ]);
});

test('a drop needs three earlier grades', () => {
  expect(findWarnings(['1', '1', 'missed', '4', '4', '4'])).toEqual([]);
});

test('an improvement is not a drop', () => {
  expect(findWarnings(['4', '4', '4', '1', '1', '1'])).toEqual([]);
});

test.each([
  [2, 8, [{ kind: 'missedShare', value: 2, reference: 8 }]],
  [2, 9, []],
  [7, 7, []],
])('missing %i of %i hours gives %j', (missedHours, recordedHours, expected) => {
  expect(findWarnings([], { missedHours, recordedHours })).toEqual(expected);
});

test('the number of grades is due after two thirds of the semester', () => {
  const semester = { startDate: '2026-09-01', endDate: '2027-01-31' };
  expect(isGradeCountDue(semester, '2026-12-11')).toBe(false);
  expect(isGradeCountDue(semester, '2026-12-12')).toBe(true);
});
