import type { Country } from './country.ts';
import { czechResultRules } from './cz/results.ts';
import { sortByText } from './names.ts';
import type { OverallResult, ResultRules, SemesterAssessment } from './results.ts';
import type { SchoolType, UsualSubject } from './school-calendar.ts';
import { slovakResultRules } from './sk/results.ts';

const RULES_BY_COUNTRY: Record<Country, ResultRules> = {
  CZ: czechResultRules,
  SK: slovakResultRules,
};

export function getResultRules(country: Country): ResultRules {
  return RULES_BY_COUNTRY[country];
}

export function isValidConduct(country: Country, conduct: number | null): boolean {
  return conduct === null || getResultRules(country).conductTerms[conduct - 1] !== undefined;
}

/** Returns null for a student with no subject, and where the country's law gives no result. */
export function computeOverallResult(
  country: Country,
  assessment: SemesterAssessment,
): OverallResult | null {
  if (!isValidConduct(country, assessment.conduct)) {
    throw new RangeError(`conduct ${assessment.conduct} is not on the scale of ${country}`);
  }
  return assessment.subjects.length === 0
    ? null
    : getResultRules(country).decideOverallResult(assessment);
}

/** Orders subjects as a report card does: compulsory first, the usual ones before the others. */
export function sortSubjects<Subject extends UsualSubject & { isCompulsory: boolean }>(
  subjects: readonly Subject[],
  { country, schoolType }: { country: Country; schoolType: SchoolType },
): Subject[] {
  const usualSubjects = getResultRules(country).usualSubjects[schoolType];
  function getRank(subject: Subject): number {
    const index = usualSubjects.findIndex(({ name }) => name.startsWith(subject.name));
    return index === -1 ? usualSubjects.length : index;
  }
  return sortByText(subjects, ({ name, shortCode }) => `${name} ${shortCode}`, country).sort(
    (left, right) =>
      Number(right.isCompulsory) - Number(left.isCompulsory) || getRank(left) - getRank(right),
  );
}
