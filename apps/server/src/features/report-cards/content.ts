import {
  type ConductRecord,
  createReportCardError,
  type ReportCardContent,
  type ReportCardSubject,
} from '@sis/contract/report-cards-schemas';
import type { Country } from '@sis/rules/country';
import { computeOverallResult, getResultRules, isValidConduct } from '@sis/rules/result-rules';
import { computeMean, formatTerm } from '@sis/rules/results';

type DerivedField = 'conductLabel' | 'overallResult' | 'overallLabel' | 'meanHundredths';

interface ReportCardFacts extends Omit<ReportCardContent, DerivedField | 'subjects' | 'measures'> {
  subjects: Omit<ReportCardSubject, 'label'>[];
  measures: ConductRecord['measures'];
}

export function assertValidConduct(country: Country, conduct: number | null): void {
  if (!isValidConduct(country, conduct)) {
    throw createReportCardError('conduct_not_allowed', { field: 'conduct' });
  }
}

/** Adds the overall result, the mean and the country's labels to `facts`. */
export function buildContent(facts: ReportCardFacts): ReportCardContent {
  const { country, sex, conduct } = facts;
  const rules = getResultRules(country);
  const assessedSubjects = facts.subjects.flatMap(({ result, isCompulsory }) =>
    result ? [{ result, isCompulsory }] : [],
  );
  const countedSubjects = assessedSubjects.filter(rules.countsTowardsMean);
  const overallResult = computeOverallResult(country, { ...facts, subjects: assessedSubjects });
  return {
    ...facts,
    subjects: facts.subjects.map((subject) => ({
      ...subject,
      label: subject.result ? formatTerm(rules.resultTerms[subject.result], sex) : '',
    })),
    conductLabel: conduct ? formatTerm(rules.conductTerms[conduct - 1], sex) : '',
    measures: facts.measures.map(({ kind, reason }) => ({
      kind,
      reason,
      label: formatTerm(rules.measureTerms[kind], sex),
    })),
    overallResult,
    overallLabel: overallResult ? formatTerm(rules.overallTerms[overallResult], sex) : '',
    meanHundredths: computeMean(countedSubjects.map(({ result }) => result)),
  };
}
