import { createError } from '@sis/contract/errors';
import type { LessonKey, ResolvedLesson } from '@sis/contract/lessons';
import type { PlannedTestChange } from '@sis/contract/notifications';
import {
  announceTest,
  createPlannedTestError,
  editPlannedTest,
  isTestOfLesson,
  type PlannedTest,
  withdrawPlannedTest,
} from '@sis/contract/planned-tests';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { canManageCourse } from '../assignments/assignments.ts';
import {
  createNotifications,
  withdrawNotifications,
} from '../notifications/create-notifications.ts';
import { refreshTimetables } from '../timetable/announce-changes.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import { isUpcomingLesson, lockTest } from './guards.ts';
import { listPlannedTests } from './list-planned-tests.ts';

type TestSummary = Pick<PlannedTest, 'id' | 'courseId' | 'date' | 'subjectName' | 'title'>;

/** Replaces the test's earlier notification, which names a date that no longer applies. */
async function notifyFamilies(
  context: ActorContext,
  change: PlannedTestChange,
  { id, courseId, date, subjectName, title }: TestSummary,
): Promise<void> {
  const dedupeKey = `planned-test:${id}`;
  const familiesOf = await refreshTimetables(context, courseId, date);
  await withdrawNotifications(context, [dedupeKey]);
  if (date >= context.actor.today) {
    const content = { kind: 'plannedTest', change, date, subjectName, title } as const;
    await createNotifications(context, { familiesOf }, content, { dedupeKey });
  }
}

/** Returns the lesson if the actor can announce a test on it, and throws the reason otherwise. */
async function getAvailableLesson(
  context: ActorContext,
  { entryId, date }: LessonKey,
): Promise<ResolvedLesson> {
  const { db, actor } = context;
  const range = { fromDate: date, toDate: date };
  const [lesson] = await resolveLessons(db, { ...range, entryId });
  if (!lesson || !isUpcomingLesson(context, lesson)) {
    throw createPlannedTestError('test_lesson_unavailable', { field: 'date' });
  }
  if (!canManageCourse(actor, lesson.courseId)) {
    throw createError('forbidden');
  }
  const tests = await listPlannedTests(db, { ...range, courseIds: [lesson.courseId] });
  if (tests.some((test) => isTestOfLesson(test, lesson))) {
    throw createPlannedTestError('test_lesson_taken', { field: 'date' });
  }
  return lesson;
}

const announceTestHandler = defineHandler(
  announceTest,
  async ({ entryId, date, ...details }, context) => {
    const lesson = await getAvailableLesson(context, { entryId, date });
    const { id } = await context.db
      .insertInto('plannedTest')
      .values({
        ...details,
        schoolId: context.actor.schoolId,
        courseId: lesson.courseId,
        plannedDate: date,
        plannedPeriodId: lesson.period.id,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notifyFamilies(context, 'testAnnounced', { ...lesson, id, title: details.title });
    return { testId: id };
  },
);

const editPlannedTestHandler = defineHandler(
  editPlannedTest,
  async ({ testId, entryId, date, ...details }, context) => {
    const test = await lockTest(context, testId);
    if (test.hasGradeColumn) {
      throw createPlannedTestError('test_already_graded');
    }
    const update = context.db.updateTable('plannedTest').set(details).where('id', '=', testId);
    if (isTestOfLesson(test, { entryId, date })) {
      await update.execute();
      await refreshTimetables(context, test.courseId, date);
      return {};
    }

    const lesson = await getAvailableLesson(context, { entryId, date });
    if (lesson.courseId !== test.courseId) {
      throw createPlannedTestError('test_lesson_unavailable', { field: 'date' });
    }
    await update.set({ plannedDate: date, plannedPeriodId: lesson.period.id }).execute();
    await notifyFamilies(context, 'testRescheduled', { ...test, ...details, date });
    return {};
  },
);

const withdrawPlannedTestHandler = defineHandler(
  withdrawPlannedTest,
  async ({ testId }, context) => {
    const test = await lockTest(context, testId);
    await context.db.deleteFrom('plannedTest').where('id', '=', testId).execute();
    await notifyFamilies(context, 'testWithdrawn', test);
    return {};
  },
);

export const writeHandlers = [
  announceTestHandler,
  editPlannedTestHandler,
  withdrawPlannedTestHandler,
];
