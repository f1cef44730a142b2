import { defineTexts } from '../../i18n/define-texts.ts';

export const useSettingsTexts = defineTexts('notificationSettings', {
  rowSubtitle: {
    cs: 'Na co a kdy upozorňovat',
    sk: 'Na čo a kedy upozorňovať',
    en: 'What to notify about, and when',
  },
  isEnabled: { cs: 'Posílat oznámení', sk: 'Posielať oznámenia', en: 'Send notifications' },
  isEnabledHint: {
    cs: 'Pod zvonkem v aplikaci je najdete vždy.',
    sk: 'Pod zvončekom v aplikácii ich nájdete vždy.',
    en: 'You will always find them under the bell in the app.',
  },
  categories: { cs: 'Na co upozorňovat', sk: 'Na čo upozorňovať', en: 'Notify me about' },
  messages: { cs: 'Zprávy', sk: 'Správy', en: 'Messages' },
  grades: { cs: 'Známky a vysvědčení', sk: 'Známky a vysvedčenia', en: 'Grades and report cards' },
  attendance: { cs: 'Absence', sk: 'Neprítomnosť', en: 'Absences' },
  excuses: { cs: 'Omluvenky', sk: 'Ospravedlnenky', en: 'Excuses' },
  timetable: { cs: 'Změny rozvrhu', sk: 'Zmeny rozvrhu', en: 'Timetable changes' },
  assignments: { cs: 'Úkoly', sk: 'Úlohy', en: 'Assignments' },
  requests: { cs: 'Podněty a žádosti', sk: 'Podnety a žiadosti', en: 'Reports and requests' },
  delivery: { cs: 'Doručování', sk: 'Doručovanie', en: 'Delivery' },
  email: { cs: 'Připomenout e-mailem', sk: 'Pripomenúť e-mailom', en: 'Remind me by e-mail' },
  emailHint: {
    cs: 'Nejvýše jednou denně, když něco zůstane nepřečtené.',
    sk: 'Najviac raz denne, keď niečo zostane neprečítané.',
    en: 'Once a day at most, when something stays unread.',
  },
  quietHours: { cs: 'Doba klidu', sk: 'Čas pokoja', en: 'Quiet hours' },
  quietHoursHint: {
    cs: 'Oznámení počkají, až skončí.',
    sk: 'Oznámenia počkajú, kým sa skončí.',
    en: 'Notifications wait until they end.',
  },
  quietFrom: { cs: 'Od', sk: 'Od', en: 'From' },
  quietTo: { cs: 'Do', sk: 'Do', en: 'Until' },
  incompleteTime: { cs: 'Zadejte celý čas.', sk: 'Zadajte celý čas.', en: 'Enter the whole time.' },
  askMessage: {
    cs: 'Chcete vědět o novinkách, i když se do aplikace zrovna nedíváte?',
    sk: 'Chcete vedieť o novinkách, aj keď sa do aplikácie práve nepozeráte?',
    en: 'Do you want to hear of news while you are not looking at the app?',
  },
  allow: { cs: 'Povolit', sk: 'Povoliť', en: 'Allow' },
  deniedTitle: {
    cs: 'Oznámení jsou zakázaná',
    sk: 'Oznámenia sú zakázané',
    en: 'Notifications are blocked',
  },
  unsupportedTitle: {
    cs: 'Tento prohlížeč oznámení neumí',
    sk: 'Tento prehliadač oznámenia nepodporuje',
    en: 'This browser has no notifications',
  },
  stillInApp: {
    cs: 'Zprávy vám dál chodí do aplikace.',
    sk: 'Správy vám naďalej chodia do aplikácie.',
    en: 'Messages still arrive in the app.',
  },
  allowInPhone: {
    cs: 'Oznámení povolíte v nastavení telefonu.',
    sk: 'Oznámenia povolíte v nastaveniach telefónu.',
    en: "You can allow notifications in the phone's settings.",
  },
  allowInBrowser: {
    cs: 'Oznámení povolíte v prohlížeči, v nastavení tohoto webu.',
    sk: 'Oznámenia povolíte v prehliadači, v nastaveniach tohto webu.',
    en: "You can allow notifications in the browser's settings for this site.",
  },
});
