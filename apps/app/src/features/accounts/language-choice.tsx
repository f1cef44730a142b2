import { type Language, LANGUAGES } from '@sis/contract/fields';
import { type ReactNode, useEffect } from 'react';
import { i18n, useLanguage } from '../../i18n/i18n.ts';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { DeviceStorage } from '../../platform/storage/types.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useAccountTexts } from './texts.ts';

/** Holds a choice made while signed out, until the next sign-in moves it to the profile. */
export const CHOSEN_LANGUAGE_KEY = 'chosen-language';

export async function readChosenLanguage(storage: DeviceStorage): Promise<Language | undefined> {
  const storedLanguage = await storage.getItem(CHOSEN_LANGUAGE_KEY);
  return LANGUAGES.find((language) => language === storedLanguage);
}

export function LanguageChoice(): ReactNode {
  const t = useAccountTexts();
  const { storage } = usePlatform();
  const language = useLanguage();

  useEffect(() => {
    void readChosenLanguage(storage).then((chosen) => chosen && i18n.changeLanguage(chosen));
  }, [storage]);

  function chooseLanguage(newLanguage: Language): void {
    void storage.setItem(CHOSEN_LANGUAGE_KEY, newLanguage);
    void i18n.changeLanguage(newLanguage);
  }

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
