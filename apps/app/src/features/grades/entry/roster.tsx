import type { CourseStudent } from '@sis/contract/grades';
import { EMPTY_MARK, formatGradeValue, setMarkPoints, setMarkValue } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { TOUCH_TARGET } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useGradeTexts } from '../texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { MarkFields } from './mark-fields.tsx';
import { type InputHandle, PointsInput, ValuePicker } from './roster-inputs.tsx';
import { useEntryTexts } from './texts.ts';
import { useAbsentStudentIds } from './use-absent-student-ids.ts';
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

function RosterRow({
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
          aria-label={joinParts(t('more', { name }), isAbsent && t('absent'))}
          onPress={onOpen}
          style={styles.nameButton}
        >
          <View style={styles.name}>
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              style={styles.familyName}
            >
              {student.familyName}
            </Text>
            <Text variant="caption" color={isAbsent ? 'danger' : 'muted'}>
              {joinParts(student.givenName, isAbsent && t('absent'))}
            </Text>
          </View>
          <Icon icon={EllipsisVertical} color="muted" size={16} />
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

interface RosterProps {
  entry: Entry;
  students: CourseStudent[];
  isPointsMode: boolean;
}

export function Roster({ entry, students, isPointsMode }: RosterProps): ReactNode {
  const t = useEntryTexts();
  const common = useCommonTexts();
  const { school } = useProfile();
  const absentStudentIds = useAbsentStudentIds();
  const [openStudent, setOpenStudent] = useState<CourseStudent | null>(null);
  const pointsInputs = useRef<(InputHandle | null)[]>([]);

  function clearMark(student: CourseStudent): void {
    entry.setMark(student, EMPTY_MARK);
    setOpenStudent(null);
  }

  return (
    <>
      {school.allowsMinusMarks && !isPointsMode && (
        <Text variant="caption" color="muted" align="center">
          {t('minusHint')}
        </Text>
      )}
      <ListCard>
        {students.map((student, index) => (
          <RosterRow
            key={student.id}
            entry={entry}
            student={student}
            isAbsent={absentStudentIds.has(student.id)}
            isPointsMode={isPointsMode}
            inputRef={(input) => {
              pointsInputs.current[index] = input;
            }}
            onSubmitPoints={() => pointsInputs.current[index + 1]?.focus()}
            onOpen={() => setOpenStudent(student)}
          />
        ))}
      </ListCard>
      {openStudent && (
        <Sheet
          title={formatRosterName(openStudent)}
          onClose={() => setOpenStudent(null)}
          footer={
            <Row align="stretch">
              <Button
                flex={1}
                variant="soft"
                tone="neutral"
                label={t('clearMark')}
                onPress={() => clearMark(openStudent)}
              />
              <Button flex={1} label={common('done')} onPress={() => setOpenStudent(null)} />
            </Row>
          }
        >
          <MarkFields
            entry={entry}
            student={openStudent}
            hasPoints={isPointsMode || entry.form.values.maxPoints !== null}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 4, paddingVertical: 3 },
  nameButton: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  familyName: { fontSize: 14, lineHeight: 19 },
  remarks: { paddingRight: 12, paddingBottom: 4 },
});
