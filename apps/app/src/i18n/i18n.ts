import { type Language, LANGUAGES } from '@sis/contract/fields';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

/** Returns the first of the device's languages that the app has, if any. */
export function getDeviceLanguage(): Language | undefined {
  const languageCodes = getLocales().map((locale) => locale.languageCode as Language);
  return languageCodes.find((code) => LANGUAGES.includes(code));
}

export const i18n = createInstance();

void i18n.init({
  lng: getDeviceLanguage() ?? 'en',
  resources: {},
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

// `{{label, period(noun: hodina)}}` gives "2. hodina" for a numbered period, and a named one as it is.
i18n.services.formatter?.add('period', (label: string, _language, { noun }) =>
  /^\d+$/.test(label) ? `${label}. ${noun}` : label,
);

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
