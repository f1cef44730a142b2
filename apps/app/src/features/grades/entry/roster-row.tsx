import type { CourseStudent } from '@sis/contract/grades';
import { formatGradeValue, type Mark, setMarkPoints, setMarkValue } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { TOUCH_TARGET } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useGradeTexts } from '../texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { type InputHandle, PointsInput, ValuePicker } from './roster-inputs.tsx';
import { useEntryTexts } from './texts.ts';
import { ValueButton } from './value-button.tsx';

interface RosterRowProps extends Mark {
  student: CourseStudent;
  index: number;
  error: string | undefined;
  isAbsent: boolean;
  isPointsMode: boolean;
  /** The points inputs of all rows, by `index`. */
  pointsInputsRef: RefObject<(InputHandle | null)[]>;
  onChange: (student: CourseStudent, mark: Mark) => void;
  onOpen: (student: CourseStudent) => void;
}

/** Memoised, so that a tap renders one student and not the whole roster. */
export const RosterRow = memo(function RosterRow({
  student,
  index,
  error,
  isAbsent,
  isPointsMode,
  pointsInputsRef,
  onChange,
  onOpen,
  ...mark
}: RosterRowProps): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const { formatNumber } = useFormatters();
  const name = formatRosterName(student);
  const remarks = joinParts(
    mark.value === 'missed' && gradeTexts('missed'),
    !isPointsMode &&
      mark.points !== null &&
      gradeTexts('pointsOfMaximum', { points: formatNumber(mark.points) }),
    mark.note,
  );
  return (
    <View style={styles.row}>
      <Row gap={0}>
        <Touchable
          aria-label={t('more', { name: joinParts(name, isAbsent && t('absent')) })}
          onPress={() => onOpen(student)}
          style={styles.nameButton}
        >
          <Text numberOfLines={2} style={styles.familyName}>
            {student.familyName}
          </Text>
          <Row gap={4}>
            <Text variant="caption" color={isAbsent ? 'danger' : 'muted'}>
              {joinParts(student.givenName, isAbsent && t('absent'))}
            </Text>
            <Icon icon={ChevronDown} color="muted" size={14} />
          </Row>
        </Touchable>
        {isPointsMode ? (
          <Row>
            <PointsInput
              ref={(input) => {
                pointsInputsRef.current[index] = input;
              }}
              label={`${gradeTexts('points')}: ${name}`}
              value={mark.points}
              error={error}
              onChange={(points) => onChange(student, setMarkPoints(mark, points))}
              onSubmit={() => pointsInputsRef.current[index + 1]?.focus()}
            />
            <ValueButton
              role="button"
              aria-label={joinParts(
                `${gradeTexts('grade')}: ${name}`,
                mark.value && formatGradeValue(mark.value),
              )}
              text={mark.value ? formatGradeValue(mark.value) : '+'}
              isSelected={mark.value !== null}
              onPress={() => onOpen(student)}
            />
          </Row>
        ) : (
          <ValuePicker
            label={name}
            value={mark.value}
            onChange={(value) => onChange(student, setMarkValue(mark, value))}
          />
        )}
      </Row>
      {Boolean(error ?? remarks) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'primary'}
          numberOfLines={2}
          style={styles.remarks}
        >
          {error ?? remarks}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 4, paddingVertical: 3 },
  nameButton: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  familyName: { fontSize: 14, lineHeight: 19 },
  remarks: { paddingRight: 12, paddingBottom: 4 },
});
