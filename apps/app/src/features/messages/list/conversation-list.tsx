import { CONVERSATION_FILTERS, listConversations } from '@sis/contract/messages';
import type { Input } from '@sis/contract/route';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { usePullToRefresh } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { NextPage } from '../../../ui/next-page.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SearchField } from '../../../ui/text-field.tsx';
import { NoMatches } from '../no-matches.tsx';
import { Panel } from '../panel.tsx';
import { useMessageTexts } from '../texts.ts';
import { ConversationRow } from './conversation-row.tsx';

const SEARCH_DELAY_MS = 250;

type ListInput = Input<typeof listConversations>;

interface ConversationListProps {
  selectedId?: string;
  onSelect: (conversationId: string) => void;
}

function EmptyList({ filter, search }: ListInput): ReactNode {
  const t = useMessageTexts();
  const { navigate } = useNavigator();
  if (search || filter === 'announcements') {
    return <NoMatches />;
  }
  if (filter === 'unread') {
    return <EmptyState icon={CheckCheck} tone="success" title={t('allRead')} />;
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('noConversations')}
      message={t('noConversationsHint')}
      action={
        <Button
          variant="soft"
          label={t('writeMessage')}
          onPress={() => navigate('NewConversation')}
        />
      }
    />
  );
}

/** Each page starts where the previous one ends now, so a reordering leaves no gap. */
function ConversationPage({
  input,
  ...listProps
}: ConversationListProps & { input: ListInput }): ReactNode {
  const query = useQuery(listConversations, input);
  return (
    <QueryView query={query}>
      {({ conversations, hasMore }) => {
        const last = conversations.at(-1);
        if (!last) {
          return input.beforeId ? null : <EmptyList {...input} />;
        }
        return (
          <>
            {conversations.map((conversation) => (
              <ConversationRow
                key={conversation.id}
                conversation={conversation}
                isSelected={conversation.id === listProps.selectedId}
                onPress={() => listProps.onSelect(conversation.id)}
              />
            ))}
            {hasMore && (
              <NextPage>
                <ConversationPage
                  {...listProps}
                  input={{ ...input, beforeAt: last.activeAt, beforeId: last.id }}
                />
              </NextPage>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

export function ConversationList(props: ConversationListProps): ReactNode {
  const t = useMessageTexts();
  const { user } = useProfile();
  const { navigate } = useNavigator();
  const pullToRefresh = usePullToRefresh();
  const [filter, setFilter] = useState<NonNullable<ListInput['filter']>>('all');
  const [typedSearch, setTypedSearch] = useState('');
  const [search, setSearch] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typedSearch.trim() || undefined), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedSearch]);

  return (
    <Stack flex={1} gap={8}>
      <Row>
        <Stack flex={1}>
          <SearchField
            label={t('searchConversations')}
            value={typedSearch}
            onChange={setTypedSearch}
          />
        </Stack>
        {user.role === 'admin' && (
          <IconButton
            variant="card"
            icon={Flag}
            label={t('reports')}
            onPress={() => navigate('MessageReports')}
          />
        )}
      </Row>
      <SegmentedControl
        label={t('show')}
        options={CONVERSATION_FILTERS.map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={setFilter}
      />
      <Panel>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...pullToRefresh} />}
        >
          <ConversationPage {...props} input={{ filter, search }} />
        </ScrollView>
      </Panel>
    </Stack>
  );
}
