import { createMessageError, listContacts } from '@sis/contract/messages';
import { formatRosterName, sortByText } from '@sis/rules/names';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { addClassDetails, loadClassDirectory } from './class-details.ts';

export async function assertContacts(db: Database, userIds: string[]): Promise<void> {
  const contacts = await db
    .selectFrom('contact')
    .select('id')
    .where(isAnyOf('id', userIds))
    .execute();
  if (contacts.length < new Set(userIds).size) {
    throw createMessageError('recipient_not_allowed', { field: 'userIds' });
  }
}

export const listContactsHandler = defineHandler(listContacts, async (_input, context) => {
  const { db, actor } = context;
  const [people, { classes, memberships }] = await Promise.all([
    db
      .selectFrom('contact')
      .select(['id', 'role', 'name', 'givenName', 'familyName', 'hasAccount'])
      .where('id', '<>', actor.userId)
      .execute(),
    loadClassDirectory(context),
  ]);
  // Staff get thousands of people, so each sort key is built once rather than for each comparison.
  const sortedPeople = sortByText(
    people.map((person) => ({ person, sortKey: formatRosterName(person) })),
    ({ sortKey }) => sortKey,
    actor.country,
  ).map(({ person }) => person);
  return { contacts: addClassDetails(sortedPeople, memberships), classes };
});
