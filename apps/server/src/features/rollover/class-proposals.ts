import type { Country } from '@sis/rules/country';
import { normalizeSearchText } from '@sis/rules/names';
import type { SchoolType } from '@sis/rules/school-calendar';
import { getClassKey, parseYearLevel } from '../imports/class-names.ts';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

/** The years of a multi-year gymnázium. */
const LATIN_YEAR_NAMES: Record<Country, string[]> = {
  CZ: ['Prima', 'Sekunda', 'Tercie', 'Kvarta', 'Kvinta', 'Sexta', 'Septima', 'Oktáva'],
  SK: ['Príma', 'Sekunda', 'Tercia', 'Kvarta', 'Kvinta', 'Sexta', 'Septima', 'Oktáva'],
};

const LAST_PRIMARY_LEVEL = 9;
const LAST_FIRST_STAGE_LEVELS: Record<Country, number> = { CZ: 5, SK: 4 };
const SECONDARY_PROGRAMME_LENGTHS = [4, 6, 8];
const APPRENTICESHIP_LENGTH = 3;

interface LevelledClass {
  name: string;
  yearLevel: number | null;
}

/** Rewrites the year level in `name` in its own notation. A name without one is returned as it is. */
function replaceYearLevel(name: string, yearLevel: number, country: Country): string {
  if (parseYearLevel(name) === null) {
    return name;
  }
  const latinNames = LATIN_YEAR_NAMES[country];
  // Czech and Slovak names differ only in diacritics and the last letter.
  const latinName = latinNames.find((candidate) =>
    normalizeSearchText(name).startsWith(normalizeSearchText(candidate).slice(0, -1)),
  );
  if (latinName) {
    return (latinNames[yearLevel - 1] ?? latinName) + name.slice(latinName.length);
  }
  if (/\d/.test(name)) {
    return name.replace(/\d+/, String(yearLevel));
  }
  return name.replace(/^[IVX]+/i, (numeral) => ROMAN_NUMERALS[yearLevel - 1] ?? numeral);
}

/** `6.A` becomes `7.A`, `IV.B` becomes `V.B`, and `Prima` becomes `Sekunda`. */
export function proposeClassName(name: string, country: Country): string {
  return replaceYearLevel(name, (parseYearLevel(name) ?? 0) + 1, country);
}

function getHighestLevel(classes: LevelledClass[]): number {
  return Math.max(...classes.map(({ yearLevel }) => yearLevel ?? 0));
}

/** Guesses from the school's `classes` whether the students of one of them complete the school. */
export function isFinalClass(
  { name, yearLevel }: LevelledClass,
  classes: LevelledClass[],
  { type, country }: { type: SchoolType; country: Country },
): boolean {
  if (yearLevel === null) {
    return false;
  }
  const isHighestInSchool = yearLevel === getHighestLevel(classes);
  if (type === 'primary') {
    return (
      yearLevel >= LAST_PRIMARY_LEVEL ||
      (isHighestInSchool && yearLevel === LAST_FIRST_STAGE_LEVELS[country])
    );
  }
  // The classes of one programme, such as 1.A to 4.A, had the same name in their first year.
  const getProgrammeKey = (className: string): string =>
    getClassKey(replaceYearLevel(className, 1, country));
  const programme = classes.filter(
    (other) => getProgrammeKey(other.name) === getProgrammeKey(name),
  );
  return (
    (yearLevel === getHighestLevel(programme) && SECONDARY_PROGRAMME_LENGTHS.includes(yearLevel)) ||
    (isHighestInSchool && yearLevel === APPRENTICESHIP_LENGTH)
  );
}
