import type { LessonDetail } from '@sis/contract/timetable';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Banner } from '../../ui/banner.tsx';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { joinNames, useTimetableLabels } from './labels.ts';
import { LessonBadges } from './lesson-badges.tsx';
import { listLessonMarks } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

function formatNames(items: readonly { name: string }[]): string {
  return joinNames(items) || '—';
}

/** What changed, then the lesson's time, teacher, room, class and recorded topic. */
export function LessonFacts({ detail }: { detail: LessonDetail }): ReactNode {
  const t = useTimetableTexts();
  const { replace } = useNavigator();
  const { formatDate } = useFormatters();
  const { formatSlot, formatWeekPattern } = useTimetableLabels();
  const { lesson, entry, record, movedTo, movedFrom } = detail;
  const { period, hasSubstitute, hasRoomChange } = lesson;
  const [mainMark] = listLessonMarks(lesson);
  const linkedLesson = movedTo ?? movedFrom;
  const recurrence = joinParts(
    formatWeekPattern(entry),
    entry.validTo && t('until', { date: formatDate(entry.validTo) }),
  );

  return (
    <>
      {mainMark && (
        <Row wrap>
          <LessonBadges lesson={lesson} />
        </Row>
      )}
      {Boolean(lesson.changeNote) && <Banner title={t('note')} message={lesson.changeNote} />}
      <ListCard>
        {linkedLesson && (
          <ListRow
            leading={<IconTile icon={ArrowRightLeft} tone="success" />}
            title={formatSlot(linkedLesson.date, linkedLesson.periodLabel)}
            subtitle={t(movedTo ? 'movedTo' : 'movedFrom')}
            onPress={() =>
              replace('LessonDetail', { entryId: linkedLesson.entryId, date: linkedLesson.date })
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={Clock} />}
          title={`${formatTime(period.startTime)}–${formatTime(period.endTime)}`}
          subtitle={lesson.isAdded ? t('time') : recurrence}
        />
        <ListRow
          leading={<IconTile icon={User} tone={hasSubstitute ? 'warning' : 'primary'} />}
          title={formatNames(lesson.teachers)}
          subtitle={
            hasSubstitute
              ? t('regularly', { names: formatNames(lesson.regularTeachers) })
              : t('teacher')
          }
        />
        <ListRow
          leading={<IconTile icon={DoorOpen} tone={hasRoomChange ? 'accent' : 'primary'} />}
          title={formatNames(lesson.rooms)}
          subtitle={
            hasRoomChange ? t('regularly', { names: formatNames(lesson.regularRooms) }) : t('room')
          }
        />
        <ListRow
          leading={<IconTile icon={Users} />}
          title={lesson.audienceName}
          subtitle={t('class')}
        />
        {record && (
          <ListRow
            leading={<IconTile icon={BookOpen} />}
            title={record.topic || '—'}
            subtitle={joinParts(
              t('topic'),
              record.number !== null && t('lessonNumber', { number: record.number }),
            )}
          />
        )}
      </ListCard>
    </>
  );
}
