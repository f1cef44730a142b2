import { MAX_YEAR_LEVEL } from '@sis/contract/school-structure';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** Czech and Slovak names of the years of a multi-year gymnázium, by year level. */
const LATIN_YEAR_PATTERNS = [
  /^PR[IÍ]MA/u,
  /^SEKUNDA/u,
  /^TERCI[EA]/u,
  /^KVARTA/u,
  /^KVINTA/u,
  /^SEXTA/u,
  /^SEPTIMA/u,
  /^OKT[AÁ]VA/u,
];

/** Upper-cases a name and rewrites a leading Roman numeral: `vi.a` becomes `6.A`. */
function normalizeClassName(name: string): string {
  const upperCaseName = name.normalize('NFC').trim().toUpperCase();
  // In a name with a digit, such as V1.A or I 2, the letter is the code of a field of study.
  if (/\d/u.test(upperCaseName)) {
    return upperCaseName;
  }
  return upperCaseName.replace(/^[IVX]+(?=$|\P{L}|[A-H]$)/u, (numeral) => {
    const index = ROMAN_NUMERALS.indexOf(numeral);
    return index === -1 ? numeral : String(index + 1);
  });
}

/** Returns a key that is equal for all spellings of one class: `6.A`, `6. A`, `6A`, `VI.A`. */
export function getClassKey(name: string): string {
  const normalizedName = normalizeClassName(name);
  // A separator between digits is significant: 1.1 is not 11.
  const key = normalizedName
    .split(/(?<=\d)[^\p{L}\d]+(?=\d)/u)
    .map((part) => part.replaceAll(/[^\p{L}\d]/gu, ''))
    .join('.');
  return key || normalizedName;
}

/** Returns the year level in a class name (`6.A`, `IV.B`, `Č1.A`, `4IT`, `Kvarta`), or null. */
export function parseYearLevel(name: string): number | null {
  const normalizedName = normalizeClassName(name);
  const latinIndex = LATIN_YEAR_PATTERNS.findIndex((pattern) => pattern.test(normalizedName));
  if (latinIndex !== -1) {
    return latinIndex + 1;
  }
  const yearLevel = Number(/\d+/u.exec(normalizedName)?.[0]);
  return yearLevel >= 1 && yearLevel <= MAX_YEAR_LEVEL ? yearLevel : null;
}
