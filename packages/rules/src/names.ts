import { getCountryRules } from './country-rules.ts';
import type { Country } from './country.ts';

export interface PersonName {
  givenName: string;
  familyName: string;
}

const collatorsByCountry = new Map<Country, Intl.Collator>();

function getCollator(country: Country): Intl.Collator {
  let collator = collatorsByCountry.get(country);
  if (!collator) {
    collator = new Intl.Collator(getCountryRules(country).language, { numeric: true });
    collatorsByCountry.set(country, collator);
  }
  return collator;
}

/** Sorts a copy of `items` in the country's alphabetical order, with "9.A" before "10.A". */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  country: Country,
): Item[] {
  const collator = getCollator(country);
  return items
    .map((item) => ({ item, text: getText(item) }))
    .sort((left, right) => collator.compare(left.text, right.text))
    .map(({ item }) => item);
}

/** Sorts a copy of `people` by family name, then given name. */
export function sortByName<Person extends PersonName>(
  people: readonly Person[],
  country: Country,
): Person[] {
  return sortByText(people, formatRosterName, country);
}

/** Formats a name as class lists do: family name first. */
export function formatRosterName({ givenName, familyName }: PersonName): string {
  return `${familyName} ${givenName}`.trim();
}

/** Removes diacritics, letter case and repeated spaces, for searching. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tells whether `text` contains every word of `query`, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
