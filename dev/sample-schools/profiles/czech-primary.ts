import { czechPrimarySyllabuses } from './czech-primary-syllabuses.ts';
import { czechVocabulary } from './czech-vocabulary.ts';
import type { SchoolProfile } from './profile.ts';

const GENERALIST_COUNT = 5;

export const czechPrimary: SchoolProfile = {
  name: 'Základní škola Pod Lipami',
  country: 'CZ',
  type: 'primary',
  region: 'Olomouc',
  admin: { givenName: 'Dagmar', familyName: 'Vondráčková', email: 'reditelka@podlipami.example' },
  emailDomain: 'podlipami.example',
  vocabulary: czechVocabulary,
  entryAge: 6,
  firstLevelWithEmail: 6,
  classes: [1, 2, 3, 4, 5, 6, 7, 8, 9].map((yearLevel) => ({
    name: `${yearLevel}.A`,
    yearLevel,
    letter: 'A',
  })),
  classSize: { min: 14, max: 17 },
  personaClassNames: { student: '7.A', sibling: '3.A', teacherChild: '4.A' },
  teacherSubjectCodes: [
    ...Array.from({ length: GENERALIST_COUNT }, () => []),
    ['Čj', 'Ov'],
    ['M', 'Inf'],
    ['Aj', 'Nj'],
    ['F', 'Ch', 'Pč'],
    ['Aj', 'Hv'],
    ['D', 'Vv'],
    ['Tv', 'Z'],
    ['Tv', 'Př'],
  ],
  syllabuses: czechPrimarySyllabuses,
  assessmentKinds: [
    { title: 'Desetiminutovka', type: 'test', weight: 3, maxPoints: 10 },
    { type: 'homework', weight: 1 },
    { type: 'test', weight: 8, maxPoints: 30 },
    { type: 'oral', weight: 5, studentShare: 0.35 },
    { type: 'test', weight: 5 },
    { type: 'project', weight: 4 },
  ],
  unrecordedLessonRate: 0.03,
};
