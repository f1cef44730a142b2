import { createError } from '@sis/contract/errors';
import {
  countPendingExcuses,
  getExcuse,
  listExcusePeriods,
  listExcuseQueue,
  listStudentExcuses,
} from '@sis/contract/excuses';
import { sql } from 'kysely';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { defineHandler } from '../../http/handler.ts';
import { addAffectedLessons } from './affected-lessons.ts';
import { isPending } from './expressions.ts';
import { loadExcuses, selectExcuses } from './select-excuses.ts';

const EXCUSES_PER_PAGE = 20;

export const getExcuseHandler = defineHandler(getExcuse, async ({ excuseId }, context) => {
  const excuses = await loadExcuses(selectExcuses(context).where('excuse.id', '=', excuseId));
  const [excuse] = await addAffectedLessons(context, excuses);
  if (!excuse) {
    throw createError('not_found');
  }
  return excuse;
});

export const listStudentExcusesHandler = defineHandler(
  listStudentExcuses,
  async ({ studentId, semesterId }, context) => {
    if (!canSeeWholeRecord(context.actor, studentId)) {
      throw createError('not_found');
    }
    const belongsToSemester = sql<boolean>`
    excuse.to_date >= semester.start_date
    and least(excuse.from_date, excuse.submitted_at::date) <= semester.end_date`;
    const query = selectExcuses(context)
      .where('excuse.studentId', '=', studentId)
      .where((eb) =>
        eb.exists(
          eb
            .selectFrom('semester')
            .select('semester.id')
            .where('semester.id', '=', semesterId)
            .where(belongsToSemester),
        ),
      )
      .orderBy('excuse.fromDate', 'desc')
      .orderBy('excuse.submittedAt', 'desc');
    return { excuses: await loadExcuses(query) };
  },
);

export const listExcuseQueueHandler = defineHandler(listExcuseQueue, async (input, context) => {
  const isPendingView = input.view === 'pending';
  let query = isPendingView
    ? selectExcuses(context).where(isPending).orderBy('excuse.submittedAt')
    : selectExcuses(context)
        .where('excuse.decidedAt', 'is not', null)
        .orderBy('excuse.decidedAt', 'desc');
  if (input.classId) {
    query = query.where('currentClass.id', '=', input.classId);
  }
  const { excuseCount } = await query
    .clearOrderBy()
    .select(sql<number>`count(*)`.as('excuseCount'))
    .executeTakeFirstOrThrow();
  const pageCount = Math.max(1, Math.ceil(excuseCount / EXCUSES_PER_PAGE));
  const pageIndex = Math.min(input.pageIndex, pageCount - 1);
  const excuses = await loadExcuses(
    query
      .orderBy('excuse.id')
      .limit(EXCUSES_PER_PAGE)
      .offset(pageIndex * EXCUSES_PER_PAGE),
  );
  return {
    pageIndex,
    pageCount,
    excuses: isPendingView
      ? await addAffectedLessons(context, excuses)
      : excuses.map((excuse) => ({ ...excuse, lessons: [] })),
  };
});

export const countPendingExcusesHandler = defineHandler(countPendingExcuses, (_input, context) =>
  selectExcuses(context)
    .leftJoin('userDirectory as colleague', (join) =>
      join
        .onRef('colleague.id', '=', 'currentClass.classTeacherId')
        .on('colleague.id', '<>', context.actor.userId)
        .on('colleague.status', '<>', 'removed'),
    )
    .select([
      sql<number>`count(*)`.as('pendingCount'),
      sql<number>`count(*) filter (where colleague.id is null)`.as('assignedCount'),
    ])
    .where(isPending)
    .executeTakeFirstOrThrow(),
);

export const listExcusePeriodsHandler = defineHandler(
  listExcusePeriods,
  async ({ schoolYearId }, { db }) => ({
    periods: await db
      .selectFrom('period')
      .selectAll()
      .where('schoolYearId', '=', schoolYearId)
      .orderBy('number')
      .execute(),
  }),
);
