import { defineTexts } from '../../i18n/define-texts.ts';

export const useInsightTexts = defineTexts('gradeInsights', {
  averageTitle: {
    cs: 'Jak vznikl průměr',
    sk: 'Ako vznikol priemer',
    en: 'How this average came about',
  },
  averageHint: {
    cs: 'Výpočet, vývoj a opravy',
    sk: 'Výpočet, vývoj a opravy',
    en: 'The arithmetic, the trend and corrections',
  },
  whatIfTitle: { cs: 'Co kdyby', sk: 'Čo keby', en: 'What if' },
  whatIfHint: {
    cs: 'Co s průměrem udělá další známka',
    sk: 'Čo s priemerom urobí ďalšia známka',
    en: 'What another grade does to the average',
  },
  proposal: { cs: 'Vychází na', sk: 'Vychádza na', en: 'Rounds to' },
  trend: { cs: 'Vývoj v pololetí', sk: 'Vývoj v polroku', en: 'Over the semester' },
  chartLabel: {
    cs: 'Graf průměru: {{points}}',
    sk: 'Graf priemeru: {{points}}',
    en: 'Chart of the average: {{points}}',
  },
  gradeLegend: {
    cs: 'Známka (větší má vyšší váhu)',
    sk: 'Známka (väčšia má vyššiu váhu)',
    en: 'Grade (larger weighs more)',
  },
  calculation: {
    cs: 'Výpočet: známka × váha',
    sk: 'Výpočet: známka × váha',
    en: 'Calculation: grade × weight',
  },
  division: {
    cs: 'Součet dělený součtem vah',
    sk: 'Súčet delený súčtom váh',
    en: 'The sum divided by the total weight',
  },
  minusRule: {
    cs: 'Minus přidává půl stupně: 2- se počítá jako 2,5.',
    sk: 'Mínus pridáva pol stupňa: 2- sa počíta ako 2,5.',
    en: 'A minus adds half a grade: 2- counts as 2.5.',
  },
  rounding: { cs: 'Zaokrouhlení', sk: 'Zaokrúhlenie', en: 'Rounding' },
  roundingRule: {
    cs: 'Průměr se zaokrouhlí na setiny a ten pak na celou známku. Přesná polovina jde ve prospěch žáka: 2,50 vychází na 2, ale 2,51 na 3.',
    sk: 'Priemer sa zaokrúhli na stotiny a ten potom na celú známku. Presná polovica ide v prospech žiaka: 2,50 vychádza na 2, ale 2,51 na 3.',
    en: 'The average is rounded to hundredths, and that to a whole grade. An exact half favours the student: 2.50 gives 2, but 2.51 gives 3.',
  },
  teacherDecides: {
    cs: 'Jde jen o návrh. O známce na vysvědčení rozhoduje učitel.',
    sk: 'Ide len o návrh. O známke na vysvedčení rozhoduje učiteľ.',
    en: 'This is only a proposal. The teacher decides the final grade.',
  },
  notCounted: { cs: 'Do průměru se nepočítá', sk: 'Do priemeru sa nepočíta', en: 'Not counted' },
  pointsOnly: {
    cs: 'Jen body, bez známky',
    sk: 'Len body, bez známky',
    en: 'Points without a grade',
  },
  corrections: { cs: 'Opravy', sk: 'Opravy', en: 'Corrections' },
  noCorrections: {
    cs: 'Žádná z těchto známek nebyla opravena.',
    sk: 'Žiadna z týchto známok nebola opravená.',
    en: 'None of these grades has been corrected.',
  },
  value: { cs: 'Známka', sk: 'Známka', en: 'Grade' },
  points: { cs: 'Body', sk: 'Body', en: 'Points' },
  weight: { cs: 'Váha', sk: 'Váha', en: 'Weight' },
  maxPoints: { cs: 'Maximum bodů', sk: 'Maximum bodov', en: 'Maximum points' },
  tryGrades: { cs: 'Zkusit známky', sk: 'Skúsiť známky', en: 'Try grades' },
  reachGoal: { cs: 'Dosáhnout cíle', sk: 'Dosiahnuť cieľ', en: 'Reach a goal' },
  result: { cs: 'Výsledek', sk: 'Výsledok', en: 'Result' },
  currentAverage: { cs: 'Průměr teď', sk: 'Priemer teraz', en: 'Now' },
  newAverage: { cs: 'Byl by', sk: 'Bol by', en: 'Would be' },
  addGrade: { cs: 'Přidat známku', sk: 'Pridať známku', en: 'Add a grade' },
  triedGrades: { cs: 'Známky na zkoušku', sk: 'Známky na skúšku', en: 'Grades being tried' },
  removeGrade: {
    cs: 'Odebrat známku {{value}}',
    sk: 'Odobrať známku {{value}}',
    en: 'Remove grade {{value}}',
  },
  nothingSaved: {
    cs: 'Nic se neukládá a nikdo jiný to nevidí.',
    sk: 'Nič sa neukladá a nikto iný to nevidí.',
    en: 'Nothing is saved, and nobody else sees it.',
  },
  goal: { cs: 'Cílová známka', sk: 'Cieľová známka', en: 'Goal' },
  goalHeld: {
    cs: 'Cíl teď vychází. Udrží ho další známka:',
    sk: 'Cieľ teraz vychádza. Udrží ho ďalšia známka:',
    en: 'The goal is met. It stays so with a next grade of:',
  },
  oneGradeSuffices: {
    cs: 'Stačí jedna z těchto známek',
    sk: 'Stačí jedna z týchto známok',
    en: 'One of these grades is enough',
  },
  moreGradesNeeded: {
    cs: 'Jedna známka nestačí',
    sk: 'Jedna známka nestačí',
    en: 'One grade is not enough',
  },
  seriesAlternative: {
    cs: 'Nebo více jedniček s nižší vahou',
    sk: 'Alebo viac jednotiek s nižšou váhou',
    en: 'Or several 1s of a lower weight',
  },
  anyWeight: { cs: 'S jakoukoli vahou', sk: 'S akoukoľvek váhou', en: 'At any weight' },
  minWeight: {
    cs: 'S vahou alespoň {{weight}}',
    sk: 'S váhou aspoň {{weight}}',
    en: 'At a weight of at least {{weight}}',
  },
  maxWeight: {
    cs: 'S vahou nejvýše {{weight}}',
    sk: 'S váhou najviac {{weight}}',
    en: 'At a weight of at most {{weight}}',
  },
  series: {
    cs: '{{times}}× s vahou {{weight}}',
    sk: '{{times}}× s váhou {{weight}}',
    en: '{{times}} times at weight {{weight}}',
  },
  outcome: {
    cs: 'Průměr {{average}}, vychází na {{proposal}}',
    sk: 'Priemer {{average}}, vychádza na {{proposal}}',
    en: 'Average {{average}}, rounds to {{proposal}}',
  },
  goalUnreachable: {
    cs: 'Na tento cíl by nestačilo ani {{limit}} jedniček.',
    sk: 'Na tento cieľ by nestačilo ani {{limit}} jednotiek.',
    en: 'Even {{limit}} further 1s would not reach this goal.',
  },
});
