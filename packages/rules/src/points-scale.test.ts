import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertPoints,
  DEFAULT_SCALE_STEPS,
  isConvertedColumn,
  setConvertedPoints,
} from './points-scale.ts';

test.each([
  [20, 20, '1'],
  [18, 20, '1'],
  [17.99, 20, '2'],
  [11.7, 13, '1'],
  [15, 20, '2'],
  [10, 20, '3'],
  [6, 20, '4'],
  [5.99, 20, '5'],
  [0, 20, '5'],
])('%s of %s points is a %s', (points, maxPoints, expected) => {
  expect(convertPoints(points, maxPoints, DEFAULT_SCALE_STEPS)).toBe(expected);
});

test.each([
  [null, 20],
  [5, null],
  [21, 20],
  [-1, 20],
  [Number.NaN, 20],
  [0, 0],
])('%s of %s points has no value', (points, maxPoints) => {
  expect(convertPoints(points, maxPoints, DEFAULT_SCALE_STEPS)).toBeNull();
});

test('points exactly on a bound reach it and a hundredth less does not', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: 1, max: 1000 }),
    (minPercent, maxPoints) => {
      const steps = [{ value: '1' as const, minPercent }];
      const boundHundredths = minPercent * maxPoints;
      expect(convertPoints(boundHundredths / 100, maxPoints, steps)).toBe('1');
      expect(convertPoints((boundHundredths - 1) / 100, maxPoints, steps)).toBe('5');
    },
  );
  fc.assert(property, { seed: 20270112, numRuns: 2000 });
});

const buildMark = (points, value) => ({ points, value, note: '' });

test.each([
  ['values from the table', [buildMark(18, '1'), buildMark(null, 'missed')], true],
  ['one override in two', [buildMark(18, '1'), buildMark(17, '1')], true],
  ['mostly other values', [buildMark(18, '1'), buildMark(17, '1'), buildMark(12, '2')], false],
  ['mostly points alone', [buildMark(18, '1'), buildMark(17, null), buildMark(12, null)], false],
  ['no points', [buildMark(null, '2')], false],
])('isConvertedColumn recognizes a column with %s', (_name, marks, expected) => {
  expect(isConvertedColumn(marks, 20, DEFAULT_SCALE_STEPS)).toBe(expected);
});

test.each([
  ['fill in a missing value', buildMark(null, null), '3'],
  ['replace a converted value', buildMark(18, '1'), '3'],
  ['replace "missed"', buildMark(null, 'missed'), '3'],
  ['keep an overridden value', buildMark(17, '1'), '1'],
])('new points %s', (_name, mark, expected) => {
  expect(setConvertedPoints(mark, 10, 20, DEFAULT_SCALE_STEPS)).toEqual(buildMark(10, expected));
});
