import { countDaysBetween, isIsoDate, type IsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { useToday } from '../../shell/school-time.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pager } from '../../ui/pager.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { getAdjacentWeekday } from './lesson-schedule.ts';
import { useClassBookTexts } from './texts.ts';

const DAY_NAMES_BY_OFFSET = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

interface DayPagerProps {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DayPager({ date, onChange }: DayPagerProps): ReactNode {
  const t = useClassBookTexts();
  const common = useCommonTexts();
  const { formatDate } = useFormatters();
  const today = useToday();
  // Null while the picker is closed.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const dayName = DAY_NAMES_BY_OFFSET.get(countDaysBetween(today, date));

  function selectDate(newDate: IsoDate): void {
    setPickedDate(null);
    onChange(newDate);
  }

  return (
    <>
      <Pager
        title={formatDate(date, 'weekdayDate')}
        subtitle={dayName && common(dayName)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onPrevious={() => onChange(getAdjacentWeekday(date, -1))}
        onNext={() => onChange(getAdjacentWeekday(date, 1))}
        onTitlePress={() => setPickedDate(date)}
      />
      {pickedDate !== null && (
        <Sheet
          title={t('chooseDay')}
          onClose={() => setPickedDate(null)}
          footer={
            <Row>
              <Button
                flex={1}
                variant="soft"
                label={common('today')}
                onPress={() => selectDate(today)}
              />
              <Button
                flex={1}
                label={common('done')}
                disabled={!isIsoDate(pickedDate)}
                onPress={() => selectDate(pickedDate)}
              />
            </Row>
          }
        >
          <DateField label={t('date')} value={pickedDate} onChange={setPickedDate} />
        </Sheet>
      )}
    </>
  );
}
