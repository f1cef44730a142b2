import { expect, test } from 'vitest';
import { matchesSearch, sortByText } from './names.ts';

test.each(['CZ', 'SK'])('names sort with Č after C and Ch after H in %s', (country) => {
  const names = ['Šimek', 'Chalupa', 'Ivan', 'Čech', 'Hudec', 'Svoboda', 'Cyril'];
  const expected = ['Cyril', 'Čech', 'Hudec', 'Chalupa', 'Ivan', 'Svoboda', 'Šimek'];
  expect(sortByText(names, (name) => name, country)).toEqual(expected);
});

test('search ignores diacritics, letter case and word order', () => {
  expect(matchesSearch('Jiří Dvořák', 'DVORAK jir')).toBe(true);
  expect(matchesSearch('Jiří Dvořák', 'dvorak jan')).toBe(false);
});
