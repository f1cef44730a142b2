import {
  computeOutcome,
  findGoalSeries,
  type GoalOption,
  listGoalOptions,
  MAX_SERIES_LENGTH,
  type Outcome,
  WEIGHTS,
} from '@sis/rules/grade-insights';
import { MAX_WEIGHT, type WeightedGrade } from '@sis/rules/grades';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Banner } from '../../../ui/banner.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeTexts } from '../../grades/texts.ts';
import { useInsightTexts } from '../texts.ts';

const GOAL_OPTIONS = [1, 2, 3, 4].map((goal) => ({ value: goal, label: String(goal) }));
const MAX_SERIES_ROW_COUNT = 3;

/** Lists the shortest series of several 1s, each at the lowest weight that suffices. */
function listSeries(
  grades: WeightedGrade[],
  goal: number,
): (Outcome & { count: number; weight: number })[] {
  const allSeries = WEIGHTS.flatMap((weight) => {
    const series = findGoalSeries(grades, goal, weight);
    return series && series.count > 1 ? [{ ...series, weight }] : [];
  });
  return allSeries
    .filter(({ count }, index) => count !== allSeries[index - 1]?.count)
    .reverse()
    .slice(0, MAX_SERIES_ROW_COUNT);
}

export function GoalPanel({ grades }: { grades: WeightedGrade[] }): ReactNode {
  const t = useInsightTexts();
  const gradeTexts = useGradeTexts();
  const { formatAverage } = useFormatters();
  const { allowsMinusMarks } = useProfile().school;
  const currentProposal = computeOutcome(grades)?.proposal;
  const [goal, setGoal] = useState(Math.max(1, (currentProposal ?? 1) - 1));
  const isGoalMet = currentProposal !== undefined && currentProposal <= goal;
  const options = listGoalOptions(grades, goal, allowsMinusMarks);
  const seriesOptions = listSeries(grades, goal);

  function formatOutcome({ averageHundredths, proposal }: Outcome): string {
    return t('outcome', { average: formatAverage(averageHundredths), proposal });
  }

  function formatWeightRange({ minWeight, maxWeight }: GoalOption): string {
    if (minWeight > 1) {
      return t('minWeight', { weight: minWeight });
    }
    return maxWeight < MAX_WEIGHT ? t('maxWeight', { weight: maxWeight }) : t('anyWeight');
  }

  return (
    <>
      <Section title={t('goal')}>
        <SegmentedControl
          label={t('goal')}
          options={GOAL_OPTIONS}
          value={goal}
          onChange={setGoal}
        />
      </Section>
      {options.length > 0 && (
        <Section title={t(isGoalMet ? 'goalHeld' : 'oneGradeSuffices')}>
          <ListCard>
            {options.map((option) => (
              <ListRow
                key={option.value}
                title={formatWeightRange(option)}
                subtitle={`${formatOutcome(option.worstCase)} (${gradeTexts('weightNumber', { weight: option.worstCase.weight })})`}
                leading={<GradeChip isLarge text={option.value} />}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {seriesOptions.length > 0 && (
        <Section title={t(options.length > 0 ? 'seriesAlternative' : 'moreGradesNeeded')}>
          <ListCard>
            {seriesOptions.map((series) => (
              <ListRow
                key={series.count}
                title={t('series', { times: series.count, weight: series.weight })}
                subtitle={formatOutcome(series)}
                leading={<GradeChip isLarge text="1" />}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {options.length + seriesOptions.length === 0 && (
        <Banner tone="warning" message={t('goalUnreachable', { limit: MAX_SERIES_LENGTH })} />
      )}
    </>
  );
}
