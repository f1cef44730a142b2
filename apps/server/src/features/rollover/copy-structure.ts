import { randomUUID } from 'node:crypto';
import type { CourseAudience } from '@sis/contract/school-structure';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { insertRows, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { RolloverPlan } from './plan-rollover.ts';
import type { RolloverState } from './rollover-state.ts';

/** Copies each group that has a promoted member. Returns the ids of the copies by the old ids. */
export async function copyGroups(
  db: Database,
  { year, rolloverDate }: RolloverState,
  plan: RolloverPlan,
): Promise<Map<string, string>> {
  const { schoolId } = year;
  const groups = await db
    .selectFrom('studentGroup')
    .select(['id', 'name', 'classId'])
    .select((eb) =>
      selectArray(
        eb
          .selectFrom('groupMember')
          .select('studentId')
          .whereRef('groupId', '=', 'studentGroup.id')
          .where(isRowValidOn('groupMember', year.endDate)),
      ).as('studentIds'),
    )
    .where('schoolYearId', '=', year.id)
    .execute();
  const copies = groups
    .map((source) => {
      const classId = source.classId === null ? null : plan.successorIds.get(source.classId);
      const studentIds = source.studentIds
        .filter((id) => plan.promotedClassIds.has(id))
        .filter((id) => classId === null || plan.promotedClassIds.get(id) === classId);
      return { source, id: randomUUID(), classId, studentIds };
    })
    .filter(({ studentIds }) => studentIds.length > 0);

  const groupRows = copies.map(({ id, classId, source }) => ({
    schoolId,
    id,
    schoolYearId: plan.nextYearId,
    classId,
    name: source.name,
  }));
  const memberRows = copies.flatMap(({ id, studentIds }) =>
    studentIds.map((studentId) => ({ schoolId, groupId: id, studentId, validFrom: rolloverDate })),
  );
  await insertRows(db, 'studentGroup', groupRows).execute();
  await insertRows(db, 'groupMember', memberRows).execute();
  return new Map(copies.map(({ source, id }) => [source.id, id]));
}

/** Copies each course whose class or group continues, with the teachers that it ends the year with. */
export async function copyCourses(
  db: Database,
  { year, rolloverDate, staffIds }: RolloverState,
  plan: RolloverPlan,
  nextGroupIds: Map<string, string>,
): Promise<void> {
  const { schoolId } = year;
  const courses = await db
    .selectFrom('course')
    .innerJoin('subject', 'subject.id', 'course.subjectId')
    .select((eb) => [
      'course.subjectId',
      jsonArrayFrom(
        eb
          .selectFrom('courseAudience')
          .select(['classId', 'groupId'])
          .whereRef('courseId', '=', 'course.id'),
      ).as('audiences'),
      selectArray(
        eb
          .selectFrom('courseTeacher')
          .select('teacherId')
          .whereRef('courseId', '=', 'course.id')
          .where(isRowValidOn('courseTeacher', year.endDate)),
      ).as('teacherIds'),
    ])
    .where('course.schoolYearId', '=', year.id)
    .where('subject.isArchived', '=', false)
    .execute();

  function mapAudience(audience: CourseAudience): CourseAudience[] {
    const classId = plan.successorIds.get(audience.classId);
    const groupId = audience.groupId === null ? null : nextGroupIds.get(audience.groupId);
    return classId === undefined || groupId === undefined ? [] : [{ classId, groupId }];
  }

  const copies = courses
    .map(({ subjectId, audiences, teacherIds }) => ({
      id: randomUUID(),
      subjectId,
      audiences: audiences.flatMap(mapAudience),
      teacherIds: teacherIds.filter((id) => staffIds.has(id)),
    }))
    .filter(({ audiences }) => audiences.length > 0);

  const courseRows = copies.map(({ id, subjectId }) => ({
    schoolId,
    id,
    schoolYearId: plan.nextYearId,
    subjectId,
  }));
  const audienceRows = copies.flatMap(({ id, audiences }) =>
    audiences.map((audience) => ({ ...audience, schoolId, courseId: id })),
  );
  const teacherRows = copies.flatMap(({ id, teacherIds }) =>
    teacherIds.map((teacherId) => ({ schoolId, courseId: id, teacherId, validFrom: rolloverDate })),
  );
  await insertRows(db, 'course', courseRows).execute();
  await insertRows(db, 'courseAudience', audienceRows).execute();
  await insertRows(db, 'courseTeacher', teacherRows).execute();
}
