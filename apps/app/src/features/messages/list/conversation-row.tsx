import type { ConversationSummary } from '@sis/contract/messages';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../../shell/profile-context.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { Badge, CountBadge } from '../../../ui/badge.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text, type TextColor } from '../../../ui/text.tsx';
import { defineStyles } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { ConversationAvatar } from '../conversation-avatar.tsx';
import { useMessageTexts } from '../texts.ts';
import { useMessageDraft, useUnsentMessages } from '../unsent-messages.ts';

interface ConversationRowProps {
  conversation: ConversationSummary;
  isSelected: boolean;
  onPress: () => void;
}

interface Preview {
  prefix?: string;
  prefixColor?: TextColor;
  text: string;
}

function usePreview({ id, kind, lastMessage, unreadCount }: ConversationSummary): Preview {
  const t = useMessageTexts();
  const { user } = useProfile();
  const draft = useMessageDraft(id).value;
  const failedMessage = useUnsentMessages(id).find(({ isSending }) => !isSending);

  if (failedMessage) {
    return { prefix: t('notSent'), prefixColor: 'danger', text: failedMessage.body };
  }
  if (draft && unreadCount === 0) {
    return { prefix: t('draft'), prefixColor: 'warning', text: draft };
  }
  if (!lastMessage) {
    return { text: t('noConversations') };
  }
  if (lastMessage.senderId === user.id) {
    return { prefix: t('you'), text: lastMessage.preview };
  }
  return {
    prefix: kind === 'direct' ? undefined : lastMessage.senderName,
    text: lastMessage.preview,
  };
}

export function ConversationRow({
  conversation,
  isSelected,
  onPress,
}: ConversationRowProps): ReactNode {
  const t = useMessageTexts();
  const styles = useStyles();
  const { formatRecency } = useTimeLabels();
  const { prefix, prefixColor, text } = usePreview(conversation);
  const { kind, title, activeAt, isMuted, needsConfirmation, unreadCount } = conversation;
  const previewColor = unreadCount > 0 ? 'default' : 'muted';

  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
      <ConversationAvatar kind={kind} title={title} />
      <Stack flex={1} gap={2}>
        <Row>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {isMuted && (
            <View role="img" aria-label={t('muted')}>
              <Icon icon={BellOff} color="muted" size={14} />
            </View>
          )}
          <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'muted'}>
            {formatRecency(activeAt)}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color={previewColor} numberOfLines={1} style={styles.fill}>
            {Boolean(prefix) && (
              <Text variant="label" color={prefixColor ?? previewColor}>{`${prefix}: `}</Text>
            )}
            {text.replace(/\s+/g, ' ')}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        {needsConfirmation && (
          <Row>
            <Badge tone="warning" label={t('awaitsConfirmation')} />
          </Row>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selectedRow: { backgroundColor: tones.primary.background },
  fill: { flex: 1 },
}));
