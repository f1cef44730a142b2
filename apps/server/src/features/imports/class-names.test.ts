import { expect, test } from 'vitest';
import { getClassKey, parseYearLevel } from './class-names.ts';

test.each(['6. A', '6A', '6.a', 'VI.A', 'VI. A', 'VIA', ' 6-A '])('"%s" is class 6.A', (name) => {
  expect(getClassKey(name)).toBe(getClassKey('6.A'));
});

test.each([
  ['1.1', '11'],
  ['V1.A', '51.A'],
  ['Č1.A', 'C1.A'],
  ['IT', '1T'],
])('"%s" and "%s" are different classes', (first, second) => {
  expect(getClassKey(first)).not.toBe(getClassKey(second));
});

test.each([
  ['6.A', 6],
  ['IV.B', 4],
  ['Č1.A', 1],
  ['4IT', 4],
  ['V2.A', 2],
  ['Kvarta B', 4],
  ['Družina', null],
  ['2026', null],
])('the year level of "%s" is %s', (name, expected) => {
  expect(parseYearLevel(name)).toBe(expected);
});
