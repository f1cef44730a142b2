import { getDayKind } from './day-kind.ts';

const TODAY = '2027-01-12';
const FREE_DAYS = [
  { fromDate: '2026-12-23', toDate: '2027-01-01' },
  { fromDate: '2027-01-29', toDate: '2027-01-29' },
];

test.each([
  ['2026-12-22', 'elapsed'],
  ['2026-12-23', 'free'],
  ['2027-01-01', 'free'],
  [TODAY, 'elapsed'],
  ['2027-01-13', 'upcoming'],
  ['2027-01-29', 'free'],
])('%s is %s', (date, expectedKind) => {
  expect(getDayKind(date, TODAY, FREE_DAYS)).toBe(expectedKind);
});
