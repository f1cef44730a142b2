import { type Conversation, getConversation, setConversationMuted } from '@sis/contract/messages';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Card, ListCard } from '../../../ui/card.tsx';
import { SwitchRow } from '../../../ui/choice-row.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { ConversationAvatar } from '../conversation-avatar.tsx';
import { useMessageTexts } from '../texts.ts';
import { useConversationSubtitle } from '../use-conversation-subtitle.ts';
import { GroupActions } from './group-actions.tsx';
import { ParticipantList } from './participant-list.tsx';
import { RecipientList } from './recipient-list.tsx';

function SummaryCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { kind, title } = conversation;
  const subtitle = useConversationSubtitle(conversation);
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<ConversationAvatar kind={kind} title={title} />}
      />
    </ListCard>
  );
}

function MuteCard({ conversation: { id, isMuted } }: { conversation: Conversation }): ReactNode {
  const t = useMessageTexts();
  const { mutate: setMuted, isPending } = useMutation(setConversationMuted);
  return (
    <Card>
      <SwitchRow
        label={t('mute')}
        hint={t('muteHint')}
        value={isMuted}
        disabled={isPending}
        onChange={(value) =>
          void setMuted({ conversationId: id, isMuted: value }).catch(showErrorToast)
        }
      />
    </Card>
  );
}

export function DetailsScreen(): ReactNode {
  const t = useMessageTexts();
  const [{ conversationId }] = useScreenParams<'ConversationDetails'>();
  const query = useQuery(getConversation, { conversationId });
  const isOwnAnnouncement = Boolean(query.data?.announcement?.totals);

  return (
    <Screen
      title={t('details')}
      subtitle={isOwnAnnouncement ? query.data?.title : undefined}
      isScrollable={!isOwnAnnouncement}
    >
      <QueryView query={query}>
        {(conversation) =>
          isOwnAnnouncement ? (
            <RecipientList conversation={conversation} />
          ) : (
            <>
              <SummaryCard conversation={conversation} />
              <MuteCard conversation={conversation} />
              {conversation.kind === 'group' && <GroupActions conversation={conversation} />}
              {conversation.kind !== 'announcement' && (
                <ParticipantList conversation={conversation} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
