import type { Grade } from '@sis/contract/grades';
import { computeOutcome, isCountedGrade } from '@sis/rules/grade-insights';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Card, ListCard, Section } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { StatTile } from '../../../ui/stat-tile.tsx';
import { Text } from '../../../ui/text.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeTexts } from '../../grades/texts.ts';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import { type SubjectContentProps, SubjectScreen } from '../subject-screen.tsx';
import { useInsightTexts } from '../texts.ts';
import { AverageChart } from './average-chart.tsx';
import { CalculationCard } from './calculation-card.tsx';
import { CorrectionList } from './correction-list.tsx';

function UncountedRow({ grade }: { grade: Grade }): ReactNode {
  const t = useInsightTexts();
  const gradeTexts = useGradeTexts();
  const { formatDay, formatName, formatResult } = useGradeFormatters();
  const reason = grade.value === 'missed' ? gradeTexts('missed') : t('pointsOnly');
  return (
    <ListRow
      title={formatName(grade)}
      subtitle={joinParts(formatDay(grade.date), reason)}
      trailing={<GradeChip text={formatResult(grade, grade.maxPoints)} />}
    />
  );
}

function AverageExplanation(props: SubjectContentProps): ReactNode {
  const { grades } = props;
  const t = useInsightTexts();
  const gradeTexts = useGradeTexts();
  const { formatAverage } = useFormatters();
  const outcome = computeOutcome(grades);
  const uncountedGrades = grades.filter((grade) => !isCountedGrade(grade));
  return (
    <>
      <Row align="stretch">
        <StatTile
          label={gradeTexts('average')}
          value={formatAverage(outcome?.averageHundredths ?? null)}
        />
        <StatTile label={t('proposal')} value={outcome?.proposal ?? '—'} color="primary" />
      </Row>
      {outcome && (
        <>
          <Section title={t('trend')}>
            <AverageChart {...props} />
          </Section>
          <Section title={t('calculation')}>
            <CalculationCard grades={grades} />
          </Section>
        </>
      )}
      {uncountedGrades.length > 0 && (
        <Section title={t('notCounted')}>
          <ListCard>
            {uncountedGrades.map((grade) => (
              <UncountedRow key={grade.id} grade={grade} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('rounding')}>
        <Card>
          <Text>{t('roundingRule')}</Text>
          <Text variant="caption" color="muted">
            {t('teacherDecides')}
          </Text>
        </Card>
      </Section>
      <Section title={t('corrections')}>
        <CorrectionList {...props} />
      </Section>
    </>
  );
}

export function AverageScreen(): ReactNode {
  const t = useInsightTexts();
  return <SubjectScreen title={t('averageTitle')} Content={AverageExplanation} />;
}
