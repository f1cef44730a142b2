import type { WeekCycle } from '@sis/contract/timetable';
import { addDays, countDaysBetween, getIsoWeekNumber, getWeekStart } from '@sis/rules/dates';
import { getCycleIndex } from '@sis/rules/occurrence';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useToday } from '../../shell/school-time.ts';
import { Button } from '../../ui/button.tsx';
import { Pager } from '../../ui/pager.tsx';
import { TOUCH_TARGET, useIsWideLayout } from '../../ui/theme.ts';
import { getCycleLetter, useTimetableLabels } from './labels.ts';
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
  const subtitle = joinParts(
    t(weekName ?? 'weekNumber', { number, year: thursday.slice(0, 4) }),
    cycle === null && t(number % 2 === 1 ? 'odd' : 'even'),
    cycle
      ? t('cycleWeek', {
          letters: getCycleLetter(getCycleIndex(weekStart, cycle.startDate, cycle.weekCount)),
        })
      : null,
  );

  return (
    <View style={isWideLayout && styles.wideNavigator}>
      <Pager
        title={formatWeekRange(weekStart)}
        subtitle={subtitle}
        previousLabel={t('previousWeek')}
        nextLabel={t('followingWeek')}
        onPrevious={() => selectWeek(addDays(weekStart, -7))}
        onNext={() => selectWeek(addDays(weekStart, 7))}
        action={
          weekStart !== defaultWeekStart && (
            <Button
              variant="soft"
              label={common('today')}
              onPress={() => selectWeek(defaultWeekStart)}
              style={styles.todayButton}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wideNavigator: { width: 400, alignSelf: 'center' },
  todayButton: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
});
