import { showErrorToast } from '../ui/toast.tsx';
import { useSession } from './session-context.ts';

export function useSignOut(): () => Promise<void> {
  const session = useSession();
  return () => session.signOut().catch(showErrorToast);
}
