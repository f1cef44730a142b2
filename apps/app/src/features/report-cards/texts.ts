import { defineTexts } from '../../i18n/define-texts.ts';

export const useReportCardTexts = defineTexts('reportCards', {
  reportCard: { cs: 'Vysvědčení', sk: 'Vysvedčenie', en: 'Report card' },
  reportCards: { cs: 'Vysvědčení', sk: 'Vysvedčenia', en: 'Report cards' },
  finalGrades: { cs: 'Výsledné známky', sk: 'Výsledné známky', en: 'Final grades' },
  finalGradesShort: { cs: 'Výsledné', sk: 'Výsledné', en: 'Final' },
  issuedHint: {
    cs: 'Pololetí je uzavřené',
    sk: 'Polrok je uzavretý',
    en: 'The semester is closed',
  },
  notIssuedTitle: {
    cs: 'Vysvědčení nebylo vydáno',
    sk: 'Vysvedčenie nebolo vydané',
    en: 'No report card has been issued',
  },
  notIssuedMessage: {
    cs: 'Zobrazí se zde, jakmile škola uzavře pololetí.',
    sk: 'Zobrazí sa tu, keď škola uzavrie polrok.',
    en: 'It will appear here once the school closes the semester.',
  },
  notEnrolledMessage: {
    cs: 'Žák na konci tohoto pololetí do školy nechodil.',
    sk: 'Žiak na konci tohto polroka školu nenavštevoval.',
    en: 'The student was not enrolled at the end of this semester.',
  },
  overallResult: { cs: 'Celkové hodnocení', sk: 'Celkové hodnotenie', en: 'Overall result' },
  noOverallResult: { cs: 'Zatím neurčeno', sk: 'Zatiaľ neurčené', en: 'Not determined yet' },
  mean: { cs: 'Průměr', sk: 'Priemer', en: 'Mean' },
  excusedHours: { cs: 'Omluveno', sk: 'Ospravedlnené', en: 'Excused' },
  unexcusedHours: { cs: 'Neomluveno', sk: 'Neospravedlnené', en: 'Unexcused' },
  hourCount: { cs: '{{hours}} h', sk: '{{hours}} h', en: '{{hours}} h' },
  compulsorySubjects: { cs: 'Povinné předměty', sk: 'Povinné predmety', en: 'Compulsory subjects' },
  optionalSubjects: { cs: 'Nepovinné předměty', sk: 'Nepovinné predmety', en: 'Optional subjects' },
  conduct: { cs: 'Chování', sk: 'Správanie', en: 'Conduct' },
  conductNotAssessed: { cs: 'nehodnotí se', sk: 'nehodnotí sa', en: 'not assessed' },
  downloadExtract: { cs: 'Stáhnout výpis', sk: 'Stiahnuť výpis', en: 'Download extract' },
  reissue: { cs: 'Vydat znovu', sk: 'Vydať znova', en: 'Reissue' },
  versions: { cs: 'Vydání', sk: 'Vydania', en: 'Versions' },
  versionNumber: {
    cs: '{{version}}. vydání',
    sk: '{{version}}. vydanie',
    en: 'Version {{version}}',
  },
  issuedOn: { cs: 'Vydáno {{date}}', sk: 'Vydané {{date}}', en: 'Issued on {{date}}' },
  current: { cs: 'Platné', sk: 'Platné', en: 'Current' },
  superseded: {
    cs: 'Toto vydání už neplatí, nahradilo je novější.',
    sk: 'Toto vydanie už neplatí, nahradilo ho novšie.',
    en: 'A newer version has replaced this one.',
  },
  reopened: {
    cs: 'Pololetí bylo znovu otevřeno. Rodina toto vysvědčení nyní nevidí.',
    sk: 'Polrok bol znova otvorený. Rodina toto vysvedčenie teraz nevidí.',
    en: 'The semester was reopened. The family cannot see this report card now.',
  },
});
