import { defineTexts } from '../../../i18n/define-texts.ts';

export const useWarningTexts = defineTexts('absenceWarnings', {
  pendingHours: {
    cs: {
      one: '{{count}} hodina čeká na schválení omluvenky.',
      few: '{{count}} hodiny čekají na schválení omluvenky.',
      other: '{{count}} hodin čeká na schválení omluvenky.',
    },
    sk: {
      one: '{{count}} hodina čaká na schválenie ospravedlnenky.',
      few: '{{count}} hodiny čakajú na schválenie ospravedlnenky.',
      other: '{{count}} hodín čaká na schválenie ospravedlnenky.',
    },
    en: {
      one: '{{count}} hour awaits approval of an excuse.',
      other: '{{count}} hours await approval of an excuse.',
    },
  },
  statutoryTitle: {
    cs: 'Překročená zákonná hranice',
    sk: 'Prekročená zákonná hranica',
    en: 'Statutory limit exceeded',
  },
  statutoryAdvice: {
    cs: 'Při povinné školní docházce se to oznamuje obci a úřadu práce.',
    sk: 'Pri povinnej školskej dochádzke sa to oznamuje obci a úradu práce.',
    en: 'During compulsory schooling this is reported to the municipality and the labour office.',
  },
  doctorNoteTitle: {
    cs: 'Je třeba potvrzení od lékaře',
    sk: 'Treba potvrdenie od lekára',
    en: 'A doctor’s note is due',
  },
  doctorNoteAdvice: {
    cs: 'Jde-li o nemoc, přiložte ho k omluvence.',
    sk: 'Ak ide o chorobu, priložte ho k ospravedlnenke.',
    en: 'If the cause is illness, attach it to an excuse.',
  },
  threshold: {
    cs: 'Neomluvené hodiny za pololetí: {{value}}, hranice je {{limit}}.',
    sk: 'Neospravedlnené hodiny za polrok: {{value}}, hranica je {{limit}}.',
    en: 'Unexcused hours this semester: {{value}}; the limit is {{limit}}.',
  },
  monthly: {
    cs: '{{month}}: {{value}} neomluvených hodin, hranice je {{limit}}.',
    sk: '{{month}}: {{value}} neospravedlnených hodín, hranica je {{limit}}.',
    en: '{{month}}: {{value}} unexcused hours; the limit is {{limit}}.',
  },
  yearly: {
    cs: 'Školní rok: {{value}} neomluvených hodin, hranice je {{limit}}.',
    sk: 'Školský rok: {{value}} neospravedlnených hodín, hranica je {{limit}}.',
    en: 'School year: {{value}} unexcused hours; the limit is {{limit}}.',
  },
  doctorNoteDays: {
    cs: '{{value}} vyučovacích dní v řadě od {{date}}, bez potvrzení lze {{limit}}.',
    sk: '{{value}} vyučovacích dní po sebe od {{date}}, bez potvrdenia možno {{limit}}.',
    en: '{{value}} school days in a row from {{date}}; {{limit}} are allowed without a note.',
  },
  doctorNoteHours: {
    cs: 'Zameškané hodiny bez potvrzení: {{value}}, za pololetí lze {{limit}}.',
    sk: 'Vymeškané hodiny bez potvrdenia: {{value}}, za polrok možno {{limit}}.',
    en: 'Hours missed without a note: {{value}}; {{limit}} are allowed a semester.',
  },

  missingExcuse: {
    cs: 'Chybí omluvenka: {{range}}',
    sk: 'Chýba ospravedlnenka: {{range}}',
    en: 'No excuse for {{range}}',
  },
  due: {
    cs: 'Třídenní lhůta končí {{date}}',
    sk: 'Trojdňová lehota sa končí {{date}}',
    en: 'The three-day deadline is {{date}}.',
  },
  overdue: {
    cs: 'Třídenní lhůta skončila {{date}} Pošlete ji co nejdřív.',
    sk: 'Trojdňová lehota sa skončila {{date}} Pošlite ju čo najskôr.',
    en: 'The three-day deadline was {{date}}. Send it as soon as you can.',
  },
  noDeadline: {
    cs: 'Pošlete ji co nejdřív.',
    sk: 'Pošlite ju čo najskôr.',
    en: 'Send it as soon as you can.',
  },

  monthlyReport: {
    cs: 'Měsíční výkaz absence',
    sk: 'Mesačný výkaz absencie',
    en: 'Monthly absence report',
  },
  monthlyReportHint: {
    cs: 'Součty pro centrální registr, do 5. dne dalšího měsíce',
    sk: 'Súčty pre centrálny register, do 5. dňa ďalšieho mesiaca',
    en: 'Totals for the central register, due by the 5th of the next month',
  },
  month: { cs: 'Měsíc', sk: 'Mesiac', en: 'Month' },
  downloadClass: {
    cs: 'Stáhnout za třídu (XLSX)',
    sk: 'Stiahnuť za triedu (XLSX)',
    en: 'Download for the class (XLSX)',
  },
  downloadSchool: {
    cs: 'Stáhnout za školu (XLSX)',
    sk: 'Stiahnuť za školu (XLSX)',
    en: 'Download for the school (XLSX)',
  },
});
