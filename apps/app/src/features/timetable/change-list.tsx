import { getLessonId, type ResolvedLesson } from '@sis/contract/lessons';
import type { TimetableView } from '@sis/contract/timetable';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { ListCard, Section } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { joinNames, useTimetableLabels } from './labels.ts';
import { LessonBadges } from './lesson-badges.tsx';
import { listLessonMarks } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

export function ChangeRow({
  lesson,
  view,
}: {
  lesson: ResolvedLesson;
  view: TimetableView;
}): ReactNode {
  const { navigate } = useNavigator();
  const { formatSlot } = useTimetableLabels();
  const { entryId, date } = lesson;
  const description = joinParts(
    lesson.hasSubstitute && joinNames(lesson.teachers),
    lesson.hasRoomChange && joinNames(lesson.rooms),
    lesson.changeNote,
  );
  return (
    <ListRow
      title={joinParts(lesson.subjectName, view !== 'student' && lesson.audienceName)}
      subtitle={formatSlot(date, lesson.period.label)}
      trailing={
        <Stack gap={4} align="flex-end">
          <LessonBadges lesson={lesson} />
        </Stack>
      }
      onPress={() => navigate('LessonDetail', { entryId, date })}
    >
      {Boolean(description) && <Text variant="caption">{description}</Text>}
    </ListRow>
  );
}

export function ChangeList({
  lessons,
  view,
}: {
  lessons: ResolvedLesson[];
  view: TimetableView;
}): ReactNode {
  const t = useTimetableTexts();
  const changedLessons = lessons.filter((lesson) => listLessonMarks(lesson).length > 0);
  if (changedLessons.length === 0) {
    return null;
  }
  return (
    <Section title={t('changes')}>
      <ListCard>
        {changedLessons.map((lesson) => (
          <ChangeRow key={getLessonId(lesson)} lesson={lesson} view={view} />
        ))}
      </ListCard>
    </Section>
  );
}
