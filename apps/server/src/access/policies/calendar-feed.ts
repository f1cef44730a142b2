import type { Policies } from '../policy.ts';
import { allOf, grantToEveryRole, isActor, isOwnStudent } from '../predicates.ts';

const isOwnTimetable = allOf<'userId' | 'personId'>(isActor('userId'), isActor('personId'));

export const calendarFeedPolicies = {
  calendarFeed: {
    select: grantToEveryRole(isActor('userId')),
    insert: {
      ...grantToEveryRole(isOwnTimetable),
      parent: allOf<'userId' | 'personId'>(isActor('userId'), isOwnStudent('personId')),
    },
    update: {},
    delete: grantToEveryRole(isActor('userId')),
  },
} satisfies Partial<Policies>;
