import { type CoverTeacher, getCoverDay, listUncoveredDays } from '@sis/contract/cover';
import { STAFF_ROLES } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { sortByName, sortByText } from '@sis/rules/names';
import { isRowValidOn, selectArray } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listMonthlyCovers } from './monthly-covers.ts';
import { listUncoveredLessons, loadSchedule } from './schedule.ts';

const OUTLOOK_DAY_COUNT = 14;

async function listTeachers(context: ActorContext, date: IsoDate): Promise<CoverTeacher[]> {
  const { db, actor } = context;
  const staff = await db
    .selectFrom('userDirectory as teacher')
    .select(['id', 'givenName', 'familyName', 'displayName'])
    .select((eb) =>
      selectArray(
        eb.selectFrom('class').select('class.id').whereRef('classTeacherId', '=', 'teacher.id'),
      ).as('homeroomClassIds'),
    )
    .where('role', 'in', STAFF_ROLES)
    .where('status', '<>', 'removed')
    .execute();
  const courses = await db
    .selectFrom('courseTeacher')
    .innerJoin('course', 'course.id', 'courseTeacher.courseId')
    .innerJoin('schoolYear', 'schoolYear.id', 'course.schoolYearId')
    .innerJoin('courseAudience', 'courseAudience.courseId', 'course.id')
    .select(['teacherId', 'subjectId', 'classId'])
    .where(isRowValidOn('courseTeacher', date))
    .where('schoolYear.endDate', '>=', date)
    .execute();
  const coursesByTeacherId = groupBy(courses, ({ teacherId }) => teacherId);
  const monthlyCovers = await listMonthlyCovers(context, date);

  return sortByName(staff, actor.country).map(({ id, displayName, homeroomClassIds }) => {
    const taughtCourses = coursesByTeacherId.get(id) ?? [];
    return {
      id,
      name: displayName,
      subjectIds: [...new Set(taughtCourses.map(({ subjectId }) => subjectId))],
      classIds: [...new Set([...homeroomClassIds, ...taughtCourses.map(({ classId }) => classId)])],
      coverCount: monthlyCovers.find((teacher) => teacher.id === id)?.covers.length ?? 0,
    };
  });
}

export const getCoverDayHandler = defineHandler(getCoverDay, async ({ date }, context) => {
  const [{ absences, lessons }, teachers] = await Promise.all([
    loadSchedule(context.db, { fromDate: date, toDate: date }),
    listTeachers(context, date),
  ]);
  return {
    absences: sortByText(absences, ({ name }) => name, context.actor.country),
    lessons,
    teachers,
  };
});

export const listUncoveredDaysHandler = defineHandler(
  listUncoveredDays,
  async (_input, { db, actor }) => {
    const lessons = await listUncoveredLessons(
      db,
      actor.today,
      addDays(actor.today, OUTLOOK_DAY_COUNT - 1),
    );
    const lessonsByDate = groupBy(lessons, ({ date }) => date);
    return {
      days: [...lessonsByDate].map(([date, { length }]) => ({ date, lessonCount: length })),
    };
  },
);
