import type { Language } from '@sis/contract/fields';

/** Each language is named in itself, so that a reader finds theirs in any interface language. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'cs', label: 'Čeština' },
  { value: 'sk', label: 'Slovenčina' },
  { value: 'en', label: 'English' },
];
