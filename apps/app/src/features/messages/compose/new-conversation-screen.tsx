import { createGroup, openDirectConversation } from '@sis/contract/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button } from '../../../ui/button.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { GroupTitleSheet } from '../group-title-sheet.tsx';
import { useMessageTexts } from '../texts.ts';
import { RecipientPicker } from './recipient-picker.tsx';
import { useShowNewConversation } from './use-show-new-conversation.ts';

export function NewConversationScreen(): ReactNode {
  const t = useMessageTexts();
  const showConversation = useShowNewConversation();
  const opening = useMutation(openDirectConversation);
  const creation = useMutation(createGroup);
  const [userIds, setUserIds] = useState<string[]>([]);
  const [isNamingGroup, setIsNamingGroup] = useState(false);
  const isGroup = userIds.length > 1;

  function handleContinue(): void {
    const [userId] = userIds;
    if (isGroup) {
      setIsNamingGroup(true);
    } else if (userId) {
      opening.mutate({ userId }).then(showConversation, showErrorToast);
    }
  }

  return (
    <Screen
      title={t('newConversation')}
      subtitle={t('chooseRecipients')}
      isScrollable={false}
      footer={
        <Button
          flex={1}
          icon={isGroup ? Users : MessageCircle}
          label={t(isGroup ? 'createGroup' : 'writeMessage')}
          disabled={userIds.length === 0}
          isBusy={opening.isPending}
          onPress={handleContinue}
        />
      }
    >
      <RecipientPicker selectedIds={userIds} onChange={setUserIds} />
      {isNamingGroup && (
        <GroupTitleSheet
          heading={t('newGroup')}
          submitLabel={t('createGroup')}
          onSubmit={(title) => creation.mutate({ title, userIds }).then(showConversation)}
          onClose={() => setIsNamingGroup(false)}
        />
      )}
    </Screen>
  );
}
