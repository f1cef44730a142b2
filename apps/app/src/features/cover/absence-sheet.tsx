import { createAbsence } from '@sis/contract/cover';
import { idField } from '@sis/contract/fields';
import type { Period } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { DateField } from '../../ui/date-field.tsx';
import type { FieldProps } from '../../ui/field.tsx';
import { useForm } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SelectField } from '../../ui/select.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { toNamedOption, toPersonOption, useDirectoryOn } from '../timetable/directory-options.ts';
import { useTimetableLabels } from '../timetable/labels.ts';
import { useCoverTexts } from './texts.ts';

/** The option that stands for a null period. */
const UNBOUNDED = -1;

const formSchema = createAbsence.input
  .omit(['teacherId', 'classId'])
  .shape({ absenteeId: idField });

interface PeriodFieldProps extends FieldProps<number | null> {
  periods: Period[];
  unboundedLabel: string;
}

function PeriodField({
  periods,
  unboundedLabel,
  value,
  onChange,
  ...props
}: PeriodFieldProps): ReactNode {
  const { formatPeriod } = useTimetableLabels();
  return (
    <SelectField
      {...props}
      options={[
        { value: UNBOUNDED, label: unboundedLabel },
        ...periods.map(({ number, label }) => ({ value: number, label: formatPeriod(label) })),
      ]}
      value={value ?? UNBOUNDED}
      onChange={(number) => onChange(number === UNBOUNDED ? null : number)}
    />
  );
}

interface AbsenceSheetProps {
  date: IsoDate;
  onSaved: (fromDate: IsoDate) => void;
  onClose: () => void;
}

export function AbsenceSheet({ date, onSaved, onClose }: AbsenceSheetProps): ReactNode {
  const t = useCoverTexts();
  const directory = useDirectoryOn(date);
  const { mutate } = useMutation(createAbsence);
  const [kind, setKind] = useState<'teacher' | 'class'>('teacher');
  const form = useForm({
    schema: formSchema,
    initialValues: {
      absenteeId: '',
      fromDate: date,
      toDate: date,
      fromPeriod: null,
      toPeriod: null,
      note: '',
    },
    async onSubmit({ absenteeId, ...values }) {
      await mutate({
        ...values,
        teacherId: kind === 'teacher' ? absenteeId : null,
        classId: kind === 'class' ? absenteeId : null,
      });
      onSaved(values.fromDate);
      onClose();
    },
  });

  function changeFromDate(fromDate: IsoDate): void {
    if (form.values.toDate === form.values.fromDate) {
      form.setValue('toDate', fromDate);
    }
    form.setValue('fromDate', fromDate);
  }

  return (
    <FormSheet title={t('addAbsence')} form={form} onClose={onClose}>
      <SegmentedControl
        label={t('absences')}
        options={[
          { value: 'teacher', label: t('teacher') },
          { value: 'class', label: t('class') },
        ]}
        value={kind}
        onChange={(newKind) => {
          setKind(newKind);
          form.setValue('absenteeId', '');
        }}
      />
      <QueryView query={directory}>
        {({ teachers, classes, periods }) => (
          <>
            <SelectField
              label={t(kind)}
              options={
                kind === 'teacher' ? teachers.map(toPersonOption) : classes.map(toNamedOption)
              }
              {...form.bindField('absenteeId')}
            />
            <Row align="flex-start">
              <Stack flex={1}>
                <DateField
                  label={t('fromDate')}
                  {...form.bindField('fromDate')}
                  onChange={changeFromDate}
                />
                <PeriodField
                  label={t('fromPeriod')}
                  periods={periods}
                  unboundedLabel={t('dayStart')}
                  {...form.bindField('fromPeriod')}
                />
              </Stack>
              <Stack flex={1}>
                <DateField label={t('toDate')} {...form.bindField('toDate')} />
                <PeriodField
                  label={t('toPeriod')}
                  periods={periods}
                  unboundedLabel={t('dayEnd')}
                  {...form.bindField('toPeriod')}
                />
              </Stack>
            </Row>
          </>
        )}
      </QueryView>
      {kind === 'class' && (
        <TextField label={t('note')} hint={t('noteHint')} {...form.bindField('note')} />
      )}
    </FormSheet>
  );
}
