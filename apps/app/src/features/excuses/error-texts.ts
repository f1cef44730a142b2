import type { ExcuseErrorCode } from '@sis/contract/excuses';
import { addErrorTexts } from '../../i18n/error-texts.ts';
import { addValidationTexts } from '../../i18n/validation-texts.ts';

addErrorTexts<ExcuseErrorCode>({
  excuse_overlap: {
    cs: 'Na tuto dobu už jedna omluvenka čeká na schválení. Vyberte jiné dny, nebo ji nejdřív vezměte zpět.',
    sk: 'Na tento čas už jedna ospravedlnenka čaká na schválenie. Vyberte iné dni alebo ju najprv vezmite späť.',
    en: 'An excuse for this time already awaits approval. Choose other days, or withdraw it first.',
  },
  excuse_state_changed: {
    cs: 'Omluvenku mezitím někdo vyřídil nebo vzal zpět.',
    sk: 'Ospravedlnenku medzitým niekto vybavil alebo vzal späť.',
    en: 'Someone has decided or withdrawn this excuse in the meantime.',
  },
  excuse_without_class: {
    cs: 'Žák v těchto dnech nechodí do žádné třídy.',
    sk: 'Žiak v týchto dňoch nechodí do žiadnej triedy.',
    en: 'The student is not in any class on these days.',
  },
});

addValidationTexts({
  excuse_dates_reversed: {
    cs: 'Konec nesmí být před začátkem.',
    sk: 'Koniec nesmie byť pred začiatkom.',
    en: 'The end cannot be before the start.',
  },
  excuse_periods_reversed: {
    cs: 'Poslední hodina nesmí být před první.',
    sk: 'Posledná hodina nesmie byť pred prvou.',
    en: 'The last period cannot be before the first.',
  },
  excuse_too_long: {
    cs: 'Najednou lze omluvit nejvýše {{count}} dní.',
    sk: 'Naraz možno ospravedlniť najviac {{count}} dní.',
    en: 'One excuse can cover at most {{count}} days.',
  },
});
