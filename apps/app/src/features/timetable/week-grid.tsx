import type { Period } from '@sis/contract/lessons';
import type { TimetableOwner, TimetableWeek } from '@sis/contract/timetable';
import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { findFreeDayOn, listWorkdays } from '@sis/rules/school-weeks';
import { findSemesterOn } from '@sis/rules/semesters';
import { memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useSchoolTime } from '../../shell/school-time.ts';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useIsWideLayout, useTheme } from '../../ui/theme.ts';
import { DayRow, type GridDay, type Slot } from './day-row.tsx';
import {
  getCellWidth,
  getGridMetrics,
  getRowHeight,
  type GridMetrics,
  trimUnusedPeriods,
} from './grid-layout.ts';
import { getDayOfMonth } from './labels.ts';
import type { GridLesson } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

function PeriodHeading({ period }: { period: Period }): ReactNode {
  const separator = useIsWideLayout() ? '–' : '\n';
  return (
    <Stack flex={1} gap={0} align="center">
      <Text variant="label" numberOfLines={1}>
        {period.label}
      </Text>
      <Text variant="tiny" color="muted" align="center">
        {formatTime(period.startTime) + separator + formatTime(period.endTime)}
      </Text>
    </Stack>
  );
}

function DayHeading({ day, isToday }: { day: GridDay; isToday: boolean }): ReactNode {
  const t = useTimetableTexts();
  const { formatDate } = useFormatters();
  const backgroundColor = useTheme().tones.primary.background;
  return (
    <Stack
      gap={0}
      align="center"
      justify="center"
      style={[styles.dayHeading, { height: day.height }, isToday && { backgroundColor }]}
    >
      <Text variant="label" color={isToday ? 'primary' : 'default'}>
        {formatDate(day.date, 'shortWeekday')}
      </Text>
      <Text variant="tiny" color={isToday ? 'primary' : 'muted'}>
        {t('dayOfMonth', { day: getDayOfMonth(day.date) })}
      </Text>
    </Stack>
  );
}

interface ColumnScrollerProps {
  metrics: GridMetrics;
  columnCount: number;
  children: ReactNode;
}

/** Sets the width that the columns share, so that a measurement renders none of the cells again. */
function ColumnScroller({ metrics, columnCount, children }: ColumnScrollerProps): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(0);
  const { gap } = metrics;
  const width = columnCount * (getCellWidth(metrics, viewportWidth, columnCount) + gap) - gap;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      <Stack gap={gap} style={{ width }}>
        {children}
      </Stack>
    </ScrollView>
  );
}

interface WeekGridProps {
  week: TimetableWeek;
  weekStart: IsoDate;
  owner: TimetableOwner;
  /** Makes empty cells buttons, and shows every period of the bell schedule. */
  onAddLesson?: (slot: Slot) => void;
}

/** Days by periods. The periods scroll sideways when they do not fit; the days stay. */
export const WeekGrid = memo(function WeekGrid({
  week,
  weekStart,
  owner,
  onAddLesson,
}: WeekGridProps): ReactNode {
  const t = useTimetableTexts();
  const now = useSchoolTime();
  const { semesters } = useProfile();
  const metrics = getGridMetrics(useIsWideLayout(), useWindowDimensions().fontScale);

  const { gap, headerHeight } = metrics;
  const lessons: GridLesson[] = [
    ...week.lessons,
    ...week.tentativeLessons.map((lesson) => ({ ...lesson, isTentative: true })),
  ];
  const periods = onAddLesson ? week.periods : trimUnusedPeriods(week.periods, lessons);
  const currentPeriod = periods.find(
    ({ startTime, endTime }) => startTime <= now.time && now.time < endTime,
  );

  const days = listWorkdays(weekStart).map((date): GridDay => {
    const semester = findSemesterOn(semesters, date);
    const dayLessons = lessons.filter((lesson) => lesson.date === date);
    const lessonsByPeriodId = groupBy(dayLessons, ({ period }) => period.id);
    const lessonCounts = [...lessonsByPeriodId.values()].map(({ length }) => length);
    return {
      date,
      freeDayName:
        findFreeDayOn(week.freeDays, date)?.name ?? (semester ? undefined : t('noSchool')),
      isInOpenSemester: semester?.state === 'open',
      currentPeriodId: date === now.date ? currentPeriod?.id : undefined,
      lessonsByPeriodId,
      height: getRowHeight(metrics, Math.max(1, ...lessonCounts)),
    };
  });

  return (
    <Card style={[styles.card, { gap, padding: 2 * gap }]}>
      <Stack gap={gap} style={{ width: metrics.dayColumnWidth, paddingTop: headerHeight + gap }}>
        {days.map((day) => (
          <DayHeading key={day.date} day={day} isToday={day.date === now.date} />
        ))}
      </Stack>
      <ColumnScroller metrics={metrics} columnCount={periods.length}>
        <Row gap={gap} style={{ height: headerHeight }}>
          {periods.map((period) => (
            <PeriodHeading key={period.id} period={period} />
          ))}
        </Row>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            periods={periods}
            owner={owner}
            gap={gap}
            onAddLesson={onAddLesson}
          />
        ))}
      </ColumnScroller>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  dayHeading: { borderRadius: RADIUS.small },
});
