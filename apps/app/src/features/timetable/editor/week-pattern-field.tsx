import type { WeekCycle, WeeklyRule } from '@sis/contract/timetable';
import { findCurrentSemester } from '@sis/rules/semesters';
import type { ReactNode } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import type { Form } from '../../../ui/form.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { useTimetableLabels } from '../labels.ts';
import { useTimetableTexts } from '../texts.ts';
import type { PlacementValues } from './use-placement-form.ts';

type Pattern = Omit<WeeklyRule, 'weekday'>;

const CALENDAR_PATTERNS = (['every', 'odd', 'even'] as const).map((weekPattern): Pattern => ({
  weekPattern,
  cycleMask: null,
  cycleStartDate: null,
}));

function listCyclePatterns({ startDate, weekCount }: WeekCycle): Pattern[] {
  return Array.from({ length: weekCount }, (_, index) => ({
    weekPattern: 'cycle',
    cycleMask: '1'.padStart(index + 1, '0').padEnd(weekCount, '0'),
    cycleStartDate: startDate,
  }));
}

function getPatternKey({ weekPattern, cycleMask }: Pattern): string {
  return cycleMask ?? weekPattern;
}

/** A school with no cycle yet is offered weeks A and B, counted from the start of its year. */
export function WeekPatternField({
  form,
  cycle,
}: {
  form: Form<PlacementValues>;
  cycle: WeekCycle | null;
}): ReactNode {
  const t = useTimetableTexts();
  const { formatWeekPattern } = useTimetableLabels();
  const { date } = form.values;
  const firstSemesters = useProfile().semesters.filter(({ number }) => number === 1);
  const yearStartDate = findCurrentSemester(firstSemesters, date)?.startDate ?? date;
  const patterns = [
    ...CALENDAR_PATTERNS,
    ...listCyclePatterns(cycle ?? { startDate: yearStartDate, weekCount: 2 }),
    form.values,
  ];
  const patternsByKey = new Map(patterns.map((pattern) => [getPatternKey(pattern), pattern]));

  function selectPattern(key: string): void {
    const pattern = patternsByKey.get(key) ?? form.values;
    form.setValue('weekPattern', pattern.weekPattern);
    form.setValue('cycleMask', pattern.cycleMask);
    form.setValue('cycleStartDate', pattern.cycleStartDate);
  }

  return (
    <SelectField
      label={t('repeats')}
      options={[...patternsByKey].map(([value, pattern]) => ({
        value,
        label: formatWeekPattern(pattern),
      }))}
      value={getPatternKey(form.values)}
      error={form.bindField('weekPattern').error}
      onChange={selectPattern}
    />
  );
}
