import type { Schedule } from '@sis/contract/agenda';
import { hasDayEnded, listAgendaDays, type SchoolDay } from '@sis/rules/agenda';
import { addDays, type IsoDate } from '@sis/rules/dates';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { useSchoolTime, useToday } from '../../shell/school-time.ts';
import { Banner } from '../../ui/banner.tsx';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { TestRow } from '../planned-tests/test-list.tsx';
import { formatHours, useAgendaLabels } from './labels.ts';
import { useAgendaTexts } from './texts.ts';

export type AgendaLesson = Schedule['lessons'][number];

/** Returns the date of the next school day, or tomorrow if there is none. */
export function getLastAgendaDate({ lessons }: Schedule, today: IsoDate): IsoDate {
  return lessons.find(({ date }) => date > today)?.date ?? addDays(today, 1);
}

function DayHeader({ day: { date, hours } }: { day: SchoolDay }): ReactNode {
  const t = useAgendaTexts();
  const common = useCommonTexts();
  const today = useToday();
  const { formatDate } = useFormatters();
  const nearbyDayName = { [today]: common('today'), [addDays(today, 1)]: common('tomorrow') }[date];
  return (
    <ListRow
      title={nearbyDayName ?? formatDate(date, 'weekday')}
      subtitle={formatDate(date, nearbyDayName ? 'weekdayDate' : 'dayMonthName')}
      trailing={<Text variant="figure">{hours ? formatHours(hours) : t('dayOff')}</Text>}
    />
  );
}

interface DayCardsProps {
  schedule: Schedule;
  /** Returns the rows between a day's header and its tests. */
  renderLessons: (lessons: AgendaLesson[]) => ReactNode[];
  isHeld?: (lesson: AgendaLesson) => boolean;
}

/** Any holidays, then a card for today and one for the next school day. A day that has ended is last. */
export function DayCards({ schedule, renderLessons, isHeld }: DayCardsProps): ReactNode {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const today = now.date;
  const { formatRange } = useAgendaLabels();
  if (schedule.toDate <= today) {
    return <Banner tone="neutral" message={t('outdated')} />;
  }
  const days = listAgendaDays(schedule.lessons, today, isHeld).sort(
    (left, right) => Number(hasDayEnded(left, now)) - Number(hasDayEnded(right, now)),
  );
  const lastDate = getLastAgendaDate(schedule, today);
  const freeDays = schedule.freeDays.filter(
    ({ fromDate, toDate }) => toDate >= today && fromDate <= lastDate,
  );
  return (
    <>
      {freeDays.map((freeDay) => (
        <Banner
          key={freeDay.fromDate + freeDay.name}
          icon={Sun}
          title={freeDay.name}
          message={formatRange(freeDay)}
        />
      ))}
      {days.length === 0 && <Banner tone="neutral" message={t('noLessons')} />}
      {days.map((day) => (
        <ListCard key={day.date}>
          <DayHeader day={day} />
          {renderLessons(day.lessons)}
          {schedule.tests
            .filter(({ date }) => date === day.date)
            .map((test) => (
              <TestRow key={test.id} test={test} />
            ))}
        </ListCard>
      ))}
    </>
  );
}
