export const COUNTRIES = ['CZ', 'SK'] as const;
export type Country = (typeof COUNTRIES)[number];

/** What follows from a school's country, whatever the interface language. */
export interface CountryRules {
  timeZone: string;
  /** The language of official documents and of alphabetical order. */
  language: 'cs' | 'sk';
  defaultUnexcusedThresholdHours: number;
  semesterNames: readonly [string, string];
}
