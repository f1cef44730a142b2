import { type Directory, getDirectory, listClassStudents } from '@sis/contract/directory';
import { STAFF_ROLES } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { sortByName, sortByText } from '@sis/rules/names';
import { isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';

function listCourses(
  db: Database,
  schoolYearId: string,
  today: IsoDate,
): Promise<Directory['courses']> {
  return db
    .selectFrom('courseLabel as course')
    .select(['id', 'subjectId', 'subjectName', 'audienceName'])
    .select((eb) => [
      selectArray(
        eb
          .selectFrom('courseAudience')
          .select('classId')
          .distinct()
          .whereRef('courseId', '=', 'course.id'),
      ).as('classIds'),
      selectArray(
        eb
          .selectFrom('courseTeacher')
          .select('teacherId')
          .whereRef('courseId', '=', 'course.id')
          .where((teacher) => teacher('validTo', 'is', null).or('validTo', '>=', today)),
      ).as('teacherIds'),
    ])
    .where('schoolYearId', '=', schoolYearId)
    .execute();
}

const getDirectoryHandler = defineHandler(getDirectory, async ({ schoolYearId }, { db, actor }) => {
  const [classes, courses, periods, teachers, rooms] = await Promise.all([
    db.selectFrom('class').selectAll().where('schoolYearId', '=', schoolYearId).execute(),
    listCourses(db, schoolYearId, actor.today),
    db
      .selectFrom('period')
      .selectAll()
      .where('schoolYearId', '=', schoolYearId)
      .orderBy('number')
      .execute(),
    db
      .selectFrom('userDirectory')
      .selectAll()
      .where('role', 'in', STAFF_ROLES)
      .where('status', '<>', 'removed')
      .execute(),
    db.selectFrom('room').selectAll().where('isArchived', '=', false).execute(),
  ]);
  return {
    classes: sortByText(classes, ({ name }) => name, actor.country),
    courses: sortByText(
      courses,
      (course) => `${course.audienceName} ${course.subjectName}`,
      actor.country,
    ),
    periods,
    teachers: sortByName(teachers, actor.country),
    rooms: sortByText(rooms, ({ name }) => name, actor.country),
  };
});

const listClassStudentsHandler = defineHandler(
  listClassStudents,
  async ({ classId, date }, { db, actor }) => {
    const students = await db
      .selectFrom('enrollment')
      .innerJoin('userDirectory as student', 'student.id', 'enrollment.studentId')
      .select(['student.id', 'student.givenName', 'student.familyName'])
      .where('enrollment.classId', '=', classId)
      .where(isRowValidOn('enrollment', date))
      .execute();
    return { students: sortByName(students, actor.country) };
  },
);

export const directoryFeature: Feature = {
  handlers: [getDirectoryHandler, listClassStudentsHandler],
};
