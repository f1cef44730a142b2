import { listExcusePeriods } from '@sis/contract/excuses';
import { findSemesterOn } from '@sis/rules/semesters';
import { type ReactNode, useState } from 'react';
import { formatTime } from '../../../i18n/format.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { useAttendanceTexts } from '../../attendance/texts.ts';
import { useExcuseFormTexts } from './texts.ts';
import type { ExcuseForm } from './use-excuse-form.ts';

/** Stands for null in a list of period numbers. */
const NO_PERIOD = -1;

interface PeriodFieldProps {
  form: ExcuseForm;
  name: 'fromPeriod' | 'toPeriod';
  periodOptions: Option<number>[];
}

function PeriodField({ form, name, periodOptions }: PeriodFieldProps): ReactNode {
  const t = useExcuseFormTexts();
  const { value, onChange, error } = form.bindField(name);
  const emptyOption = {
    value: NO_PERIOD,
    label: t(name === 'fromPeriod' ? 'startOfDay' : 'endOfDay'),
  };
  return (
    <SelectField
      label={t(name)}
      options={[emptyOption, ...periodOptions]}
      value={value ?? NO_PERIOD}
      error={error}
      onChange={(periodNumber) => onChange(periodNumber === NO_PERIOD ? null : periodNumber)}
    />
  );
}

export function PeriodFields({ form }: { form: ExcuseForm }): ReactNode {
  const t = useExcuseFormTexts();
  const attendanceTexts = useAttendanceTexts();
  const { fromDate, fromPeriod, toPeriod } = form.values;
  const [isPartOfDay, setIsPartOfDay] = useState(fromPeriod !== null || toPeriod !== null);
  const currentSemester = useCurrentSemester();
  const { schoolYearId } = findSemesterOn(useProfile().semesters, fromDate) ?? currentSemester;
  const query = useQuery(listExcusePeriods, isPartOfDay ? { schoolYearId } : null);
  const periodOptions = (query.data?.periods ?? []).map(
    ({ number, label, startTime, endTime }) => ({
      value: number,
      label: attendanceTexts('period', { label }),
      hint: `${formatTime(startTime)}–${formatTime(endTime)}`,
    }),
  );

  function togglePartOfDay(isChecked: boolean): void {
    setIsPartOfDay(isChecked);
    if (!isChecked) {
      form.setValue('fromPeriod', null);
      form.setValue('toPeriod', null);
    }
  }

  return (
    <>
      <ChoiceRow label={t('partOfDay')} value={isPartOfDay} onChange={togglePartOfDay} />
      {isPartOfDay && (
        <QueryView query={query}>
          {() => (
            <>
              <PeriodField form={form} name="fromPeriod" periodOptions={periodOptions} />
              <PeriodField form={form} name="toPeriod" periodOptions={periodOptions} />
            </>
          )}
        </QueryView>
      )}
    </>
  );
}
