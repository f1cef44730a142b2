import { createError } from '@sis/contract/errors';
import { getPointsScale, listGradeCorrections, setPointsScale } from '@sis/contract/grade-insights';
import { clearMinusSteps, DEFAULT_SCALE_STEPS, type ScaleStep } from '@sis/rules/points-scale';
import { canSeeWholeRecord } from '../../access/actor.ts';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';
import { readGradeCorrections } from '../../system/grade-insights/grade-corrections.ts';

const listCorrectionsHandler = defineHandler(listGradeCorrections, async (input, { db, actor }) => {
  if (!canSeeWholeRecord(actor, input.studentId)) {
    throw createError('not_found');
  }
  return { corrections: await readGradeCorrections(db, { ...input, schoolId: actor.schoolId }) };
});

const getScaleHandler = defineHandler(getPointsScale, async (_input, { db, actor }) => {
  const row = await db
    .selectFrom('school')
    .leftJoin('pointsScale', (join) => join.on('pointsScale.userId', '=', actor.userId))
    .select(['allowsMinusMarks', 'steps'])
    .$castTo<{ allowsMinusMarks: boolean; steps: ScaleStep[] | null }>()
    .executeTakeFirstOrThrow();
  const steps = row.steps ?? DEFAULT_SCALE_STEPS;
  return { steps: row.allowsMinusMarks ? steps : clearMinusSteps(steps) };
});

const setScaleHandler = defineHandler(setPointsScale, async (input, { db, actor }) => {
  const steps = JSON.stringify(input.steps);
  await db
    .insertInto('pointsScale')
    .values({ schoolId: actor.schoolId, userId: actor.userId, steps })
    .onConflict((conflict) => conflict.columns(['schoolId', 'userId']).doUpdateSet({ steps }))
    .execute();
  return {};
});

export const gradeInsightsFeature: Feature = {
  handlers: [listCorrectionsHandler, getScaleHandler, setScaleHandler],
};
