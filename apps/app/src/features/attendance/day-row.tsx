import type { AttendanceDay, AttendedLesson } from '@sis/contract/attendance';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { ListCard } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { PeriodChip, StatusBadge } from './status.tsx';

const STATUSES_BY_SEVERITY = ['absent', 'late', 'excused'];

function findMostSevereLesson(lessons: AttendedLesson[]): AttendedLesson | undefined {
  return STATUSES_BY_SEVERITY.flatMap((status) =>
    lessons.filter((lesson) => lesson.status === status),
  )[0];
}

/** One day with a chip for each lesson. It opens the day's subjects and topics. */
export function DayRow({ day }: { day: AttendanceDay }): ReactNode {
  const title = useFormatters().formatDate(day.date, 'weekdayDate');
  const [isOpen, setIsOpen] = useState(false);
  const severeLesson = findMostSevereLesson(day.lessons);
  return (
    <>
      <Touchable style={styles.row} onPress={() => setIsOpen(true)}>
        <Row justify="space-between">
          <Text variant="strong">{title}</Text>
          {severeLesson && (
            <StatusBadge status={severeLesson.status} lateMinutes={severeLesson.lateMinutes} />
          )}
        </Row>
        <Row wrap gap={4}>
          {day.lessons.map(({ entryId, status, periodLabel }) => (
            <PeriodChip key={entryId} status={status} periodLabel={periodLabel} />
          ))}
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>
            {day.lessons.map((lesson) => (
              <ListRow
                key={lesson.entryId}
                title={lesson.subjectName}
                subtitle={lesson.topic}
                leading={
                  <Text variant="strong" color="muted">
                    {lesson.periodLabel}.
                  </Text>
                }
                trailing={<StatusBadge status={lesson.status} lateMinutes={lesson.lateMinutes} />}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 } });
