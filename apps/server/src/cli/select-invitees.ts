import type { Role } from '@sis/contract/route';
import { formatRosterName, normalizeSearchText } from '@sis/rules/names';
import type { Selectable } from 'kysely';
import { isAnyOf, isRowValidOn } from '../db/expressions.ts';
import type { Tables } from '../db/tables.ts';
import { getClassKey } from '../features/imports/class-names.ts';
import { OperatorError } from '../operator-error.ts';
import type { AdminContext } from './run-as-admin.ts';

type User = Selectable<Tables['user']>;

/** A person must pass every filter that is given. */
export interface InviteeFilters {
  person?: string;
  class?: string;
  role?: Role;
}

/** Lists the students of a class, their parents and the class teacher. */
async function listClassUserIds(
  { db, actor }: AdminContext,
  className: string,
): Promise<Set<string | null>> {
  const classes = await db
    .selectFrom('class')
    .innerJoin('schoolYear', 'schoolYear.id', 'class.schoolYearId')
    .select(['class.id', 'class.name', 'class.classTeacherId', 'schoolYear.startDate'])
    .where('schoolYear.endDate', '>=', actor.today)
    .orderBy('schoolYear.startDate')
    .execute();
  const schoolClass =
    classes.find(({ name }) => name === className) ??
    classes.find(({ name }) => getClassKey(name) === getClassKey(className));
  if (!schoolClass) {
    throw new OperatorError(`--class "${className}" is not a class of this school.`);
  }

  const date = actor.today > schoolClass.startDate ? actor.today : schoolClass.startDate;
  const enrollments = await db
    .selectFrom('enrollment')
    .select('studentId')
    .where('classId', '=', schoolClass.id)
    .where(isRowValidOn('enrollment', date))
    .execute();
  const studentIds = enrollments.map(({ studentId }) => studentId);
  const links = await db
    .selectFrom('parentLink')
    .select('parentId')
    .where(isAnyOf('studentId', studentIds))
    .where(isRowValidOn('parentLink', date))
    .execute();
  return new Set([
    ...studentIds,
    ...links.map(({ parentId }) => parentId),
    schoolClass.classTeacherId,
  ]);
}

/** Returns the profiles of the one person whose e-mail address or name is `query`. */
function filterByPerson(users: User[], query: string): User[] {
  const matches = users.filter((user) =>
    [user.email ?? '', user.displayName, formatRosterName(user)]
      .map(normalizeSearchText)
      .includes(normalizeSearchText(query)),
  );
  if (new Set(matches.map(({ id, email }) => email ?? id)).size > 1) {
    const lines = matches.map(
      ({ displayName, role, email }) => `  ${displayName} (${role}) ${email ?? 'without e-mail'}`,
    );
    throw new OperatorError(
      [`--person "${query}" matches several people. Pass an e-mail address:`, ...lines].join('\n'),
    );
  }
  return matches;
}

export async function selectInviteeIds(
  context: AdminContext,
  filters: InviteeFilters,
): Promise<string[]> {
  const classUserIds =
    filters.class === undefined ? undefined : await listClassUserIds(context, filters.class);
  const schoolUsers = await context.db
    .selectFrom('user')
    .selectAll()
    .where('status', '<>', 'removed')
    .execute();
  const users = schoolUsers
    .filter(({ role }) => filters.role === undefined || role === filters.role)
    .filter(({ id }) => classUserIds?.has(id) ?? true);
  const invitees = filters.person === undefined ? users : filterByPerson(users, filters.person);
  if (invitees.length === 0) {
    throw new OperatorError(
      "Nobody in the admin's school matches the given --person, --class and --role.",
    );
  }
  return invitees.map(({ id }) => id);
}
