import type { AbsenceWarning, WarningKind } from '@sis/rules/absence';
import { useFormatters } from '../../../i18n/format.ts';
import type { Tone } from '../../../ui/theme.ts';
import { useWarningTexts } from './texts.ts';

interface WarningGroup {
  name: 'statutory' | 'doctorNote';
  tone: Tone;
  kinds: WarningKind[];
}

/** The warnings of one group share a banner. */
export const WARNING_GROUPS: WarningGroup[] = [
  { name: 'statutory', tone: 'danger', kinds: ['monthly', 'yearly'] },
  { name: 'doctorNote', tone: 'warning', kinds: ['doctorNoteDays', 'doctorNoteHours'] },
];

/** Returns a function that gives a sentence for each of `warnings` that belongs to `group`. */
export function useWarningFormatter(): (
  warnings: AbsenceWarning[],
  group: WarningGroup,
) => string[] {
  const t = useWarningTexts();
  const { formatDate } = useFormatters();
  return (warnings, { kinds }) =>
    warnings
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ kind, count, limit, fromDate }) =>
        t(kind, {
          value: count,
          limit,
          month: fromDate ? formatDate(fromDate, 'monthYear') : '',
          date: fromDate ? formatDate(fromDate, 'dayMonth') : '',
        }),
      );
}
