import { getParentView, setParentView } from '@sis/contract/excuses-absence';
import { isRowValidOn } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';

export const getParentViewHandler = defineHandler(getParentView, async (_input, { db, actor }) => {
  const withdrawal = await db
    .selectFrom('parentViewWithdrawal')
    .select('studentId')
    .where('studentId', '=', actor.userId)
    .executeTakeFirst();
  return { isAllowed: withdrawal === undefined };
});

/** The insert policy refuses a minor, and a country whose law keeps the parents' view. */
async function withdrawParentView({ db, actor, now }: ActorContext): Promise<void> {
  await db
    .insertInto('parentViewWithdrawal')
    .values({ schoolId: actor.schoolId, studentId: actor.userId, withdrawnAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const setParentViewHandler = defineHandler(setParentView, async ({ isAllowed }, context) => {
  const { db, actor } = context;
  if (isAllowed) {
    await db.deleteFrom('parentViewWithdrawal').where('studentId', '=', actor.userId).execute();
  } else {
    await withdrawParentView(context);
  }
  // The audience `parentsOf` is empty after a withdrawal, so the parents are named by id.
  const links = await db
    .selectFrom('parentLink')
    .select('parentId')
    .where('studentId', '=', actor.userId)
    .where(isRowValidOn('parentLink', actor.today))
    .execute();
  await publishRefetchHint(context, ['people', 'excuses', 'notifications'], {
    userIds: links.map(({ parentId }) => parentId),
  });
  return {};
});
