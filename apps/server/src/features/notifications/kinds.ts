import type { Language } from '@sis/contract/fields';
import type { NotificationCategory, NotificationKind } from '@sis/contract/notifications';

interface KindDefinition {
  category: NotificationCategory;
  /** Leaves the server in pushes and mail, so it names nobody and nothing. */
  title: Record<Language, string>;
}

export const KINDS: Record<NotificationKind, KindDefinition> = {
  message: {
    category: 'messages',
    title: { cs: 'Nová zpráva', sk: 'Nová správa', en: 'New message' },
  },
  messageReported: {
    category: 'requests',
    title: { cs: 'Nahlášená zpráva', sk: 'Nahlásená správa', en: 'Reported message' },
  },
  grade: { category: 'grades', title: { cs: 'Nová známka', sk: 'Nová známka', en: 'New grade' } },
  absence: {
    category: 'attendance',
    title: {
      cs: 'Nový záznam v docházce',
      sk: 'Nový záznam v dochádzke',
      en: 'New attendance record',
    },
  },
  absenceWarning: {
    category: 'attendance',
    title: { cs: 'Upozornění k docházce', sk: 'Upozornenie k dochádzke', en: 'Attendance notice' },
  },
  timetableChange: {
    category: 'timetable',
    title: { cs: 'Změna v rozvrhu', sk: 'Zmena v rozvrhu', en: 'Timetable change' },
  },
  plannedTest: {
    category: 'timetable',
    title: { cs: 'Plánovaná písemka', sk: 'Plánovaná písomka', en: 'Planned test' },
  },
  assignment: {
    category: 'assignments',
    title: { cs: 'Nový úkol', sk: 'Nová úloha', en: 'New assignment' },
  },
  assignmentRescheduled: {
    category: 'assignments',
    title: { cs: 'Změna termínu úkolu', sk: 'Zmena termínu úlohy', en: 'Due date changed' },
  },
  assignmentReminder: {
    category: 'assignments',
    title: { cs: 'Připomínka úkolu', sk: 'Pripomienka úlohy', en: 'Assignment reminder' },
  },
  excuseSubmitted: {
    category: 'excuses',
    title: { cs: 'Nová omluvenka', sk: 'Nová ospravedlnenka', en: 'New excuse' },
  },
  excuseDecided: {
    category: 'excuses',
    title: {
      cs: 'Omluvenka byla vyřízena',
      sk: 'Ospravedlnenka bola vybavená',
      en: 'Excuse decided',
    },
  },
  reportCard: {
    category: 'grades',
    title: { cs: 'Nové vysvědčení', sk: 'Nové vysvedčenie', en: 'New report card' },
  },
  deletionRequested: {
    category: 'requests',
    title: { cs: 'Nová žádost', sk: 'Nová žiadosť', en: 'New request' },
  },
  deletionRejected: {
    category: 'requests',
    title: { cs: 'Žádost byla vyřízena', sk: 'Žiadosť bola vybavená', en: 'Request decided' },
  },
};
