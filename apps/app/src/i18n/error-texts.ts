import type { CommonErrorCode, ErrorBody } from '@sis/contract/errors';
import { addTexts, type Translation } from './define-texts.ts';
import { i18n } from './i18n.ts';

const NAMESPACE = 'errors';

/** Registers the messages of a feature's error codes. Pass `Code`, so that none can be missing. */
export function addErrorTexts<Code extends string>(translations: Record<Code, Translation>): void {
  addTexts(NAMESPACE, translations);
}

/** Translates the failure of a request. Any other thrown value gets the generic message. */
export function getErrorMessage(error: unknown): string {
  const { code = 'internal_error', params } = (error ?? {}) as Partial<ErrorBody>;
  return i18n.t([code, 'internal_error'], { ...params, ns: NAMESPACE });
}

addErrorTexts<CommonErrorCode | 'network_unavailable'>({
  network_unavailable: {
    cs: 'Server není dostupný. Zkontrolujte připojení a zkuste to znovu.',
    sk: 'Server nie je dostupný. Skontrolujte pripojenie a skúste to znova.',
    en: 'The server cannot be reached. Check your connection and try again.',
  },
  invalid_input: {
    cs: 'Některý údaj není správně vyplněný.',
    sk: 'Niektorý údaj nie je správne vyplnený.',
    en: 'One of the fields is not filled in correctly.',
  },
  unauthenticated: {
    cs: 'Přihlášení vypršelo. Přihlaste se znovu.',
    sk: 'Prihlásenie vypršalo. Prihláste sa znova.',
    en: 'Your sign-in has expired. Sign in again.',
  },
  forbidden: {
    cs: 'K tomu nemáte oprávnění.',
    sk: 'Na to nemáte oprávnenie.',
    en: 'You are not allowed to do this.',
  },
  profile_unavailable: {
    cs: 'Tento profil už není dostupný. Obraťte se na školu.',
    sk: 'Tento profil už nie je dostupný. Obráťte sa na školu.',
    en: 'This profile is no longer available. Contact your school.',
  },
  not_found: {
    cs: 'Záznam neexistuje, nebo k němu nemáte přístup.',
    sk: 'Záznam neexistuje alebo k nemu nemáte prístup.',
    en: 'This record does not exist, or you have no access to it.',
  },
  already_exists: {
    cs: 'Takový záznam už existuje.',
    sk: 'Taký záznam už existuje.',
    en: 'Such a record already exists.',
  },
  reference_conflict: {
    cs: 'Záznam se používá jinde, nebo odkazuje na něco, co už neexistuje.',
    sk: 'Záznam sa používa inde alebo odkazuje na niečo, čo už neexistuje.',
    en: 'This record is in use, or refers to something that no longer exists.',
  },
  country_locked: {
    cs: 'Zemi nelze změnit, protože škola už má známky.',
    sk: 'Krajinu nemožno zmeniť, pretože škola už má známky.',
    en: 'The country cannot change once the school has grades.',
  },
  semester_closed: {
    cs: 'Pololetí je uzavřené a nelze v něm nic měnit.',
    sk: 'Polrok je uzavretý a nemožno v ňom nič meniť.',
    en: 'The semester is closed and cannot be changed.',
  },
  payload_too_large: {
    cs: 'Odeslat lze nejvýše {{limitMegabytes}} MB.',
    sk: 'Odoslať možno najviac {{limitMegabytes}} MB.',
    en: 'You can send at most {{limitMegabytes}} MB.',
  },
  date_outside_semester: {
    cs: 'Datum musí spadat do otevřeného pololetí.',
    sk: 'Dátum musí patriť do otvoreného polroka.',
    en: 'The date must fall inside an open semester.',
  },
  too_many_requests: {
    cs: 'Příliš mnoho pokusů. Zkuste to za chvíli.',
    sk: 'Príliš veľa pokusov. Skúste to o chvíľu.',
    en: 'Too many attempts. Try again in a moment.',
  },
  internal_error: {
    cs: 'Něco se pokazilo. Zkuste to prosím znovu.',
    sk: 'Niečo sa pokazilo. Skúste to, prosím, znova.',
    en: 'Something went wrong. Please try again.',
  },
});
