import { ROLES, type Topic } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import type { Actor } from '../access/actor.ts';
import type { Database } from '../db/tables.ts';
import { type Audience, countTargets, resolveAudience } from '../system/live/audience.ts';
import { type EventSource, publishEvent } from './event-source.ts';

/** More ids than this do not fit in one notification. */
const MAX_AUDIENCE_ID_COUNT = 180;

interface RefetchHint {
  topics: readonly Topic[];
  audience: Audience;
  date: IsoDate;
}

export const refetchHintSource: EventSource<RefetchHint> = {
  name: 'refetch',
  listTopics: ({ topics }) => topics,
  async resolveDelivery({ topics, audience, date }, { db, schoolId }) {
    // Users who are named need no query: one who has lost access has no socket.
    const { userIds = [], ...relatedAudience } = audience;
    const relatedIds = await resolveAudience(db, schoolId, date, relatedAudience);
    return { userIds: [...userIds, ...relatedIds], event: { type: 'refetch', topics } };
  },
};

/**
 * Makes the open screens of `audience` read `topics` again after the commit. A hint has no
 * content, so a very large audience is widened to the whole school.
 */
export function publishRefetchHint(
  { db, actor }: { db: Database; actor: Pick<Actor, 'schoolId' | 'today'> },
  topics: readonly Topic[],
  audience: Audience,
): Promise<void> {
  const isTooLarge = countTargets(audience) > MAX_AUDIENCE_ID_COUNT;
  return publishEvent(db, refetchHintSource, actor.schoolId, {
    topics,
    audience: isTooLarge ? { roles: ROLES } : audience,
    date: actor.today,
  });
}
