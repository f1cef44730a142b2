import { endParentLink, linkParent } from '@sis/contract/people';
import type { Input } from '@sis/contract/route';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { lockUser, type PeopleContext } from './guards.ts';

type ParentLinkKey = Input<typeof linkParent>;

function publishLinkChange(
  context: PeopleContext,
  { parentId, studentId }: ParentLinkKey,
): Promise<void> {
  return publishRefetchHint(context, ['people'], {
    userIds: [parentId, studentId],
    roles: ['admin'],
  });
}

/** Links a parent to a student from today, unless they are linked already. */
export async function saveParentLink(context: PeopleContext, key: ParentLinkKey): Promise<void> {
  const { db, actor } = context;
  await lockUser(db, key.parentId, ['parent']);
  await lockUser(db, key.studentId, ['student']);
  const openLink = await db
    .selectFrom('parentLink')
    .select('id')
    .where((eb) => eb.and(key))
    .where(isRowValidSince('parentLink', actor.today))
    .executeTakeFirst();
  if (!openLink) {
    await db
      .insertInto('parentLink')
      .values({ schoolId: actor.schoolId, ...key, validFrom: actor.today })
      .execute();
    await publishLinkChange(context, key);
  }
}

export const linkParentHandler = defineHandler(linkParent, async (key, context) => {
  await saveParentLink(context, key);
  return {};
});

export const endParentLinkHandler = defineHandler(endParentLink, async (key, context) => {
  await lockUser(context.db, key.parentId, ['parent']);
  await endRowsBefore(context.db, 'parentLink', context.actor.today, [
    isAnyOf('parentId', [key.parentId]),
    isAnyOf('studentId', [key.studentId]),
  ]);
  await publishLinkChange(context, key);
  return {};
});
