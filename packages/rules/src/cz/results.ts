import {
  createGenderedTerm,
  FINAL_GRADES,
  isFailingResult,
  meetsHonoursLimits,
  type OverallResult,
  type ResultRules,
  type SemesterAssessment,
  VERBAL_RESULTS,
} from '../results.ts';
import { CZECH_SUBJECTS } from './subjects.ts';

/** Decree 48/2005 section 16 as amended by 256/2012 (primary); decree 13/2005 section 3 (secondary). */
function decideOverallResult(assessment: SemesterAssessment): OverallResult {
  const { schoolType, semesterNumber, subjects, conduct } = assessment;
  const compulsorySubjects = subjects.filter(({ isCompulsory }) => isCompulsory);
  const results = compulsorySubjects.map(({ result }) => result);
  // The decrees give no order; a failed subject is taken to outrank an unassessed one.
  if (results.some(isFailingResult)) {
    return 'failed';
  }
  const requiredSubjects = schoolType === 'primary' ? compulsorySubjects : subjects;
  if (requiredSubjects.some(({ result }) => result === 'notAssessed')) {
    return semesterNumber === 1 ? 'notAssessed' : 'failed';
  }
  return meetsHonoursLimits(results, conduct, { worstGrade: 2, mean: 1.5 })
    ? 'distinction'
    : 'passed';
}

export const czechResultRules: ResultRules = {
  // Act 561/2004 sections 51 and 69. A secondary school's overall result needs a grade beside the words.
  allowedResults: {
    primary: [...FINAL_GRADES, 'exempt', 'notAssessed', ...VERBAL_RESULTS],
    secondary: [...FINAL_GRADES, 'exempt', 'notAssessed'],
  },
  // Decree 48/2005 sections 15 and 16; decree 13/2005 section 3.
  resultTerms: {
    1: { text: 'výborný', english: 'excellent' },
    2: { text: 'chvalitebný', english: 'commendable' },
    3: { text: 'dobrý', english: 'good' },
    4: { text: 'dostatečný', english: 'sufficient' },
    5: { text: 'nedostatečný', english: 'insufficient' },
    exempt: createGenderedTerm('uvolněn', 'exempt'),
    notAssessed: createGenderedTerm('nehodnocen', 'not assessed'),
    verbalPass: createGenderedTerm('slovně: prospěl', 'in words: passed'),
    verbalFail: createGenderedTerm('slovně: neprospěl', 'in words: failed'),
  },
  conductTerms: [
    { text: 'velmi dobré', english: 'very good' },
    { text: 'uspokojivé', english: 'satisfactory' },
    { text: 'neuspokojivé', english: 'unsatisfactory' },
  ],
  overallTerms: {
    distinction: createGenderedTerm('prospěl', 'passed with distinction', ' s vyznamenáním'),
    passed: createGenderedTerm('prospěl', 'passed'),
    failed: createGenderedTerm('neprospěl', 'failed'),
    notAssessed: createGenderedTerm('nehodnocen', 'not assessed'),
  },
  // Decree 48/2005 section 17; decree 13/2005 section 10.
  measureTerms: {
    classTeacherPraise: { text: 'pochvala třídního učitele', english: 'class teacher’s praise' },
    headPraise: { text: 'pochvala ředitele školy', english: 'head teacher’s praise' },
    classTeacherWarning: {
      text: 'napomenutí třídního učitele',
      english: 'class teacher’s warning',
    },
    classTeacherReprimand: { text: 'důtka třídního učitele', english: 'class teacher’s reprimand' },
    headReprimand: { text: 'důtka ředitele školy', english: 'head teacher’s reprimand' },
  },
  usualSubjects: CZECH_SUBJECTS,
  countsTowardsMean: ({ isCompulsory }) => isCompulsory,
  decideOverallResult,
};
