import {
  INVITATION_STATES,
  type ListedPerson,
  listEnrollableClasses,
  listPeople,
  PEOPLE_PAGE_SIZE,
  type PeopleFilter,
} from '@sis/contract/people';
import { groupBy } from '@sis/rules/collections';
import { matchesSearch, sortByName, sortByText } from '@sis/rules/names';
import { isRowValidSince } from '../../db/dated-rows.ts';
import { defineHandler } from '../../http/handler.ts';
import type { PeopleContext, User } from './guards.ts';
import { getInvitationState, listPendingInvitations } from './invitation-state.ts';

/** How a user is tied to the school's classes, today or later. */
interface Affiliation {
  classIds: string[];
  classNames: string[];
  hasLeft: boolean;
}

/** Reads the school's enrolments, parent links and class teachers, and returns a lookup by user. */
async function loadAffiliations({
  db,
  actor,
}: PeopleContext): Promise<(user: Pick<User, 'id' | 'role'>) => Affiliation> {
  const enrollments = await db
    .selectFrom('enrollment')
    .select(['studentId', 'classId', isRowValidSince('enrollment', actor.today).as('isOpen')])
    .orderBy('validFrom')
    .execute();
  const links = await db
    .selectFrom('parentLink')
    .select(['parentId', 'studentId', isRowValidSince('parentLink', actor.today).as('isOpen')])
    .execute();
  const classes = await db
    .selectFrom('class')
    .innerJoin('schoolYear', 'schoolYear.id', 'class.schoolYearId')
    .select(['class.id', 'class.name', 'classTeacherId', 'schoolYear.endDate'])
    .orderBy('schoolYear.endDate')
    .execute();

  const enrollmentsByStudentId = groupBy(enrollments, ({ studentId }) => studentId);
  const linksByParentId = groupBy(links, ({ parentId }) => parentId);
  const classNamesById = new Map(classes.map(({ id, name }) => [id, name]));
  const classesByTeacherId = groupBy(
    classes.filter(({ endDate }) => endDate >= actor.today),
    ({ classTeacherId }) => classTeacherId,
  );

  function getStudentAffiliation(studentId: string): Affiliation {
    const rows = enrollmentsByStudentId.get(studentId) ?? [];
    const classIds = rows.filter(({ isOpen }) => isOpen).map(({ classId }) => classId);
    return {
      classIds,
      classNames: classIds.slice(0, 1).flatMap((id) => classNamesById.get(id) ?? []),
      hasLeft: rows.length > 0 && classIds.length === 0,
    };
  }

  function getParentAffiliation(parentId: string): Affiliation {
    const rows = linksByParentId.get(parentId) ?? [];
    const children = rows
      .filter(({ isOpen }) => isOpen)
      .map(({ studentId }) => getStudentAffiliation(studentId));
    return {
      classIds: children.flatMap(({ classIds }) => classIds),
      classNames: [...new Set(children.flatMap(({ classNames }) => classNames))],
      hasLeft: rows.length > 0 && children.every(({ hasLeft }) => hasLeft),
    };
  }

  function getStaffAffiliation(userId: string): Affiliation {
    const rows = classesByTeacherId.get(userId) ?? [];
    return {
      classIds: rows.map(({ id }) => id),
      classNames: rows.map(({ name }) => name),
      hasLeft: false,
    };
  }

  const lookupsByRole = {
    student: getStudentAffiliation,
    parent: getParentAffiliation,
    teacher: getStaffAffiliation,
    admin: getStaffAffiliation,
  };
  return ({ id, role }) => lookupsByRole[role](id);
}

/** Lists everyone who passes `role`, `classId` and `query`, former people included, unsorted. */
export async function findPeople(
  context: PeopleContext,
  { role, classId, query }: Omit<PeopleFilter, 'invitationState'>,
): Promise<ListedPerson[]> {
  const userQuery = context.db
    .selectFrom('user')
    .select(['id', 'role', 'givenName', 'familyName', 'email', 'shortCode', 'authId', 'status'])
    .orderBy('id');
  const users = await (role ? userQuery.where('role', '=', role) : userQuery).execute();
  const invitations = await listPendingInvitations(context.db);
  const getAffiliation = await loadAffiliations(context);
  const invitationsByUserId = new Map(
    invitations.map((invitation) => [invitation.userId, invitation]),
  );

  return users.flatMap((user) => {
    const { classIds, classNames, hasLeft } = getAffiliation(user);
    const searchText = [
      user.givenName,
      user.familyName,
      user.email,
      user.shortCode,
      ...classNames,
    ].join(' ');
    if ((classId && !classIds.includes(classId)) || (query && !matchesSearch(searchText, query))) {
      return [];
    }
    return {
      ...user,
      classNames,
      isRemoved: user.status === 'removed',
      isFormer: hasLeft || user.status === 'removed',
      invitationState: getInvitationState(user, invitationsByUserId.get(user.id), context.now),
    };
  });
}

const SCOPE_PREDICATES = {
  current: ({ isFormer }: ListedPerson): boolean => !isFormer,
  former: ({ isFormer }: ListedPerson): boolean => isFormer,
  notRemoved: ({ isRemoved }: ListedPerson): boolean => !isRemoved,
};

export const listPeopleHandler = defineHandler(
  listPeople,
  async (
    { scope = 'current', pageIndex: requestedPageIndex = 0, invitationState, ...filter },
    context,
  ) => {
    const people = (await findPeople(context, filter)).filter(SCOPE_PREDICATES[scope]);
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
