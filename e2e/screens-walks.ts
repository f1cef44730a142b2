import { DESKTOP } from './fixtures.ts';

export const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

/**
 * Each role is checked at 360 px. Languages, themes and schools are spread over the walks. `sheets`
 * holds, by a path of screens-paths.ts, the names of the buttons that open a sheet or a dialog.
 */
export const WALKS = [
  {
    persona: 'admin',
    schoolKey: 'czech',
    language: 'cs',
    device: { ...SMALL_PHONE, colorScheme: 'light' },
    sheets: {
      'admin?section=overview': [/^Hledat žáka/],
      'admin?section=people': [/^Přidat osobu/],
      'admin?section=classes': [/^Přidat třídu/],
      'admin?section=cover': [/^Zadat nepřítomnost/, /K vyřešení$/],
      'admin?section=invitations': [/^Pozvat všechny/],
      'admin?section=privacy': [/Čeká$/],
      'admin?section=school': [/^Upravit: Profil školy/, /^Upravit: Zvonění/],
      'admin/years/:schoolYearId/classes/:classId/groups': [/^dívky/],
      'admin/years/:schoolYearId/rollover': [/^7\.A/],
      'timetable/lessons/:entryId/:date': [/^Změnit ve stálém rozvrhu/],
    },
  },
  {
    persona: 'admin',
    schoolKey: 'slovak',
    language: 'en',
    device: { ...DESKTOP, colorScheme: 'dark' },
    sheets: {
      'admin?section=subjects': [/^Add subject/],
      'admin/people/:userId': [/^Move to another class/, /^Add a parent/],
      'admin/years/:schoolYearId/classes/:classId': [/^Add course/],
      timetable: [/^Add a lesson/],
      'timetable/lessons/:entryId/:date': [/^Substitute or another room/],
    },
  },
  {
    persona: 'classTeacher',
    schoolKey: 'slovak',
    language: 'sk',
    device: { ...SMALL_PHONE, colorScheme: 'dark' },
    sheets: {
      'assignments/:assignmentId': [/^Zmazať úlohu/],
      'grades/courses/:courseId/entry': [/^Druh:/, /^Ďalšie možnosti:/],
      excuses: [/^Zamietnuť/],
      'excuses/paper': [/^Žiaci:/],
      'report-cards/classes/:classId': [/ · Správanie/, / · Matematika/],
    },
  },
  {
    persona: 'parent',
    schoolKey: 'czech',
    language: 'en',
    device: { ...SMALL_PHONE, colorScheme: 'light' },
    sheets: {
      timetable: [/^Child:/],
      'settings/account': [/^Change e-mail/, /^Authenticator app/],
      'settings/privacy': [/^Request account deletion/],
    },
  },
  {
    persona: 'student',
    schoolKey: 'slovak',
    language: 'sk',
    device: { ...SMALL_PHONE, colorScheme: 'dark' },
    sheets: {
      'messages/new': [/^Trieda:/],
      'conversations/:conversationId': [/^Možnosti správy/],
      'settings/account': [/^Zmeniť heslo/],
    },
  },
] as const;
