import { formatRosterName, normalizeSearchText, type PersonName } from '@sis/rules/names';

export type NameOrder = 'familyNameFirst' | 'givenNameFirst';

const DOTTED_TITLES =
  'bca?|mg[ar]|ing|arch|art|doc|prof|dis|csc|drsc|artd|akad|mal|dipl|th\\.? ?d|thlic|(?:ph|rn|paed|ju|mu|mv|md?d|th|rs|pharm)?dr';
const UNDOTTED_TITLES = 'bc|mgr|ing|(?:ph|rn|paed|ju|mu)dr|ph\\.? ?d|mba|msc|ll\\.?m|et';
const TITLE_PATTERN = new RegExp(
  `(?<!\\p{L})(?:(?:${DOTTED_TITLES})\\.|(?:${UNDOTTED_TITLES})(?!\\p{L})\\.?)`,
  'giu',
);

/** Endings that Czech and Slovak surnames have and given names lack. */
const SURNAME_ENDING = /(á|ý|ova|ák|ů)$/iu;
/** Novák and Nováková, or Černý and Černá, agree in at least this many first letters. */
const SURNAME_STEM_LENGTH = 3;
const SURNAME_PARTICLE = /^(van|von|der|den|de|del|di|da|la|al|el)$/i;
const COMMON_GIVEN_NAMES = new Set(
  `adam adela alena anna barbora daniel david eliska eva filip frantisek hana jakub jan jana jiri josef
  jozef juraj karel katarina katerina lenka lucia lucie lukas marek maria marie martin martina matej
  michal milan miroslav ondrej pavel pavol peter petr petra samuel tereza tomas vojtech zuzana`.split(
    /\s+/,
  ),
);

/** Removes academic titles and restores the case of words written in capitals. */
export function cleanName(text: string): string {
  return splitWords(text).map(restoreCase).join(' ');
}

/** Splits a joined name. A comma ends the surname, whatever `order` says. */
export function splitName(text: string, order: NameOrder): PersonName & { isAssumed: boolean } {
  const [beforeComma, afterComma] = text.split(',').map(cleanName).filter(Boolean);
  if (beforeComma && afterComma) {
    return { familyName: beforeComma, givenName: afterComma, isAssumed: false };
  }
  const words = splitWords(text).map(restoreCase);
  const isAssumed = words.length > 2;
  const index = order === 'familyNameFirst' ? findGivenNameStart(words) : findSurnameStart(words);
  const head = words.slice(0, index).join(' ');
  const tail = words.slice(index).join(' ');
  return order === 'familyNameFirst'
    ? { familyName: head, givenName: tail, isAssumed }
    : { givenName: head, familyName: tail, isAssumed };
}

/** True for "Nováková Jana, Novák Petr" and for "Jana a Petr Novákovi". */
export function hasSeveralNames(text: string): boolean {
  const fullNames = text.split(/[,\n]/).filter((part) => splitWords(part).length > 1);
  return fullNames.length > 1 || / (a|and) |[;/&+]/.test(text);
}

/** Infers the order of a column of joined names, or returns null if they give no evidence. */
export function inferNameOrder(names: string[]): NameOrder | null {
  let balance = 0;
  for (const name of names) {
    const words = splitWords(name);
    balance += scoreAsSurname(words[0] ?? '') - scoreAsSurname(words.at(-1) ?? '');
  }
  if (balance === 0) {
    return null;
  }
  return balance > 0 ? 'familyNameFirst' : 'givenNameFirst';
}

/** A matching key that ignores case, diacritics and hyphens. */
export function getNameKey(name: PersonName): string {
  return normalizeSearchText(formatRosterName(name).replaceAll('-', ' '));
}

/** A matching key that also ignores titles and word order, which timetables do not keep. */
export function getUnorderedNameKey(name: PersonName): string {
  return splitWords(getNameKey(name)).sort().join(' ');
}

export function getSurnameStem({ familyName }: PersonName): string {
  return normalizeSearchText(familyName).slice(0, SURNAME_STEM_LENGTH);
}

/** Drops titles and stray full stops. Initials and "ml." keep theirs. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKC')
    .replaceAll(TITLE_PATTERN, ' ')
    .split(/[\s,]+|(?<=\p{L}{3})\./u)
    .filter(Boolean);
}

function restoreCase(word: string): string {
  return word === word.toUpperCase()
    ? word.replaceAll(/(?<=\p{L})\p{L}+/gu, (letters) => letters.toLowerCase())
    : word;
}

function findGivenNameStart(words: string[]): number {
  const index = words.findIndex(
    (word, wordIndex) =>
      wordIndex > 0 &&
      !SURNAME_ENDING.test(word) &&
      !SURNAME_PARTICLE.test(words[wordIndex - 1] ?? ''),
  );
  return index === -1 ? Math.max(1, words.length - 1) : index;
}

function findSurnameStart(words: string[]): number {
  const index = words.findIndex(
    (word, wordIndex) =>
      wordIndex > 0 && (SURNAME_ENDING.test(word) || SURNAME_PARTICLE.test(word)),
  );
  return index === -1 ? words.length - 1 : index;
}

function scoreAsSurname(word: string): number {
  return (
    Number(SURNAME_ENDING.test(word)) - Number(COMMON_GIVEN_NAMES.has(normalizeSearchText(word)))
  );
}
