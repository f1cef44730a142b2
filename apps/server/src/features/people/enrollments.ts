import { createPeopleError, endEnrollment, enrollStudent } from '@sis/contract/people';
import { type Input, STAFF_ROLES } from '@sis/contract/route';
import { addDays, type IsoDate } from '@sis/rules/dates';
import type { Selectable } from 'kysely';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { lockEnrollments, lockUser, type PeopleContext } from './guards.ts';
import { findLastRecordedDate } from './last-recorded-date.ts';

type Enrollment = Selectable<Tables['enrollment']>;
type EnrollmentInput = Input<typeof enrollStudent>;
type SchoolYear = Selectable<Tables['schoolYear']>;

async function assertStartDateAllowed(
  context: PeopleContext,
  { userId, classId, startDate }: EnrollmentInput,
  schoolYear: SchoolYear,
): Promise<void> {
  if (startDate < schoolYear.startDate || startDate > schoolYear.endDate) {
    throw createPeopleError('date_outside_class_year', {
      field: 'startDate',
      params: { name: schoolYear.name },
    });
  }
  const lastRecordedDate = await findLastRecordedDate(context, userId, classId);
  if (lastRecordedDate && startDate <= lastRecordedDate) {
    throw createPeopleError('date_before_student_records', {
      field: 'startDate',
      params: { earliestDate: addDays(lastRecordedDate, 1) },
    });
  }
}

/** Undoes the end of `enrollment`, together with the group memberships that ended on the same day. */
async function extendEnrollment(
  db: Database,
  enrollment: Enrollment,
  validTo: IsoDate | null,
): Promise<void> {
  await db.updateTable('enrollment').set({ validTo }).where('id', '=', enrollment.id).execute();
  if (enrollment.validTo === null) {
    return;
  }
  const laterGroupIds = db
    .selectFrom('groupMember as later')
    .select('later.groupId')
    .where('later.studentId', '=', enrollment.studentId)
    .where(isRowValidSince('later', addDays(enrollment.validTo, 1)));
  await db
    .updateTable('groupMember')
    .set({ validTo })
    .where('studentId', '=', enrollment.studentId)
    .where('validTo', '=', enrollment.validTo)
    .where('validFrom', '<=', enrollment.validTo)
    .where('groupId', 'not in', laterGroupIds)
    .execute();
}

/** Enrols a locked student. Enrolments of later school years stay. */
export async function saveEnrollment(
  context: PeopleContext,
  input: EnrollmentInput,
): Promise<void> {
  const { db, actor } = context;
  const { userId: studentId, classId, startDate } = input;
  const schoolYear = await db
    .selectFrom('schoolYear')
    .innerJoin('class', 'class.schoolYearId', 'schoolYear.id')
    .selectAll('schoolYear')
    .where('class.id', '=', classId)
    .executeTakeFirstOrThrow();
  await assertStartDateAllowed(context, input, schoolYear);

  const enrollments = await db
    .selectFrom('enrollment')
    .selectAll()
    .where('studentId', '=', studentId)
    .where(isRowValidSince('enrollment', addDays(startDate, -1)))
    .orderBy('validFrom')
    .execute();
  const continued = enrollments.find(
    (row) => row.classId === classId && row.validFrom <= startDate,
  );
  const replaced = enrollments.filter(
    (row) => row !== continued && row.validFrom <= schoolYear.endDate,
  );
  const following = enrollments.find((row) => row.validFrom > schoolYear.endDate);
  const otherClassGroups = await db
    .selectFrom('studentGroup')
    .select('id')
    .where('schoolYearId', '=', schoolYear.id)
    .where('classId', '<>', classId)
    .execute();

  await endRowsBefore(db, 'enrollment', startDate, [
    isAnyOf(
      'id',
      replaced.map(({ id }) => id),
    ),
  ]);
  await endRowsBefore(db, 'groupMember', startDate, [
    isAnyOf('studentId', [studentId]),
    isAnyOf(
      'groupId',
      otherClassGroups.map(({ id }) => id),
    ),
  ]);

  const plannedEndDate = following ? schoolYear.endDate : (enrollments.at(-1)?.validTo ?? null);
  if (continued) {
    // Staying in the class cancels a planned departure, except the one that a rollover records.
    await extendEnrollment(
      db,
      continued,
      plannedEndDate === schoolYear.endDate ? plannedEndDate : null,
    );
  } else {
    const validTo = plannedEndDate !== null && plannedEndDate >= startDate ? plannedEndDate : null;
    await db
      .insertInto('enrollment')
      .values({ schoolId: actor.schoolId, studentId, classId, validFrom: startDate, validTo })
      .execute();
  }
}

export const enrollStudentHandler = defineHandler(enrollStudent, async (input, context) => {
  await lockEnrollments(context.db);
  await lockUser(context.db, input.userId, ['student']);
  await saveEnrollment(context, input);
  await publishRefetchHint(context, enrollStudent.topics, {
    familiesOf: [input.userId],
    roles: STAFF_ROLES,
  });
  return {};
});

export const endEnrollmentHandler = defineHandler(
  endEnrollment,
  async ({ userId, lastDate }, context) => {
    await lockEnrollments(context.db);
    await lockUser(context.db, userId, ['student']);
    const earliestDate = await findLastRecordedDate(context, userId);
    if (earliestDate && lastDate < earliestDate) {
      throw createPeopleError('date_before_student_records', {
        field: 'lastDate',
        params: { earliestDate },
      });
    }
    const isOfStudent = isAnyOf('studentId', [userId]);
    await endRowsBefore(context.db, 'enrollment', addDays(lastDate, 1), [isOfStudent]);
    await endRowsBefore(context.db, 'groupMember', addDays(lastDate, 1), [isOfStudent]);
    await publishRefetchHint(context, endEnrollment.topics, {
      familiesOf: [userId],
      roles: STAFF_ROLES,
    });
    return {};
  },
);
