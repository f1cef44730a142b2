import type { Period } from '@sis/contract/lessons';
import type { TimetableOwner } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useTimetableLabels } from './labels.ts';
import { LessonCell } from './lesson-cell.tsx';
import type { GridLesson } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

export interface Slot {
  date: IsoDate;
  period: Period;
}

export interface GridDay {
  date: IsoDate;
  /** Set on a day with no school. */
  freeDayName: string | undefined;
  isInOpenSemester: boolean;
  currentPeriodId: string | undefined;
  lessonsByPeriodId: Map<string, GridLesson[]>;
  height: number;
}

interface DayRowProps {
  day: GridDay;
  periods: Period[];
  owner: TimetableOwner;
  gap: number;
  onAddLesson?: (slot: Slot) => void;
}

export function DayRow({ day, periods, owner, gap, onAddLesson }: DayRowProps): ReactNode {
  const t = useTimetableTexts();
  const styles = useStyles();
  const { formatSlot } = useTimetableLabels();
  const { date, height } = day;

  if (day.freeDayName !== undefined) {
    return (
      <Row style={[styles.freeDay, { height }]}>
        <Icon icon={Sun} color="primary" />
        <Text variant="label" color="primary" numberOfLines={2}>
          {day.freeDayName}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={gap}>
      {periods.map((period) => {
        const lessons = day.lessonsByPeriodId.get(period.id) ?? [];
        return (
          <Stack key={period.id} flex={1} gap={gap} style={{ height }}>
            {lessons.map((lesson) => (
              <LessonCell
                key={lesson.entryId}
                lesson={lesson}
                owner={owner}
                isParallel={lessons.length > 1}
                isInCurrentPeriod={period.id === day.currentPeriodId}
              />
            ))}
            {lessons.length === 0 && day.isInOpenSemester && onAddLesson && (
              <Touchable
                aria-label={`${t('addLesson')}: ${formatSlot(date, period.label)}`}
                onPress={() => onAddLesson({ date, period })}
                style={styles.emptyCell}
              >
                <Icon icon={Plus} color="muted" size={14} />
              </Touchable>
            )}
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  freeDay: {
    paddingHorizontal: 16,
    borderRadius: RADIUS.small,
    backgroundColor: tones.primary.background,
  },
  emptyCell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
