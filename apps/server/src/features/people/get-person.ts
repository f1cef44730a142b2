import { getPerson, type Person } from '@sis/contract/people';
import { getCountryRules } from '@sis/rules/country-rules';
import { getLocalTime } from '@sis/rules/local-time';
import { sortByText } from '@sis/rules/names';
import { isRowValidSince } from '../../db/dated-rows.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { getAccountEmail } from '../../system/people/user-accounts.ts';
import type { PeopleContext, User } from './guards.ts';
import { getInvitationState, listPendingInvitations } from './invitation-state.ts';

function listEnrollments(db: Database, studentId: string): Promise<Person['enrollments']> {
  return db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    .innerJoin('schoolYear', 'schoolYear.id', 'class.schoolYearId')
    .select([
      'enrollment.id',
      'validFrom',
      'validTo',
      'class.name as className',
      'schoolYear.name as schoolYearName',
    ])
    .where('studentId', '=', studentId)
    .where((eb) => eb('validTo', 'is', null).or('validTo', '>=', eb.ref('validFrom')))
    .orderBy('validFrom')
    .execute();
}

function listRelatives(db: Database, user: User): Promise<Person['relatives']> {
  const isParent = user.role === 'parent';
  return db
    .selectFrom('parentLink')
    .innerJoin('user', 'user.id', isParent ? 'parentLink.studentId' : 'parentLink.parentId')
    .select(['parentLink.id', 'validFrom', 'validTo', 'user.id as userId', 'displayName', 'email'])
    .where(isParent ? 'parentId' : 'studentId', '=', user.id)
    .orderBy('validTo', (order) => order.desc().nullsFirst())
    .orderBy('displayName')
    .execute();
}

export function listHomeroomClasses(
  { db, actor }: PeopleContext,
  userId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('class')
    .select(['id', 'name'])
    .where('classTeacherId', '=', userId)
    .where(
      'schoolYearId',
      'in',
      db.selectFrom('semester').select('schoolYearId').where('endDate', '>=', actor.today),
    )
    .orderBy('name')
    .execute();
}

async function listTaughtCourses(
  { db, actor }: PeopleContext,
  userId: string,
): Promise<Person['courses']> {
  const courseIds = db
    .selectFrom('entryTeacher')
    .innerJoin('timetableEntry', 'timetableEntry.id', 'entryTeacher.entryId')
    .select('courseId')
    .where('teacherId', '=', userId)
    .where(isRowValidSince('timetableEntry', actor.today));
  const courses = await db
    .selectFrom('courseLabel')
    .innerJoin('schoolYear', 'schoolYear.id', 'courseLabel.schoolYearId')
    .select(['courseLabel.id', 'subjectName', 'audienceName'])
    .where('courseLabel.id', 'in', courseIds)
    .where('endDate', '>=', actor.today)
    .execute();
  return sortByText(
    courses,
    (course) => `${course.subjectName} ${course.audienceName}`,
    actor.country,
  );
}

function listOtherProfiles(db: Database, user: User): Promise<Person['otherProfiles']> {
  return db
    .selectFrom('user')
    .select(['id', 'role', 'displayName'])
    .where('id', '<>', user.id)
    .where('status', '<>', 'removed')
    .where((eb) => eb('email', '=', user.email).or('authId', '=', user.authId))
    .orderBy('role')
    .execute();
}

export const getPersonHandler = defineHandler(getPerson, async ({ userId }, context) => {
  const { db, actor, now } = context;
  const user = await db
    .selectFrom('user')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const [
    [invitation],
    signInEmail,
    enrollments,
    relatives,
    homeroomClasses,
    courses,
    otherProfiles,
  ] = await Promise.all([
    listPendingInvitations(db, userId),
    user.authId === null ? null : getAccountEmail(db, user.authId),
    listEnrollments(db, userId),
    listRelatives(db, user),
    listHomeroomClasses(context, userId),
    listTaughtCourses(context, userId),
    listOtherProfiles(db, user),
  ]);
  const { timeZone } = getCountryRules(actor.country);
  return {
    ...user,
    isRemoved: user.status === 'removed',
    signInEmail,
    invitationState: getInvitationState(user, invitation, now),
    invitationExpiryDate: invitation ? getLocalTime(invitation.expiresAt, timeZone).date : null,
    enrollments,
    relatives,
    homeroomClassNames: homeroomClasses.map(({ name }) => name),
    courses,
    otherProfiles,
  };
});
