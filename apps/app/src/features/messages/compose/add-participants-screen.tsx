import { addParticipants, getConversation } from '@sis/contract/messages';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useMessageTexts } from '../texts.ts';
import { RecipientPicker } from './recipient-picker.tsx';

export function AddParticipantsScreen(): ReactNode {
  const t = useMessageTexts();
  const tCommon = useCommonTexts();
  const { goBack } = useNavigator();
  const [{ conversationId }] = useScreenParams<'AddParticipants'>();
  const query = useQuery(getConversation, { conversationId });
  const { mutate: add, isPending } = useMutation(addParticipants);
  const [userIds, setUserIds] = useState<string[]>([]);

  return (
    <Screen
      title={t('addPeople')}
      subtitle={t('addPeopleNote')}
      isScrollable={false}
      footer={
        <Button
          flex={1}
          icon={UserPlus}
          label={tCommon('add')}
          disabled={userIds.length === 0}
          isBusy={isPending}
          onPress={() => add({ conversationId, userIds }).then(goBack, showErrorToast)}
        />
      }
    >
      <QueryView query={query}>
        {({ participants }) => (
          <RecipientPicker
            excludedIds={participants.map(({ id }) => id)}
            selectedIds={userIds}
            onChange={setUserIds}
          />
        )}
      </QueryView>
    </Screen>
  );
}
