import { computeOutcome, listCountedValues, WEIGHTS } from '@sis/rules/grade-insights';
import { computeAverage, type GradeValue } from '@sis/rules/grades';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Card, ListCard, Section } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { StatTile } from '../../../ui/stat-tile.tsx';
import { Text } from '../../../ui/text.tsx';
import { ValueButton } from '../../grades/entry/value-button.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { type SubjectContentProps, SubjectScreen } from '../subject-screen.tsx';
import { useInsightTexts } from '../texts.ts';
import { GoalPanel } from './goal-panel.tsx';

const MODES = ['tryGrades', 'reachGoal'] as const;

interface TriedGrade {
  value: GradeValue;
  weight: number;
}

function GradePicker({ onAdd }: { onAdd: (grade: TriedGrade) => void }): ReactNode {
  const t = useInsightTexts();
  const { allowsMinusMarks } = useProfile().school;
  const [weight, setWeight] = useState(1);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="strong">{t('addGrade')}</Text>
        <SelectPill
          label={t('weight')}
          options={WEIGHTS.map((value) => ({ value, label: `${t('weight')} ${value}` }))}
          value={weight}
          onChange={setWeight}
        />
      </Row>
      <Row wrap gap={0}>
        {listCountedValues(allowsMinusMarks).map((value) => (
          <ValueButton
            key={value}
            role="button"
            aria-label={`${t('addGrade')} ${value}`}
            text={value}
            isSelected={false}
            onPress={() => onAdd({ value, weight })}
            style={styles.valueButton}
          />
        ))}
      </Row>
    </Card>
  );
}

function WhatIf({ grades }: SubjectContentProps): ReactNode {
  const t = useInsightTexts();
  const { formatAverage } = useFormatters();
  const [mode, setMode] = useState<(typeof MODES)[number]>('tryGrades');
  const [triedGrades, setTriedGrades] = useState<TriedGrade[]>([]);
  const allGrades = [...grades, ...triedGrades];
  const outcome = computeOutcome(allGrades);
  const hasTriedGrades = triedGrades.length > 0;
  return (
    <>
      <Row align="stretch" role="status" aria-live="polite" aria-label={t('result')}>
        <StatTile label={t('currentAverage')} value={formatAverage(computeAverage(grades))} />
        <StatTile
          label={t('newAverage')}
          value={formatAverage(hasTriedGrades && outcome ? outcome.averageHundredths : null)}
          color="primary"
        />
        <StatTile label={t('proposal')} value={outcome?.proposal ?? '—'} color="primary" />
      </Row>
      <SegmentedControl
        label={t('whatIfTitle')}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'tryGrades' ? (
        <GradePicker onAdd={(grade) => setTriedGrades([...triedGrades, grade])} />
      ) : (
        <GoalPanel grades={allGrades} />
      )}
      {hasTriedGrades && (
        <Section title={t('triedGrades')}>
          <ListCard>
            {triedGrades.map((grade, index) => (
              <ListRow
                key={index}
                title={`${t('weight')} ${grade.weight}`}
                leading={<GradeChip isLarge isHighlighted text={grade.value} />}
                trailing={
                  <IconButton
                    icon={X}
                    label={t('removeGrade', { value: grade.value })}
                    onPress={() => setTriedGrades(triedGrades.filter((other) => other !== grade))}
                  />
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Text
        variant="caption"
        color="muted"
        align="center"
      >{`${t('nothingSaved')} ${t('teacherDecides')}`}</Text>
    </>
  );
}

export function WhatIfScreen(): ReactNode {
  const t = useInsightTexts();
  return <SubjectScreen title={t('whatIfTitle')} Content={WhatIf} />;
}

const styles = StyleSheet.create({ valueButton: { width: '20%' } });
