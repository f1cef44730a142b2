import { defineTexts } from '../../i18n/define-texts.ts';

export const useExportTexts = defineTexts('exports', {
  download: { cs: 'Stáhnout {{name}}', sk: 'Stiahnuť {{name}}', en: 'Download {{name}}' },
  classBook: { cs: 'Třídní kniha', sk: 'Triedna kniha', en: 'Class book' },
  classBookHint: {
    cs: 'Hodiny, probrané učivo, vyučující a absence za pololetí, připravené k tisku.',
    sk: 'Hodiny, prebrané učivo, vyučujúci a absencie za polrok, pripravené na tlač.',
    en: 'The semester’s lessons, topics, teachers and absences, ready to print.',
  },
  class: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  noClasses: {
    cs: 'Nejprve přidejte třídy v oddílu Třídy.',
    sk: 'Najprv pridajte triedy v časti Triedy.',
    en: 'First add classes under Classes.',
  },
  lists: { cs: 'Seznamy pro Excel', sk: 'Zoznamy pre Excel', en: 'Lists for Excel' },
  students: { cs: 'Žáci', sk: 'Žiaci', en: 'Students' },
  studentsHint: {
    cs: 'Třída, datum narození, průměr a absence',
    sk: 'Trieda, dátum narodenia, priemer a absencie',
    en: 'Class, birth date, average and absence',
  },
  parents: { cs: 'Zákonní zástupci', sk: 'Zákonní zástupcovia', en: 'Parents' },
  parentsHint: {
    cs: 'Kontakty po třídách a žácích',
    sk: 'Kontakty po triedach a žiakoch',
    en: 'Contacts by class and student',
  },
  teachers: { cs: 'Učitelé', sk: 'Učitelia', en: 'Teachers' },
  teachersHint: {
    cs: 'Úvazky, suplování, nezapsané hodiny a známky',
    sk: 'Úväzky, suplovanie, nezapísané hodiny a známky',
    en: 'Load, covers, unrecorded lessons and grades',
  },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  classesHint: {
    cs: 'Počty žáků, průměry a absence',
    sk: 'Počty žiakov, priemery a absencie',
    en: 'Student counts, averages and absence',
  },
  finalGrades: { cs: 'Výsledné známky', sk: 'Výsledné známky', en: 'Final grades' },
  finalGradesHint: {
    cs: 'Uzavřené známky každého žáka po předmětech',
    sk: 'Uzavreté známky každého žiaka po predmetoch',
    en: 'Each student’s confirmed results by subject',
  },
  archive: { cs: 'Archiv celé školy', sk: 'Archív celej školy', en: 'Whole-school archive' },
  archiveHint: {
    cs: 'Záznamy všech školních let jako tabulky CSV, s přílohami úkolů a omluvenek. Zprávy ani přihlašovací údaje v archivu nejsou.',
    sk: 'Záznamy všetkých školských rokov ako tabuľky CSV, s prílohami úloh a ospravedlneniek. Správy ani prihlasovacie údaje v archíve nie sú.',
    en: 'The records of every school year as CSV tables, with the files of assignments and excuses. Messages and credentials are left out.',
  },
  archiveWarning: {
    cs: 'Archiv obsahuje osobní a zdravotní údaje. Uložte ho na bezpečné místo.',
    sk: 'Archív obsahuje osobné a zdravotné údaje. Uložte ho na bezpečné miesto.',
    en: 'The archive holds personal and health data. Store it securely.',
  },
});
