import { expect, test } from 'vitest';
import { computeAverage, parseGradeValue, proposeFinalGrade } from './grades.ts';

const createGrade = (value, weight = 1) => ({ value, weight });

test('grades count by their weight', () => {
  expect(computeAverage([createGrade('1', 2), createGrade('4', 1)])).toBe(200);
});

test('a minus adds half a grade', () => {
  const grades = [createGrade('3', 5), createGrade('3-', 3), createGrade('2', 3)];
  expect(computeAverage(grades)).toBe(286);
});

test('missed and points-only grades give no average', () => {
  expect(computeAverage([createGrade('missed'), createGrade(null)])).toBeNull();
});

test('107/40 rounds half up to 2.68', () => {
  expect(computeAverage([createGrade('3', 27), createGrade('2', 13)])).toBe(268);
});

test('253/101 shows as 2.50 and proposes 2', () => {
  const average = computeAverage([createGrade('3', 51), createGrade('2', 50)]);
  expect(average).toBe(250);
  expect(proposeFinalGrade(average)).toBe(2);
});

test.each([
  [100, 1],
  [150, 1],
  [151, 2],
  [451, 5],
  [null, null],
])('an average of %s hundredths proposes %s', (average, expected) => {
  expect(proposeFinalGrade(average)).toBe(expected);
});

test.each([
  [' 2 ', false, '2'],
  ['n', false, 'missed'],
  ['2 -', true, '2-'],
  ['2-', false, undefined],
  ['5-', true, undefined],
  ['6', true, undefined],
])('typed "%s" with allowsMinusMarks %s is %s', (text, allowsMinusMarks, expected) => {
  expect(parseGradeValue(text, allowsMinusMarks)).toBe(expected);
});
