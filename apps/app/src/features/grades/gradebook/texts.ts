import { defineTexts } from '../../../i18n/define-texts.ts';

export const useGradebookTexts = defineTexts('gradebook', {
  student: { cs: 'Žák', sk: 'Žiak', en: 'Student' },
  columnLabel: { cs: 'Sloupec {{name}}', sk: 'Stĺpec {{name}}', en: 'Column {{name}}' },
  noGrade: { cs: 'bez známky', sk: 'bez známky', en: 'no grade' },
  leftOn: { cs: 'do {{date}}', sk: 'do {{date}}', en: 'until {{date}}' },
  keyboardHint: {
    cs: 'Šipky: pohyb · 1–5, N nebo body: zápis · Enter: uložit a na dalšího žáka · Esc: zrušit',
    sk: 'Šípky: pohyb · 1–5, N alebo body: zápis · Enter: uložiť a na ďalšieho žiaka · Esc: zrušiť',
    en: 'Arrows: move · 1–5, N or points: type · Enter: save and go to the next student · Esc: cancel',
  },
  openCell: { cs: 'Poznámka a podrobnosti', sk: 'Poznámka a podrobnosti', en: 'Note and details' },
  invalidValue: {
    cs: '„{{text}}“ není známka. Napište 1 až 5, nebo N (nepsáno).',
    sk: '„{{text}}“ nie je známka. Napíšte 1 až 5 alebo N (nepísané).',
    en: '“{{text}}” is not a grade. Type 1 to 5, or N (missed).',
  },
  invalidPoints: {
    cs: 'Napište body od 0 do {{maxPoints}}, nebo N (nepsáno).',
    sk: 'Napíšte body od 0 do {{maxPoints}} alebo N (nepísané).',
    en: 'Type points from 0 to {{maxPoints}}, or N (missed).',
  },
  otherCourseGrades: {
    cs: 'Známky z jiné třídy či skupiny',
    sk: 'Známky z inej triedy či skupiny',
    en: 'Grades from another class or group',
  },
  otherCourseFootnote: {
    cs: '* Žák má v předmětu i známky z jiné třídy či skupiny. Podrobnosti otevřete jeho jménem.',
    sk: '* Žiak má v predmete aj známky z inej triedy či skupiny. Podrobnosti otvoríte jeho menom.',
    en: '* The student also has grades from another class or group. Select the name for details.',
  },
  averageHidden: {
    cs: 'Žák přešel jinam. Průměr závisí i na známkách, které nevidíte, proto se nezobrazuje.',
    sk: 'Žiak prešiel inam. Priemer závisí aj od známok, ktoré nevidíte, preto sa nezobrazuje.',
    en: 'The student has moved. The average also depends on grades that you cannot see, so it is not shown.',
  },
  readOnly: {
    cs: 'Jako třídní učitel můžete známky jen prohlížet.',
    sk: 'Ako triedny učiteľ môžete známky len prezerať.',
    en: 'As the class teacher you can only read these grades.',
  },
  allSubjects: { cs: 'Všechny předměty', sk: 'Všetky predmety', en: 'All subjects' },
  emptyMessage: {
    cs: 'První sloupec založíte tlačítkem Nové známky.',
    sk: 'Prvý stĺpec založíte tlačidlom Nové známky.',
    en: 'Start the first column with New grades.',
  },
});
