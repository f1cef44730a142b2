import type { Language } from '@sis/contract/fields';

const ENGLISH = {
  timetable: 'Timetable',
  cancelled: 'Cancelled',
  added: 'Extra lesson',
  substitute: 'Cover',
  coveredByColleague: 'Covered by a colleague',
  roomChange: 'Room change',
  tentative: 'Depends on the group',
  needsDate: 'New date to come',
  due: 'Due',
  test: 'Test',
  oral: 'Oral exam',
  homework: 'Homework',
  project: 'Project',
  other: 'Assessment',
};

export type FeedTexts = typeof ENGLISH;

export const FEED_TEXTS: Record<Language, FeedTexts> = {
  en: ENGLISH,
  cs: {
    timetable: 'Rozvrh',
    cancelled: 'Odpadá',
    added: 'Hodina navíc',
    substitute: 'Suplování',
    coveredByColleague: 'Supluje kolega',
    roomChange: 'Jiná učebna',
    tentative: 'Podle skupiny',
    needsDate: 'Čeká na nový termín',
    due: 'Odevzdat',
    test: 'Písemná práce',
    oral: 'Ústní zkoušení',
    homework: 'Domácí úkol',
    project: 'Projekt',
    other: 'Hodnocená práce',
  },
  sk: {
    timetable: 'Rozvrh',
    cancelled: 'Odpadá',
    added: 'Hodina navyše',
    substitute: 'Suplovanie',
    coveredByColleague: 'Supluje kolega',
    roomChange: 'Iná učebňa',
    tentative: 'Podľa skupiny',
    needsDate: 'Čaká na nový termín',
    due: 'Odovzdať',
    test: 'Písomná práca',
    oral: 'Ústna odpoveď',
    homework: 'Domáca úloha',
    project: 'Projekt',
    other: 'Hodnotená práca',
  },
};
