import { defineTexts } from '../../../i18n/define-texts.ts';
import { addValidationTexts } from '../../../i18n/validation-texts.ts';

export const usePointsTexts = defineTexts('pointsScale', {
  convert: {
    cs: 'Doplnit známky podle procent',
    sk: 'Doplniť známky podľa percent',
    en: 'Fill in grades by percentage',
  },
  convertHint: {
    cs: 'Každou můžete klepnutím změnit.',
    sk: 'Každú môžete ťuknutím zmeniť.',
    en: 'Tap any of them to change it.',
  },
  percent: { cs: '{{percent}} %', sk: '{{percent}} %', en: '{{percent}}%' },
  fromPoints: { cs: 'od {{points}} b.', sk: 'od {{points}} b.', en: '{{points}}+ pts' },
  editScale: { cs: 'Upravit tabulku', sk: 'Upraviť tabuľku', en: 'Edit the table' },
  resetOverrides: {
    cs: 'Zrušit ruční změny ({{number}})',
    sk: 'Zrušiť ručné zmeny ({{number}})',
    en: 'Undo overrides ({{number}})',
  },
  scaleTitle: { cs: 'Moje tabulka procent', sk: 'Moja tabuľka percent', en: 'My percentage table' },
  scaleHint: {
    cs: 'Přesně na hranici platí lepší známka, pod poslední hranicí je 5. Dříve uložené známky se samy nezmění.',
    sk: 'Presne na hranici platí lepšia známka, pod poslednou hranicou je 5. Skôr uložené známky sa samy nezmenia.',
    en: 'A result exactly on a bound gets the better grade, and one below the last bound gets a 5. Saved grades do not change by themselves.',
  },
  stepLabel: {
    cs: 'Známka {{value}} od (%)',
    sk: 'Známka {{value}} od (%)',
    en: 'Grade {{value}} from (%)',
  },
  unused: { cs: 'Nepoužívat', sk: 'Nepoužívať', en: 'Not used' },
});

addValidationTexts({
  not_descending: {
    cs: 'Zadejte méně než u lepší známky.',
    sk: 'Zadajte menej ako pri lepšej známke.',
    en: 'Enter less than for the better grade.',
  },
});
