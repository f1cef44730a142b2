import { useNavigator } from '../../../shell/navigation.ts';
import { useIsWideLayout } from '../../../ui/theme.ts';

/** Returns a function that closes the current form and opens the conversation that it created. */
export function useShowNewConversation(): (params: { conversationId: string }) => void {
  const { navigate, replace } = useNavigator();
  const isWideLayout = useIsWideLayout();
  return (params) =>
    isWideLayout ? navigate('Messages', params) : replace('Conversation', params);
}
