import { addTexts, type Translation } from './define-texts.ts';
import { i18n } from './i18n.ts';

const NAMESPACE = 'validation';

/** Registers messages for the codes of a feature's own `.test()` rules. */
export function addValidationTexts(translations: Record<string, Translation>): void {
  addTexts(NAMESPACE, translations);
}

/** Translates a schema's message, such as `required` or `too_long:500`. */
export function getValidationMessage(schemaMessage: string): string {
  const [code = 'invalid', limit] = schemaMessage.split(':');
  const count = limit === undefined ? undefined : Number(limit);
  return i18n.t([code, 'invalid'], { count, ns: NAMESPACE });
}

addValidationTexts({
  required: { cs: 'Vyplňte toto pole.', sk: 'Vyplňte toto pole.', en: 'Fill in this field.' },
  invalid: {
    cs: 'Tato hodnota není platná.',
    sk: 'Táto hodnota nie je platná.',
    en: 'This value is not valid.',
  },
  invalid_email: {
    cs: 'Zadejte platnou e-mailovou adresu.',
    sk: 'Zadajte platnú e-mailovú adresu.',
    en: 'Enter a valid e-mail address.',
  },
  invalid_date: {
    cs: 'Vyberte platné datum.',
    sk: 'Vyberte platný dátum.',
    en: 'Choose a valid date.',
  },
  invalid_time: {
    cs: 'Vyberte platný čas.',
    sk: 'Vyberte platný čas.',
    en: 'Choose a valid time.',
  },
  not_integer: {
    cs: 'Zadejte celé číslo.',
    sk: 'Zadajte celé číslo.',
    en: 'Enter a whole number.',
  },
  too_small: {
    cs: 'Zadejte nejméně {{count}}.',
    sk: 'Zadajte najmenej {{count}}.',
    en: 'Enter at least {{count}}.',
  },
  too_large: {
    cs: 'Zadejte nejvýše {{count}}.',
    sk: 'Zadajte najviac {{count}}.',
    en: 'Enter at most {{count}}.',
  },
  too_few: {
    cs: 'Vyberte alespoň {{count}}.',
    sk: 'Vyberte aspoň {{count}}.',
    en: 'Choose at least {{count}}.',
  },
  too_many: {
    cs: 'Vyberte nejvýše {{count}}.',
    sk: 'Vyberte najviac {{count}}.',
    en: 'Choose at most {{count}}.',
  },
  too_short: {
    cs: {
      one: 'Zadejte alespoň {{count}} znak.',
      few: 'Zadejte alespoň {{count}} znaky.',
      other: 'Zadejte alespoň {{count}} znaků.',
    },
    sk: {
      one: 'Zadajte aspoň {{count}} znak.',
      few: 'Zadajte aspoň {{count}} znaky.',
      other: 'Zadajte aspoň {{count}} znakov.',
    },
    en: {
      one: 'Enter at least {{count}} character.',
      other: 'Enter at least {{count}} characters.',
    },
  },
  too_long: {
    cs: {
      one: 'Zadejte nejvýše {{count}} znak.',
      few: 'Zadejte nejvýše {{count}} znaky.',
      other: 'Zadejte nejvýše {{count}} znaků.',
    },
    sk: {
      one: 'Zadajte najviac {{count}} znak.',
      few: 'Zadajte najviac {{count}} znaky.',
      other: 'Zadajte najviac {{count}} znakov.',
    },
    en: { one: 'Enter at most {{count}} character.', other: 'Enter at most {{count}} characters.' },
  },
});
