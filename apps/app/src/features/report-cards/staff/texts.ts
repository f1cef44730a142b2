import { defineTexts } from '../../../i18n/define-texts.ts';

export const useStaffTexts = defineTexts('reportCardStaff', {
  ownCourses: { cs: 'Moje předměty', sk: 'Moje predmety', en: 'My subjects' },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  subject: { cs: 'Předmět', sk: 'Predmet', en: 'Subject' },
  class: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  teacher: { cs: 'Vyučující', sk: 'Vyučujúci', en: 'Teacher' },
  classTeacher: { cs: 'Třídní učitel', sk: 'Triedny učiteľ', en: 'Class teacher' },
  student: { cs: 'Žák', sk: 'Žiak', en: 'Student' },
  conductShort: { cs: 'Chov.', sk: 'Spr.', en: 'Cond.' },
  overall: { cs: 'Celkově', sk: 'Celkovo', en: 'Overall' },
  confirmedGrades: { cs: 'Potvrzené známky', sk: 'Potvrdené známky', en: 'Confirmed grades' },
  confirmedOf: {
    cs: 'Potvrzeno {{confirmedCount}} z {{totalCount}}',
    sk: 'Potvrdené {{confirmedCount}} z {{totalCount}}',
    en: '{{confirmedCount}} of {{totalCount}} confirmed',
  },
  nothingToAssessTitle: {
    cs: 'Není koho hodnotit',
    sk: 'Niet koho hodnotiť',
    en: 'Nobody to assess',
  },
  nothingToAssessMessage: {
    cs: 'V tomto pololetí zde nejsou žádní žáci. Žáky a předměty přiřazuje vedení školy.',
    sk: 'V tomto polroku tu nie sú žiadni žiaci. Žiakov a predmety priraďuje vedenie školy.',
    en: 'There are no students here in this semester. Management assigns students and subjects.',
  },
  closedMessage: {
    cs: 'Pololetí je uzavřené. Vysvědčení jednoho žáka může vedení školy vydat znovu.',
    sk: 'Polrok je uzavretý. Vysvedčenie jedného žiaka môže vedenie školy vydať znova.',
    en: 'The semester is closed. Management can reissue one student’s report card.',
  },
  hiddenFromFamilies: {
    cs: 'Žáci a rodiče uvidí výsledky až po uzavření pololetí.',
    sk: 'Žiaci a rodičia uvidia výsledky až po uzavretí polroka.',
    en: 'Students and parents see the results only after the semester is closed.',
  },
  tableLegend: {
    cs: 'Čárkovaně: nepotvrzeno, použije se při uzavření. Pomlčka: na vysvědčení nebude.',
    sk: 'Čiarkovane: nepotvrdené, použije sa pri uzavretí. Pomlčka: na vysvedčení nebude.',
    en: 'Dashed: unconfirmed, applied at the close. A dash: left off the report card.',
  },
  proposalLegend: {
    cs: 'Návrh podle průměru je vyznačen čárkovaně.',
    sk: 'Návrh podľa priemeru je vyznačený čiarkovane.',
    en: 'The dashed grade is proposed from the average.',
  },
  printSchool: { cs: 'Výpisy celé školy', sk: 'Výpisy celej školy', en: 'Extracts for the school' },
  printClass: { cs: 'Výpisy třídy', sk: 'Výpisy triedy', en: 'Extracts for the class' },
  average: { cs: 'Průměr {{average}}', sk: 'Priemer {{average}}', en: 'Average {{average}}' },
  noAverage: { cs: 'Bez průměru', sk: 'Bez priemeru', en: 'No average' },
  proposal: { cs: 'návrh {{proposal}}', sk: 'návrh {{proposal}}', en: 'proposal {{proposal}}' },
  unconfirmed: { cs: 'nepotvrzeno', sk: 'nepotvrdené', en: 'unconfirmed' },
  omitted: {
    cs: 'na vysvědčení se neuvádí',
    sk: 'na vysvedčení sa neuvádza',
    en: 'left off the report card',
  },
  acceptProposals: {
    cs: {
      one: 'Potvrdit {{count}} návrh',
      few: 'Potvrdit {{count}} návrhy',
      other: 'Potvrdit {{count}} návrhů',
    },
    sk: {
      one: 'Potvrdiť {{count}} návrh',
      few: 'Potvrdiť {{count}} návrhy',
      other: 'Potvrdiť {{count}} návrhov',
    },
    en: { one: 'Accept {{count}} proposal', other: 'Accept {{count}} proposals' },
  },
  setRemaining: { cs: 'Hromadně', sk: 'Hromadne', en: 'Set all' },
  setRemainingTitle: {
    cs: 'Hodnocení pro všechny nepotvrzené',
    sk: 'Hodnotenie pre všetkých nepotvrdených',
    en: 'Result for everyone unconfirmed',
  },
  setRemainingMessage: {
    cs: {
      one: 'Hodnocení „{{result}}“ dostane {{count}} žák.',
      few: 'Hodnocení „{{result}}“ dostanou {{count}} žáci.',
      other: 'Hodnocení „{{result}}“ dostane {{count}} žáků.',
    },
    sk: {
      one: 'Hodnotenie „{{result}}“ dostane {{count}} žiak.',
      few: 'Hodnotenie „{{result}}“ dostanú {{count}} žiaci.',
      other: 'Hodnotenie „{{result}}“ dostane {{count}} žiakov.',
    },
    en: {
      one: '{{count}} student will get “{{result}}”.',
      other: '{{count}} students will get “{{result}}”.',
    },
  },
  moreOptions: {
    cs: '{{name}}: další možnosti',
    sk: '{{name}}: ďalšie možnosti',
    en: '{{name}}: more options',
  },
  result: { cs: 'Hodnocení', sk: 'Hodnotenie', en: 'Result' },
  verbalText: { cs: 'Slovní hodnocení', sk: 'Slovné hodnotenie', en: 'Verbal assessment' },
  withdraw: { cs: 'Zrušit potvrzení', sk: 'Zrušiť potvrdenie', en: 'Withdraw' },
  history: { cs: 'Historie změn', sk: 'História zmien', en: 'History' },
  operator: { cs: 'Provozovatel', sk: 'Prevádzkovateľ', en: 'Operator' },
  readOnlyResult: {
    cs: 'Výslednou známku mění vyučující předmětu nebo vedení školy.',
    sk: 'Výslednú známku mení vyučujúci predmetu alebo vedenie školy.',
    en: 'Only the subject’s teacher or management can change the final grade.',
  },
  measures: {
    cs: 'Pochvaly a kázeňská opatření',
    sk: 'Pochvaly a výchovné opatrenia',
    en: 'Praise and reprimands',
  },
  addMeasure: {
    cs: 'Přidat pochvalu nebo opatření',
    sk: 'Pridať pochvalu alebo opatrenie',
    en: 'Add praise or a reprimand',
  },
  measureReason: {
    cs: 'Důvod, např. za reprezentaci školy',
    sk: 'Dôvod, napr. za reprezentáciu školy',
    en: 'Reason, as it should be printed',
  },
  closeSemester: { cs: 'Uzavřít pololetí', sk: 'Uzavrieť polrok', en: 'Close the semester' },
  reissueTitle: {
    cs: 'Nové vydání vysvědčení',
    sk: 'Nové vydanie vysvedčenia',
    en: 'Reissue a report card',
  },
  reissueHint: {
    cs: 'Pro opravnou zkoušku, dodatečné hodnocení nebo opravu chyby. Jméno a datum narození se načtou z matriky. Dřívější vydání zůstanou uložena.',
    sk: 'Pre opravnú skúšku, dodatočné hodnotenie alebo opravu chyby. Meno a dátum narodenia sa načítajú z evidencie. Skoršie vydania zostanú uložené.',
    en: 'For a resit, a late assessment or a mistake. The name and birth date are read from the register. Earlier versions are kept.',
  },
  reissueReason: {
    cs: 'Důvod (uvidí jej i rodina)',
    sk: 'Dôvod (uvidí ho aj rodina)',
    en: 'Reason (the family will see it)',
  },
  issueVersion: {
    cs: 'Vydat nové vysvědčení',
    sk: 'Vydať nové vysvedčenie',
    en: 'Issue the new version',
  },
  reissueConfirmation: {
    cs: 'Nahradí dosavadní vydání a rodina dostane oznámení.',
    sk: 'Nahradí doterajšie vydanie a rodina dostane oznámenie.',
    en: 'It replaces the current version, and the family is notified.',
  },
  issue: { cs: 'Vydat', sk: 'Vydať', en: 'Issue' },
  changed: { cs: 'Změněno', sk: 'Zmenené', en: 'Changed' },
});
