import type { ResolvedLesson } from '@sis/contract/lessons';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useSchoolTime } from '../../shell/school-time.ts';
import { Icon } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { formatLessonTitle, useLessonRooms } from './lesson-labels.ts';
import { hasLessonStarted } from './lesson-schedule.ts';
import { useClassBookTexts } from './texts.ts';

export function CurrentLessonCard({ lesson }: { lesson: ResolvedLesson }): ReactNode {
  const t = useClassBookTexts();
  const styles = useStyles();
  const now = useSchoolTime();
  const { formatDate } = useFormatters();
  const formatRooms = useLessonRooms();
  const { navigate } = useNavigator();
  const { entryId, date, period } = lesson;
  return (
    <Touchable style={styles.card} onPress={() => navigate('ClassBookLesson', { entryId, date })}>
      <Icon icon={BookOpen} color="onSolid" size={26} />
      <Stack flex={1} gap={0}>
        <Text variant="label" color="onSolid">
          {t(hasLessonStarted(lesson, now) ? 'runningLesson' : 'nextLesson')}
        </Text>
        <Text variant="heading" color="onSolid">
          {formatLessonTitle(lesson)}
        </Text>
        <Text variant="caption" color="onSolid">
          {joinParts(
            date !== now.date && formatDate(date, 'shortWeekdayDate'),
            `${formatTime(period.startTime)}–${formatTime(period.endTime)}`,
            formatRooms(lesson),
          )}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} color="onSolid" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 16,
    paddingLeft: 22,
    borderRadius: RADIUS.card,
    backgroundColor: tones.primary.foreground,
  },
}));
