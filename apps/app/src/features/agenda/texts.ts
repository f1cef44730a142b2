import { defineTexts } from '../../i18n/define-texts.ts';

export const useAgendaTexts = defineTexts('agenda', {
  title: { cs: 'Dnes a zítra', sk: 'Dnes a zajtra', en: 'Today and tomorrow' },
  summary: {
    cs: 'Změny, písemky a úkoly',
    sk: 'Zmeny, písomky a úlohy',
    en: 'Changes, tests and assignments',
  },
  outdated: {
    cs: 'Uložený přehled už neplatí. Nový se načte, jakmile budete online.',
    sk: 'Uložený prehľad už neplatí. Nový sa načíta, keď budete online.',
    en: 'The saved overview is out of date. A new one loads once you are online.',
  },
  onMonday: { cs: 'V pondělí', sk: 'V pondelok', en: 'Monday' },
  onTuesday: { cs: 'V úterý', sk: 'V utorok', en: 'Tuesday' },
  onWednesday: { cs: 'Ve středu', sk: 'V stredu', en: 'Wednesday' },
  onThursday: { cs: 'Ve čtvrtek', sk: 'Vo štvrtok', en: 'Thursday' },
  onFriday: { cs: 'V pátek', sk: 'V piatok', en: 'Friday' },
  atTime: { cs: 'v {{time}}', sk: 'o {{time}}', en: 'at {{time}}' },
  atTimeVocalized: { cs: 've {{time}}', sk: 'o {{time}}', en: 'at {{time}}' },
  regularHours: {
    cs: '{{day}} škola {{hours}}',
    sk: '{{day}} škola {{hours}}',
    en: '{{day}}: school {{hours}}',
  },
  startsLater: {
    cs: '{{day}} začíná až {{atTime}}',
    sk: '{{day}} začína až {{atTime}}',
    en: '{{day}} starts late, {{atTime}}',
  },
  startsEarlier: {
    cs: '{{day}} začíná už {{atTime}}',
    sk: '{{day}} začína už {{atTime}}',
    en: '{{day}} starts early, {{atTime}}',
  },
  endsEarlier: {
    cs: '{{day}} končí už {{atTime}}',
    sk: '{{day}} končí už {{atTime}}',
    en: '{{day}} ends early, {{atTime}}',
  },
  endsLater: {
    cs: '{{day}} končí až {{atTime}}',
    sk: '{{day}} končí až {{atTime}}',
    en: '{{day}} ends late, {{atTime}}',
  },
  ends: {
    cs: '{{day}} končí {{atTime}}',
    sk: '{{day}} končí {{atTime}}',
    en: '{{day}} ends {{atTime}}',
  },
  allCancelled: {
    cs: '{{day}} výuka odpadá',
    sk: '{{day}} vyučovanie odpadá',
    en: '{{day}}: all lessons are cancelled',
  },
  dayOff: { cs: 'Volno', sk: 'Voľno', en: 'No lessons' },
  noLessons: {
    cs: 'V nejbližších týdnech není výuka',
    sk: 'V najbližších týždňoch nie je vyučovanie',
    en: 'No lessons in the coming weeks',
  },
  untilThen: { cs: 'Do té doby: {{name}}', sk: 'Dovtedy: {{name}}', en: 'Until then: {{name}}' },
  subjectCancelled: {
    cs: '{{subject}} odpadá',
    sk: '{{subject}} odpadá',
    en: '{{subject}} is cancelled',
  },
  subjectTest: { cs: 'Písemka: {{subject}}', sk: 'Písomka: {{subject}}', en: 'Test: {{subject}}' },
  cancelledCount: {
    cs: {
      one: 'Odpadá {{count}} hodina',
      few: 'Odpadají {{count}} hodiny',
      other: 'Odpadá {{count}} hodin',
    },
    sk: {
      one: 'Odpadá {{count}} hodina',
      few: 'Odpadajú {{count}} hodiny',
      other: 'Odpadá {{count}} hodín',
    },
    en: { one: '{{count}} lesson cancelled', other: '{{count}} lessons cancelled' },
  },
  changeCount: {
    cs: { one: '{{count}} změna', few: '{{count}} změny', other: '{{count}} změn' },
    sk: { one: '{{count}} zmena', few: '{{count}} zmeny', other: '{{count}} zmien' },
    en: { one: '{{count}} change', other: '{{count}} changes' },
  },
  dueCount: {
    cs: {
      one: '{{count}} úkol k odevzdání',
      few: '{{count}} úkoly k odevzdání',
      other: '{{count}} úkolů k odevzdání',
    },
    sk: {
      one: '{{count}} úloha na odovzdanie',
      few: '{{count}} úlohy na odovzdanie',
      other: '{{count}} úloh na odovzdanie',
    },
    en: { one: '{{count}} assignment due', other: '{{count}} assignments due' },
  },
  newGradeCount: {
    cs: {
      one: '{{count}} nová známka',
      few: '{{count}} nové známky',
      other: '{{count}} nových známek',
    },
    sk: {
      one: '{{count}} nová známka',
      few: '{{count}} nové známky',
      other: '{{count}} nových známok',
    },
    en: { one: '{{count}} new grade', other: '{{count}} new grades' },
  },
  absenceToExcuse: {
    cs: 'Chybí omluvenka',
    sk: 'Chýba ospravedlnenka',
    en: 'An excuse is missing',
  },
  noChanges: {
    cs: 'Podle rozvrhu, beze změn',
    sk: 'Podľa rozvrhu, bez zmien',
    en: 'As timetabled, no changes',
  },
  workDue: { cs: 'Úkoly k odevzdání', sk: 'Úlohy na odovzdanie', en: 'Assignments due' },
  laterCovers: { cs: 'Další suplování', sk: 'Ďalšie suplovanie', en: 'Later covers' },
  laterTests: { cs: 'Další písemky', sk: 'Ďalšie písomky', en: 'Later tests' },
  newGrades: { cs: 'Nové známky', sk: 'Nové známky', en: 'New grades' },
  currentLesson: { cs: 'Teď: {{lesson}}', sk: 'Teraz: {{lesson}}', en: 'Now: {{lesson}}' },
  nextLesson: {
    cs: '{{day}} {{atTime}}: {{lesson}}',
    sk: '{{day}} {{atTime}}: {{lesson}}',
    en: '{{day}} {{atTime}}: {{lesson}}',
  },
  now: { cs: 'Teď', sk: 'Teraz', en: 'Now' },
  coveredBy: { cs: 'Supluje {{name}}', sk: 'Supluje {{name}}', en: 'Covered by {{name}}' },
  tasks: { cs: 'Čeká na vás', sk: 'Čaká na vás', en: 'Waiting for you' },
  coverCount: {
    cs: {
      one: '{{day}} suplujete',
      few: '{{day}} suplujete {{count}} hodiny',
      other: '{{day}} suplujete {{count}} hodin',
    },
    sk: {
      one: '{{day}} suplujete',
      few: '{{day}} suplujete {{count}} hodiny',
      other: '{{day}} suplujete {{count}} hodín',
    },
    en: { one: '{{day}}: {{count}} cover', other: '{{day}}: {{count}} covers' },
  },
  unrecordedCount: {
    cs: {
      one: '{{count}} nezapsaná hodina',
      few: '{{count}} nezapsané hodiny',
      other: '{{count}} nezapsaných hodin',
    },
    sk: {
      one: '{{count}} nezapísaná hodina',
      few: '{{count}} nezapísané hodiny',
      other: '{{count}} nezapísaných hodín',
    },
    en: { one: '{{count}} unrecorded lesson', other: '{{count}} unrecorded lessons' },
  },
  excuseCount: {
    cs: { one: '{{count}} omluvenka', few: '{{count}} omluvenky', other: '{{count}} omluvenek' },
    sk: {
      one: '{{count}} ospravedlnenka',
      few: '{{count}} ospravedlnenky',
      other: '{{count}} ospravedlneniek',
    },
    en: { one: '{{count}} excuse', other: '{{count}} excuses' },
  },
  gradeTest: { cs: 'Oznámkovat: {{title}}', sk: 'Oznámkovať: {{title}}', en: 'Grade: {{title}}' },
  rescheduleTest: {
    cs: 'Vybrat nový termín: {{title}}',
    sk: 'Vybrať nový termín: {{title}}',
    en: 'Reschedule: {{title}}',
  },
  catchUp: { cs: 'Co dohnat', sk: 'Čo dobehnúť', en: 'What I missed' },
  catchUpAfterAbsence: {
    cs: 'Co dohnat po absenci',
    sk: 'Čo dobehnúť po neprítomnosti',
    en: 'Catch up on missed lessons',
  },
  absence: { cs: 'Absence', sk: 'Neprítomnosť', en: 'Absence' },
  missedLessons: { cs: 'Hodiny', sk: 'Hodiny', en: 'Lessons' },
  missedWork: { cs: 'Úkoly', sk: 'Úlohy', en: 'Assignments' },
  missedTests: { cs: 'Písemky', sk: 'Písomky', en: 'Tests' },
  noTopic: {
    cs: 'Téma zatím není zapsané',
    sk: 'Téma zatiaľ nie je zapísaná',
    en: 'No topic recorded yet',
  },
  graded: { cs: 'Oznámkováno', sk: 'Oznámkované', en: 'Graded' },
  notGraded: { cs: 'Bez známky', sk: 'Bez známky', en: 'No grade' },
  nothingMissed: { cs: 'Není co dohánět', sk: 'Nie je čo dobiehať', en: 'Nothing to catch up on' },
  nothingMissedMessage: {
    cs: 'Po absenci tu najdete probranou látku, zadané úkoly a zameškané písemky.',
    sk: 'Po neprítomnosti tu nájdete prebrané učivo, zadané úlohy a zameškané písomky.',
    en: 'After an absence, this lists the topics taught, the work set and the tests missed.',
  },
});
