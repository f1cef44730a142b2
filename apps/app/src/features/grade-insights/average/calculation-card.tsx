import type { Grade } from '@sis/contract/grades';
import {
  computeAverage,
  getGradeHundredths,
  isMinusMark,
  sumCountedGrades,
} from '@sis/rules/grades';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { ListCard } from '../../../ui/card.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles } from '../../../ui/theme.ts';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import { useInsightTexts } from '../texts.ts';

export function CalculationCard({ grades }: { grades: Grade[] }): ReactNode {
  const t = useInsightTexts();
  const styles = useStyles();
  const { formatAverage, formatNumber } = useFormatters();
  const { formatDay, formatName, formatResult } = useGradeFormatters();
  const { weightedSum, totalWeight } = sumCountedGrades(grades);
  const equalitySign = weightedSum % totalWeight === 0 ? '=' : '≈';
  return (
    <ListCard>
      {grades.map((grade) => {
        const hundredths = getGradeHundredths(grade.value);
        return (
          hundredths !== null && (
            <ListRow
              key={grade.id}
              title={formatName(grade)}
              subtitle={formatDay(grade.date)}
              leading={<GradeChip text={formatResult(grade, grade.maxPoints)} />}
              trailing={
                <Text
                  style={styles.product}
                >{`${formatNumber(hundredths / 100)} × ${grade.weight} = ${formatNumber((hundredths * grade.weight) / 100)}`}</Text>
              }
            />
          )
        );
      })}
      <Stack gap={4} style={styles.total}>
        <Text variant="label" color="primary">
          {t('division')}
        </Text>
        <Text variant="figure">{`${formatNumber(weightedSum / 100)} ÷ ${totalWeight} ${equalitySign} ${formatAverage(computeAverage(grades))}`}</Text>
        {grades.some(({ value }) => isMinusMark(value)) && (
          <Text variant="caption">{t('minusRule')}</Text>
        )}
      </Stack>
    </ListCard>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  product: { fontVariant: ['tabular-nums'] },
  total: { padding: 16, backgroundColor: tones.primary.background },
}));
