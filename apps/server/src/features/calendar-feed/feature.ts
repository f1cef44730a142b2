import { randomBytes } from 'node:crypto';
import {
  createCalendarFeed,
  downloadCalendar,
  listCalendarFeeds,
  revokeCalendarFeed,
} from '@sis/contract/calendar-feed';
import { createError } from '@sis/contract/errors';
import { buildRequest } from '@sis/contract/request';
import { getCountryRules } from '@sis/rules/country-rules';
import type { Actor } from '../../access/actor.ts';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';
import { findFeedByTokenHash } from '../../system/calendar-feed/find-feed.ts';
import { findReaderContext } from '../../system/notifications/reader-context.ts';
import { hashCode } from '../accounts/one-time-code.ts';
import { loadFeedContent } from './load-feed-content.ts';
import { renderCalendar } from './render-calendar.ts';

const TOKEN_BYTE_COUNT = 32;

function canSubscribeTo(actor: Actor, personId: string): boolean {
  return actor.role === 'parent' ? actor.studentIds.includes(personId) : personId === actor.userId;
}

const listFeedsHandler = defineHandler(listCalendarFeeds, async (_input, { db }) => {
  const feeds = await db.selectFrom('calendarFeed').select(['personId', 'createdAt']).execute();
  return { feeds: feeds.map((feed) => ({ ...feed, createdAt: feed.createdAt.toISOString() })) };
});

const createFeedHandler = defineHandler(
  createCalendarFeed,
  async ({ personId }, { db, actor, config, now }) => {
    if (!canSubscribeTo(actor, personId)) {
      throw createError('not_found');
    }
    const { schoolId, userId } = actor;
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await db.deleteFrom('calendarFeed').where('personId', '=', personId).execute();
    await db
      .insertInto('calendarFeed')
      .values({ schoolId, userId, personId, tokenHash: hashCode(token), createdAt: now })
      .execute();
    return { url: config.publicUrl + buildRequest(downloadCalendar, { token }).url };
  },
);

const revokeFeedHandler = defineHandler(revokeCalendarFeed, async ({ personId }, { db }) => {
  await db.deleteFrom('calendarFeed').where('personId', '=', personId).execute();
  return {};
});

const downloadCalendarHandler = defineHandler(downloadCalendar, async ({ token }, services) => {
  const feed = await findFeedByTokenHash(services.db, hashCode(token));
  const context = feed && (await findReaderContext(services, feed.userId));
  if (!feed || !context || !canSubscribeTo(context.actor, feed.personId)) {
    throw createError('not_found');
  }
  const content = await loadFeedContent(context, feed.personId);
  const { timeZone } = getCountryRules(context.actor.country);
  return {
    fileName: 'calendar.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: Buffer.from(renderCalendar(content, timeZone, context.now)),
  };
});

export const calendarFeedFeature: Feature = {
  handlers: [listFeedsHandler, createFeedHandler, revokeFeedHandler, downloadCalendarHandler],
};
