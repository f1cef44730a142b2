import type { CourseStudent } from '@sis/contract/grades';
import { formatGradeValue, setMarkPoints, setMarkValue } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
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
import type { Entry } from './use-entry-form.ts';
import { ValueButton } from './value-button.tsx';

interface RosterRowProps {
  entry: Entry;
  student: CourseStudent;
  isAbsent: boolean;
  isPointsMode: boolean;
  inputRef: Ref<InputHandle>;
  onSubmitPoints: () => void;
  onOpen: () => void;
}

export function RosterRow({
  entry,
  student,
  isAbsent,
  isPointsMode,
  inputRef,
  onSubmitPoints,
  onOpen,
}: RosterRowProps): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const { formatNumber } = useFormatters();
  const name = formatRosterName(student);
  const mark = entry.getMark(student.id);
  const error = entry.getMarkError(student.id);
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
          onPress={onOpen}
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
              ref={inputRef}
              label={`${gradeTexts('points')}: ${name}`}
              value={mark.points}
              error={error}
              onChange={(points) => entry.setMark(student, setMarkPoints(mark, points))}
              onSubmit={onSubmitPoints}
            />
            <ValueButton
              role="button"
              aria-label={joinParts(
                `${gradeTexts('grade')}: ${name}`,
                mark.value && formatGradeValue(mark.value),
              )}
              text={mark.value ? formatGradeValue(mark.value) : '+'}
              isSelected={mark.value !== null}
              onPress={onOpen}
            />
          </Row>
        ) : (
          <ValuePicker
            label={name}
            value={mark.value}
            onChange={(value) => entry.setMark(student, setMarkValue(mark, value))}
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
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 4, paddingVertical: 3 },
  nameButton: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  familyName: { fontSize: 14, lineHeight: 19 },
  remarks: { paddingRight: 12, paddingBottom: 4 },
});
