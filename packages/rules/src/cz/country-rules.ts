import type { CountryRules } from '../country.ts';

export const czechRules: CountryRules = {
  timeZone: 'Europe/Prague',
  language: 'cs',
  // The first step of the ministry's 2002 truancy guidance. No statute sets a number.
  defaultUnexcusedThresholdHours: 10,
  semesterNames: ['1. pololetí', '2. pololetí'],
};
