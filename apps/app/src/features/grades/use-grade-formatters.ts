import type { AssessmentDetails } from '@sis/contract/grades';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { formatGradeValue, type Mark } from '@sis/rules/grades';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { lowercaseFirstLetter, useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useToday } from '../../shell/school-time.ts';
import { useGradeTexts } from './texts.ts';

interface GradeFormatters {
  /** "17,5/20" */
  formatPoints: (points: number, maxPoints: number | null) => string;
  /** The value if the mark has one, else its points, else empty text. */
  formatResult: (mark: Mark, maxPoints: number | null) => string;
  /** "Dnes", "Včera" or "8. 1." */
  formatDay: (date: IsoDate) => string;
  /** The title, or the type of an untitled assessment. */
  formatName: (details: AssessmentDetails) => string;
  /** "Písemná práce · váha 6 · dnes" */
  formatDetails: (details: AssessmentDetails) => string;
}

export function useGradeFormatters(): GradeFormatters {
  const t = useGradeTexts();
  const common = useCommonTexts();
  const today = useToday();
  const { formatDate, formatNumber } = useFormatters();

  function formatPoints(points: number, maxPoints: number | null): string {
    return formatNumber(points) + (maxPoints ? `/${formatNumber(maxPoints)}` : '');
  }

  function formatDay(date: IsoDate): string {
    if (date === today) {
      return common('today');
    }
    return date === addDays(today, -1) ? common('yesterday') : formatDate(date, 'dayMonth');
  }

  return {
    formatPoints,
    formatDay,
    formatResult({ value, points }, maxPoints) {
      if (value !== null) {
        return formatGradeValue(value);
      }
      return points === null ? '' : formatPoints(points, maxPoints);
    },
    formatName: ({ title, type }) => title || t(type),
    formatDetails: ({ type, weight, date }) =>
      joinParts(t(type), t('weightNumber', { weight }), lowercaseFirstLetter(formatDay(date))),
  };
}
