import { defineTexts } from '../i18n/define-texts.ts';
import { useConfirm } from './confirm.tsx';

const useTexts = defineTexts('discardChanges', {
  title: { cs: 'Zahodit změny?', sk: 'Zahodiť zmeny?', en: 'Discard the changes?' },
  message: {
    cs: 'Vyplněné údaje se neuloží.',
    sk: 'Vyplnené údaje sa neuložia.',
    en: 'What you entered will not be saved.',
  },
  discard: { cs: 'Zahodit', sk: 'Zahodiť', en: 'Discard' },
});

/** Returns a function that resolves to true if the user agrees to lose their unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useTexts();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
}
