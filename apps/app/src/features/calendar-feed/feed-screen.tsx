import { listCalendarFeeds } from '@sis/contract/calendar-feed';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Text } from '../../ui/text.tsx';
import { FeedCard } from './feed-card.tsx';
import { useFeedTexts } from './texts.ts';

export function FeedScreen(): ReactNode {
  const t = useFeedTexts();
  const { user, students } = useProfile();
  const query = useQuery(listCalendarFeeds, {});
  const people = user.role === 'parent' ? students : [user];
  return (
    <Screen title={t('title')}>
      <Banner icon={CalendarSync} message={t('introduction')} />
      <QueryView query={query}>
        {({ feeds }) =>
          people.map(({ id, givenName, familyName }) => (
            <FeedCard
              key={id}
              personId={id}
              name={`${givenName} ${familyName}`}
              createdAt={feeds.find(({ personId }) => personId === id)?.createdAt}
            />
          ))
        }
      </QueryView>
      <Text variant="caption" color="muted" align="center">
        {t('delayNotice')}
      </Text>
    </Screen>
  );
}
