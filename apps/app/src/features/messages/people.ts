import type { Contact, ContactList, Person } from '@sis/contract/messages';
import { isStaffRole } from '@sis/contract/route';
import { matchesSearch } from '@sis/rules/names';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useMessageTexts } from './texts.ts';

type DescribePerson = (person: Person & Partial<Contact>) => string;

/** A parent is also found by their child's name. */
export function matchesContact({ name, childNames }: Contact, search: string): boolean {
  return search === '' || matchesSearch([name, ...childNames].join(' '), search);
}

/** Returns a function that builds a line such as "Parent · Eva Horáková · 7.A". */
export function useDescribePerson(classes: ContactList['classes'] = []): DescribePerson {
  const t = useMessageTexts();
  const tRole = useRoleTexts();
  return ({ id, role, hasAccount, classIds = [], childNames = [] }) => {
    const classLabels = isStaffRole(role)
      ? classes
          .filter(({ classTeacherId }) => classTeacherId === id)
          .map(({ name }) => t('classTeacherOf', { name }))
      : classes.filter((schoolClass) => classIds.includes(schoolClass.id)).map(({ name }) => name);
    return joinParts(
      tRole(role),
      childNames.join(', '),
      classLabels.join(', '),
      hasAccount ? '' : t('noAccount'),
    );
  };
}
