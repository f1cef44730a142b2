import { createError } from '@sis/contract/errors';
import { createSetupError } from '@sis/contract/school-setup';
import { createCourses, deleteCourse, endCourse, updateCourse } from '@sis/contract/school-courses';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { endPermanentEntry } from '../timetable/permanent-changes.ts';
import {
  assertAudiencesAvailable,
  type Course,
  insertAudiences,
  replaceAudiences,
} from './course-audiences.ts';
import { insertTeachers, listRemainingEntries, replaceTeachers } from './course-teachers.ts';
import { assertWithinYear, getSchoolYear } from './school-years.ts';
import { defineSetupHandler } from './setup-handler.ts';

/** Tests that the row `course` has a recorded lesson, an assessment, an assignment or a final grade. */
export function hasCourseRecords(): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'course'>();
  const tables = ['lesson', 'assessment', 'assignment', 'finalGrade'] as const;
  return eb.or(
    tables.map((table) =>
      eb.exists(eb.selectFrom(table).select('courseId').whereRef('courseId', '=', 'course.id')),
    ),
  );
}

/** Locks the course's entries first, in the order of a class book save: entry, then semester. */
async function lockCourse(db: Database, id: string): Promise<Course> {
  await db
    .selectFrom('timetableEntry')
    .select('id')
    .where('courseId', '=', id)
    .orderBy('id')
    .forUpdate()
    .execute();
  return db.selectFrom('course').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

const createCoursesHandler = defineSetupHandler(
  createCourses,
  async ({ schoolYearId, subjectIds, audiences, teacherIds }, { db }) => {
    const { schoolId, startDate } = await getSchoolYear(db, schoolYearId);
    const subjects = await db
      .selectFrom('subject')
      .select('id')
      .where(isAnyOf('id', subjectIds))
      .where('isArchived', '=', false)
      .execute();
    if (subjects.length !== new Set(subjectIds).size) {
      throw createError('invalid_input', { field: 'subjectIds' });
    }
    await assertAudiencesAvailable(db, schoolYearId, subjectIds, audiences);

    const rows = subjects.map(({ id }) => ({ schoolId, schoolYearId, subjectId: id }));
    const courses = await insertRows(db, 'course', rows).returningAll().execute();
    await insertAudiences(db, courses, audiences);
    await insertTeachers(db, courses, teacherIds, startDate);
    return { ids: courses.map(({ id }) => id) };
  },
);

const updateCourseHandler = defineSetupHandler(updateCourse, async (input, context) => {
  const { id, date, audiences } = input;
  const course = await lockCourse(context.db, id);
  assertWithinYear(await getSchoolYear(context.db, course.schoolYearId), { date });
  await replaceAudiences(context.db, course, audiences);
  await replaceTeachers(context, course, input);
  return {};
});

const endCourseHandler = defineSetupHandler(endCourse, async ({ id, date }, context) => {
  const course = await lockCourse(context.db, id);
  assertWithinYear(await getSchoolYear(context.db, course.schoolYearId), { date });
  for (const entry of await listRemainingEntries(context.db, id, date)) {
    await endPermanentEntry(context, { entryId: entry.id, date });
  }
  return {};
});

const deleteCourseHandler = defineSetupHandler(deleteCourse, async ({ id }, { db }) => {
  await lockCourse(db, id);
  const recordedCourse = await db
    .selectFrom('course')
    .select('id')
    .where('id', '=', id)
    .where(hasCourseRecords())
    .executeTakeFirst();
  if (recordedCourse) {
    throw createSetupError('course_has_records');
  }
  await db.deleteFrom('timetableEntry').where('courseId', '=', id).execute();
  await db.deleteFrom('course').where('id', '=', id).execute();
  return {};
});

export const courseHandlers = [
  createCoursesHandler,
  updateCourseHandler,
  endCourseHandler,
  deleteCourseHandler,
];
