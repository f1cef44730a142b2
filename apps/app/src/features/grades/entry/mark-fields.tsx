import { type CourseStudent, MAX_NOTE_LENGTH } from '@sis/contract/grades';
import { listGradeValues, setMarkPoints, setMarkValue } from '@sis/rules/grades';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../shell/profile-context.ts';
import { FieldFrame } from '../../../ui/field.tsx';
import { Row } from '../../../ui/layout.tsx';
import { NumberField, TextField } from '../../../ui/text-field.tsx';
import { useGradeTexts } from '../texts.ts';
import { useEntryTexts } from './texts.ts';
import type { Entry } from './use-entry-form.ts';
import { ValueButton } from './value-button.tsx';

interface MarkFieldsProps {
  entry: Entry;
  student: CourseStudent;
  hasPoints: boolean;
}

/** Every field of one student's mark. */
export function MarkFields({ entry, student, hasPoints }: MarkFieldsProps): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const { school } = useProfile();
  const mark = entry.getMark(student.id);
  const error = entry.getMarkError(student.id);
  return (
    <>
      <FieldFrame label={gradeTexts('grade')} error={hasPoints ? undefined : error}>
        <Row wrap gap={0} role="radiogroup" aria-label={gradeTexts('grade')}>
          {listGradeValues(school.allowsMinusMarks).map((value) => (
            <ValueButton
              key={value}
              text={value === 'missed' ? gradeTexts('missed') : value}
              isSelected={value === mark.value}
              onPress={() =>
                entry.setMark(student, setMarkValue(mark, value === mark.value ? null : value))
              }
              style={styles.valueButton}
            />
          ))}
        </Row>
      </FieldFrame>
      {hasPoints && (
        <NumberField
          label={gradeTexts('points')}
          value={mark.points}
          error={error}
          onChange={(points) => entry.setMark(student, setMarkPoints(mark, points))}
        />
      )}
      <TextField
        multiline
        label={t('note')}
        hint={t('noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={mark.note}
        onChange={(note) => entry.setMark(student, { ...mark, note })}
      />
    </>
  );
}

const styles = StyleSheet.create({ valueButton: { flexGrow: 1 } });
