import type { Excuse } from '@sis/contract/excuses';
import type { IsoDate } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useExcuseTexts } from './texts.ts';

const STATE_TONES: Record<Excuse['state'], Tone> = {
  pending: 'neutral',
  approved: 'primary',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

type LabelledRange = DateRange & Partial<Pick<Excuse, 'fromPeriodLabel' | 'toPeriodLabel'>>;

export function StateBadge({ state }: Pick<Excuse, 'state'>): ReactNode {
  return <Badge tone={STATE_TONES[state]} label={useExcuseTexts()(state)} />;
}

export function formatStudentWithClass({ studentName, className }: Excuse): string {
  return className ? `${studentName} · ${className}` : studentName;
}

export function useRangeFormatter(): (range: LabelledRange) => string {
  const t = useExcuseTexts();
  const { formatDate } = useFormatters();
  return ({ fromDate, toDate, fromPeriodLabel, toPeriodLabel }) =>
    [
      formatDate(fromDate, 'shortWeekdayDate'),
      fromPeriodLabel && t('fromPeriod', { label: fromPeriodLabel }),
      toDate !== fromDate && `– ${formatDate(toDate, 'shortWeekdayDate')}`,
      toPeriodLabel && t('toPeriod', { label: toPeriodLabel }),
    ]
      .filter(Boolean)
      .join(' ');
}

/** Renders nothing unless the range overlaps a closed semester. */
export function ClosedSemesterNotice({ fromDate, toDate }: DateRange): ReactNode {
  const t = useExcuseTexts();
  const overlapsClosedSemester = useProfile().semesters.some(
    ({ state, startDate, endDate }) =>
      state === 'closed' && startDate <= toDate && endDate >= fromDate,
  );
  return overlapsClosedSemester && <Banner tone="neutral" message={t('closedSemester')} />;
}
