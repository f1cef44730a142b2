import type { TimetableOwner } from '@sis/contract/timetable';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS, useIsWideLayout, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { joinNames, useTimetableLabels } from './labels.ts';
import { type GridLesson, listLessonMarks, occupiesOwner } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

/** A longer subject name does not fit on two lines of a wide cell, which then shows its code. */
const MAX_SUBJECT_NAME_LENGTH = 22;

interface LessonCellProps {
  lesson: GridLesson;
  owner: TimetableOwner;
  /** Other lessons share the cell. */
  isParallel: boolean;
  isInCurrentPeriod: boolean;
}

/** Lists the class, teacher and room, leaving out what the chosen view already says. */
function listDetails(lesson: GridLesson, owner: TimetableOwner, hasFullNames: boolean): string[] {
  const { view } = owner;
  const audience = view === 'teacher' || view === 'room' ? lesson.audienceName : '';
  if (lesson.isCancelled) {
    return [audience].filter(Boolean);
  }
  const isOwn = occupiesOwner(lesson, owner);
  const teachers = lesson.teachers.map(({ name, shortName }) => (hasFullNames ? name : shortName));
  return [
    audience,
    view === 'teacher' && isOwn ? '' : teachers.join(', '),
    view === 'room' && isOwn ? '' : joinNames(lesson.rooms),
  ].filter(Boolean);
}

export const LessonCell = memo(function LessonCell({
  lesson,
  owner,
  isParallel,
  isInCurrentPeriod,
}: LessonCellProps): ReactNode {
  const t = useTimetableTexts();
  const styles = useStyles();
  const { tones } = useTheme();
  const { navigate } = useNavigator();
  const { formatSlot } = useTimetableLabels();
  const isWideLayout = useIsWideLayout();

  const marks = listLessonMarks(lesson);
  const tone = marks[0]?.tone;
  const isOwn = occupiesOwner(lesson, owner);
  const isCurrent = isInCurrentPeriod && isOwn;
  const isSpacious = isWideLayout && !isParallel;
  const hasFullSubjectName = isSpacious && lesson.subjectName.length <= MAX_SUBJECT_NAME_LENGTH;
  const subjectText = hasFullSubjectName ? lesson.subjectName : lesson.subjectCode;
  const hasGroupName =
    isWideLayout && isParallel && (owner.view === 'class' || owner.view === 'student');
  const markText = joinParts(
    ...marks.slice(0, isWideLayout ? 2 : 1).map(({ name }) => t(`${name}Short`)),
  );
  const details = listDetails(lesson, owner, isSpacious);
  const lineCount = details.length + (markText ? 1 : 0);
  const detailLines =
    isParallel && (isWideLayout || lineCount > 2)
      ? [details.join(isWideLayout ? ' · ' : ' ')]
      : details;
  const accessibleName = joinParts(
    formatSlot(lesson.date, lesson.period.label),
    lesson.subjectName,
    lesson.audienceName,
    joinNames(lesson.teachers),
    joinNames(lesson.rooms),
    ...marks.map(({ name }) => t(name)),
    // Voice control addresses a cell by its visible text.
    subjectText,
    hasGroupName && lesson.audienceName,
    ...detailLines,
    markText,
  );

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigate('LessonDetail', { entryId: lesson.entryId, date: lesson.date })}
      style={[
        styles.cell,
        isWideLayout && styles.wideCell,
        tone && { backgroundColor: tones[tone].background },
        lesson.isTentative && styles.tentative,
        isCurrent && styles.current,
      ]}
    >
      <Text
        variant={isParallel || isWideLayout ? 'label' : 'strong'}
        color={tone}
        numberOfLines={isSpacious ? 2 : 1}
        style={[styles.subject, !isOwn && styles.struckOut]}
      >
        {subjectText}
        {hasGroupName && (
          <Text
            variant="tiny"
            color={tone ?? 'muted'}
            style={styles.groupName}
          >{` ${lesson.audienceName}`}</Text>
        )}
      </Text>
      {detailLines.map((line, index) => (
        <Text key={index} variant="tiny" color={tone ?? 'muted'} numberOfLines={1}>
          {line}
        </Text>
      ))}
      {Boolean(markText) && (
        <Text
          variant="tiny"
          color={tone}
          numberOfLines={1}
          style={[styles.mark, !isWideLayout && styles.narrowMark]}
        >
          {markText}
        </Text>
      )}
      {lesson.hasTest && (
        <View style={styles.testIcon}>
          <Icon icon={PencilLine} color={tone} size={isWideLayout ? 14 : 10} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = defineStyles(({ colors, tones }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.cell,
  },
  wideCell: { alignItems: 'stretch', paddingHorizontal: 8 },
  tentative: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlBorder },
  current: { boxShadow: `inset 0 0 0 2px ${tones.primary.foreground}` },
  testIcon: { position: 'absolute', top: 4, right: 4 },
  subject: { fontWeight: '700' },
  groupName: { fontWeight: '400' },
  struckOut: { textDecorationLine: 'line-through' },
  mark: { fontWeight: '700' },
  narrowMark: { fontSize: 10 },
}));
