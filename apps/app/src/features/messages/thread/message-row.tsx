import type { Conversation, Message } from '@sis/contract/messages';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { LinkedText } from '../../../ui/linked-text.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, TOUCH_TARGET } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useMessageTexts } from '../texts.ts';
import type { MessageSender, UnsentMessage } from '../unsent-messages.ts';
import type { ThreadItem } from './thread-items.ts';

interface MessageRowProps {
  item: ThreadItem;
  kind: Conversation['kind'];
  isFirstUnread: boolean;
  sender: MessageSender;
  onOpenActions: (message: Message) => void;
}

function RetryControls({
  unsent,
  sender,
}: {
  unsent: UnsentMessage;
  sender: MessageSender;
}): ReactNode {
  const t = useMessageTexts();
  const tCommon = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();

  function confirmDiscard(): Promise<void> {
    return runConfirmedAction({
      label: t('discard'),
      title: t('discardQuestion'),
      message: t('discardWarning'),
      isDestructive: true,
      run: () => sender.discardMessage(unsent),
    });
  }

  return (
    <Row gap={4} justify="flex-end" wrap>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text role="alert" variant="label" color="danger">
        {t('notSent')}
      </Text>
      <Button
        variant="plain"
        label={tCommon('retry')}
        onPress={() => sender.retryMessage(unsent)}
      />
      <IconButton icon={Trash} label={t('discard')} onPress={confirmDiscard} />
    </Row>
  );
}

export function MessageRow({
  item,
  kind,
  isFirstUnread,
  sender,
  onOpenActions,
}: MessageRowProps): ReactNode {
  const t = useMessageTexts();
  const styles = useStyles();
  const { formatDay, formatClock } = useTimeLabels();
  const { message, unsent, startsDay, startsRun } = item;
  const isOwn = message.senderId === useProfile().user.id;
  const isNotice = kind === 'announcement';
  const isSolid = isOwn && !isNotice;
  const showsSender = isNotice || (kind === 'group' && startsRun && !isOwn);

  return (
    <View style={[styles.row, startsRun && styles.runStart]}>
      {startsDay && (
        <Row justify="center" style={styles.separator}>
          <Badge label={formatDay(message.createdAt)} />
        </Row>
      )}
      {isFirstUnread && (
        <Row style={styles.separator}>
          <View style={styles.unreadLine} />
          <Text variant="label" color="primary">
            {t('newMessages')}
          </Text>
          <View style={styles.unreadLine} />
        </Row>
      )}
      <Row gap={0} justify={isSolid ? 'flex-end' : 'flex-start'}>
        <View
          role="article"
          aria-label={message.senderName}
          style={[
            styles.bubble,
            isSolid ? styles.ownBubble : styles.otherBubble,
            isNotice && styles.notice,
          ]}
        >
          {showsSender && (
            <Text variant="label" color="primary">
              {message.senderName}
            </Text>
          )}
          <LinkedText body={message.body} isOnSolid={isSolid} />
          <Text variant="tiny" align="right" color={isSolid ? 'onSolid' : 'muted'}>
            {unsent?.isSending ? t('sending') : formatClock(message.createdAt)}
          </Text>
        </View>
        {!isOwn && (
          <Touchable
            aria-label={t('messageActions')}
            onPress={() => onOpenActions(message)}
            style={styles.actions}
          >
            <Icon icon={EllipsisVertical} color="muted" size={16} />
          </Touchable>
        )}
      </Row>
      {unsent && !unsent.isSending && <RetryControls unsent={unsent} sender={sender} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  row: { paddingTop: 4 },
  runStart: { paddingTop: 12 },
  separator: { paddingBottom: 12 },
  unreadLine: { flex: 1, height: 1, backgroundColor: tones.primary.foreground },
  bubble: {
    maxWidth: '82%',
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: 18,
  },
  ownBubble: { backgroundColor: tones.primary.foreground, borderBottomRightRadius: 6 },
  otherBubble: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: 6,
  },
  notice: { flex: 1, maxWidth: '100%', gap: 4, paddingTop: 12, borderBottomLeftRadius: 18 },
  actions: { width: TOUCH_TARGET, height: TOUCH_TARGET, paddingLeft: 8, justifyContent: 'center' },
}));
