import { addDays, isIsoDate } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Card } from '../../../ui/card.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { ClosedSemesterNotice, type DateRange, useRangeFormatter } from '../labels.tsx';
import { PeriodFields } from './period-fields.tsx';
import { ShortcutChips } from './shortcut-chips.tsx';
import { useExcuseFormTexts } from './texts.ts';
import type { ExcuseForm } from './use-excuse-form.ts';

interface DaysCardProps {
  form: ExcuseForm;
  /** An absence without an excuse, which is offered beside today and tomorrow. */
  suggestedRange?: DateRange | null;
}

export function DaysCard({ form, suggestedRange }: DaysCardProps): ReactNode {
  const t = useExcuseFormTexts();
  const common = useCommonTexts();
  const { formatDate } = useFormatters();
  const formatRange = useRangeFormatter();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const { fromDate, toDate } = form.values;
  const ranges = [
    { label: common('today'), fromDate: today, toDate: today },
    { label: common('tomorrow'), fromDate: tomorrow, toDate: tomorrow },
  ];
  if (suggestedRange && suggestedRange.fromDate < today) {
    ranges.push({ ...suggestedRange, label: formatRange(suggestedRange) });
  }

  function formatDay(date: string): string | undefined {
    return isIsoDate(date) ? formatDate(date, 'weekdayDate') : undefined;
  }

  function setRange(range: DateRange): void {
    form.setValue('fromDate', range.fromDate);
    form.setValue('toDate', range.toDate);
  }

  function setFromDate(date: string): void {
    setRange({ fromDate: date, toDate: isIsoDate(date) && date > toDate ? date : toDate });
  }

  return (
    <Card>
      <ShortcutChips
        label={t('days')}
        shortcuts={ranges.map((range) => ({
          label: range.label,
          isSelected: range.fromDate === fromDate && range.toDate === toDate,
          onPress: () => setRange(range),
        }))}
      />
      <Row align="flex-start">
        <Stack flex={1}>
          <DateField
            label={t('fromDate')}
            hint={formatDay(fromDate)}
            {...form.bindField('fromDate')}
            onChange={setFromDate}
          />
        </Stack>
        <Stack flex={1}>
          <DateField label={t('toDate')} hint={formatDay(toDate)} {...form.bindField('toDate')} />
        </Stack>
      </Row>
      {isIsoDate(fromDate) && <ClosedSemesterNotice fromDate={fromDate} toDate={toDate} />}
      <PeriodFields form={form} />
    </Card>
  );
}
