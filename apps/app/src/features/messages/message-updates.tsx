import { countUnreadMessages } from '@sis/contract/messages';
import type { ReactNode } from 'react';
import { useQuery, useRefetchTopics } from '../../sync/use-query.ts';
import { CountBadge } from '../../ui/badge.tsx';
import { useLiveEvents } from '../live/live-events.ts';

export function UnreadBadge(): ReactNode {
  return <CountBadge count={useQuery(countUnreadMessages, {}).data?.unreadCount ?? 0} />;
}

/** Keeps the list and the badge current. A burst of messages causes one refetch at a time. */
export function MessageUpdates(): null {
  const refetchTopics = useRefetchTopics();
  useLiveEvents((event) => {
    if (event.type === 'message.new') {
      void refetchTopics(['messages']);
    }
  });
  return null;
}
