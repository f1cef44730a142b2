import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles } from '../../ui/theme.ts';
import { useOverviewTexts } from './texts.ts';
import { useFigureFormatters } from './use-figure-formatters.ts';

const MAX_BAR_HEIGHT = 104;

/** A bar chart of `gradeCounts`, which holds the counts of the grades 1 to 5. */
export function GradeDistribution({ gradeCounts }: { gradeCounts: number[] }): ReactNode {
  const t = useOverviewTexts();
  const styles = useStyles();
  const { formatShare } = useFigureFormatters();
  const totalCount = gradeCounts.reduce((sum, count) => sum + count, 0);
  const maxCount = Math.max(...gradeCounts);

  function renderBar(count: number, index: number): ReactNode {
    const grade = index + 1;
    const fraction = count / totalCount;
    const share = formatShare(fraction, fraction < 0.01 ? 1 : 0);
    return (
      <Stack
        key={grade}
        flex={1}
        gap={2}
        accessible
        role="img"
        aria-label={t('gradeShare', { grade, share })}
      >
        <Text variant="caption" color="muted" align="center">
          {share}
        </Text>
        <View style={[styles.bar, { height: Math.ceil((MAX_BAR_HEIGHT * count) / maxCount) }]} />
        <Text variant="label" align="center">
          {grade}
        </Text>
      </Stack>
    );
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('distribution')}
      </Text>
      {totalCount === 0 ? (
        <Text color="muted">{t('noGrades')}</Text>
      ) : (
        <Row align="flex-end">{gradeCounts.map(renderBar)}</Row>
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  bar: {
    backgroundColor: tones.primary.foreground,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
}));
