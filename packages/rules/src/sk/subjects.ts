import type { SchoolType, UsualSubject } from '../school-calendar.ts';

const COMMON_SUBJECTS: UsualSubject[] = [
  { name: 'Slovenský jazyk a literatúra', shortCode: 'SJL' },
  { name: 'Anglický jazyk', shortCode: 'ANJ' },
  { name: 'Nemecký jazyk', shortCode: 'NEJ' },
  { name: 'Matematika', shortCode: 'MAT' },
  { name: 'Informatika', shortCode: 'INF' },
  { name: 'Dejepis', shortCode: 'DEJ' },
  { name: 'Geografia', shortCode: 'GEG' },
  { name: 'Občianska náuka', shortCode: 'OBN' },
  { name: 'Fyzika', shortCode: 'FYZ' },
  { name: 'Chémia', shortCode: 'CHE' },
  { name: 'Biológia', shortCode: 'BIO' },
  { name: 'Etická výchova', shortCode: 'ETV' },
  { name: 'Náboženská výchova', shortCode: 'NBV' },
  { name: 'Telesná a športová výchova', shortCode: 'TSV' },
];

export const SLOVAK_SUBJECTS: Record<SchoolType, UsualSubject[]> = {
  primary: [
    ...COMMON_SUBJECTS,
    { name: 'Prvouka', shortCode: 'PVO' },
    { name: 'Prírodoveda', shortCode: 'PDA' },
    { name: 'Vlastiveda', shortCode: 'VLA' },
    { name: 'Pracovné vyučovanie', shortCode: 'PVC' },
    { name: 'Technika', shortCode: 'THD' },
    { name: 'Hudobná výchova', shortCode: 'HUV' },
    { name: 'Výtvarná výchova', shortCode: 'VYV' },
  ],
  secondary: [
    ...COMMON_SUBJECTS,
    { name: 'Umenie a kultúra', shortCode: 'UKL' },
    { name: 'Ekonomika', shortCode: 'EKO' },
  ],
};
