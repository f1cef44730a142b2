import { defineTexts } from '../../../i18n/define-texts.ts';

export const useStaffTexts = defineTexts('staffAssignments', {
  upcoming: { cs: 'Aktuální', sk: 'Aktuálne', en: 'Upcoming' },
  past: { cs: 'Po termínu', sk: 'Po termíne', en: 'Past' },
  shownCourses: { cs: 'Zobrazit', sk: 'Zobraziť', en: 'Show' },
  ownCourses: { cs: 'Moje předměty', sk: 'Moje predmety', en: 'My courses' },
  wholeSchool: { cs: 'Celá škola', sk: 'Celá škola', en: 'Whole school' },
  withOwnClass: {
    cs: 'Moje předměty a třída',
    sk: 'Moje predmety a trieda',
    en: 'My courses and class',
  },
  upcomingEmptyTitle: {
    cs: 'Žádné aktuální úkoly',
    sk: 'Žiadne aktuálne úlohy',
    en: 'No upcoming assignments',
  },
  upcomingEmptyMessage: {
    cs: 'Když zadáte úkol, žáci i rodiče dostanou upozornění.',
    sk: 'Keď zadáte úlohu, žiaci aj rodičia dostanú upozornenie.',
    en: 'When you set one, students and parents are notified.',
  },
  pastEmptyTitle: {
    cs: 'Žádné úkoly po termínu',
    sk: 'Žiadne úlohy po termíne',
    en: 'No past assignments',
  },
  pastEmptyMessage: {
    cs: 'Úkol se sem přesune, až uplyne jeho termín.',
    sk: 'Úloha sa sem presunie, keď uplynie jej termín.',
    en: 'An assignment moves here when its due time passes.',
  },
  newAssignment: { cs: 'Nový úkol', sk: 'Nová úloha', en: 'New assignment' },
  editAssignment: { cs: 'Upravit úkol', sk: 'Upraviť úlohu', en: 'Edit assignment' },
  deleteAssignment: { cs: 'Smazat úkol', sk: 'Zmazať úlohu', en: 'Delete assignment' },
  deleteMessage: {
    cs: 'Úkol „{{title}}“ se smaže i s odevzdanými soubory. Zapsané známky zůstanou.',
    sk: 'Úloha „{{title}}“ sa zmaže aj s odovzdanými súbormi. Zapísané známky zostanú.',
    en: '“{{title}}” will be deleted with its submitted files. Recorded grades stay.',
  },
  deleted: { cs: 'Úkol je smazán', sk: 'Úloha je zmazaná', en: 'Assignment deleted' },
  created: { cs: 'Úkol je zadán', sk: 'Úloha je zadaná', en: 'Assignment set' },
  students: { cs: 'Žáci', sk: 'Žiaci', en: 'Students' },
  noStudents: {
    cs: 'V den termínu nemá tento předmět žádné žáky.',
    sk: 'V deň termínu nemá tento predmet žiadnych žiakov.',
    en: 'This course has no students on the due date.',
  },
  grade: { cs: 'Známkovat', sk: 'Známkovať', en: 'Grade' },
  gradeStudent: { cs: 'Známka: {{name}}', sk: 'Známka: {{name}}', en: 'Grade: {{name}}' },
  downloadAll: { cs: 'Stáhnout vše (ZIP)', sk: 'Stiahnuť všetko (ZIP)', en: 'Download all (ZIP)' },
  remind: { cs: 'Připomenout', sk: 'Pripomenúť', en: 'Remind' },
  remindedToday: { cs: 'Připomenuto', sk: 'Pripomenuté', en: 'Reminded' },
  remindMessage: {
    cs: {
      one: 'Upozornění dostane {{count}} žák, kterému úkol chybí, a jeho rodiče.',
      few: 'Upozornění dostanou {{count}} žáci, kterým úkol chybí, a jejich rodiče.',
      other: 'Upozornění dostane {{count}} žáků, kterým úkol chybí, a jejich rodiče.',
    },
    sk: {
      one: 'Upozornenie dostane {{count}} žiak, ktorému úloha chýba, a jeho rodičia.',
      few: 'Upozornenie dostanú {{count}} žiaci, ktorým úloha chýba, a ich rodičia.',
      other: 'Upozornenie dostane {{count}} žiakov, ktorým úloha chýba, a ich rodičia.',
    },
    en: {
      one: '{{count}} student whose work is missing will be notified, and so will their parents.',
      other:
        '{{count}} students whose work is missing will be notified, and so will their parents.',
    },
  },
  sendReminder: { cs: 'Odeslat připomínku', sk: 'Odoslať pripomienku', en: 'Send reminder' },
  reminderSent: {
    cs: 'Připomínka je odeslána. Další půjde poslat zítra.',
    sk: 'Pripomienka je odoslaná. Ďalšiu môžete poslať zajtra.',
    en: 'Reminder sent. You can send another tomorrow.',
  },
  course: { cs: 'Předmět a třída', sk: 'Predmet a trieda', en: 'Course' },
  title: { cs: 'Název', sk: 'Názov', en: 'Title' },
  description: { cs: 'Zadání', sk: 'Zadanie', en: 'Instructions' },
  dueDate: { cs: 'Termín', sk: 'Termín', en: 'Due date' },
  dueTime: { cs: 'Čas', sk: 'Čas', en: 'Time' },
  nextLessons: { cs: 'Příští hodiny', sk: 'Najbližšie hodiny', en: 'Next lessons' },
  submissionKind: { cs: 'Odevzdání', sk: 'Odovzdanie', en: 'Handing in' },
  withFile: { cs: 'Soubor nebo fotka', sk: 'Súbor alebo fotka', en: 'A file or a photo' },
  withFileHint: {
    cs: 'Žáci práci nahrají v aplikaci.',
    sk: 'Žiaci prácu nahrajú v aplikácii.',
    en: 'Students upload their work in the app.',
  },
  withoutFile: { cs: 'Nic se neodevzdává', sk: 'Nič sa neodovzdáva', en: 'Nothing is handed in' },
  withoutFileHint: {
    cs: 'Žáci úkol jen označí jako hotový.',
    sk: 'Žiaci úlohu len označia ako hotovú.',
    en: 'Students just mark the work as done.',
  },
  attachment: { cs: 'Příloha', sk: 'Príloha', en: 'Attachment' },
  create: { cs: 'Zadat úkol', sk: 'Zadať úlohu', en: 'Set assignment' },
});
