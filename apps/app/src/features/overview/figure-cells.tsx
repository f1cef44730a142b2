import type { Figures } from '@sis/contract/overview';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../i18n/join-parts.ts';
import { Badge } from '../../ui/badge.tsx';
import type { DataColumn } from '../../ui/data-table.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import type { Tone } from '../../ui/theme.ts';
import { getAttendanceShare } from './shares.ts';
import { useOverviewTexts } from './texts.ts';
import { useFigureFormatters } from './use-figure-formatters.ts';

interface ShareBarProps {
  label: string;
  share: number | null;
  tone?: Tone;
}

export function ShareBar({ label, share, tone }: ShareBarProps): ReactNode {
  const { formatShare } = useFigureFormatters();
  return (
    <Row flex={1}>
      <Stack flex={1} style={styles.bar}>
        <ProgressBar label={label} fraction={share ?? 0} tone={tone} />
      </Stack>
      <Text style={styles.share}>{formatShare(share)}</Text>
    </Row>
  );
}

/** The figures of a class or a student in a phone's list row. */
export function FigureSummary({ figures }: { figures: Figures }): ReactNode {
  const t = useOverviewTexts();
  const { formatAverage, formatHours, formatShare } = useFigureFormatters();
  return (
    <Row wrap gap={4}>
      <Text variant="caption" style={styles.summary}>
        {joinParts(
          `${t('average')} ${formatAverage(figures.averageHundredths)}`,
          `${t('attendance')} ${formatShare(getAttendanceShare(figures))}`,
        )}
      </Text>
      {figures.unexcusedHours > 0 && (
        <Badge
          label={`${t('unexcused')} ${formatHours(figures.unexcusedHours)}`}
          {...(figures.atThresholdCount > 0 && { tone: 'danger', icon: TriangleAlert })}
        />
      )}
    </Row>
  );
}

/** The columns that the tables of classes and of students share. */
export function useFigureColumns(): DataColumn<Figures>[] {
  const t = useOverviewTexts();
  const { formatAverage, formatHours } = useFigureFormatters();
  return [
    {
      title: t('average'),
      flex: 0.7,
      renderCell: ({ averageHundredths }) => formatAverage(averageHundredths),
    },
    {
      title: t('attendance'),
      flex: 1.3,
      renderCell: (figures) => (
        <ShareBar label={t('attendance')} share={getAttendanceShare(figures)} tone="success" />
      ),
    },
    {
      title: t('unexcused'),
      flex: 1.1,
      renderCell: ({ unexcusedHours, atThresholdCount }) =>
        atThresholdCount > 0 ? (
          <Badge tone="danger" icon={TriangleAlert} label={formatHours(unexcusedHours)} />
        ) : (
          formatHours(unexcusedHours)
        ),
    },
  ];
}

const styles = StyleSheet.create({
  bar: { maxWidth: 88 },
  share: { minWidth: 44, fontSize: 14, fontVariant: ['tabular-nums'] },
  summary: { marginRight: 4 },
});
