import type { TimetableErrorCode } from '@sis/contract/timetable';
import { defineTexts } from '../../../i18n/define-texts.ts';
import { addErrorTexts } from '../../../i18n/error-texts.ts';

export const useEditorTexts = defineTexts('timetableEditor', {
  duration: { cs: 'Platnost', sk: 'Platnosť', en: 'Duration' },
  addToSlot: {
    cs: 'Přidat další hodinu ve stejný čas',
    sk: 'Pridať ďalšiu hodinu v rovnakom čase',
    en: 'Add another lesson at this time',
  },
  oneDay: { cs: 'Jen tento den', sk: 'Len tento deň', en: 'This day only' },
  permanent: { cs: 'Trvale', sk: 'Natrvalo', en: 'Permanently' },
  substituteOrRoom: {
    cs: 'Suplování nebo jiná učebna',
    sk: 'Suplovanie alebo iná učebňa',
    en: 'Substitute or another room',
  },
  cancelLesson: { cs: 'Hodina odpadá', sk: 'Hodina odpadá', en: 'Cancel the lesson' },
  moveLesson: { cs: 'Přesunout hodinu', sk: 'Presunúť hodinu', en: 'Move the lesson' },
  undoChange: { cs: 'Vrátit změnu', sk: 'Vrátiť zmenu', en: 'Undo the change' },
  undoChangeMessage: {
    cs: 'Hodina proběhne podle stálého rozvrhu.',
    sk: 'Hodina bude podľa stáleho rozvrhu.',
    en: 'The lesson will take place as in the regular timetable.',
  },
  removeLesson: { cs: 'Odebrat hodinu', sk: 'Odobrať hodinu', en: 'Remove the lesson' },
  removeLessonMessage: {
    cs: 'Přidaná hodina z rozvrhu zmizí.',
    sk: 'Pridaná hodina z rozvrhu zmizne.',
    en: 'The added lesson will disappear from the timetable.',
  },
  replaceEntry: {
    cs: 'Změnit ve stálém rozvrhu',
    sk: 'Zmeniť v stálom rozvrhu',
    en: 'Change in the regular timetable',
  },
  replaceEntryHint: {
    cs: 'Učitel, učebna, den, hodina nebo týdny',
    sk: 'Učiteľ, učebňa, deň, hodina alebo týždne',
    en: 'Teacher, room, day, period or weeks',
  },
  carryHint: {
    cs: 'Pozdější suplování a jiné jednodenní změny se přenesou na hodinu v témže týdnu. V týdnech bez ní se zruší.',
    sk: 'Neskoršie suplovania a iné jednodňové zmeny sa prenesú na hodinu v tom istom týždni. V týždňoch bez nej sa zrušia.',
    en: 'Later one-day changes move to the lesson of the same week. In weeks without it they are dropped.',
  },
  droppedChanges: {
    cs: 'Uloženo. Zrušené jednodenní změny: {{dates}}',
    sk: 'Uložené. Zrušené jednodňové zmeny: {{dates}}',
    en: 'Saved. One-day changes dropped: {{dates}}',
  },
  endEntry: {
    cs: 'Odebrat ze stálého rozvrhu',
    sk: 'Odobrať zo stáleho rozvrhu',
    en: 'Remove from the regular timetable',
  },
  endEntryHint: {
    cs: 'Od tohoto dne hodina z rozvrhu zmizí i se svými jednodenními změnami. Dřívější zápisy zůstanou.',
    sk: 'Od tohto dňa hodina z rozvrhu zmizne aj so svojimi jednodňovými zmenami. Skoršie zápisy zostanú.',
    en: 'From this day the lesson and its one-day changes leave the timetable. Earlier records stay.',
  },
  remove: { cs: 'Odebrat', sk: 'Odobrať', en: 'Remove' },
  substituteTeacher: { cs: 'Supluje', sk: 'Supluje', en: 'Substitute' },
  unchanged: { cs: 'Beze změny', sk: 'Bez zmeny', en: 'No change' },
  noteHint: {
    cs: 'Uvidí ji i žáci a rodiče.',
    sk: 'Uvidia ju aj žiaci a rodičia.',
    en: 'Students and parents see it too.',
  },
  course: { cs: 'Předmět a třída', sk: 'Predmet a trieda', en: 'Subject and class' },
  date: { cs: 'Datum', sk: 'Dátum', en: 'Date' },
  validFrom: { cs: 'Platí od', sk: 'Platí od', en: 'Applies from' },
  weekday: { cs: 'Den', sk: 'Deň', en: 'Day' },
  period: { cs: 'Hodina', sk: 'Hodina', en: 'Period' },
  busy: { cs: 'Obsazeno: {{lesson}}', sk: 'Obsadené: {{lesson}}', en: 'Busy: {{lesson}}' },
  checkingClashes: { cs: 'Hledáme kolize…', sk: 'Hľadáme kolízie…', en: 'Checking for clashes…' },
  noClashes: {
    cs: 'Bez kolizí s jinými hodinami.',
    sk: 'Bez kolízií s inými hodinami.',
    en: 'No clashes with other lessons.',
  },
  clashCheckFailed: {
    cs: 'Kolize se nepodařilo ověřit',
    sk: 'Kolízie sa nepodarilo overiť',
    en: 'Could not check for clashes',
  },
  clashes: {
    cs: {
      one: 'Kolize v rozvrhu',
      few: '{{count}} kolize v rozvrhu',
      other: '{{count}} kolizí v rozvrhu',
    },
    sk: {
      one: 'Kolízia v rozvrhu',
      few: '{{count}} kolízie v rozvrhu',
      other: '{{count}} kolízií v rozvrhu',
    },
    en: { one: 'Timetable clash', other: '{{count}} timetable clashes' },
  },
  teacherClash: {
    cs: '{{name}} už učí: {{lesson}}',
    sk: '{{name}} už učí: {{lesson}}',
    en: '{{name}} is teaching: {{lesson}}',
  },
  roomClash: {
    cs: 'Učebna {{name}} je obsazená: {{lesson}}',
    sk: 'Učebňa {{name}} je obsadená: {{lesson}}',
    en: 'Room {{name}} is taken: {{lesson}}',
  },
  studentsClash: {
    cs: 'Žáci už mají hodinu: {{lesson}}',
    sk: 'Žiaci už majú hodinu: {{lesson}}',
    en: 'The students have a lesson: {{lesson}}',
  },
  saveAnyway: { cs: 'Přesto uložit', sk: 'Napriek tomu uložiť', en: 'Save anyway' },
});

addErrorTexts<TimetableErrorCode>({
  lesson_already_recorded: {
    cs: 'Hodina už je zapsaná v třídní knize, a proto ji nelze zrušit ani přesunout.',
    sk: 'Hodina už je zapísaná v triednej knihe, preto ju nemožno zrušiť ani presunúť.',
    en: 'The lesson is already in the Class Book, so it cannot be cancelled or moved.',
  },
  later_lessons_recorded: {
    cs: 'Od tohoto dne už jsou hodiny zapsané v třídní knize ({{count}}). Zvolte pozdější datum.',
    sk: 'Od tohto dňa už sú hodiny zapísané v triednej knihe ({{count}}). Zvoľte neskorší dátum.',
    en: 'Lessons from this day on are already in the Class Book ({{count}}). Choose a later date.',
  },
  entry_already_ended: {
    cs: 'K tomuto dni už je hodina změněná nebo odebraná. Otevřete ji v týdnu, od kterého má změna platit.',
    sk: 'K tomuto dňu už je hodina zmenená alebo odobratá. Otvorte ju v týždni, od ktorého má zmena platiť.',
    en: 'By this day the lesson is already changed or removed. Open it in the week from which the change should apply.',
  },
  not_school_day: {
    cs: 'V tento den se neučí. Zvolte jiný.',
    sk: 'V tento deň sa neučí. Zvoľte iný.',
    en: 'There is no school on this day. Choose another.',
  },
  lesson_change_empty: {
    cs: 'Vyberte suplujícího učitele nebo jinou učebnu.',
    sk: 'Vyberte suplujúceho učiteľa alebo inú učebňu.',
    en: 'Choose a substitute or another room.',
  },
});
