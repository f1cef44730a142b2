import { openDirectConversation } from '@sis/contract/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button } from '../../ui/button.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';

/** Opens the direct conversation with `userId`. */
export function WriteButton({ userId, label }: { userId: string; label: string }): ReactNode {
  const { navigate } = useNavigator();
  const isWideLayout = useIsWideLayout();
  const { mutate, isPending } = useMutation(openDirectConversation);

  async function openConversation(): Promise<void> {
    navigate(isWideLayout ? 'Messages' : 'Conversation', await mutate({ userId }));
  }

  return (
    <Button
      variant="soft"
      icon={MessageCircle}
      label={label}
      isBusy={isPending}
      onPress={() => openConversation().catch(showErrorToast)}
    />
  );
}
