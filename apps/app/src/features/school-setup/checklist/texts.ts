import { defineTexts } from '../../../i18n/define-texts.ts';

export const useChecklistTexts = defineTexts('setupChecklist', {
  title: {
    cs: 'Připravte školu k provozu',
    sk: 'Pripravte školu na prevádzku',
    en: 'Get your school running',
  },
  runningTitle: {
    cs: 'Škola je v provozu',
    sk: 'Škola je v prevádzke',
    en: 'Your school is running',
  },
  progress: {
    cs: 'Hotovo {{done}} z {{total}} kroků',
    sk: 'Hotových {{done}} z {{total}} krokov',
    en: '{{done}} of {{total}} steps done',
  },
  importTitle: {
    cs: 'Máte rozvrh a seznam žáků v souboru?',
    sk: 'Máte rozvrh a zoznam žiakov v súbore?',
    en: 'Have a timetable and a student list in files?',
  },
  importMessage: {
    cs: 'Import z nich založí předměty, učitele, třídy, žáky, rodiče i rozvrh najednou.',
    sk: 'Import z nich založí predmety, učiteľov, triedy, žiakov, rodičov aj rozvrh naraz.',
    en: 'An import creates subjects, teachers, classes, students, parents and the timetable at once.',
  },
  importAction: { cs: 'Importovat soubory', sk: 'Importovať súbory', en: 'Import files' },
  attention: { cs: 'Vyžaduje pozornost', sk: 'Vyžaduje pozornosť', en: 'Needs attention' },
  school: { cs: 'Škola a školní rok', sk: 'Škola a školský rok', en: 'School and school year' },
  schoolHint: {
    cs: 'Vyberte okres nebo kraj a zkontrolujte zvonění a volné dny.',
    sk: 'Vyberte okres alebo kraj a skontrolujte zvonenie a voľné dni.',
    en: 'Choose your district or region, and check the bells and free days.',
  },
  schoolSummary: {
    cs: 'Pololetí, zvonění a volné dny jsou nastavené.',
    sk: 'Polroky, zvonenie a voľné dni sú nastavené.',
    en: 'Semesters, bells and free days are set.',
  },
  subjects: { cs: 'Předměty', sk: 'Predmety', en: 'Subjects' },
  subjectsHint: {
    cs: 'Obvyklé předměty přidáte jedním klepnutím.',
    sk: 'Obvyklé predmety pridáte jedným ťuknutím.',
    en: 'Add the usual subjects with one tap.',
  },
  subjectsSummary: {
    cs: { one: '{{count}} předmět', few: '{{count}} předměty', other: '{{count}} předmětů' },
    sk: { one: '{{count}} predmet', few: '{{count}} predmety', other: '{{count}} predmetov' },
    en: { one: '{{count}} subject', other: '{{count}} subjects' },
  },
  teachers: { cs: 'Učitelé', sk: 'Učitelia', en: 'Teachers' },
  teachersHint: {
    cs: 'Stačí jméno a e-mail.',
    sk: 'Stačí meno a e-mail.',
    en: 'A name and an e-mail address are enough.',
  },
  teachersSummary: {
    cs: { one: '{{count}} učitel', few: '{{count}} učitelé', other: '{{count}} učitelů' },
    sk: { one: '{{count}} učiteľ', few: '{{count}} učitelia', other: '{{count}} učiteľov' },
    en: { one: '{{count}} teacher', other: '{{count}} teachers' },
  },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  classesHint: {
    cs: 'Založte třídy a určete třídní učitele.',
    sk: 'Založte triedy a určte triednych učiteľov.',
    en: 'Create classes and choose their class teachers.',
  },
  classesSummary: {
    cs: { one: '{{count}} třída', few: '{{count}} třídy', other: '{{count}} tříd' },
    sk: { one: '{{count}} trieda', few: '{{count}} triedy', other: '{{count}} tried' },
    en: { one: '{{count}} class', other: '{{count}} classes' },
  },
  students: { cs: 'Žáci a rodiče', sk: 'Žiaci a rodičia', en: 'Students and parents' },
  studentsHint: {
    cs: 'Zapište žáky do tříd a připojte jejich rodiče.',
    sk: 'Zapíšte žiakov do tried a pripojte ich rodičov.',
    en: 'Enrol students in classes and link their parents.',
  },
  studentsSummary: {
    cs: { one: '{{count}} žák', few: '{{count}} žáci', other: '{{count}} žáků' },
    sk: { one: '{{count}} žiak', few: '{{count}} žiaci', other: '{{count}} žiakov' },
    en: { one: '{{count}} student', other: '{{count}} students' },
  },
  courses: { cs: 'Výuka', sk: 'Vyučovanie', en: 'Courses' },
  coursesHint: {
    cs: 'Určete, kdo učí který předmět ve které třídě.',
    sk: 'Určte, kto učí ktorý predmet v ktorej triede.',
    en: 'Say who teaches which subject in which class.',
  },
  coursesSummary: {
    cs: 'Předměty jsou přidělené třídám.',
    sk: 'Predmety sú pridelené triedam.',
    en: 'Subjects are assigned to classes.',
  },
  timetable: { cs: 'Rozvrh', sk: 'Rozvrh', en: 'Timetable' },
  timetableHint: {
    cs: 'Rozmístěte výuku do týdne.',
    sk: 'Rozmiestnite vyučovanie do týždňa.',
    en: 'Place the courses in the week.',
  },
  timetableSummary: {
    cs: 'Stálý rozvrh je založený.',
    sk: 'Stály rozvrh je založený.',
    en: 'The permanent timetable has lessons.',
  },
  invitations: { cs: 'Pozvánky', sk: 'Pozvánky', en: 'Invitations' },
  invitationsHint: {
    cs: 'Pozvěte učitele, rodiče a žáky e-mailem.',
    sk: 'Pozvite učiteľov, rodičov a žiakov e-mailom.',
    en: 'Invite teachers, parents and students by e-mail.',
  },
  invitationsSummary: {
    cs: 'První lidé jsou pozvaní.',
    sk: 'Prví ľudia sú pozvaní.',
    en: 'The first people are invited.',
  },
});
