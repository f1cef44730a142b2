import type { Language } from '@sis/contract/fields';

type Translations = Record<string, Record<Language, string>>;

/** The titles of the export's sections and columns, by their keys in data.json. */
export const LABELS = {
  document: { cs: 'Moje údaje', sk: 'Moje údaje', en: 'My data' },
  people: { cs: 'Osobní údaje', sk: 'Osobné údaje', en: 'Personal details' },
  sessions: { cs: 'Přihlášená zařízení', sk: 'Prihlásené zariadenia', en: 'Signed-in devices' },
  messages: { cs: 'Zprávy', sk: 'Správy', en: 'Messages' },
  notifications: { cs: 'Oznámení', sk: 'Oznámenia', en: 'Notifications' },
  deletionRequests: {
    cs: 'Žádosti o smazání účtu',
    sk: 'Žiadosti o vymazanie účtu',
    en: 'Deletion requests',
  },
  enrollments: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  grades: { cs: 'Známky', sk: 'Známky', en: 'Grades' },
  attendance: {
    cs: 'Absence a pozdní příchody',
    sk: 'Absencie a neskoré príchody',
    en: 'Absences and late arrivals',
  },
  excuses: { cs: 'Omluvenky', sk: 'Ospravedlnenky', en: 'Excuses' },
  submissions: { cs: 'Odevzdané úkoly', sk: 'Odovzdané úlohy', en: 'Submitted work' },
  courses: { cs: 'Výuka', sk: 'Výučba', en: 'Teaching' },
  covers: { cs: 'Suplování', sk: 'Suplovanie', en: 'Cover' },
  staffAbsences: { cs: 'Nepřítomnost', sk: 'Neprítomnosť', en: 'Time away' },
  files: { cs: 'Přiložené soubory', sk: 'Priložené súbory', en: 'Attached files' },
  name: { cs: 'Jméno', sk: 'Meno', en: 'Name' },
  role: { cs: 'Role', sk: 'Rola', en: 'Role' },
  email: { cs: 'E-mail', sk: 'E-mail', en: 'E-mail' },
  birthDate: { cs: 'Datum narození', sk: 'Dátum narodenia', en: 'Date of birth' },
  sex: { cs: 'Pohlaví', sk: 'Pohlavie', en: 'Sex' },
  date: { cs: 'Datum', sk: 'Dátum', en: 'Date' },
  fromDate: { cs: 'Od', sk: 'Od', en: 'From' },
  toDate: { cs: 'Do', sk: 'Do', en: 'To' },
  period: { cs: 'Hodina', sk: 'Hodina', en: 'Period' },
  className: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  subjectName: { cs: 'Předmět', sk: 'Predmet', en: 'Subject' },
  title: { cs: 'Název', sk: 'Názov', en: 'Title' },
  conversation: { cs: 'Konverzace', sk: 'Konverzácia', en: 'Conversation' },
  senderName: { cs: 'Odesílatel', sk: 'Odosielateľ', en: 'Sender' },
  body: { cs: 'Text', sk: 'Text', en: 'Text' },
  grade: { cs: 'Známka', sk: 'Známka', en: 'Grade' },
  points: { cs: 'Body', sk: 'Body', en: 'Points' },
  weight: { cs: 'Váha', sk: 'Váha', en: 'Weight' },
  note: { cs: 'Poznámka', sk: 'Poznámka', en: 'Note' },
  state: { cs: 'Stav', sk: 'Stav', en: 'State' },
  lateMinutes: { cs: 'Zpoždění (min)', sk: 'Meškanie (min)', en: 'Minutes late' },
  reason: { cs: 'Důvod', sk: 'Dôvod', en: 'Reason' },
  rejectReason: { cs: 'Důvod zamítnutí', sk: 'Dôvod zamietnutia', en: 'Reason for rejection' },
} satisfies Translations;

export type LabelKey = keyof typeof LABELS;

/** The columns whose values are keys of `ENUM_LABELS`. */
export const ENUM_COLUMNS: LabelKey[] = ['role', 'sex', 'state', 'grade'];

export const ENUM_LABELS: Translations = {
  admin: { cs: 'vedení školy', sk: 'vedenie školy', en: 'management' },
  teacher: { cs: 'učitel', sk: 'učiteľ', en: 'teacher' },
  student: { cs: 'žák', sk: 'žiak', en: 'student' },
  parent: { cs: 'rodič', sk: 'rodič', en: 'parent' },
  female: { cs: 'ženské', sk: 'ženské', en: 'female' },
  male: { cs: 'mužské', sk: 'mužské', en: 'male' },
  missed: { cs: 'nepsáno', sk: 'nepísané', en: 'missed' },
  late: { cs: 'pozdní příchod', sk: 'neskorý príchod', en: 'late' },
  absent: { cs: 'neomluveno', sk: 'neospravedlnené', en: 'unexcused' },
  excused: { cs: 'omluveno', sk: 'ospravedlnené', en: 'excused' },
  pending: { cs: 'čeká na vyřízení', sk: 'čaká na vybavenie', en: 'pending' },
  approved: { cs: 'schváleno', sk: 'schválené', en: 'approved' },
  rejected: { cs: 'zamítnuto', sk: 'zamietnuté', en: 'rejected' },
  withdrawn: { cs: 'staženo', sk: 'stiahnuté', en: 'withdrawn' },
};
