import type { Directory } from '@sis/contract/directory';
import type { WeekCycle } from '@sis/contract/timetable';
import { getWeekday } from '@sis/rules/dates';
import { listWorkdays } from '@sis/rules/school-weeks';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../../i18n/format.ts';
import { useToday } from '../../../shell/school-time.ts';
import { DateField } from '../../../ui/date-field.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { MultiSelectField, SelectField } from '../../../ui/select.tsx';
import { useTimetableLabels } from '../labels.ts';
import { useTimetableTexts } from '../texts.ts';
import { NoteField } from './note-field.tsx';
import { useEditorTexts } from './texts.ts';
import type { PlacementForm } from './use-placement-form.ts';
import { WeekPatternField } from './week-pattern-field.tsx';

interface PlacementFieldsProps extends PlacementForm {
  directory: Directory;
  cycle: WeekCycle | null;
  isPermanent: boolean;
  dateHint?: string;
}

export function PlacementFields({
  form,
  clashCheck,
  directory,
  cycle,
  isPermanent,
  dateHint,
}: PlacementFieldsProps): ReactNode {
  const t = useEditorTexts();
  const timetableTexts = useTimetableTexts();
  const { formatDate } = useFormatters();
  const { formatPeriod } = useTimetableLabels();
  const weekdayOptions = listWorkdays(useToday()).map((date) => ({
    value: getWeekday(date),
    label: formatDate(date, 'weekday'),
  }));
  const periodOptions = directory.periods.map(({ id, label, startTime, endTime }) => ({
    value: id,
    label: formatPeriod(label),
    hint: `${formatTime(startTime)}–${formatTime(endTime)}`,
  }));

  return (
    <>
      <DateField
        label={t(isPermanent ? 'validFrom' : 'date')}
        hint={dateHint}
        {...form.bindField('date')}
      />
      <Row align="flex-start">
        {isPermanent && (
          <Stack flex={1}>
            <SelectField
              label={t('weekday')}
              options={weekdayOptions}
              {...form.bindField('weekday')}
            />
          </Stack>
        )}
        <Stack flex={1}>
          <SelectField
            label={t('period')}
            options={periodOptions}
            {...form.bindField('periodId')}
          />
        </Stack>
      </Row>
      {isPermanent && <WeekPatternField form={form} cycle={cycle} />}
      <Row align="flex-start">
        <Stack flex={3}>
          <MultiSelectField
            label={timetableTexts('teacher')}
            options={clashCheck.teacherOptions}
            {...form.bindField('teacherIds')}
          />
        </Stack>
        <Stack flex={2}>
          <MultiSelectField
            label={timetableTexts('room')}
            options={clashCheck.roomOptions}
            {...form.bindField('roomIds')}
          />
        </Stack>
      </Row>
      {!isPermanent && <NoteField {...form.bindField('note')} />}
    </>
  );
}
