import type { Semester } from '@sis/contract/profile';
import { getResultRules } from '@sis/rules/result-rules';
import {
  formatTerm,
  isFinalGrade,
  type OverallResult,
  type ResultRules,
  type SubjectResult,
  type Term,
} from '@sis/rules/results';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { useProfile } from '../../shell/profile-context.ts';
import type { Tone } from '../../ui/theme.ts';

const ABBREVIATION_LENGTH = 4;

export const OVERALL_TONES: Record<OverallResult, Tone> = {
  distinction: 'success',
  veryGood: 'accent',
  passed: 'primary',
  failed: 'danger',
  notAssessed: 'warning',
};

interface Terms {
  rules: ResultRules;
  /** Appends the explanation of `term` to `label` in the English interface. */
  explainLabel: (label: string, term: Term | undefined) => string;
  describeTerm: (term: Term | undefined) => string;
  describeResult: (result: SubjectResult) => string;
  /** A grade, or the start of another result's term, such as "uvol.". */
  abbreviateResult: (result: SubjectResult) => string;
}

/** The terms of the school's country. The interface language can only add an explanation. */
export function useTerms(): Terms {
  const rules = getResultRules(useProfile().school.country);
  const isEnglish = useLanguage() === 'en';
  const explainLabel: Terms['explainLabel'] = (label, term) =>
    isEnglish && term ? `${label} (${term.english})` : label;
  const describeTerm: Terms['describeTerm'] = (term) => explainLabel(formatTerm(term, null), term);
  const describeResult: Terms['describeResult'] = (result) =>
    describeTerm(rules.resultTerms[result]);
  return {
    rules,
    explainLabel,
    describeTerm,
    describeResult,
    abbreviateResult: (result) =>
      isFinalGrade(result) ? result : `${describeResult(result).slice(0, ABBREVIATION_LENGTH)}.`,
  };
}

/** "1. pololetí 2026/27" */
export function useSemesterName({ number, schoolYearName }: Semester): string {
  const common = useCommonTexts();
  return `${common('semesterNumber', { number })} ${schoolYearName}`;
}
