import type { Contact, ContactList } from '@sis/contract/messages';
import { isStaffRole } from '@sis/contract/route';
import { matchesSearch } from '@sis/rules/names';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useMessageTexts } from './texts.ts';

/** A primary school's class teacher has about ten subjects. */
const MAX_LISTED_SUBJECT_COUNT = 3;

function formatSubjects(subjectNames: string[]): string {
  const listedNames = subjectNames.slice(0, MAX_LISTED_SUBJECT_COUNT).join(', ');
  return subjectNames.length > MAX_LISTED_SUBJECT_COUNT ? `${listedNames}…` : listedNames;
}

/** A parent is also found by their child's name, and a teacher by their subject. */
export function matchesContact(
  { name, childNames, subjectNames }: Contact,
  search: string,
): boolean {
  return search === '' || matchesSearch([name, ...childNames, ...subjectNames].join(' '), search);
}

/** Orders a family's contacts: class teachers, the classes' other teachers, then everyone else. */
export function sortOwnTeachersFirst({ contacts, classes }: ContactList): Contact[] {
  function getRank({ id, subjectNames }: Contact): number {
    if (classes.some(({ classTeacherId }) => classTeacherId === id)) {
      return 0;
    }
    return subjectNames.length > 0 ? 1 : 2;
  }
  return [...contacts].sort((left, right) => getRank(left) - getRank(right));
}

/** Returns a function that builds a line such as "Parent · Eva Horáková · 7.A". */
export function useDescribePerson(
  classes: ContactList['classes'] = [],
): (person: Contact) => string {
  const t = useMessageTexts();
  const tRole = useRoleTexts();
  return ({ id, role, hasAccount, classIds, childNames, subjectNames }) => {
    const homeroomLabels = classes
      .filter(({ classTeacherId }) => classTeacherId === id)
      .map(({ name }) => t('classTeacherOf', { name }));
    const classNames = classes
      .filter((schoolClass) => classIds.includes(schoolClass.id))
      .map(({ name }) => name);
    return joinParts(
      homeroomLabels.join(', ') || tRole(role),
      formatSubjects(subjectNames),
      childNames.join(', '),
      !isStaffRole(role) && classNames.join(', '),
      !hasAccount && t('noAccount'),
    );
  };
}
