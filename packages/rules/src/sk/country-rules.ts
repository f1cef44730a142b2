import type { CountryRules } from '../country.ts';

export const slovakRules: CountryRules = {
  timeZone: 'Europe/Bratislava',
  language: 'sk',
  // The monthly figure of act 321/2025, section 52(4).
  defaultUnexcusedThresholdHours: 15,
  semesterNames: ['1. polrok', '2. polrok'],
};
