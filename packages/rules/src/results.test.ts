import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAverage, GRADE_VALUES } from './grades.ts';
import { computeOverallResult, getResultRules, sortSubjects } from './result-rules.ts';
import { computeMean, formatTerm, isEarlyClose, proposeResult } from './results.ts';

function parseSubjects(results, isCompulsory = true) {
  return results
    .split(' ')
    .filter(Boolean)
    .map((result) => ({ result, isCompulsory }));
}

function decideResult(country, results, overrides = {}) {
  const subjects = parseSubjects(results);
  return computeOverallResult(country, {
    schoolType: 'primary',
    semesterNumber: 2,
    conduct: 1,
    subjects,
    ...overrides,
  });
}

describe('worked examples', () => {
  // prettier-ignore
  test.each([
    [1, 'CZ', 'primary', 2, '1 1 2 2', '', 1, 150, 'prospěl s vyznamenáním'],
    [2, 'CZ', 'secondary', 2, '1 1 2 2', '', 1, 150, 'prospěl s vyznamenáním'],
    [3, 'CZ', 'primary', 2, '1 1 1 2 2 2 2', '', 1, 157, 'prospěl'],
    [4, 'CZ', 'secondary', 2, '1 1 1 1 3', '', 1, 140, 'prospěl'],
    [5, 'CZ', 'primary', 2, '1 1 1 1', '', 2, 100, 'prospěl'],
    [6, 'CZ', 'secondary', 2, '4 4 4 4', '', 3, 400, 'prospěl'],
    [7, 'CZ', 'primary', 1, '1 1 1 5', '', 1, 200, 'neprospěl'],
    [8, 'CZ', 'primary', 2, '1 1 2 2', '5', 1, 150, 'prospěl s vyznamenáním'],
    [9, 'CZ', 'primary', 2, '1 2 exempt', '', 1, 150, 'prospěl s vyznamenáním'],
    [10, 'CZ', 'primary', 1, '1 1 notAssessed', '', 1, 100, 'nehodnocen'],
    [11, 'CZ', 'primary', 2, '1 1 notAssessed', '', 1, 100, 'neprospěl'],
    [12, 'CZ', 'secondary', 1, '1 1 notAssessed', '', 1, 100, 'nehodnocen'],
    [13, 'CZ', 'secondary', 2, '1 1 notAssessed', '', 1, 100, 'neprospěl'],
    [14, 'CZ', 'secondary', 1, '1 5 notAssessed', '', 1, 300, 'neprospěl'],
    [16, 'SK', 'primary', 2, '1 1 2 2', '', 1, 150, 'prospel s vyznamenaním'],
    [17, 'SK', 'primary', 2, '1 1 1 2 2 2 2', '', 1, 157, 'prospel veľmi dobre'],
    [18, 'SK', 'secondary', 2, '1 1 1 1 3', '', 1, 140, 'prospel veľmi dobre'],
    [19, 'SK', 'secondary', 2, '1 2 2 3', '', 1, 200, 'prospel veľmi dobre'],
    [20, 'SK', 'secondary', 2, '2 2 2 2 3', '', 1, 220, 'prospel'],
    [21, 'SK', 'primary', 2, '1 1 1 1 1 4', '', 1, 150, 'prospel'],
    [22, 'SK', 'primary', 2, '1 1 1 1', '', 2, 100, 'prospel'],
    [23, 'SK', 'secondary', 2, '4 4 4 4', '', 4, 400, 'prospel'],
    [24, 'SK', 'secondary', 1, '1 1 1 5', '', 1, 200, 'neprospel'],
    [25, 'SK', 'primary', 2, '1 2 completed exempt', '', 1, 150, 'prospel s vyznamenaním'],
    [26, 'SK', 'primary', 2, '1 1 notCompleted', '', 1, 100, 'neprospel'],
    [27, 'SK', 'primary', 2, '1 1 verbalFail', '', 1, 100, 'neprospel'],
    [28, 'SK', 'primary', 2, 'verbalPass verbalPass', '', 1, null, 'prospel'],
    [29, 'SK', 'secondary', 2, '1 1 2 2', '3', 1, 180, 'prospel veľmi dobre'],
  ])(
    'example %i: %s %s school, semester %i, results %s',
    (_number, country, schoolType, semesterNumber, compulsory, optional, conduct, expectedMean, expectedLabel) => {
      const rules = getResultRules(country);
      const subjects = [...parseSubjects(compulsory), ...parseSubjects(optional, false)];

      const overallResult = computeOverallResult(country, { schoolType, semesterNumber, subjects, conduct });

      expect(formatTerm(rules.overallTerms[overallResult], 'male')).toBe(expectedLabel);
      expect(computeMean(subjects.filter(rules.countsTowardsMean).map(({ result }) => result))).toBe(expectedMean);
    },
  );

  test('example 15: conduct 4 does not exist in a Czech school', () => {
    expect(() => decideResult('CZ', '1 1 1 1', { conduct: 4 })).toThrow('conduct 4');
  });
});

test.each([
  ['CZ', 'female', 'prospěla s vyznamenáním', 'uvolněna'],
  ['CZ', null, 'prospěl(a) s vyznamenáním', 'uvolněn(a)'],
  ['SK', 'female', 'prospela s vyznamenaním', 'oslobodená'],
])('%s terms follow the sex %s', (country, sex, expectedOverall, expectedExempt) => {
  const { overallTerms, resultTerms } = getResultRules(country);

  expect(formatTerm(overallTerms.distinction, sex)).toBe(expectedOverall);
  expect(formatTerm(resultTerms.exempt, sex)).toBe(expectedExempt);
});

test('an exempt subject does not count as zero in the mean', () => {
  expect(computeMean(['1', '3', 'exempt'])).toBe(200);
});

test('conduct that is not assessed does not bar a distinction', () => {
  expect(decideResult('SK', '1 1', { conduct: null })).toBe('distinction');
});

test.each([
  ['primary', 'distinction'],
  ['secondary', 'failed'],
])('an unassessed optional subject in a Czech %s school gives %s', (schoolType, expected) => {
  const subjects = [...parseSubjects('1 1'), ...parseSubjects('notAssessed', false)];

  expect(decideResult('CZ', '', { schoolType, subjects })).toBe(expected);
});

test('a Slovak student who awaits a late assessment has no overall result', () => {
  expect(decideResult('SK', '1 notAssessed')).toBeNull();
});

test('a student with no subject has no overall result', () => {
  expect(decideResult('CZ', '')).toBeNull();
});

test('a close is early until the last 21 days of the semester', () => {
  expect(isEarlyClose('2027-01-09', '2027-01-31')).toBe(true);
  expect(isEarlyClose('2027-01-10', '2027-01-31')).toBe(false);
});

test('a report card lists usual subjects first and optional ones last', () => {
  const subjects = ['Sbor', 'Astronomie', 'Matematika', 'Český jazyk'].map((name) => ({
    name,
    shortCode: name[0],
    isCompulsory: name !== 'Sbor',
  }));

  const sorted = sortSubjects(subjects, { country: 'CZ', schoolType: 'primary' });

  expect(sorted.map(({ name }) => name)).toEqual([
    'Český jazyk',
    'Matematika',
    'Astronomie',
    'Sbor',
  ]);
});

describe('against a naive model', () => {
  const HUNDREDTHS = {
    1: 100,
    '1-': 150,
    2: 200,
    '2-': 250,
    3: 300,
    '3-': 350,
    4: 400,
    '4-': 450,
    5: 500,
  };
  const ALL_AVERAGES = Array.from({ length: 401 }, (_, index) => 100 + index);
  const PARAMETERS = { seed: 20270131, numRuns: 2000 };
  const gradeLists = fc.array(
    fc.record({
      value: fc.constantFrom(...GRADE_VALUES, null),
      weight: fc.integer({ min: 1, max: 10 }),
    }),
    { maxLength: 40, size: 'max' },
  );

  /** Returns the first of `candidates` with the smallest distance. */
  function findNearest(candidates, getDistance) {
    const distances = candidates.map((candidate) => Math.abs(getDistance(candidate)));
    return candidates[distances.indexOf(Math.min(...distances))];
  }

  /** Repeats each grade by its weight, and searches for the nearest hundredth, the higher on a tie. */
  function computeNaiveAverage(grades) {
    const values = grades.flatMap(({ value, weight }) =>
      value in HUNDREDTHS ? Array.from({ length: weight }, () => HUNDREDTHS[value]) : [],
    );
    const sum = values.reduce((total, value) => total + value, 0);
    return values.length === 0
      ? null
      : findNearest(ALL_AVERAGES.toReversed(), (average) => average * values.length - sum);
  }

  test('the average is the nearest hundredth', () => {
    fc.assert(
      fc.property(gradeLists, (grades) => {
        expect(computeAverage(grades)).toBe(computeNaiveAverage(grades));
      }),
      PARAMETERS,
    );
  });

  test('the proposal is the grade nearest to the displayed average, the better on a tie', () => {
    fc.assert(
      fc.property(gradeLists, (grades) => {
        const average = computeNaiveAverage(grades);
        const expected =
          average && findNearest(['1', '2', '3', '4', '5'], (grade) => HUNDREDTHS[grade] - average);

        expect(proposeResult(computeAverage(grades))).toBe(expected);
      }),
      PARAMETERS,
    );
  });
});
