import type { AttendanceDay } from '@sis/contract/attendance';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { ListCard } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { StateBadge } from '../excuses/labels.tsx';
import { PeriodChip, StatusBadge } from './status.tsx';

type DayLesson = AttendanceDay['lessons'][number];

function findMostSevereLesson(lessons: DayLesson[]): DayLesson | undefined {
  return (
    lessons.find(({ status, isAwaitingDecision }) => status === 'absent' && !isAwaitingDecision) ??
    lessons.find(({ isAwaitingDecision }) => isAwaitingDecision) ??
    lessons.find(({ status }) => status === 'late') ??
    lessons.find(({ status }) => status === 'excused')
  );
}

function LessonBadge({ lesson }: { lesson: DayLesson }): ReactNode {
  if (lesson.isAwaitingDecision) {
    return <StateBadge state="pending" />;
  }
  return <StatusBadge status={lesson.status} lateMinutes={lesson.lateMinutes} />;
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
          {severeLesson && <LessonBadge lesson={severeLesson} />}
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
                trailing={<LessonBadge lesson={lesson} />}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 } });
