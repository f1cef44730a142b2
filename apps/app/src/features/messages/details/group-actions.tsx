import { type Conversation, removeParticipant, renameGroup } from '@sis/contract/messages';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { GroupTitleSheet } from '../group-title-sheet.tsx';
import { useMessageTexts } from '../texts.ts';
import { useMessageDraft } from '../unsent-messages.ts';

export function GroupActions({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useMessageTexts();
  const tCommon = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();
  const { user } = useProfile();
  const { navigate } = useNavigator();
  const { mutate: rename } = useMutation(renameGroup);
  const { mutate: remove } = useMutation(removeParticipant);
  const [isRenaming, setIsRenaming] = useState(false);
  const conversationId = conversation.id;
  const draft = useMessageDraft(conversationId);

  function leaveGroup(): Promise<void> {
    return runConfirmedAction({
      label: t('leave'),
      message: t('leaveWarning'),
      isDestructive: true,
      async run() {
        await remove({ conversationId, userId: user.id });
        draft.discard();
        navigate('Messages', { conversationId: undefined });
      },
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('rename')}
          leading={<IconTile icon={Pencil} />}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          title={t('addPeople')}
          leading={<IconTile icon={UserPlus} />}
          onPress={() => navigate('AddParticipants', { conversationId })}
        />
        <ListRow
          title={t('leave')}
          leading={<IconTile icon={LogOut} tone="danger" />}
          onPress={leaveGroup}
        />
      </ListCard>
      {isRenaming && (
        <GroupTitleSheet
          heading={t('rename')}
          submitLabel={tCommon('save')}
          initialTitle={conversation.title}
          onSubmit={(title) => rename({ conversationId, title })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
