import { createError } from '@sis/contract/errors';
import {
  createPlannedTestError,
  getPlannedTest,
  getTestColumn,
  isTestOfLesson,
  listLessonTests,
  listTestLessons,
  listWeekTests,
} from '@sis/contract/planned-tests';
import { isStaffRole } from '@sis/contract/route';
import { addDays, getWeekStart } from '@sis/rules/dates';
import { defineHandler } from '../../http/handler.ts';
import { canManageCourse } from '../assignments/assignments.ts';
import { getAssessmentKeys, getAssessmentPlacement } from '../grades/assessments.ts';
import { resolveLesson, resolveLessons } from '../timetable/resolve-lessons.ts';
import { getTest, isUpcomingLesson } from './guards.ts';
import { listPlannedTests } from './list-planned-tests.ts';

const DAYS_IN_YEAR = 365;

const listWeekTestsHandler = defineHandler(
  listWeekTests,
  async ({ week, view, id }, { db, actor }) => {
    if (!isStaffRole(actor.role) && !(view === 'student' && actor.studentIds.includes(id))) {
      throw createError('not_found');
    }
    const fromDate = getWeekStart(week);
    const range = { fromDate, toDate: addDays(fromDate, 4) };
    if (view === 'student') {
      return { tests: await listPlannedTests(db, { ...range, studentId: id }) };
    }

    const lessons = await resolveLessons(db, { ...range, [`${view}Id`]: id });
    const courseIds = lessons.map(({ courseId }) => courseId);
    const tests = await listPlannedTests(db, { ...range, courseIds });
    return {
      tests: tests.filter(
        (test) => !test.lesson || lessons.some((lesson) => isTestOfLesson(test, lesson)),
      ),
    };
  },
);

const listLessonTestsHandler = defineHandler(listLessonTests, async (key, context) => {
  const { db, actor } = context;
  const lesson = await resolveLesson(db, key);
  const { courseId, date } = lesson;
  const tests = await listPlannedTests(db, { fromDate: date, toDate: date, courseIds: [courseId] });
  return {
    tests: tests.filter((test) => !test.lesson || isTestOfLesson(test, lesson)),
    canAnnounce:
      canManageCourse(actor, courseId) &&
      isUpcomingLesson(context, lesson) &&
      !tests.some((test) => isTestOfLesson(test, lesson)),
  };
});

const getPlannedTestHandler = defineHandler(getPlannedTest, async ({ testId }, { db, actor }) => {
  const test = await getTest(db, testId);
  return { ...test, canManage: canManageCourse(actor, test.courseId) };
});

const getTestColumnHandler = defineHandler(getTestColumn, async ({ testId }, { db, actor }) => {
  const { courseId, date, assessmentId } = await db
    .selectFrom('resolvedPlannedTest')
    .select(['courseId', 'date', 'assessmentId'])
    .where('id', '=', testId)
    .executeTakeFirstOrThrow();
  if (!canManageCourse(actor, courseId)) {
    throw createError('forbidden');
  }
  if (assessmentId !== null) {
    return getAssessmentPlacement(db, assessmentId);
  }
  if (date > actor.today) {
    throw createPlannedTestError('test_in_future');
  }
  const { semesterId } = await getAssessmentKeys(db, courseId, date);
  // The trigger `link_planned_test_column` links an assessment that is created with this id.
  return { assessmentId: testId, date, semesterId };
});

const listTestLessonsHandler = defineHandler(listTestLessons, async ({ courseId }, context) => {
  const { db, actor } = context;
  const [course, lessons] = await Promise.all([
    db
      .selectFrom('courseLabel')
      .select(['subjectName', 'audienceName'])
      .where('id', '=', courseId)
      .executeTakeFirstOrThrow(),
    resolveLessons(db, {
      courseId,
      fromDate: actor.today,
      toDate: addDays(actor.today, DAYS_IN_YEAR),
    }),
  ]);
  return {
    ...course,
    lessons: lessons
      .filter((lesson) => isUpcomingLesson(context, lesson))
      .map(({ entryId, date, period }) => ({ entryId, date, periodLabel: period.label })),
  };
});

export const readHandlers = [
  listWeekTestsHandler,
  listLessonTestsHandler,
  getPlannedTestHandler,
  getTestColumnHandler,
  listTestLessonsHandler,
];
