import type { SchoolProfile } from './profile.ts';
import { slovakSecondarySyllabuses } from './slovak-secondary-syllabuses.ts';
import { slovakVocabulary } from './slovak-vocabulary.ts';

export const slovakSecondary: SchoolProfile = {
  name: 'Gymnázium Na Brehu',
  country: 'SK',
  type: 'secondary',
  region: 'Žilinský kraj',
  admin: { givenName: 'Viliam', familyName: 'Hraško', email: 'riaditel@nabrehu.example' },
  emailDomain: 'nabrehu.example',
  vocabulary: slovakVocabulary,
  entryAge: 15,
  firstLevelWithEmail: 1,
  classes: ['I', 'II', 'III', 'IV'].map((numeral, index) => ({
    name: `${numeral}.A`,
    yearLevel: index + 1,
    letter: 'A',
  })),
  classSize: { min: 18, max: 21 },
  personaClassNames: { student: 'II.A', sibling: 'IV.A', teacherChild: 'I.A' },
  teacherSubjectCodes: [
    ['SJL', 'UKL'],
    ['MAT', 'INF'],
    ['BIO', 'CHE'],
    ['NEJ', 'DEJ'],
    ['ANJ'],
    ['ANJ', 'OBN'],
    ['FYZ', 'INF'],
    ['TSV', 'GEG'],
    ['TSV'],
  ],
  syllabuses: slovakSecondarySyllabuses,
  assessmentKinds: [
    { title: 'Päťminútovka', type: 'test', weight: 2, maxPoints: 10 },
    { type: 'homework', weight: 1 },
    { type: 'test', weight: 6, maxPoints: 40 },
    { type: 'oral', weight: 4, studentShare: 0.3 },
    { type: 'test', weight: 4 },
    { type: 'project', weight: 3 },
  ],
  unrecordedLessonRate: 0.03,
};
