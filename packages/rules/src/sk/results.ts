import {
  createGenderedTerm,
  FINAL_GRADES,
  isFailingResult,
  meetsHonoursLimits,
  type OverallResult,
  type ResultRules,
  type SemesterAssessment,
  type Term,
  VERBAL_RESULTS,
} from '../results.ts';
import { SLOVAK_SUBJECTS } from './subjects.ts';

const UNGRADED_RESULTS = ['completed', 'notCompleted', 'exempt', 'notAssessed'] as const;

function createAdjectiveTerm(stem: string, english: string): Term {
  return { text: `${stem}ý`, feminine: `${stem}á`, neutral: `${stem}ý(-á)`, english };
}

/** Act 245/2008 section 55a. It counts optional subjects too. */
function decideOverallResult({ subjects, conduct }: SemesterAssessment): OverallResult | null {
  const results = subjects.map(({ result }) => result);
  if (results.some(isFailingResult)) {
    return 'failed';
  }
  // The act has no level for a student who awaits a late assessment (section 56).
  if (results.includes('notAssessed')) {
    return null;
  }
  if (meetsHonoursLimits(results, conduct, { worstGrade: 2, mean: 1.5 })) {
    return 'distinction';
  }
  return meetsHonoursLimits(results, conduct, { worstGrade: 3, mean: 2 }) ? 'veryGood' : 'passed';
}

export const slovakResultRules: ResultRules = {
  // Act 245/2008 section 55, which bars words alone in secondary schools.
  allowedResults: {
    primary: [...FINAL_GRADES, ...UNGRADED_RESULTS, ...VERBAL_RESULTS],
    secondary: [...FINAL_GRADES, ...UNGRADED_RESULTS],
  },
  resultTerms: {
    1: { text: 'výborný', english: 'excellent' },
    2: { text: 'chválitebný', english: 'commendable' },
    3: { text: 'dobrý', english: 'good' },
    4: { text: 'dostatočný', english: 'sufficient' },
    5: { text: 'nedostatočný', english: 'insufficient' },
    completed: createGenderedTerm('absolvoval', 'completed'),
    notCompleted: createGenderedTerm('neabsolvoval', 'not completed'),
    exempt: createAdjectiveTerm('osloboden', 'exempt'),
    // A term of older practice; section 55 does not list it.
    notAssessed: createAdjectiveTerm('neklasifikovan', 'not assessed'),
    verbalPass: createGenderedTerm('slovne: splnil', 'in words: passed', ' požiadavky'),
    verbalFail: createGenderedTerm('slovne: nesplnil', 'in words: failed', ' požiadavky'),
  },
  // Act 245/2008 section 55(17).
  conductTerms: [
    { text: 'veľmi dobré', english: 'very good' },
    { text: 'uspokojivé', english: 'satisfactory' },
    { text: 'menej uspokojivé', english: 'less satisfactory' },
    { text: 'neuspokojivé', english: 'unsatisfactory' },
  ],
  overallTerms: {
    distinction: createGenderedTerm('prospel', 'passed with distinction', ' s vyznamenaním'),
    veryGood: createGenderedTerm('prospel', 'passed very well', ' veľmi dobre'),
    passed: createGenderedTerm('prospel', 'passed'),
    failed: createGenderedTerm('neprospel', 'failed'),
  },
  // Act 245/2008 section 58.
  measureTerms: {
    classTeacherPraise: {
      text: 'pochvala od triedneho učiteľa',
      english: 'class teacher’s praise',
    },
    headPraise: { text: 'pochvala od riaditeľa', english: 'head teacher’s praise' },
    classTeacherWarning: {
      text: 'napomenutie od triedneho učiteľa',
      english: 'class teacher’s warning',
    },
    classTeacherReprimand: {
      text: 'pokarhanie od triedneho učiteľa',
      english: 'class teacher’s reprimand',
    },
    headReprimand: { text: 'pokarhanie od riaditeľa', english: 'head teacher’s reprimand' },
  },
  usualSubjects: SLOVAK_SUBJECTS,
  countsTowardsMean: () => true,
  decideOverallResult,
};
