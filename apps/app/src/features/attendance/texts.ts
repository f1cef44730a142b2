import { defineTexts } from '../../i18n/define-texts.ts';

export const useAttendanceTexts = defineTexts('attendance', {
  present: { cs: 'Přítomen', sk: 'Prítomný', en: 'Present' },
  late: { cs: 'Pozdě', sk: 'Neskoro', en: 'Late' },
  absent: { cs: 'Chybí', sk: 'Chýba', en: 'Absent' },
  excused: { cs: 'Omluveno', sk: 'Ospravedlnené', en: 'Excused' },
  unexcused: { cs: 'Neomluveno', sk: 'Neospravedlnené', en: 'Unexcused' },
  notRecorded: { cs: 'Zatím nezapsáno', sk: 'Zatiaľ nezapísané', en: 'Not recorded yet' },
  excusedShort: { cs: 'Omluveno', sk: 'Osprav.', en: 'Excused' },
  unexcusedShort: { cs: 'Neomluveno', sk: 'Neosprav.', en: 'Unexcused' },
  lateByMinutes: {
    cs: 'Pozdě {{minutes}} min',
    sk: 'Neskoro {{minutes}} min',
    en: '{{minutes}} min late',
  },
  period: {
    cs: '{{label, period(noun: hodina)}}',
    sk: '{{label, period(noun: hodina)}}',
    en: 'Period {{label}}',
  },
  unexcusedHours: {
    cs: {
      one: '{{count}} neomluvená hodina',
      few: '{{count}} neomluvené hodiny',
      other: '{{count}} neomluvených hodin',
    },
    sk: {
      one: '{{count}} neospravedlnená hodina',
      few: '{{count}} neospravedlnené hodiny',
      other: '{{count}} neospravedlnených hodín',
    },
    en: { one: '{{count}} unexcused hour', other: '{{count}} unexcused hours' },
  },
  threshold: {
    cs: 'Hranice školy je {{hours}} za pololetí.',
    sk: 'Hranica školy je {{hours}} za polrok.',
    en: 'The school’s threshold is {{hours}} a semester.',
  },
  view: { cs: 'Zobrazení', sk: 'Zobrazenie', en: 'View' },
  days: { cs: 'Dny', sk: 'Dni', en: 'Days' },
  subjects: { cs: 'Předměty', sk: 'Predmety', en: 'Subjects' },
  excuses: { cs: 'Omluvenky', sk: 'Ospravedlnenky', en: 'Excuses' },
  absencesOnly: {
    cs: 'Jen dny s absencí',
    sk: 'Len dni s absenciou',
    en: 'Absences only',
  },
  noRecordsTitle: {
    cs: 'Zatím žádná docházka',
    sk: 'Zatiaľ žiadna dochádzka',
    en: 'No attendance yet',
  },
  noRecordsMessage: {
    cs: 'Objeví se tu po první zapsané hodině tohoto pololetí.',
    sk: 'Objaví sa tu po prvej zapísanej hodine tohto polroka.',
    en: 'It appears here once the first lesson of this semester is recorded.',
  },
  noAbsences: {
    cs: 'V tomto pololetí bez absence',
    sk: 'V tomto polroku bez absencie',
    en: 'No absences this semester',
  },
  missedHours: {
    cs: 'Zameškané hodiny: {{missed}} / {{recorded}}',
    sk: 'Vymeškané hodiny: {{missed}} / {{recorded}}',
    en: 'Hours missed: {{missed}} of {{recorded}}',
  },
  percent: { cs: '{{percent}} %', sk: '{{percent}} %', en: '{{percent}}%' },

  scope: { cs: 'Třída nebo předmět', sk: 'Trieda alebo predmet', en: 'Class or subject' },
  wholeClass: { cs: 'Celá třída', sk: 'Celá trieda', en: 'Whole class' },
  noScopeTitle: {
    cs: 'Nemáte žádnou třídu ani předmět',
    sk: 'Nemáte žiadnu triedu ani predmet',
    en: 'You have no class or subject',
  },
  noScopeMessage: {
    cs: 'Třídy a předměty přiděluje vedení školy.',
    sk: 'Triedy a predmety prideľuje vedenie školy.',
    en: 'The school’s management assigns classes and subjects.',
  },
  noStudents: {
    cs: 'Ve třídě zatím nejsou žáci',
    sk: 'V triede zatiaľ nie sú žiaci',
    en: 'The class has no students yet',
  },
  studentsAtThreshold: {
    cs: 'Dosažená hranice neomluvených hodin ({{hours}})',
    sk: 'Dosiahnutá hranica neospravedlnených hodín ({{hours}})',
    en: 'Threshold of unexcused hours reached ({{hours}})',
  },
  earlierDays: { cs: 'Předchozí dny', sk: 'Predchádzajúce dni', en: 'Earlier days' },
  laterDays: { cs: 'Další dny', sk: 'Ďalšie dni', en: 'Later days' },
  freeDay: { cs: 'Volno', sk: 'Voľno', en: 'Free day' },
  semesterTotals: { cs: 'Za pololetí', sk: 'Za polrok', en: 'Semester totals' },
  leftClass: { cs: 'Už není ve třídě', sk: 'Už nie je v triede', en: 'No longer in the class' },
});
