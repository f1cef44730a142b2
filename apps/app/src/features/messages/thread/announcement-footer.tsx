import type { Conversation } from '@sis/contract/messages';
import { confirmAnnouncement } from '@sis/contract/messages-announcements';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useMessageTexts } from '../texts.ts';
import { WriteButton } from '../write-button.tsx';

interface AnnouncementFooterProps {
  conversation: Conversation;
  announcement: NonNullable<Conversation['announcement']>;
}

function RecipientActions({ conversation, announcement }: AnnouncementFooterProps): ReactNode {
  const t = useMessageTexts();
  const { formatInstant } = useTimeLabels();
  const confirmation = useMutation(confirmAnnouncement);
  const { requiresConfirmation, confirmedAt } = announcement;

  return (
    <>
      {confirmedAt !== null && (
        <Banner
          tone="success"
          icon={CheckCheck}
          message={t('confirmedAt', { time: formatInstant(confirmedAt) })}
        />
      )}
      {requiresConfirmation && confirmedAt === null && (
        <Button
          icon={CheckCheck}
          label={t('confirm')}
          isBusy={confirmation.isPending}
          onPress={() =>
            confirmation.mutate({ conversationId: conversation.id }).catch(showErrorToast)
          }
        />
      )}
      <WriteButton userId={conversation.createdBy} label={t('replyPrivately')} />
    </>
  );
}

export function AnnouncementFooter(props: AnnouncementFooterProps): ReactNode {
  const t = useMessageTexts();
  const { navigate } = useNavigator();
  const { totals, requiresConfirmation } = props.announcement;
  if (!totals) {
    return <RecipientActions {...props} />;
  }
  const { recipientCount: total, readCount, confirmedCount } = totals;
  return (
    <ListCard>
      <ListRow
        title={t('readTotal', { part: readCount, total })}
        subtitle={
          requiresConfirmation ? t('confirmedTotal', { part: confirmedCount, total }) : undefined
        }
        leading={<IconTile icon={CheckCheck} tone="success" />}
        onPress={() => navigate('ConversationDetails', { conversationId: props.conversation.id })}
      />
    </ListCard>
  );
}
