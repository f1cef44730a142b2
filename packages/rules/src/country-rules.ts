import type { Country, CountryRules } from './country.ts';
import { czechRules } from './cz/country-rules.ts';
import { slovakRules } from './sk/country-rules.ts';

const RULES_BY_COUNTRY: Record<Country, CountryRules> = { CZ: czechRules, SK: slovakRules };

export function getCountryRules(country: Country): CountryRules {
  return RULES_BY_COUNTRY[country];
}
