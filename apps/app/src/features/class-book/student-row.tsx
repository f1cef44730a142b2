import {
  type ClassBookStudent,
  type Mark,
  RECORDED_STATUSES,
  type RecordedStatus,
} from '@sis/contract/class-book';
import { formatRosterName } from '@sis/rules/names';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text, type TextColor } from '../../ui/text.tsx';
import { type Theme, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useStableCallback } from '../../use-stable-callback.ts';
import { STATUS_STYLES, StatusBadge, useStatusLabel } from '../attendance/status.tsx';
import { LateMinutesSheet } from './late-minutes-sheet.tsx';
import { useClassBookTexts } from './texts.ts';

interface StudentRowProps {
  student: ClassBookStudent;
  mark: Mark;
  onChange: (mark: Mark) => void;
}

/** Only exceptions are filled, so that they stand out in a column of present students. */
function getToggleColors(
  { colors, tones }: Theme,
  status: RecordedStatus,
  isSelected: boolean,
): { backgroundColor: string; iconColor: TextColor } {
  const { tone } = STATUS_STYLES[status];
  if (!isSelected) {
    return { backgroundColor: colors.cell, iconColor: 'muted' };
  }
  if (status === 'present') {
    return { backgroundColor: tones[tone].background, iconColor: tone };
  }
  return { backgroundColor: tones[tone].foreground, iconColor: 'onSolid' };
}

function StatusToggles({ student, mark, onChange }: StudentRowProps): ReactNode {
  const theme = useTheme();
  const formatStatus = useStatusLabel();
  return (
    <Row role="radiogroup" aria-label={formatRosterName(student)} gap={4}>
      {RECORDED_STATUSES.map((status) => {
        const isSelected = status === mark.status;
        const { backgroundColor, iconColor } = getToggleColors(theme, status, isSelected);
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={formatStatus({ status })}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? mark : { status, lateMinutes: null })}
            style={[styles.toggle, { backgroundColor }]}
          >
            <Icon icon={STATUS_STYLES[status].icon} color={iconColor} />
          </Touchable>
        );
      })}
    </Row>
  );
}

function useAbsenceHint(
  { excusedUntil, previousLesson }: ClassBookStudent,
  mark: Mark,
): string | null {
  const t = useClassBookTexts();
  const { formatDate } = useFormatters();
  if (excusedUntil) {
    return t('excusedUntil', { date: formatDate(excusedUntil, 'dayMonth') });
  }
  if (previousLesson?.isAbsent) {
    return t(mark.status === 'absent' ? 'absentEarlier' : 'arrivedSince', {
      label: previousLesson.periodLabel,
    });
  }
  return null;
}

const EditableRow = memo(function EditableRow({
  student,
  onChange,
  ...mark
}: Omit<StudentRowProps, 'mark'> & Mark): ReactNode {
  const t = useClassBookTexts();
  const formatStatus = useStatusLabel();
  const hint = useAbsenceHint(student, mark);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatRosterName(student);
  return (
    <Row style={styles.row}>
      {mark.status === 'late' ? (
        <Touchable style={styles.name} onPress={() => setIsSheetOpen(true)}>
          <Text>{name}</Text>
          <Row gap={4}>
            <Text variant="label" color="warning">
              {mark.lateMinutes === null ? t('addMinutes') : formatStatus(mark)}
            </Text>
            <Icon icon={Pencil} color="warning" size={12} />
          </Row>
        </Touchable>
      ) : (
        <View style={styles.name}>
          <Text>{name}</Text>
          {hint !== null && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      <StatusToggles student={student} mark={mark} onChange={onChange} />
      {isSheetOpen && (
        <LateMinutesSheet
          studentName={name}
          initialMinutes={mark.lateMinutes}
          onChange={(lateMinutes) => onChange({ status: 'late', lateMinutes })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
});

/** Passes on only stable props, so that a tap renders one row of the roster. */
export function StudentRow({ student, mark, onChange }: StudentRowProps): ReactNode {
  const handleChange = useStableCallback(onChange);
  return (
    <EditableRow
      student={student}
      status={mark.status}
      lateMinutes={mark.lateMinutes}
      onChange={handleChange}
    />
  );
}

export function ReadOnlyStudentRow({ student }: Pick<StudentRowProps, 'student'>): ReactNode {
  const { mark, excusedUntil } = student;
  return (
    <Row style={styles.row}>
      <View style={styles.name}>
        <Text>{formatRosterName(student)}</Text>
      </View>
      {mark && (
        <StatusBadge
          status={mark.status === 'absent' && excusedUntil ? 'excused' : mark.status}
          lateMinutes={mark.lateMinutes}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 8, paddingVertical: 5 },
  name: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  toggle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
