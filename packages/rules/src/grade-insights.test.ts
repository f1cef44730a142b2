import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findGoalSeries,
  listCountedValues,
  listGoalOptions,
  listRunningAverages,
  MAX_SERIES_LENGTH,
  WEIGHTS,
} from './grade-insights.ts';
import { computeAverage, GRADE_VALUES, proposeFinalGrade } from './grades.ts';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };
const weightArbitrary = fc.constantFrom(...WEIGHTS);
const goalArbitrary = fc.integer({ min: 1, max: 4 });
const gradesArbitrary = fc.array(
  fc.record({ value: fc.constantFrom(...GRADE_VALUES, null), weight: weightArbitrary }),
  { maxLength: 25 },
);

const computeProposal = (grades) => proposeFinalGrade(computeAverage(grades));
const createOnes = (count, weight) => Array.from({ length: count }, () => ({ value: '1', weight }));

test('a grade and weight are offered exactly if they reach the goal', () => {
  const property = fc.property(
    gradesArbitrary,
    goalArbitrary,
    weightArbitrary,
    (grades, goal, weight) => {
      const offeredValues = listGoalOptions(grades, goal, true)
        .filter(({ minWeight, maxWeight }) => minWeight <= weight && weight <= maxWeight)
        .map(({ value }) => value);
      expect(offeredValues).toEqual(
        listCountedValues(true).filter(
          (value) => computeProposal([...grades, { value, weight }]) <= goal,
        ),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a series of 1s is the shortest that reaches the goal', () => {
  const property = fc.property(
    gradesArbitrary,
    goalArbitrary,
    weightArbitrary,
    (grades, goal, weight) => {
      const counts = Array.from({ length: MAX_SERIES_LENGTH }, (_, index) => index + 1);
      const expectedCount = counts.find(
        (count) => computeProposal([...grades, ...createOnes(count, weight)]) <= goal,
      );
      expect(findGoalSeries(grades, goal, weight)?.count).toBe(expectedCount);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an average of exactly 2.50 reaches the goal 2', () => {
  expect(listGoalOptions([{ value: '3', weight: 6 }], 2, false)).toMatchObject([
    { value: '1', minWeight: 2, maxWeight: 10, worstCase: { weight: 2, averageHundredths: 250 } },
    { value: '2', minWeight: 6, maxWeight: 10, worstCase: { weight: 6, averageHundredths: 250 } },
  ]);
});

test('the running average has one point for each date with a counted grade', () => {
  const averages = listRunningAverages([
    { date: '2026-10-01', value: '4', weight: 1 },
    { date: '2026-09-10', value: '1', weight: 2 },
    { date: '2026-09-20', value: 'missed', weight: 5 },
    { date: '2026-10-01', value: '2', weight: 1 },
  ]);
  expect(averages).toEqual([
    { date: '2026-09-10', averageHundredths: 100 },
    { date: '2026-10-01', averageHundredths: 200 },
  ]);
});
