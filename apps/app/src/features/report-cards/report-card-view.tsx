import type { ReportCardContent, ReportCardSubject } from '@sis/contract/report-cards-schemas';
import { isFinalGrade } from '@sis/rules/results';
import Award from 'lucide-react-native/icons/award';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { Card, ListCard, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { useReportCardTexts } from './texts.ts';
import { OVERALL_TONES, useTerms } from './use-terms.ts';

export function ResultSummary({ content }: { content: ReportCardContent }): ReactNode {
  const t = useReportCardTexts();
  const { rules, explainLabel } = useTerms();
  const { formatAverage } = useFormatters();
  const { overallResult, overallLabel, excusedHours, unexcusedHours } = content;
  return (
    <>
      <Card>
        <Row gap={12}>
          <IconTile
            size={48}
            icon={overallResult === 'distinction' ? Award : ScrollText}
            tone={overallResult ? OVERALL_TONES[overallResult] : 'neutral'}
          />
          <Stack flex={1} gap={0}>
            <Text variant="caption" color="muted">
              {t('overallResult')}
            </Text>
            <Text variant="heading">
              {overallResult
                ? explainLabel(overallLabel, rules.overallTerms[overallResult])
                : t('noOverallResult')}
            </Text>
            <Text variant="caption" color="muted">
              {t('mean')} {formatAverage(content.meanHundredths)}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Row>
        <StatTile label={t('excusedHours')} value={t('hourCount', { hours: excusedHours })} />
        <StatTile
          label={t('unexcusedHours')}
          value={t('hourCount', { hours: unexcusedHours })}
          color={unexcusedHours > 0 ? 'danger' : 'default'}
        />
      </Row>
    </>
  );
}

function SubjectSection({
  title,
  subjects,
}: {
  title: string;
  subjects: ReportCardSubject[];
}): ReactNode {
  const { rules, explainLabel } = useTerms();
  const rows = subjects.flatMap(({ subjectId, name, result, label, verbalText }) =>
    result === null ? (
      []
    ) : (
      <ListRow
        key={subjectId}
        title={name}
        subtitle={explainLabel(label, rules.resultTerms[result])}
        trailing={isFinalGrade(result) && <Text variant="figure">{result}</Text>}
      >
        {verbalText !== '' && <Text>{verbalText}</Text>}
      </ListRow>
    ),
  );
  return (
    rows.length > 0 && (
      <Section title={title}>
        <ListCard role="group" aria-label={title}>
          {rows}
        </ListCard>
      </Section>
    )
  );
}

export function ReportCardView({ content }: { content: ReportCardContent }): ReactNode {
  const t = useReportCardTexts();
  const { rules, explainLabel } = useTerms();
  const { subjects, conduct, conductLabel, measures } = content;
  return (
    <>
      <ResultSummary content={content} />
      <ListCard>
        <ListRow
          title={t('conduct')}
          subtitle={
            conduct
              ? explainLabel(conductLabel, rules.conductTerms[conduct - 1])
              : t('conductNotAssessed')
          }
          trailing={<Text variant="figure">{conduct}</Text>}
        />
        {measures.map(({ kind, label, reason }, index) => (
          <ListRow
            key={index}
            title={explainLabel(label, rules.measureTerms[kind])}
            subtitle={reason}
          />
        ))}
      </ListCard>
      <SubjectSection
        title={t('compulsorySubjects')}
        subjects={subjects.filter(({ isCompulsory }) => isCompulsory)}
      />
      <SubjectSection
        title={t('optionalSubjects')}
        subjects={subjects.filter(({ isCompulsory }) => !isCompulsory)}
      />
    </>
  );
}
