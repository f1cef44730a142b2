import type { Country } from '@sis/rules/country';
import type { ReportedSemester } from '../overview/semester.ts';

/** Exported documents are in the official language of the school's country. */
const TEXTS = {
  students: { CZ: 'Žáci', SK: 'Žiaci' },
  parents: { CZ: 'Zákonní zástupci', SK: 'Zákonní zástupcovia' },
  teachers: { CZ: 'Učitelé', SK: 'Učitelia' },
  classes: { CZ: 'Třídy', SK: 'Triedy' },
  finalGrades: { CZ: 'Výsledné známky', SK: 'Výsledné známky' },
  class: { CZ: 'Třída', SK: 'Trieda' },
  classTeacher: { CZ: 'Třídní učitel', SK: 'Triedny učiteľ' },
  student: { CZ: 'Žák', SK: 'Žiak' },
  studentCount: { CZ: 'Počet žáků', SK: 'Počet žiakov' },
  familyName: { CZ: 'Příjmení', SK: 'Priezvisko' },
  givenName: { CZ: 'Jméno', SK: 'Meno' },
  birthDate: { CZ: 'Datum narození', SK: 'Dátum narodenia' },
  email: { CZ: 'E-mail', SK: 'E-mail' },
  note: { CZ: 'Poznámka', SK: 'Poznámka' },
  hasLeft: { CZ: 'Už není žákem školy', SK: 'Už nie je žiakom školy' },
  average: { CZ: 'Průměr', SK: 'Priemer' },
  recordedHours: { CZ: 'Zapsané hodiny', SK: 'Zapísané hodiny' },
  excusedHours: { CZ: 'Omluvené hodiny', SK: 'Ospravedlnené hodiny' },
  unexcusedHours: { CZ: 'Neomluvené hodiny', SK: 'Neospravedlnené hodiny' },
  lateCount: { CZ: 'Pozdní příchody', SK: 'Neskoré príchody' },
  weeklyLessons: { CZ: 'Hodin týdně', SK: 'Hodín týždenne' },
  covers: { CZ: 'Suplované hodiny', SK: 'Suplované hodiny' },
  unrecordedLessons: { CZ: 'Nezapsané hodiny', SK: 'Nezapísané hodiny' },
  gradeCount: { CZ: 'Udělené známky', SK: 'Udelené známky' },
  classBook: { CZ: 'Třídní kniha', SK: 'Triedna kniha' },
  printedOn: { CZ: 'Stav ke dni', SK: 'Stav ku dňu' },
  subjects: { CZ: 'Předměty', SK: 'Predmety' },
  subject: { CZ: 'Předmět', SK: 'Predmet' },
  teacher: { CZ: 'Vyučující', SK: 'Vyučujúci' },
  period: { CZ: 'Hod.', SK: 'Hod.' },
  lessonNumber: { CZ: 'Č.', SK: 'Č.' },
  topic: { CZ: 'Probrané učivo', SK: 'Prebrané učivo' },
  absences: { CZ: 'Absence', SK: 'Neprítomnosť' },
  cancelled: { CZ: 'Odpadlo', SK: 'Odpadlo' },
  unrecorded: { CZ: 'Nezapsáno', SK: 'Nezapísané' },
  substitute: { CZ: 'supl.', SK: 'supl.' },
  excused: { CZ: 'Omluveno', SK: 'Ospravedlnené' },
  absent: { CZ: 'Neomluveno', SK: 'Neospravedlnené' },
  late: { CZ: 'Pozdě', SK: 'Neskoro' },
} satisfies Record<string, Record<Country, string>>;

export type TextKey = keyof typeof TEXTS;

export function getText(key: TextKey, country: Country): string {
  return TEXTS[key][country];
}

/** "Žáci 1. pololetí 2026-27.xlsx" */
export function buildFileName(
  title: string,
  semester: ReportedSemester,
  extension: string,
): string {
  return `${title} ${semester.name} ${semester.schoolYearName}.${extension}`.replaceAll('/', '-');
}
