import { type Field, FIELDS, NAME_FIELDS, PARENT_FIELDS } from '@sis/contract/imports';
import { normalizeSearchText } from '@sis/rules/names';

/** Each field's headings, without diacritics, spaces, filler words and the words for its owner. */
const HEADING_PATTERNS: Record<Field, RegExp> = {
  givenName: /^((krestni|krstne)?j?meno|(first|given|fore)?names?)$/,
  familyName: /^(prijmeni|priezvisko|surname|(last|family)name)$/,
  familyNameFirst: /^(prijmenijmeno|priezviskomeno|(surname|(last|family)name)(first|given)?name)$/,
  givenNameFirst:
    /^(jmenoprijmeni|menopriezvisko|(first|given)?(name)?(surname|(last|family)name))$/,
  /** A joined name whose order the heading does not give. */
  fullName: /^(celej?meno|fullname)$/,
  email:
    /^(skolni|skolsky|pracovni|pracovny|kontaktni|kontaktny|school|work|contact)?e?mail(ovaadresa|adresa|address|y|s)?$/,
  class: /^((nazev|nazov)?trie?d[ay](arabsky|rimsky)?|class(name)?|form|homeroom)$/,
  yearLevel: /^(rocnik|(year|grade)(level)?)$/,
  birthDate:
    /^((datum|dat)?nar(ozeni|odenia|ozena?|odeny|odenie)?|datebirth|birth(date|day)|dob|born)$/,
  enrolledUntil: /^(eviddo|datum(odchodu|ukonceni|ukoncenia)|leavingdate|enrolleduntil)$/,
  sex: /^(pohlavie?|sex|gender)$/,
  groups: /^(skupin[ay]|groups?)$/,
  role: /^(rol[ea]|typ(osoby|uzivatele|pouzivatela)|usertype)$/,
  shortCode: /^([zs]kratka|kod|(short)?code|short|abbrev(iation)?|initials)$/,
  homeroomClass: /^(tridnictvi|triednictvo|tridnive?tride|triednyvtriede|homeroomclass)$/,
  isLegalGuardian: /^(je|is)$/,
};

/** What a column holds. */
export interface ColumnTarget {
  field: Field;
  /** Groups one parent's columns: `mother`, `father`, `parent1`… Null for the listed person. */
  parent: string | null;
}

const MOTHER_WORD = /^(matk[ay]|mother)$/;
const FATHER_WORD = /^(otec|otc[ea]|father)$/;
const PARENT_WORD = /^(zastupc(e|a|u|i|ov)|zz|rodic(e|a|u|ia|ov)?|parents?|guardians?)$/;
const PERSON_WORD =
  /^(zaka?|ziaka?|studenta?|pupil|ditete?|dite|dieta(ta)?|child|ucitel[ea]?|teacher)$/;
const SCHOOL_WORD = /^(skolni|skolsky|school)$/;
const FILLER_WORD = /^(a|and|of|the|s|legal|zakonn\w+|\d+)$/;
const IGNORED_WORDS = [MOTHER_WORD, FATHER_WORD, PARENT_WORD, PERSON_WORD, FILLER_WORD];
const MAX_HEADING_LENGTH = 100;

/** Counts the known headings of a row. A lone heading counts only if it is a name. */
export function scoreHeader(cells: string[]): number {
  const targets = cells.map(parseHeading).filter((target) => target !== null);
  const hasName = targets.some(({ field }) => NAME_FIELDS.includes(field));
  return hasName || targets.length > 1 ? targets.length : 0;
}

/** Guesses the target of each column from its heading and its neighbours. Null is unused. */
export function guessTargets(headings: string[]): (ColumnTarget | null)[] {
  const targets = headings.map(parseHeading);
  const knownTargets = targets.filter((target) => target !== null);
  for (const [index, target] of knownTargets.entries()) {
    const earlierTargets = knownTargets.slice(0, index);
    // A repeated set of parent headings describes the next parent.
    let parentNumber = 1;
    while (
      target.parent?.startsWith('parent') &&
      hasTarget(earlierTargets, target.field, target.parent)
    ) {
      parentNumber += 1;
      target.parent = `parent${parentNumber}`;
    }
  }
  // "Jméno" or "Name" without a surname column holds the full name.
  for (const target of knownTargets) {
    if (target.field === 'givenName' && !hasTarget(knownTargets, 'familyName', target.parent)) {
      target.field = 'fullName';
    }
  }
  return assignUnlabelledEmails(headings, targets);
}

/**
 * In "Matka; E-mail; Otec; E-mail" each address is that of the parent before it. In "Matka; Otec;
 * E-mail" it could be anyone's, so the column is left unused.
 */
function assignUnlabelledEmails(
  headings: string[],
  targets: (ColumnTarget | null)[],
): (ColumnTarget | null)[] {
  const precedingParents = new Set<string>();
  return targets.map((target, index) => {
    if (target === null) {
      return null;
    }
    if (target.parent !== null) {
      if (!hasTarget(targets, 'email', target.parent)) {
        precedingParents.add(target.parent);
      }
      return target;
    }
    const [parent, otherParent] = precedingParents;
    precedingParents.clear();
    const isLabelled = splitHeading(headings[index] ?? '').some(
      (word) => PERSON_WORD.test(word) || SCHOOL_WORD.test(word),
    );
    if (target.field !== 'email' || isLabelled || parent === undefined) {
      return target;
    }
    return otherParent === undefined ? { ...target, parent } : null;
  });
}

export function hasTarget(
  targets: (ColumnTarget | null)[],
  field: Field,
  parent: string | null = null,
): boolean {
  return targets.some((target) => target?.field === field && target.parent === parent);
}

function parseHeading(heading: string): ColumnTarget | null {
  if (heading.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const words = splitHeading(heading);
  if (words.join(' ').startsWith('class teacher')) {
    return words.at(-1) === 'of' ? { field: 'homeroomClass', parent: null } : null;
  }

  const parent = parseParent(words);
  const key = words.filter((word) => !IGNORED_WORDS.some((pattern) => pattern.test(word))).join('');
  if (key === '') {
    const hasOwner = parent !== null || words.some((word) => PERSON_WORD.test(word));
    return hasOwner ? { field: 'fullName', parent } : null;
  }
  const field = FIELDS.find((candidate) => HEADING_PATTERNS[candidate].test(key));
  return field && (parent === null || PARENT_FIELDS.includes(field)) ? { field, parent } : null;
}

function splitHeading(heading: string): string[] {
  const spacedHeading = heading.replaceAll(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  return normalizeSearchText(spacedHeading).match(/[a-z]+|\d+/g) ?? [];
}

function parseParent(words: string[]): string | null {
  if (words.some((word) => MOTHER_WORD.test(word))) {
    return 'mother';
  }
  if (words.some((word) => FATHER_WORD.test(word))) {
    return 'father';
  }
  if (words.some((word) => PARENT_WORD.test(word))) {
    return `parent${words.find((word) => /^\d+$/.test(word)) ?? 1}`;
  }
  return null;
}
