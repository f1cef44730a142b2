import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertPoints, DEFAULT_SCALE_STEPS } from './points-scale.ts';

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
