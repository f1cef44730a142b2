import {
  createFreeDay,
  deleteFreeDay,
  freeDaySchema,
  updateFreeDay,
  type YearCalendar,
} from '@sis/contract/school-setup';
import type { IsoDate } from '@sis/rules/dates';
import type { PlannedFreeDay } from '@sis/rules/school-calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { DataTable } from '../../../ui/data-table.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { AddAction } from '../card-action.tsx';
import { DeleteButton } from '../delete-button.tsx';
import { useSetupTexts } from '../texts.ts';
import { useSchoolTexts } from './texts.ts';

type FreeDay = YearCalendar['freeDays'][number];

function useDatesFormatter(): (freeDay: PlannedFreeDay) => string {
  const { formatDate } = useFormatters();
  return ({ fromDate, toDate }) =>
    fromDate === toDate
      ? formatDate(fromDate)
      : `${formatDate(fromDate, 'dayMonth')} – ${formatDate(toDate)}`;
}

interface FreeDaySheetProps {
  calendar: YearCalendar;
  /** Undefined adds a free day. */
  freeDay?: FreeDay;
  onClose: () => void;
}

function FreeDaySheet({
  calendar: { year, suggestedFreeDays },
  freeDay,
  onClose,
}: FreeDaySheetProps): ReactNode {
  const t = useSchoolTexts();
  const setup = useSetupTexts();
  const formatDates = useDatesFormatter();
  const creation = useMutation(createFreeDay);
  const update = useMutation(updateFreeDay);
  const form = useSheetForm({
    schema: freeDaySchema,
    initialValues: freeDay ?? { name: t('freeDayExample'), fromDate: '', toDate: '' },
    save: (values) =>
      freeDay
        ? update.mutate({ ...values, id: freeDay.id })
        : creation.mutate({ ...values, schoolYearId: year.id }),
    onClose,
  });
  const bounds = { minDate: year.startDate, maxDate: year.endDate };

  /** A single day stays a single day. */
  function changeFromDate(date: IsoDate): void {
    const { fromDate, toDate } = form.values;
    form.setValue('fromDate', date);
    if (toDate === fromDate || toDate < date) {
      form.setValue('toDate', date);
    }
  }

  function applySuggestion(fromDate: IsoDate): void {
    const suggestion = suggestedFreeDays.find((day) => day.fromDate === fromDate);
    if (suggestion) {
      form.setValue('name', suggestion.name);
      form.setValue('fromDate', suggestion.fromDate);
      form.setValue('toDate', suggestion.toDate);
    }
  }

  return (
    <FormSheet
      title={freeDay?.name ?? t('addFreeDay')}
      subtitle={t('freeDayHint')}
      form={form}
      onClose={onClose}
    >
      {!freeDay && suggestedFreeDays.length > 0 && (
        <SelectField
          label={t('suggestedFreeDay')}
          options={suggestedFreeDays.map((day) => ({
            value: day.fromDate,
            label: day.name,
            hint: formatDates(day),
          }))}
          value={form.values.fromDate}
          onChange={applySuggestion}
        />
      )}
      <TextField label={setup('name')} {...form.bindField('name')} />
      <DateField
        label={t('firstDay')}
        {...bounds}
        {...form.bindField('fromDate')}
        onChange={changeFromDate}
      />
      <DateField label={t('lastDay')} {...bounds} {...form.bindField('toDate')} />
      {freeDay && (
        <DeleteButton
          route={deleteFreeDay}
          item={freeDay}
          message={t('deleteFreeDayMessage')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

export function FreeDayList({ calendar }: { calendar: YearCalendar }): ReactNode {
  const t = useSchoolTexts();
  const setup = useSetupTexts();
  const formatDates = useDatesFormatter();
  const [editor, setEditor] = useState<{ freeDay?: FreeDay }>();
  return (
    <>
      <DataTable<FreeDay>
        title={t('freeDays')}
        action={<AddAction label={t('addFreeDay')} onPress={() => setEditor({})} />}
        items={calendar.freeDays}
        getKey={({ id }) => id}
        columns={[
          { title: setup('name'), flex: 1.7, renderCell: ({ name }) => name },
          { title: t('dates'), renderCell: formatDates },
        ]}
        getPhoneRow={(freeDay) => ({ title: freeDay.name, subtitle: formatDates(freeDay) })}
        onItemPress={(freeDay) => setEditor({ freeDay })}
        emptyState={
          <EmptyState icon={CalendarOff} title={t('noFreeDays')} message={t('noFreeDaysHint')} />
        }
      />
      {editor && (
        <FreeDaySheet
          calendar={calendar}
          freeDay={editor.freeDay}
          onClose={() => setEditor(undefined)}
        />
      )}
    </>
  );
}
