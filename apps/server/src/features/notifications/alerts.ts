import type { Language } from '@sis/contract/fields';
import type { NotificationContent, NotificationPreferences } from '@sis/contract/notifications';
import { type Expression, sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { ReaderContext } from '../../system/notifications/reader-context.ts';
import { KINDS } from './kinds.ts';
import type { PushData } from './push-sender.ts';

const MAX_ALERT_COUNT = 20;

interface Recipient {
  language: Language;
  schoolName: string;
}

export function loadRecipient({ db, actor }: ReaderContext): Promise<Recipient> {
  return db
    .selectFrom('user')
    .innerJoin('school', 'school.id', 'user.schoolId')
    .select((eb) => [
      eb.fn.coalesce('language', 'defaultLanguage').as('language'),
      'school.name as schoolName',
    ])
    .where('user.id', '=', actor.userId)
    .executeTakeFirstOrThrow();
}

export function isCreatedBetween(after: Date, until: Date): Expression<boolean> {
  return sql`created_at > ${after} and created_at <= ${until}`;
}

function getSubjectIds(content: NotificationContent): Record<string, string> {
  return content.kind === 'message' ? { conversationId: content.conversationId } : {};
}

/** Describes, in generic words, the newest unread notifications that `preferences` allow. */
export async function findAlerts(
  context: ReaderContext,
  { isEnabled, mutedCategories }: NotificationPreferences,
  condition: Expression<boolean>,
): Promise<{ title: string; data: PushData }[]> {
  if (!isEnabled) {
    return [];
  }
  const allowedKinds = Object.entries(KINDS)
    .filter(([, { category }]) => !mutedCategories.includes(category))
    .map(([kind]) => kind);
  const notifications = await context.db
    .selectFrom('notification')
    .select(['id', 'sequenceNumber', 'content'])
    .$narrowType<{ content: NotificationContent }>()
    .where('readAt', 'is', null)
    .where(isAnyOf('kind', allowedKinds))
    .where(condition)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_ALERT_COUNT)
    .execute();
  if (notifications.length === 0) {
    return [];
  }
  const { language } = await loadRecipient(context);
  return notifications.map(({ id, sequenceNumber, content }) => ({
    title: KINDS[content.kind].title[language],
    data: {
      ...getSubjectIds(content),
      alertId: `${id}:${sequenceNumber}`,
      notificationId: id,
      profileId: context.actor.userId,
    },
  }));
}
