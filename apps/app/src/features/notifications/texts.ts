import { defineTexts } from '../../i18n/define-texts.ts';

export const useNotificationTexts = defineTexts('notifications', {
  notifications: { cs: 'Oznámení', sk: 'Oznámenia', en: 'Notifications' },
  bellWithUnread: {
    cs: 'Oznámení, nepřečtená: {{count}}',
    sk: 'Oznámenia, neprečítané: {{count}}',
    en: 'Notifications, unread: {{count}}',
  },
  unreadCount: {
    cs: {
      one: '{{count}} nepřečtené',
      few: '{{count}} nepřečtená',
      other: '{{count}} nepřečtených',
    },
    sk: {
      one: '{{count}} neprečítané',
      few: '{{count}} neprečítané',
      other: '{{count}} neprečítaných',
    },
    en: { one: '{{count}} unread', other: '{{count}} unread' },
  },
  unread: { cs: 'Nové', sk: 'Nové', en: 'New' },
  markAllRead: {
    cs: 'Označit vše jako přečtené',
    sk: 'Označiť všetko ako prečítané',
    en: 'Mark all as read',
  },
  settings: { cs: 'Nastavení oznámení', sk: 'Nastavenia oznámení', en: 'Notification settings' },
  showOlder: { cs: 'Zobrazit starší', sk: 'Zobraziť staršie', en: 'Show older' },
  emptyTitle: {
    cs: 'Zatím žádná oznámení',
    sk: 'Zatiaľ žiadne oznámenia',
    en: 'No notifications yet',
  },
  emptyMessage: {
    cs: 'Až přijde zpráva nebo se ve škole něco změní, uvidíte to tady.',
    sk: 'Keď príde správa alebo sa v škole niečo zmení, uvidíte to tu.',
    en: 'When a message arrives or something changes at school, you will see it here.',
  },
  message: {
    cs: { one: 'Nová zpráva', few: '{{count}} nové zprávy', other: '{{count}} nových zpráv' },
    sk: { one: 'Nová správa', few: '{{count}} nové správy', other: '{{count}} nových správ' },
    en: { one: 'New message', other: '{{count}} new messages' },
  },
  messageReported: { cs: 'Nahlášená zpráva', sk: 'Nahlásená správa', en: 'Reported message' },
  grade: { cs: 'Nová známka', sk: 'Nová známka', en: 'New grade' },
  changedGrade: { cs: 'Změněná známka', sk: 'Zmenená známka', en: 'Changed grade' },
  absence: { cs: 'Absence ve výuce', sk: 'Neprítomnosť na vyučovaní', en: 'Absent from a lesson' },
  absenceWarning: {
    cs: 'Neomluvené hodiny',
    sk: 'Neospravedlnené hodiny',
    en: 'Unexcused lessons',
  },
  threshold: {
    cs: 'Jejich počet dosáhl hranice školy.',
    sk: 'Ich počet dosiahol hranicu školy.',
    en: "Their number has reached the school's threshold.",
  },
  monthly: {
    cs: 'Jejich počet překročil zákonnou hranici za měsíc.',
    sk: 'Ich počet prekročil zákonnú hranicu za mesiac.',
    en: 'Their number is over the legal limit for a month.',
  },
  yearly: {
    cs: 'Jejich počet překročil zákonnou hranici za školní rok.',
    sk: 'Ich počet prekročil zákonnú hranicu za školský rok.',
    en: 'Their number is over the legal limit for a school year.',
  },
  doctorNoteTitle: { cs: 'Potvrzení od lékaře', sk: 'Potvrdenie od lekára', en: "Doctor's note" },
  doctorNote: {
    cs: 'K omluvení nemoci je teď potřeba potvrzení.',
    sk: 'Na ospravedlnenie choroby je teraz potrebné potvrdenie.',
    en: 'An illness now needs a note to be excused.',
  },
  cancelled: { cs: 'Hodina odpadá', sk: 'Hodina odpadá', en: 'Lesson cancelled' },
  substitute: { cs: 'Suplování', sk: 'Suplovanie', en: 'Substitute teacher' },
  room: { cs: 'Změna učebny', sk: 'Zmena učebne', en: 'Room change' },
  added: { cs: 'Přidaná hodina', sk: 'Pridaná hodina', en: 'Lesson added' },
  moved: { cs: 'Přesunutá hodina', sk: 'Presunutá hodina', en: 'Lesson moved' },
  restored: {
    cs: 'Změna rozvrhu zrušena',
    sk: 'Zmena rozvrhu zrušená',
    en: 'Timetable change withdrawn',
  },
  permanent: {
    cs: 'Změna stálého rozvrhu',
    sk: 'Zmena stáleho rozvrhu',
    en: 'Regular timetable changed',
  },
  validFrom: { cs: 'Platí od {{date}}', sk: 'Platí od {{date}}', en: 'From {{date}}' },
  assignment: { cs: 'Nový úkol', sk: 'Nová úloha', en: 'New assignment' },
  assignmentRescheduled: {
    cs: 'Změna termínu úkolu',
    sk: 'Zmena termínu úlohy',
    en: 'Due date changed',
  },
  assignmentReminder: {
    cs: 'Připomínka úkolu',
    sk: 'Pripomienka úlohy',
    en: 'Assignment reminder',
  },
  excuseSubmitted: { cs: 'Nová omluvenka', sk: 'Nová ospravedlnenka', en: 'New excuse' },
  approved: { cs: 'Omluvenka schválena', sk: 'Ospravedlnenka schválená', en: 'Excuse approved' },
  rejected: { cs: 'Omluvenka zamítnuta', sk: 'Ospravedlnenka zamietnutá', en: 'Excuse rejected' },
  reason: { cs: 'Důvod: {{reason}}', sk: 'Dôvod: {{reason}}', en: 'Reason: {{reason}}' },
  reportCard: { cs: 'Nové vysvědčení', sk: 'Nové vysvedčenie', en: 'New report card' },
  deletionRequested: {
    cs: 'Žádost o smazání účtu',
    sk: 'Žiadosť o vymazanie účtu',
    en: 'Account deletion request',
  },
  deletionRejected: {
    cs: 'Smazání účtu zamítnuto',
    sk: 'Vymazanie účtu zamietnuté',
    en: 'Account deletion rejected',
  },
});
