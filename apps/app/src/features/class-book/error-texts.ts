import type { ClassBookErrorCode } from '@sis/contract/class-book';
import { addErrorTexts } from '../../i18n/error-texts.ts';

addErrorTexts<ClassBookErrorCode>({
  lesson_is_cancelled: {
    cs: 'Hodina odpadla, a proto ji nelze zapsat.',
    sk: 'Hodina odpadla, a preto ju nemožno zapísať.',
    en: 'The lesson was cancelled, so it cannot be recorded.',
  },
  lesson_in_future: {
    cs: 'Hodinu nelze zapsat předem.',
    sk: 'Hodinu nemožno zapísať vopred.',
    en: 'A lesson cannot be recorded in advance.',
  },
});
