import type { WeekCycle } from '@sis/contract/timetable';
import { addDays, countDaysBetween, getIsoWeekNumber, getWeekStart } from '@sis/rules/dates';
import { getCycleIndex } from '@sis/rules/occurrence';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useToday } from '../../shell/school-time.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, useIsWideLayout } from '../../ui/theme.ts';
import { getCycleLetter, joinParts, useTimetableLabels } from './labels.ts';
import { useTimetableTexts } from './texts.ts';
import { useSelectedWeek } from './use-selected-week.ts';

const WEEK_NAMES_BY_OFFSET: Record<number, 'lastWeek' | 'thisWeek' | 'nextWeek'> = {
  [-1]: 'lastWeek',
  0: 'thisWeek',
  1: 'nextWeek',
};

/** `cycle` is undefined while the week is loading, and null in a school that has none. */
export function WeekNavigator({ cycle }: { cycle: WeekCycle | null | undefined }): ReactNode {
  const t = useTimetableTexts();
  const common = useCommonTexts();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const { formatWeekRange } = useTimetableLabels();
  const { weekStart, defaultWeekStart, selectWeek } = useSelectedWeek();

  const number = getIsoWeekNumber(weekStart);
  const thursday = addDays(weekStart, 3);
  const weekName = WEEK_NAMES_BY_OFFSET[countDaysBetween(getWeekStart(today), weekStart) / 7];
  const subtitle = joinParts([
    t(weekName ?? 'weekNumber', { number, year: thursday.slice(0, 4) }),
    cycle === null && t(number % 2 === 1 ? 'odd' : 'even'),
    cycle
      ? t('cycleWeek', {
          letters: getCycleLetter(getCycleIndex(weekStart, cycle.startDate, cycle.weekCount)),
        })
      : null,
  ]);

  return (
    <Row style={isWideLayout && styles.wideNavigator}>
      <IconButton
        variant="card"
        icon={ChevronLeft}
        label={t('previousWeek')}
        onPress={() => selectWeek(addDays(weekStart, -7))}
      />
      <Stack flex={1} gap={0} aria-live="polite">
        <Text variant="strong" align="center">
          {formatWeekRange(weekStart)}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {subtitle}
        </Text>
      </Stack>
      {weekStart !== defaultWeekStart && (
        <Button
          variant="soft"
          label={common('today')}
          onPress={() => selectWeek(defaultWeekStart)}
          style={styles.todayButton}
        />
      )}
      <IconButton
        variant="card"
        icon={ChevronRight}
        label={t('followingWeek')}
        onPress={() => selectWeek(addDays(weekStart, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  wideNavigator: { width: 400, alignSelf: 'center' },
  todayButton: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
});
