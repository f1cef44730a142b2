import { createError } from '@sis/contract/errors';
import { createSetupError } from '@sis/contract/school-setup';
import type { CourseAudience } from '@sis/contract/school-structure';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { listClassNames } from './class-handlers.ts';
import { findStudentLosingRecords } from './roster-guard.ts';
import { lockSemesters } from './semesters.ts';

export type Course = Selectable<Tables['course']>;

function getAudiencesKey(audiences: CourseAudience[]): string {
  return [...new Set(audiences.map(({ classId, groupId }) => `${classId}/${groupId}`))]
    .sort()
    .join();
}

/** Refuses a class or group of another school year, and a group paired with another class. */
async function assertAudiencesExist(
  db: Database,
  schoolYearId: string,
  audiences: CourseAudience[],
): Promise<void> {
  const classes = await listClassNames(db, schoolYearId);
  const groups = await db
    .selectFrom('studentGroup')
    .select(['id', 'classId'])
    .where('schoolYearId', '=', schoolYearId)
    .execute();
  for (const { classId, groupId } of audiences) {
    const hasClass = classes.some(({ id }) => id === classId);
    const hasGroup = groups.some(
      (group) => group.id === groupId && (group.classId ?? classId) === classId,
    );
    if (!hasClass || (groupId !== null && !hasGroup)) {
      throw createError('invalid_input', { field: 'audiences' });
    }
  }
}

/** Refuses `audiences` that are invalid or already have a course in one of `subjectIds`. */
export async function assertAudiencesAvailable(
  db: Database,
  schoolYearId: string,
  subjectIds: string[],
  audiences: CourseAudience[],
): Promise<void> {
  await assertAudiencesExist(db, schoolYearId, audiences);
  const courses = await db
    .selectFrom('courseLabel as course')
    .select('subjectName')
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('courseAudience')
          .select(['classId', 'groupId'])
          .whereRef('courseId', '=', 'course.id'),
      ).as('audiences'),
    )
    .where('schoolYearId', '=', schoolYearId)
    .where(isAnyOf('subjectId', subjectIds))
    .execute();
  const duplicate = courses.find(
    (course) => getAudiencesKey(course.audiences) === getAudiencesKey(audiences),
  );
  if (duplicate) {
    throw createSetupError('course_exists', { params: { name: duplicate.subjectName } });
  }
}

export async function insertAudiences(
  db: Database,
  courses: Course[],
  audiences: CourseAudience[],
): Promise<void> {
  const rows = courses.flatMap(({ schoolId, id }) =>
    audiences.map((audience) => ({ ...audience, schoolId, courseId: id })),
  );
  await insertRows(db, 'courseAudience', rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function replaceAudiences(
  db: Database,
  course: Course,
  audiences: CourseAudience[],
): Promise<void> {
  const storedAudiences = await db
    .selectFrom('courseAudience')
    .select(['classId', 'groupId'])
    .where('courseId', '=', course.id)
    .execute();
  if (getAudiencesKey(storedAudiences) === getAudiencesKey(audiences)) {
    return;
  }
  await assertAudiencesAvailable(db, course.schoolYearId, [course.subjectId], audiences);
  await lockSemesters(db, course.schoolYearId);
  const name = await findStudentLosingRecords(db, [course.id], async () => {
    await db.deleteFrom('courseAudience').where('courseId', '=', course.id).execute();
    await insertAudiences(db, [course], audiences);
  });
  if (name !== undefined) {
    throw createSetupError('audience_has_records', { field: 'audiences', params: { name } });
  }
}
