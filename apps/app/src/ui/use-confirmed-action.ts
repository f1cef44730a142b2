import { useConfirm } from './confirm.tsx';
import { showErrorToast, showToast } from './toast.tsx';

interface ConfirmedAction {
  /** The confirm button's text. */
  label: string;
  /** Defaults to `label` with a question mark. */
  title?: string;
  /** Says what will happen. */
  message: string;
  isDestructive?: boolean;
  /** Shown in a toast once `run` has succeeded. */
  successMessage?: string;
  run: () => unknown;
}

/** Returns a function that asks first, runs the action and shows its failure in a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const confirm = useConfirm();
  return async ({ label, title = `${label}?`, message, isDestructive, successMessage, run }) => {
    if (!(await confirm({ title, message, confirmLabel: label, isDestructive }))) {
      return;
    }
    try {
      await run();
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
