import type { ReportCardErrorCode } from '@sis/contract/report-cards-schemas';
import { addErrorTexts } from '../../i18n/error-texts.ts';

addErrorTexts<ReportCardErrorCode>({
  result_not_allowed: {
    cs: 'Toto hodnocení nelze ve vaší škole použít.',
    sk: 'Toto hodnotenie nemožno vo vašej škole použiť.',
    en: 'Your school cannot use this result.',
  },
  conduct_not_allowed: {
    cs: 'Tento stupeň chování nelze ve vaší škole použít.',
    sk: 'Tento stupeň správania nemožno vo vašej škole použiť.',
    en: 'Your school cannot use this conduct grade.',
  },
  semester_not_started: {
    cs: 'Pololetí ještě nezačalo, a proto je nelze uzavřít.',
    sk: 'Polrok sa ešte nezačal, a preto ho nemožno uzavrieť.',
    en: 'The semester has not started, so it cannot be closed.',
  },
  semester_not_closed: {
    cs: 'Pololetí není uzavřené. Vysvědčení se vydávají až po uzavření.',
    sk: 'Polrok nie je uzavretý. Vysvedčenia sa vydávajú až po uzavretí.',
    en: 'The semester is open. Report cards are issued when it is closed.',
  },
  early_close_unconfirmed: {
    cs: 'Do konce pololetí zbývají více než tři týdny. Předčasné uzavření je nutné potvrdit.',
    sk: 'Do konca polroka zostávajú viac ako tri týždne. Predčasné uzavretie treba potvrdiť.',
    en: 'More than three weeks of the semester remain. An early close must be confirmed.',
  },
  report_card_outdated: {
    cs: 'Někdo mezitím vydal novější verzi. Zkontrolujte ji a zkuste to znovu.',
    sk: 'Niekto medzitým vydal novšiu verziu. Skontrolujte ju a skúste to znova.',
    en: 'Someone has issued a newer version. Review it and try again.',
  },
});
