import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, useTheme } from '../../../ui/theme.ts';
import { ChangeRow } from '../../timetable/change-list.tsx';
import { listLessonMarks } from '../../timetable/lesson-marks.ts';
import { useTimetableTexts } from '../../timetable/texts.ts';
import type { AgendaLesson } from '../day-cards.tsx';

export function isChangedLesson(lesson: AgendaLesson): boolean {
  return lesson.isCancelled || lesson.isAdded || lesson.hasSubstitute || lesson.hasRoomChange;
}

function SubjectStrip({ lessons }: { lessons: AgendaLesson[] }): ReactNode {
  const timetableTexts = useTimetableTexts();
  const { tones } = useTheme();
  return (
    <Row wrap gap={4} role="list" style={styles.strip}>
      {lessons.map((lesson) => {
        const [mark] = listLessonMarks(lesson);
        const tone = mark?.tone ?? 'neutral';
        return (
          <Stack
            key={lesson.entryId}
            accessible
            role="listitem"
            aria-label={joinParts(lesson.subjectName, mark && timetableTexts(mark.name))}
            gap={0}
            align="center"
            style={[styles.subject, { backgroundColor: tones[tone].background }]}
          >
            <Text variant="tiny" color={tone}>
              {lesson.period.label}
            </Text>
            <Text variant="strong" color={tone} style={lesson.isCancelled && styles.struckOut}>
              {lesson.isTentative ? `${lesson.subjectCode}?` : lesson.subjectCode}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

/** Returns a day's subjects as one row, and a row for each lesson that has changed. */
export function renderStudentLessons(lessons: AgendaLesson[]): ReactNode[] {
  return [
    <SubjectStrip key="subjects" lessons={lessons} />,
    ...lessons
      .filter(isChangedLesson)
      .map((lesson) => <ChangeRow key={lesson.entryId} lesson={lesson} view="student" />),
  ];
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 16, paddingVertical: 12 },
  subject: { minWidth: 44, paddingHorizontal: 6, paddingVertical: 4, borderRadius: RADIUS.small },
  struckOut: { textDecorationLine: 'line-through' },
});
