import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Conversation, Message } from '@sis/contract/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useMessageTexts } from '../texts.ts';
import { useMessageSender, useUnsentMessages } from '../unsent-messages.ts';
import { AnnouncementFooter } from './announcement-footer.tsx';
import { Composer } from './composer.tsx';
import { MessageActionsSheet } from './message-actions-sheet.tsx';
import { MessageRow } from './message-row.tsx';
import { buildThreadItems, type ThreadItem } from './thread-items.ts';
import { useReadMark, useThread } from './use-thread.ts';

/** Returns the message that follows the read ones, until the user writes something. */
function findFirstUnread(
  messages: Message[],
  lastReadAt: string,
  userId: string,
): Message | undefined {
  const laterMessages = messages.filter(({ createdAt }) => createdAt > lastReadAt);
  const hasReplied = laterMessages.some(({ senderId }) => senderId === userId);
  return hasReplied || laterMessages.length === messages.length ? undefined : laterMessages[0];
}

export function ThreadView({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useMessageTexts();
  const { user } = useProfile();
  const { getDate } = useTimeLabels();
  const paddingHorizontal = useIsWideLayout() ? 16 : 0;
  const { id, kind, announcement, canWrite } = conversation;
  const { query, store, messages, hasOlder } = useThread(conversation);
  const unsentMessages = useUnsentMessages(id);
  const sender = useMessageSender(id, (message) => store.addLiveMessage(message));
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [initialLastReadAt] = useState(conversation.lastReadAt);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  useReadMark(conversation, messages.at(-1)?.createdAt);

  const items = useMemo(
    () => buildThreadItems({ messages, unsentMessages, user, getDate }),
    [getDate, messages, unsentMessages, user],
  );
  const firstUnread = findFirstUnread(messages, initialLastReadAt, user.id);

  // A message can be stored by the server although its reply never arrived.
  const { discardMessage } = sender;
  useEffect(() => {
    unsentMessages
      .filter((unsent) => messages.some((message) => message.id === unsent.id))
      .forEach(discardMessage);
  }, [discardMessage, messages, unsentMessages]);

  function loadOlderMessages(): void {
    if (hasOlder && !isLoadingOlder) {
      setIsLoadingOlder(true);
      void store
        .fetchOlderMessages()
        .catch(showErrorToast)
        .finally(() => setIsLoadingOlder(false));
    }
  }

  function handleSend(body: string): void {
    sender.submitMessage(body);
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: false }));
  }

  const messageList = (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <MessageRow
          item={item}
          kind={kind}
          isFirstUnread={item.message === firstUnread}
          sender={sender}
          onOpenActions={setSelectedMessage}
        />
      )}
      maintainVisibleContentPosition={
        announcement
          ? undefined
          : {
              startRenderingFromBottom: true,
              autoscrollToBottomThreshold: 0.2,
              animateAutoScrollToBottom: false,
            }
      }
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        hasOlder ? (
          <Button
            variant="plain"
            label={t('loadOlder')}
            isBusy={isLoadingOlder}
            onPress={loadOlderMessages}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom: 4 }}
    />
  );
  const emptyState = (
    <EmptyState icon={MessageCircle} title={t('noConversations')} message={t('privacyNote')} />
  );

  return (
    <Stack flex={1} gap={0}>
      <Stack flex={1}>
        {items.length > 0 ? messageList : <QueryView query={query}>{() => emptyState}</QueryView>}
      </Stack>
      <Stack gap={8} style={{ paddingHorizontal, paddingTop: 8, paddingBottom: 12 }}>
        {announcement && (
          <AnnouncementFooter conversation={conversation} announcement={announcement} />
        )}
        {canWrite && (
          <Composer
            conversationId={id}
            placeholder={t(announcement ? 'followUpPlaceholder' : 'messagePlaceholder')}
            onSend={handleSend}
          />
        )}
        {!canWrite && !announcement && <Banner tone="neutral" message={t('readOnly')} />}
      </Stack>
      {selectedMessage && (
        <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </Stack>
  );
}
