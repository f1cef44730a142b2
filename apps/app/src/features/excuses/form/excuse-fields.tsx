import { MAX_REASON_LENGTH } from '@sis/contract/excuses';
import { addDays, isIsoDate } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { FormError } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { FileField } from '../../files/file-uploader.tsx';
import { ClosedSemesterNotice, type DateRange, useRangeFormatter } from '../labels.tsx';
import { PeriodFields } from './period-fields.tsx';
import { ShortcutChips } from './shortcut-chips.tsx';
import { useExcuseFormTexts } from './texts.ts';
import type { ExcuseForm } from './use-excuse-form.ts';

const COMMON_REASONS = ['illness', 'appointment', 'competition', 'family', 'transport'] as const;

/** The length of the reason is shown from this many characters. */
const COUNTER_MIN_LENGTH = MAX_REASON_LENGTH * 0.8;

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

export function ReasonCard({
  form,
  children,
}: {
  form: ExcuseForm;
  children?: ReactNode;
}): ReactNode {
  const t = useExcuseFormTexts();
  const { reason } = form.values;
  const commonReasons = COMMON_REASONS.map((key) => t(key));
  const selectedReason = commonReasons.find(
    (text) => reason === text || reason.startsWith(`${text},`),
  );

  /** Replaces the selected common reason and keeps what the user has typed. */
  function selectReason(text: string): void {
    const newReason = selectedReason
      ? text + reason.slice(selectedReason.length)
      : [text, reason.trim()].filter(Boolean).join(', ');
    form.setValue('reason', newReason);
  }

  return (
    <Card>
      <ShortcutChips
        label={t('why')}
        shortcuts={commonReasons.map((text) => ({
          label: text,
          isSelected: text === selectedReason,
          onPress: () => selectReason(text),
        }))}
      />
      <TextField
        multiline
        label={t('reason')}
        hint={
          reason.length < COUNTER_MIN_LENGTH
            ? t('reasonHint')
            : `${reason.length} / ${MAX_REASON_LENGTH}`
        }
        {...form.bindField('reason')}
      />
      {children}
      <FileField label={t('doctorNote')} {...form.bindField('file')} />
    </Card>
  );
}

export function SubmitFooter({ form, label }: { form: ExcuseForm; label: string }): ReactNode {
  return (
    <Stack flex={1} gap={8}>
      <FormError message={form.error} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
