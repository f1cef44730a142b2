import { isStaffRole } from '@sis/contract/route';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { Button, IconButton } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { Panel } from '../panel.tsx';
import { useMessageTexts } from '../texts.ts';
import { ConversationPane } from '../thread/conversation-screen.tsx';
import { ConversationList } from './conversation-list.tsx';

function HeaderActions(): ReactNode {
  const t = useMessageTexts();
  const { navigate } = useNavigator();
  const { role } = useProfile().user;
  return (
    <>
      {isStaffRole(role) && (
        <ComposeButton
          variant="soft"
          icon={Megaphone}
          label={t('newAnnouncement')}
          onPress={() => navigate('NewAnnouncement')}
        />
      )}
      <ComposeButton
        variant="solid"
        icon={SquarePen}
        label={t('newConversation')}
        onPress={() => navigate('NewConversation')}
      />
    </>
  );
}

function ComposeButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return useIsWideLayout() ? <Button {...props} /> : <IconButton tone="primary" {...props} />;
}

export function MessagesScreen(): ReactNode {
  const t = useMessageTexts();
  const isWideLayout = useIsWideLayout();
  const { navigate } = useNavigator();
  const [{ conversationId }, setParams] = useScreenParams<'Messages'>();

  return (
    <Screen title={t('title')} width="wide" isScrollable={false} headerRight={<HeaderActions />}>
      {isWideLayout ? (
        <Row flex={1} gap={16} align="stretch">
          <Stack style={styles.listColumn}>
            <ConversationList
              selectedId={conversationId}
              onSelect={(id) => setParams({ conversationId: id })}
            />
          </Stack>
          <Panel>
            {conversationId ? (
              <ConversationPane key={conversationId} conversationId={conversationId} />
            ) : (
              <Stack flex={1} justify="center">
                <EmptyState
                  icon={MessageCircle}
                  title={t('selectConversation')}
                  message={t('privacyNote')}
                />
              </Stack>
            )}
          </Panel>
        </Row>
      ) : (
        <ConversationList onSelect={(id) => navigate('Conversation', { conversationId: id })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listColumn: { width: '36%', minWidth: 300, maxWidth: 400 } });
