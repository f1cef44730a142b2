import { expect, test } from 'vitest';
import { occursOn } from './occurrence.ts';

const MONDAYS = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11'];

function listOccurrences(overrides) {
  const entry = {
    weekday: 1,
    weekPattern: 'every',
    cycleMask: null,
    cycleStartDate: null,
    validFrom: '2026-09-01',
    validTo: null,
    ...overrides,
  };
  return MONDAYS.filter((date) => occursOn(entry, date));
}

test('a cycle keeps alternating across ISO weeks 53 and 1', () => {
  const weekA = { weekPattern: 'cycle', cycleMask: '10', cycleStartDate: '2026-12-21' };
  expect(listOccurrences(weekA)).toEqual(['2026-12-21', '2027-01-04']);
});

test('odd weeks follow ISO week numbers', () => {
  expect(listOccurrences({ weekPattern: 'odd' })).toEqual([
    '2026-12-14',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('both validity bounds are inclusive', () => {
  const validity = { validFrom: '2026-12-21', validTo: '2026-12-28' };
  expect(listOccurrences(validity)).toEqual(['2026-12-21', '2026-12-28']);
});
