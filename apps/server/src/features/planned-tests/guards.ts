import { createError } from '@sis/contract/errors';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { PlannedTest } from '@sis/contract/planned-tests';
import { getCountryRules } from '@sis/rules/country-rules';
import { getLocalTime } from '@sis/rules/local-time';
import type { Database } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { canManageCourse } from '../assignments/assignments.ts';
import { listPlannedTests } from './list-planned-tests.ts';

export async function getTest(db: Database, testId: string): Promise<PlannedTest> {
  const [test] = await listPlannedTests(db, { testIds: [testId] });
  if (!test) {
    throw createError('not_found');
  }
  return test;
}

/** Loads a test for a write. The row lock serializes its edits and the creation of its column. */
export async function lockTest({ db, actor }: ActorContext, testId: string): Promise<PlannedTest> {
  await db.selectFrom('plannedTest').select('id').where('id', '=', testId).forUpdate().execute();
  const test = await getTest(db, testId);
  if (!canManageCourse(actor, test.courseId)) {
    throw createError('forbidden');
  }
  return test;
}

/** Tells whether the lesson takes place and has not started. */
export function isUpcomingLesson({ actor, now }: ActorContext, lesson: ResolvedLesson): boolean {
  if (lesson.isCancelled || lesson.date < actor.today) {
    return false;
  }
  const { timeZone } = getCountryRules(actor.country);
  return lesson.date > actor.today || lesson.period.startTime > getLocalTime(now, timeZone).time;
}
