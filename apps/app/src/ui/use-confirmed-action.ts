import { useCommonTexts } from '../i18n/common-texts.ts';
import { useConfirm } from './confirm.tsx';
import { showErrorToast, showToast } from './toast.tsx';

interface ConfirmedAction {
  label: string;
  message: string;
  isDestructive?: boolean;
  run: () => Promise<unknown>;
}

/** Returns a function that asks first, runs the action and reports its result in a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const common = useCommonTexts();
  const confirm = useConfirm();
  return async ({ label, message, isDestructive, run }) => {
    if (await confirm({ title: `${label}?`, message, confirmLabel: label, isDestructive })) {
      await run().then(() => showToast(common('saved')), showErrorToast);
    }
  };
}
