import { useIsFocused } from '@react-navigation/native';
import { getConversation } from '@sis/contract/messages';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, useIsWideLayout } from '../../../ui/theme.ts';
import { ConversationAvatar } from '../conversation-avatar.tsx';
import { useMessageTexts } from '../texts.ts';
import { useConversationSubtitle } from '../use-conversation-subtitle.ts';
import { ThreadView } from './thread-view.tsx';

function DetailsButton({ conversationId }: { conversationId: string }): ReactNode {
  const t = useMessageTexts();
  const { navigate } = useNavigator();
  return (
    <IconButton
      icon={Info}
      label={t('details')}
      onPress={() => navigate('ConversationDetails', { conversationId })}
    />
  );
}

/** The thread beside the list in the wide layout. */
export function ConversationPane({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const query = useQuery(getConversation, { conversationId });
  const subtitle = useConversationSubtitle(query.data);
  return (
    <QueryView query={query}>
      {(conversation) => (
        <>
          <Row gap={12} style={styles.header}>
            <ConversationAvatar kind={conversation.kind} title={conversation.title} />
            <Stack flex={1} gap={0}>
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                {conversation.title}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            </Stack>
            <DetailsButton conversationId={conversationId} />
          </Row>
          <View style={styles.thread}>
            <ThreadView conversation={conversation} />
          </View>
        </>
      )}
    </QueryView>
  );
}

export function ConversationScreen(): ReactNode {
  const t = useMessageTexts();
  const { navigate } = useNavigator();
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();
  const [{ conversationId }] = useScreenParams<'Conversation'>();
  const query = useQuery(getConversation, { conversationId });
  const subtitle = useConversationSubtitle(query.data);

  useEffect(() => {
    if (isWideLayout && isFocused) {
      navigate('Messages', { conversationId });
    }
  }, [conversationId, isFocused, isWideLayout, navigate]);

  if (isWideLayout) {
    return null;
  }
  return (
    <Screen
      title={query.data?.title ?? t('title')}
      subtitle={subtitle}
      isScrollable={false}
      headerRight={query.data && <DetailsButton conversationId={conversationId} />}
    >
      <QueryView query={query}>
        {(conversation) => <ThreadView key={conversation.id} conversation={conversation} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thread: { flex: 1, backgroundColor: colors.page },
}));
