import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { LoadingState } from '../ui/loading-state.tsx';
import { Screen } from './screen.tsx';
import { isTabName, useTabTexts } from './tabs.ts';

/** Code that is already on the device loads sooner, and a placeholder would only delay it. */
const PLACEHOLDER_DELAY_MS = 200;

export function LoadingScreen(): ReactNode {
  const t = useCommonTexts();
  const tabTexts = useTabTexts();
  const { name } = useRoute();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) {
    return <View role="progressbar" aria-label={t('loading')} />;
  }
  return (
    <Screen title={isTabName(name) ? tabTexts(name) : t('loading')} isScrollable={false}>
      <LoadingState />
    </Screen>
  );
}
