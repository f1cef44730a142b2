import { defineTexts } from '../../../i18n/define-texts.ts';

export const useEarlyWarningTexts = defineTexts('earlyWarning', {
  title: { cs: 'Včasné varování', sk: 'Včasné varovanie', en: 'Early warning' },
  linkHint: {
    cs: 'Komu hrozí pětka nebo nehodnocení',
    sk: 'Komu hrozí päťka alebo neklasifikovanie',
    en: 'Who may fail or go unassessed',
  },
  allClasses: { cs: 'Všechny třídy', sk: 'Všetky triedy', en: 'All classes' },
  rules: { cs: 'Pravidla', sk: 'Pravidlá', en: 'Rules' },
  failing: { cs: 'Hrozí pětka', sk: 'Hrozí päťka', en: 'At risk of failing' },
  drop: { cs: 'Prudké zhoršení', sk: 'Prudké zhoršenie', en: 'Sharp drop' },
  missedShare: { cs: 'Vysoká absence', sk: 'Vysoká absencia', en: 'High absence' },
  fewGrades: { cs: 'Málo známek', sk: 'Málo známok', en: 'Too few grades' },
  failingRule: {
    cs: 'Průměr {{average}} je horší než {{limit}}.',
    sk: 'Priemer {{average}} je horší ako {{limit}}.',
    en: 'The average of {{average}} is worse than {{limit}}.',
  },
  dropRule: {
    cs: 'Poslední {{gradeCount}} známky mají průměr {{recent}}, dřívější {{earlier}}. Hranice je zhoršení o {{limit}}.',
    sk: 'Posledné {{gradeCount}} známky majú priemer {{recent}}, skoršie {{earlier}}. Hranica je zhoršenie o {{limit}}.',
    en: 'The last {{gradeCount}} grades average {{recent}}, the earlier ones {{earlier}}. The limit is a drop of {{limit}}.',
  },
  missedShareRule: {
    cs: 'Zameškáno {{missed}} z {{recorded}} hodin ({{percent}} %). Hranice je {{limit}} %.',
    sk: 'Vymeškané {{missed}} z {{recorded}} hodín ({{percent}} %). Hranica je {{limit}} %.',
    en: 'Missed {{missed}} of {{recorded}} lessons ({{percent}}%). The limit is {{limit}}%.',
  },
  fewGradesRule: {
    cs: 'Počet známek je {{value}}. Po dvou třetinách pololetí mají být alespoň {{limit}}.',
    sk: 'Počet známok je {{value}}. Po dvoch tretinách polroka majú byť aspoň {{limit}}.',
    en: 'Grades so far: {{value}}. Two thirds into the semester there should be at least {{limit}}.',
  },
  noWarnings: { cs: 'Žádné varování', sk: 'Žiadne varovanie', en: 'No warnings' },
  noWarningsHint: {
    cs: 'Podle zapsaných známek a docházky teď nikomu nic nehrozí.',
    sk: 'Podľa zapísaných známok a dochádzky teraz nikomu nič nehrozí.',
    en: 'The recorded grades and attendance put nobody at risk.',
  },
});
