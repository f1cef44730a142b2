import type { SchoolType, UsualSubject } from '../school-calendar.ts';

const COMMON_SUBJECTS: UsualSubject[] = [
  { name: 'Český jazyk a literatura', shortCode: 'ČJ' },
  { name: 'Anglický jazyk', shortCode: 'AJ' },
  { name: 'Německý jazyk', shortCode: 'NJ' },
  { name: 'Matematika', shortCode: 'M' },
  { name: 'Informatika', shortCode: 'INF' },
  { name: 'Dějepis', shortCode: 'D' },
  { name: 'Zeměpis', shortCode: 'Z' },
  { name: 'Fyzika', shortCode: 'F' },
  { name: 'Chemie', shortCode: 'CH' },
  { name: 'Hudební výchova', shortCode: 'HV' },
  { name: 'Výtvarná výchova', shortCode: 'VV' },
  { name: 'Tělesná výchova', shortCode: 'TV' },
];

export const CZECH_SUBJECTS: Record<SchoolType, UsualSubject[]> = {
  primary: [
    ...COMMON_SUBJECTS,
    { name: 'Prvouka', shortCode: 'PRV' },
    { name: 'Přírodověda', shortCode: 'PŘV' },
    { name: 'Vlastivěda', shortCode: 'VL' },
    { name: 'Přírodopis', shortCode: 'PŘ' },
    { name: 'Výchova k občanství', shortCode: 'VO' },
    { name: 'Výchova ke zdraví', shortCode: 'VZ' },
    { name: 'Pracovní činnosti', shortCode: 'PČ' },
  ],
  secondary: [
    ...COMMON_SUBJECTS,
    { name: 'Biologie', shortCode: 'BI' },
    { name: 'Základy společenských věd', shortCode: 'ZSV' },
    { name: 'Ekonomika', shortCode: 'EK' },
  ],
};
