import type { AffectedLesson } from '@sis/contract/excuses';
import { groupBy } from '@sis/rules/collections';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { PeriodChip } from '../attendance/status.tsx';
import { useExcuseTexts } from './texts.ts';

/** One row of chips for each day. */
export function AffectedLessons({ lessons }: { lessons: AffectedLesson[] }): ReactNode {
  const t = useExcuseTexts();
  const { formatDate } = useFormatters();
  if (lessons.length === 0) {
    return (
      <Text variant="caption" color="muted">
        {t('noLessons')}
      </Text>
    );
  }
  return (
    <Stack gap={8}>
      {[...groupBy(lessons, ({ date }) => date)].map(([date, dayLessons]) => (
        <Row key={date} align="flex-start">
          <Text variant="caption" color="muted" style={styles.date}>
            {formatDate(date, 'shortWeekdayDate')}
          </Text>
          <Row wrap flex={1} gap={4}>
            {dayLessons.map(({ entryId, status, periodLabel, subjectName, subjectCode }) => (
              <PeriodChip
                key={entryId}
                status={status}
                periodLabel={periodLabel}
                subject={{ name: subjectName, code: subjectCode }}
              />
            ))}
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 68, paddingTop: 5 } });
