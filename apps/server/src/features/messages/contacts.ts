import { type Contact, createMessageError, listContacts } from '@sis/contract/messages';
import { formatRosterName, sortByText } from '@sis/rules/names';
import { isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import type { MessagingContext } from './conversations.ts';

interface ClassMembership {
  userId: string;
  classId: string;
  childName?: string | null;
}

type ClassDetails = Pick<Contact, 'classIds' | 'childNames'>;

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

export function listFamilyMemberships({ db, actor }: MessagingContext): Promise<ClassMembership[]> {
  return db
    .selectFrom('classMember as member')
    .leftJoin('userDirectory as child', (join) =>
      join.onRef('child.id', '=', 'member.studentId').on('member.role', '=', 'parent'),
    )
    .select(['member.userId', 'member.classId', 'child.displayName as childName'])
    .where(isRowValidOn('member', actor.today))
    .execute();
}

function listTeacherMemberships({ db, actor }: MessagingContext): Promise<ClassMembership[]> {
  return db
    .selectFrom('courseTeacher')
    .innerJoin('courseAudience', 'courseAudience.courseId', 'courseTeacher.courseId')
    .select(['teacherId as userId', 'classId'])
    .distinct()
    .where(isRowValidOn('courseTeacher', actor.today))
    .execute();
}

export function addClassDetails<Row extends { id: string }>(
  people: Row[],
  memberships: ClassMembership[],
): (Row & ClassDetails)[] {
  const peopleById = new Map<string, Row & ClassDetails>(
    people.map((person) => [person.id, { ...person, classIds: [], childNames: [] }]),
  );
  for (const { userId, classId, childName } of memberships) {
    const person = peopleById.get(userId);
    if (person && !person.classIds.includes(classId)) {
      person.classIds.push(classId);
    }
    if (childName) {
      person?.childNames.push(childName);
    }
  }
  return [...peopleById.values()];
}

export const listContactsHandler = defineHandler(listContacts, async (_input, context) => {
  const { db, actor } = context;
  const [people, allClasses, familyMemberships, teacherMemberships] = await Promise.all([
    db
      .selectFrom('contact')
      .select(['id', 'role', 'name', 'givenName', 'familyName', 'hasAccount'])
      .where('id', '<>', actor.userId)
      .execute(),
    db.selectFrom('class').select(['id', 'name', 'classTeacherId']).execute(),
    listFamilyMemberships(context),
    listTeacherMemberships(context),
  ]);
  const classIds = new Set(familyMemberships.map(({ classId }) => classId));
  const classes = allClasses.filter(({ id }) => classIds.has(id));
  const memberships = [
    ...familyMemberships,
    ...teacherMemberships.filter(({ classId }) => classIds.has(classId)),
    ...classes.flatMap(({ id, classTeacherId }) =>
      classTeacherId ? [{ userId: classTeacherId, classId: id }] : [],
    ),
  ];
  // Staff get thousands of people, so each sort key is built once rather than for each comparison.
  const sortedPeople = sortByText(
    people.map((person) => ({ person, sortKey: formatRosterName(person) })),
    ({ sortKey }) => sortKey,
    actor.country,
  ).map(({ person }) => person);
  return {
    contacts: addClassDetails(sortedPeople, memberships),
    classes: sortByText(classes, ({ name }) => name, actor.country),
  };
});
