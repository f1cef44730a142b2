import { LANGUAGES } from '@sis/contract/fields';
import { useCallback } from 'react';
import { i18n, useLanguage } from './i18n.ts';

/** `few` is 2 to 4, `other` is 0 and 5 or more, and `many` is a decimal number. */
type SlavicPlural = { one: string; few: string; other: string; many?: string };

/** One text in every language. Plural forms are chosen by the `count` parameter. */
export type Translation =
  | { cs: string; sk: string; en: string }
  | { cs: SlavicPlural; sk: SlavicPlural; en: { one: string; other: string } };

/** Fills the `{{name}}` placeholders of a text from `params`. */
export type Translate<Key extends string> = (
  key: Key,
  params?: Record<string, string | number>,
) => string;

export function addTexts(namespace: string, translations: Record<string, Translation>): void {
  for (const language of LANGUAGES) {
    const resources: Record<string, string> = {};
    for (const [key, translation] of Object.entries(translations)) {
      const text = translation[language];
      if (typeof text === 'string') {
        resources[key] = text;
        continue;
      }
      for (const [form, formText] of Object.entries({ many: text.other, ...text })) {
        resources[`${key}_${form}`] = formText;
      }
    }
    i18n.addResourceBundle(language, namespace, resources);
  }
}

/** Registers texts under a unique `namespace` and returns the hook that translates them. */
export function defineTexts<Key extends string>(
  namespace: string,
  translations: Record<Key, Translation>,
): () => Translate<Key> {
  addTexts(namespace, translations);
  return function useTexts() {
    const language = useLanguage();
    return useCallback(
      (key: string, params = {}) => i18n.t(key, { ...params, ns: namespace, lng: language }),
      [language],
    );
  };
}
