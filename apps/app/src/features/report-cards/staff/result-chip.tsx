import {
  FINAL_GRADES,
  type FinalGrade,
  isFailingResult,
  isFinalGrade,
  type SubjectResult,
} from '@sis/rules/results';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, RADIUS, type Tone, TOUCH_TARGET, useTheme } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useTerms } from '../use-terms.ts';

function getResultTone(result: SubjectResult): Tone {
  if (isFailingResult(result)) {
    return 'danger';
  }
  return result === 'notAssessed' ? 'warning' : 'primary';
}

export function ResultChip({
  result,
  isConfirmed,
}: {
  result: SubjectResult;
  isConfirmed: boolean;
}): ReactNode {
  const styles = useStyles();
  const { abbreviateResult } = useTerms();
  const tone = getResultTone(result);
  const backgroundColor = useTheme().tones[tone].background;
  const isGrade = isFinalGrade(result);
  return (
    <View style={[styles.chip, isConfirmed ? { backgroundColor } : styles.proposed]}>
      <Text
        variant={isGrade ? 'strong' : 'tiny'}
        color={isConfirmed || tone !== 'primary' ? tone : 'muted'}
      >
        {abbreviateResult(result)}
      </Text>
    </View>
  );
}

interface GradePickerProps {
  label: string;
  value: SubjectResult | null;
  proposal: FinalGrade | null;
  onChange: (grade: FinalGrade) => void;
}

export function GradePicker({ label, value, proposal, onChange }: GradePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={4}>
      {FINAL_GRADES.map((grade) => (
        <Touchable
          key={grade}
          role="radio"
          aria-checked={grade === value}
          onPress={() => onChange(grade)}
          style={[
            styles.option,
            grade === value ? styles.selected : grade === proposal && styles.proposed,
          ]}
        >
          <Text variant="strong" color={grade === value ? 'onSolid' : 'muted'}>
            {grade}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  chip: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 4,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  option: {
    flexGrow: 1,
    flexBasis: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cell,
  },
  selected: { backgroundColor: tones.primary.foreground },
  proposed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.controlBorder },
}));
