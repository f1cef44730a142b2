import {
  INVITATION_STATES,
  type ListedPerson,
  listEnrollableClasses,
  listPeople,
  PEOPLE_PAGE_SIZE,
  type PeopleFilter,
} from '@sis/contract/people';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { matchesSearch, sortByName, sortByText } from '@sis/rules/names';
import { type Expression, sql, type SqlBool } from 'kysely';
import { defineHandler } from '../../http/handler.ts';
import { isFormerUser, loadAffiliations } from './affiliations.ts';
import type { PeopleContext } from './guards.ts';
import { getInvitationState, listPendingInvitations } from './invitation-state.ts';

type Scope = NonNullable<Input<typeof listPeople>['scope']>;

const SCOPE_CONDITIONS: Record<Scope, Expression<SqlBool>> = {
  current: sql`not is_former`,
  former: sql`is_former`,
  notRemoved: sql`status <> 'removed'`,
};

/** Lists everyone in `scope` who passes `role`, `classId` and `query`, unsorted. */
export async function findPeople(
  context: PeopleContext,
  scope: Scope,
  { role, classId, query }: Omit<PeopleFilter, 'invitationState'>,
): Promise<ListedPerson[]> {
  const { db, actor } = context;
  const people = db
    .selectFrom('user')
    .select(['id', 'role', 'givenName', 'familyName', 'email', 'shortCode', 'authId', 'status'])
    .select(sql<boolean>`${isFormerUser(actor.today)}`.as('isFormer'))
    .where((eb) => eb.and({ role }))
    // Keeps PostgreSQL from computing isFormer a second time for the condition.
    .offset(0);
  const users = await db
    .selectFrom(people.as('person'))
    .selectAll()
    .where(SCOPE_CONDITIONS[scope])
    .orderBy('id')
    .execute();
  const invitations = await listPendingInvitations(db);
  const getAffiliation = await loadAffiliations(context);
  const invitationsByUserId = new Map(
    invitations.map((invitation) => [invitation.userId, invitation]),
  );

  return users.flatMap((user) => {
    const { id, givenName, familyName, email, shortCode } = user;
    const { classIds, classNames } = getAffiliation(user);
    if (classId && !classIds.includes(classId)) {
      return [];
    }
    if (
      query &&
      !matchesSearch([givenName, familyName, email, shortCode, ...classNames].join(' '), query)
    ) {
      return [];
    }
    return {
      id,
      role: user.role,
      givenName,
      familyName,
      email,
      classNames,
      isRemoved: user.status === 'removed',
      isFormer: user.isFormer,
      invitationState: getInvitationState(user, invitationsByUserId.get(user.id), context.now),
    };
  });
}

export const listPeopleHandler = defineHandler(
  listPeople,
  async (
    { scope = 'current', pageIndex: requestedPageIndex = 0, invitationState, ...filter },
    context,
  ) => {
    const people = await findPeople(context, scope, filter);
    const peopleByState = groupBy(people, (person) => person.invitationState);
    const matches = invitationState ? (peopleByState.get(invitationState) ?? []) : people;

    const lastPageIndex = Math.max(Math.ceil(matches.length / PEOPLE_PAGE_SIZE) - 1, 0);
    const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
    const offset = pageIndex * PEOPLE_PAGE_SIZE;
    return {
      people: sortByName(matches, context.actor.country).slice(offset, offset + PEOPLE_PAGE_SIZE),
      pageIndex,
      totalCount: matches.length,
      invitationCounts: INVITATION_STATES.map((state) => ({
        state,
        count: peopleByState.get(state)?.length ?? 0,
      })),
    };
  },
);

export const listEnrollableClassesHandler = defineHandler(
  listEnrollableClasses,
  async (_, { db, actor }) => {
    const classes = await db
      .selectFrom('class')
      .innerJoin('schoolYear', 'schoolYear.id', 'class.schoolYearId')
      .select([
        'class.id',
        'class.name',
        'schoolYear.name as schoolYearName',
        'startDate',
        'endDate',
      ])
      .where('endDate', '>=', actor.today)
      .execute();
    return {
      classes: sortByText(classes, ({ startDate, name }) => `${startDate} ${name}`, actor.country),
    };
  },
);
