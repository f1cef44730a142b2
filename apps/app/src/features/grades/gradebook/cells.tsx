import { formatRosterName } from '@sis/rules/names';
import type { Semester } from '@sis/contract/profile';
import { attendsCourse } from '@sis/contract/grades';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, useIsWideLayout } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import type { Column, ColumnGrade } from '../columns.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import type { GradebookStudent } from '../use-gradebook.ts';
import { useGradebookTexts } from './texts.ts';

export function ColumnHeader({
  column,
  onPress,
}: {
  column: Column;
  onPress: (() => void) | undefined;
}): ReactNode {
  const t = useGradebookTexts();
  const gradeTexts = useGradeTexts();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const date = formatDate(column.date, 'dayMonth');
  const name = useGradeFormatters().formatName(column);
  const weight = gradeTexts('weightNumber', { weight: column.weight });
  const label = t('columnLabel', { name: `${date} ${name}, ${weight}` });
  const style = [styles.cell, column.isPending && styles.pending];
  const content = (
    <>
      <Text variant="label">{date}</Text>
      <Text variant="tiny" numberOfLines={1} style={styles.title}>
        {name}
      </Text>
      <Text variant="tiny" color="muted">
        {weight}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

interface NameCellProps {
  student: GradebookStudent;
  semester: Semester;
  onPress: () => void;
}

export function NameCell({ student, semester, onPress }: NameCellProps): ReactNode {
  const t = useGradebookTexts();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { formatDate } = useFormatters();
  const lastDate = student.memberships
    .flatMap(({ validTo }) => validTo ?? [])
    .sort()
    .at(-1);
  const departure =
    lastDate &&
    !attendsCourse(student, semester.endDate) &&
    t('leftOn', { date: formatDate(lastDate, 'dayMonth') });
  const caption = joinParts(!isWideLayout && student.givenName, departure);
  return (
    <Touchable
      aria-label={joinParts(formatRosterName(student), departure)}
      onPress={onPress}
      style={styles.name}
    >
      <Text numberOfLines={1} color={departure ? 'muted' : 'default'} style={styles.nameText}>
        {isWideLayout ? formatRosterName(student) : student.familyName}
      </Text>
      {Boolean(caption) && (
        <Text variant={departure ? 'tiny' : 'caption'} color="muted" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

interface GradeCellProps {
  label: string;
  text: string;
  /** The points of a grade that also has a value. */
  caption: string;
  grade: ColumnGrade | undefined;
  onPress: () => void;
}

export function GradeCell({ label, text, caption, grade, onPress }: GradeCellProps): ReactNode {
  const styles = useStyles();
  const icon = grade?.isPending ? Clock : MessageSquare;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, grade?.isPending && styles.pending]}
    >
      <Text variant={grade?.value ? 'strong' : 'caption'} numberOfLines={1}>
        {text}
      </Text>
      {Boolean(caption) && (
        <Text variant="tiny" color="muted">
          {caption}
        </Text>
      )}
      {Boolean(grade?.isPending || grade?.note) && (
        <View style={styles.indicator}>
          <Icon icon={icon} size={11} color={grade?.isPending ? 'warning' : 'primary'} />
        </View>
      )}
    </Touchable>
  );
}

/** The student was not in the course on the column's date. */
export function UnavailableCell(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.cell, styles.unavailable]} />;
}

const useStyles = defineStyles(({ colors, tones }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  pending: { backgroundColor: tones.warning.background },
  unavailable: { backgroundColor: colors.page },
  indicator: { position: 'absolute', top: 4, right: 4 },
  title: { maxWidth: '100%' },
  name: { flex: 1, justifyContent: 'center', paddingLeft: 12, paddingRight: 4 },
  nameText: { fontSize: 14, lineHeight: 19 },
}));
