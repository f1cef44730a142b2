import { defineTexts } from '../../i18n/define-texts.ts';

export const useOverviewTexts = defineTexts('overview', {
  presentToday: { cs: 'Dnes ve škole', sk: 'Dnes v škole', en: 'At school today' },
  countOfTotal: {
    cs: '{{value}} / {{total}}',
    sk: '{{value}} / {{total}}',
    en: '{{value}} of {{total}}',
  },
  schoolAverage: { cs: 'Průměr školy', sk: 'Priemer školy', en: 'School average' },
  closedGrades: { cs: 'Uzavřené známky', sk: 'Uzavreté známky', en: 'Final grades set' },
  recordedLessons: { cs: 'Zapsané hodiny', sk: 'Zapísané hodiny', en: 'Lessons recorded' },
  percent: { cs: '{{value}} %', sk: '{{value}} %', en: '{{value}}%' },
  hours: { cs: '{{value}} h', sk: '{{value}} h', en: '{{value}} h' },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  class: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  classTeacher: { cs: 'Třídní učitel', sk: 'Triedny učiteľ', en: 'Class teacher' },
  average: { cs: 'Průměr', sk: 'Priemer', en: 'Average' },
  attendance: { cs: 'Docházka', sk: 'Dochádzka', en: 'Attendance' },
  excused: { cs: 'Omluveno', sk: 'Osprav.', en: 'Excused' },
  unexcused: { cs: 'Neomluveno', sk: 'Neosprav.', en: 'Unexcused' },
  students: { cs: 'Žáci', sk: 'Žiaci', en: 'Students' },
  student: { cs: 'Žák', sk: 'Žiak', en: 'Student' },
  hasLeft: { cs: 'už není ve škole', sk: 'už nie je v škole', en: 'has left' },
  noClasses: {
    cs: 'V tomto školním roce nejsou žádné třídy',
    sk: 'V tomto školskom roku nie sú žiadne triedy',
    en: 'This school year has no classes',
  },
  noClassesHint: {
    cs: 'Přidejte je v oddílu Třídy nebo je naimportujte.',
    sk: 'Pridajte ich v časti Triedy alebo ich importujte.',
    en: 'Add them under Classes, or import them.',
  },
  noStudents: {
    cs: 'Ve třídě nejsou žádní žáci',
    sk: 'V triede nie sú žiadni žiaci',
    en: 'The class has no students',
  },
  teachers: { cs: 'Učitelé', sk: 'Učitelia', en: 'Teachers' },
  teacher: { cs: 'Učitel', sk: 'Učiteľ', en: 'Teacher' },
  weeklyLessons: { cs: 'Hodin týdně', sk: 'Hodín týždenne', en: 'Lessons a week' },
  covers: { cs: 'Suplování', sk: 'Suplovanie', en: 'Covers' },
  unrecorded: { cs: 'Nezapsáno', sk: 'Nezapísané', en: 'Unrecorded' },
  gradesGiven: { cs: 'Známek', sk: 'Známok', en: 'Grades given' },
  distribution: { cs: 'Rozložení známek', sk: 'Rozloženie známok', en: 'Grade distribution' },
  gradeShare: {
    cs: 'Známka {{grade}}: {{share}}',
    sk: 'Známka {{grade}}: {{share}}',
    en: 'Grade {{grade}}: {{share}}',
  },
  noGrades: {
    cs: 'V tomto pololetí zatím nejsou žádné známky.',
    sk: 'V tomto polroku zatiaľ nie sú žiadne známky.',
    en: 'There are no grades in this semester yet.',
  },
  needsAttention: { cs: 'Vyžaduje pozornost', sk: 'Vyžaduje pozornosť', en: 'Needs attention' },
  nothingPending: {
    cs: 'Vše je v pořádku',
    sk: 'Všetko je v poriadku',
    en: 'Nothing needs attention',
  },
  uncoveredLessons: {
    cs: {
      one: '{{count}} hodina bez suplování',
      few: '{{count}} hodiny bez suplování',
      other: '{{count}} hodin bez suplování',
    },
    sk: {
      one: '{{count}} hodina bez suplovania',
      few: '{{count}} hodiny bez suplovania',
      other: '{{count}} hodín bez suplovania',
    },
    en: { one: '{{count}} lesson without cover', other: '{{count}} lessons without cover' },
  },
  studentsAtThreshold: {
    cs: {
      one: '{{count}} žák na hranici absence',
      few: '{{count}} žáci na hranici absence',
      other: '{{count}} žáků na hranici absence',
    },
    sk: {
      one: '{{count}} žiak na hranici absencie',
      few: '{{count}} žiaci na hranici absencie',
      other: '{{count}} žiakov na hranici absencie',
    },
    en: {
      one: '{{count}} student at the absence threshold',
      other: '{{count}} students at the absence threshold',
    },
  },
  unrecordedLessons: {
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
  mostUnrecorded: {
    cs: 'Nejvíce {{name}} ({{value}})',
    sk: 'Najviac {{name}} ({{value}})',
    en: 'Most: {{name}} ({{value}})',
  },
  pendingExcuses: {
    cs: {
      one: '{{count}} nevyřízená omluvenka',
      few: '{{count}} nevyřízené omluvenky',
      other: '{{count}} nevyřízených omluvenek',
    },
    sk: {
      one: '{{count}} nevybavená ospravedlnenka',
      few: '{{count}} nevybavené ospravedlnenky',
      other: '{{count}} nevybavených ospravedlneniek',
    },
    en: { one: '{{count}} undecided excuse', other: '{{count}} undecided excuses' },
  },
  pendingDeletions: {
    cs: {
      one: '{{count}} žádost o smazání účtu',
      few: '{{count}} žádosti o smazání účtu',
      other: '{{count}} žádostí o smazání účtu',
    },
    sk: {
      one: '{{count}} žiadosť o vymazanie účtu',
      few: '{{count}} žiadosti o vymazanie účtu',
      other: '{{count}} žiadostí o vymazanie účtu',
    },
    en: { one: '{{count}} deletion request', other: '{{count}} deletion requests' },
  },
  pendingInvitations: {
    cs: {
      one: '{{count}} nepřijatá pozvánka',
      few: '{{count}} nepřijaté pozvánky',
      other: '{{count}} nepřijatých pozvánek',
    },
    sk: {
      one: '{{count}} neprijatá pozvánka',
      few: '{{count}} neprijaté pozvánky',
      other: '{{count}} neprijatých pozvánok',
    },
    en: { one: '{{count}} invitation not accepted', other: '{{count}} invitations not accepted' },
  },
  failedInvitations: {
    cs: 'Prošlé nebo neodeslané: {{value}}',
    sk: 'Neplatné alebo neodoslané: {{value}}',
    en: 'Expired or not sent: {{value}}',
  },
  warnedStudents: {
    cs: {
      one: '{{count}} žák s včasným varováním',
      few: '{{count}} žáci s včasným varováním',
      other: '{{count}} žáků s včasným varováním',
    },
    sk: {
      one: '{{count}} žiak s včasným varovaním',
      few: '{{count}} žiaci s včasným varovaním',
      other: '{{count}} žiakov s včasným varovaním',
    },
    en: {
      one: '{{count}} student with an early warning',
      other: '{{count}} students with an early warning',
    },
  },
  search: {
    cs: 'Hledat žáka, učitele, třídu',
    sk: 'Hľadať žiaka, učiteľa, triedu',
    en: 'Find a student, teacher or class',
  },
  searchField: { cs: 'Jméno nebo třída', sk: 'Meno alebo trieda', en: 'Name or class' },
  moreResults: {
    cs: 'Výsledků je více. Upřesněte hledání.',
    sk: 'Výsledkov je viac. Spresnite hľadanie.',
    en: 'There are more results. Narrow the search.',
  },
  grades: { cs: 'Známky', sk: 'Známky', en: 'Grades' },
  history: { cs: 'Historie změn', sk: 'História zmien', en: 'History' },
  profile: { cs: 'Osobní údaje', sk: 'Osobné údaje', en: 'Personal details' },
  timetable: { cs: 'Rozvrh', sk: 'Rozvrh', en: 'Timetable' },
  classBook: { cs: 'Třídní kniha', sk: 'Triedna kniha', en: 'Class book' },
  reportCards: { cs: 'Vysvědčení', sk: 'Vysvedčenia', en: 'Report cards' },
  completedClasses: { cs: 'Hotové třídy', sk: 'Hotové triedy', en: 'Classes completed' },
  semesterEnd: { cs: 'Konec pololetí', sk: 'Koniec polroka', en: 'End of semester' },
});
