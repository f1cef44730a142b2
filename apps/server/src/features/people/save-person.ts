import {
  createPeopleError,
  createPerson,
  type PersonDetails,
  updatePerson,
} from '@sis/contract/people';
import { isStaffRole, type Role, STAFF_ROLES } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { lockSchool } from '../../db/lock-school.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { saveEnrollment } from './enrollments.ts';
import { assertEmailAvailable, lockUser } from './guards.ts';
import { saveParentLink } from './parent-links.ts';

/** Validates `details` and clears the fields that `role` does not have. */
function toUserColumns(details: PersonDetails, role: Role, today: IsoDate): PersonDetails {
  const isStudent = role === 'student';
  if (isStudent && details.birthDate !== null && details.birthDate > today) {
    throw createPeopleError('birth_date_in_future', { field: 'birthDate' });
  }
  return {
    givenName: details.givenName.normalize(),
    familyName: details.familyName.normalize(),
    email: details.email,
    shortCode: isStaffRole(role) ? details.shortCode || null : null,
    birthDate: isStudent ? details.birthDate : null,
    sex: isStudent ? details.sex : null,
  };
}

export const createPersonHandler = defineHandler(createPerson, async (input, context) => {
  const { db, actor } = context;
  const { role, classId, childId, startDate = actor.today } = input;
  await lockSchool(db);
  await assertEmailAvailable(context, input);
  const { id: userId } = await db
    .insertInto('user')
    .values({ schoolId: actor.schoolId, role, ...toUserColumns(input, role, actor.today) })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (role === 'student' && classId) {
    await saveEnrollment(context, { userId, classId, startDate });
  }
  if (role === 'parent' && childId) {
    await saveParentLink(context, { parentId: userId, studentId: childId });
  }
  await publishRefetchHint(context, createPerson.topics, { roles: STAFF_ROLES });
  return { userId };
});

export const updatePersonHandler = defineHandler(
  updatePerson,
  async ({ userId, ...details }, context) => {
    const { db, actor } = context;
    const user = await lockUser(db, userId);
    if (details.email !== user.email) {
      await assertEmailAvailable(context, { ...user, email: details.email });
    }
    await db
      .updateTable('user')
      .set(toUserColumns(details, user.role, actor.today))
      .where('id', '=', userId)
      .execute();
    await publishRefetchHint(context, updatePerson.topics, {
      familiesOf: [userId],
      roles: STAFF_ROLES,
    });
    return {};
  },
);
