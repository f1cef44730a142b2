import type { Country } from '@sis/rules/country';

const czechTexts = {
  title: 'Výpis z vysvědčení',
  schoolYear: 'školní rok',
  studentName: 'Jméno a příjmení',
  birthDate: 'Datum narození',
  className: 'Třída',
  yearLevel: 'Ročník',
  conduct: 'Chování',
  compulsorySubjects: 'Povinné předměty',
  optionalSubjects: 'Nepovinné předměty',
  assessment: 'Hodnocení',
  overallResult: 'Celkové hodnocení',
  excusedHours: 'Zameškané hodiny omluvené',
  unexcusedHours: 'Zameškané hodiny neomluvené',
  measures: 'Výchovná opatření',
  issueDate: 'Datum vydání',
  version: 'vydání č.',
  replacesEarlierVersions: 'nahrazuje předchozí vydání',
  head: 'ředitel(ka) školy',
  stamp: 'razítko školy',
  classTeacher: 'třídní učitel(ka)',
};

export type ExtractTexts = typeof czechTexts;

/** A document is in the language of the school's country, whatever the interface language. */
export const EXTRACT_TEXTS: Record<Country, ExtractTexts> = {
  CZ: czechTexts,
  SK: {
    title: 'Výpis hodnotenia prospechu a správania',
    schoolYear: 'školský rok',
    studentName: 'Meno a priezvisko',
    birthDate: 'Dátum narodenia',
    className: 'Trieda',
    yearLevel: 'Ročník',
    conduct: 'Správanie',
    compulsorySubjects: 'Povinné predmety',
    optionalSubjects: 'Nepovinné predmety',
    assessment: 'Hodnotenie',
    overallResult: 'Celkové hodnotenie',
    excusedHours: 'Vymeškané hodiny ospravedlnené',
    unexcusedHours: 'Vymeškané hodiny neospravedlnené',
    measures: 'Opatrenia vo výchove',
    issueDate: 'Dátum vydania',
    version: 'vydanie č.',
    replacesEarlierVersions: 'nahrádza predchádzajúce vydania',
    head: 'riaditeľ(ka) školy',
    stamp: 'pečiatka školy',
    classTeacher: 'triedny učiteľ / triedna učiteľka',
  },
};
