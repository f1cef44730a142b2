import type { ReactNode } from 'react';
import { defineTexts } from '../i18n/define-texts.ts';
import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { useConfirmedAction } from './use-confirmed-action.ts';

const useTexts = defineTexts('draft', {
  restored: {
    cs: 'Pokračujete v neuloženém zápisu.',
    sk: 'Pokračujete v neuloženom zápise.',
    en: 'You are continuing an unsaved entry.',
  },
  discard: { cs: 'Zahodit', sk: 'Zahodiť', en: 'Discard' },
  discardTitle: {
    cs: 'Zahodit neuložený zápis?',
    sk: 'Zahodiť neuložený zápis?',
    en: 'Discard the unsaved entry?',
  },
  discardMessage: {
    cs: 'Vše, co jste zadali a neuložili, se ztratí.',
    sk: 'Všetko, čo ste zadali a neuložili, sa stratí.',
    en: 'Everything that you entered and did not save will be lost.',
  },
});

interface DraftBannerProps {
  disabled?: boolean;
  onDiscard: () => void;
}

/** Says that a form opened with a draft, and asks before discarding it. */
export function DraftBanner({ disabled, onDiscard }: DraftBannerProps): ReactNode {
  const t = useTexts();
  const runConfirmedAction = useConfirmedAction();

  function confirmDiscard(): Promise<void> {
    return runConfirmedAction({
      label: t('discard'),
      title: t('discardTitle'),
      message: t('discardMessage'),
      isDestructive: true,
      run: onDiscard,
    });
  }

  return (
    <Banner
      message={t('restored')}
      action={
        <Button variant="plain" label={t('discard')} disabled={disabled} onPress={confirmDiscard} />
      }
    />
  );
}
