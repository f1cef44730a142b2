import { type Language, LANGUAGES } from '@sis/contract/fields';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

/** Returns the first of the device's languages that the app has, if any. */
export function getDeviceLanguage(): Language | undefined {
  const languageCodes = getLocales().map((locale) => locale.languageCode as Language);
  return languageCodes.find((code) => LANGUAGES.includes(code));
}

export const i18n = createInstance().use(initReactI18next);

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

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
