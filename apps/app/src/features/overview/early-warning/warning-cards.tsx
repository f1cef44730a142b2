import type { WarnedStudent } from '@sis/contract/overview';
import {
  EARLY_WARNING_LIMITS,
  type EarlyWarning,
  type EarlyWarningKind,
} from '@sis/rules/early-warning';
import { formatRosterName } from '@sis/rules/names';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { ListCard } from '../../../ui/card.tsx';
import { type IconComponent, IconTile } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, RADIUS, type Tone, useIsWideLayout } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useEarlyWarningTexts } from './texts.ts';

const KIND_STYLES: Record<EarlyWarningKind, { icon: IconComponent; tone: Tone }> = {
  failing: { icon: TriangleAlert, tone: 'danger' },
  drop: { icon: TrendingDown, tone: 'warning' },
  missedShare: { icon: UserX, tone: 'accent' },
  fewGrades: { icon: CircleDashed, tone: 'primary' },
};

/** Returns a function that states the rule of a warning with the student's figures. */
function useRuleFormatter(): (warning: EarlyWarning) => string {
  const t = useEarlyWarningTexts();
  const { formatAverage } = useFormatters();
  return ({ kind, value, reference }) => {
    switch (kind) {
      case 'failing':
        return t('failingRule', { average: formatAverage(value), limit: formatAverage(reference) });
      case 'drop':
        return t('dropRule', {
          gradeCount: EARLY_WARNING_LIMITS.recentGradeCount,
          recent: formatAverage(value),
          earlier: formatAverage(reference),
          limit: formatAverage(EARLY_WARNING_LIMITS.dropHundredths),
        });
      case 'missedShare':
        return t('missedShareRule', {
          missed: value,
          recorded: reference,
          percent: Math.round((100 * value) / reference),
          limit: EARLY_WARNING_LIMITS.missedPercent,
        });
      case 'fewGrades':
        return t('fewGradesRule', { value, limit: reference });
    }
  };
}

interface KindFilterProps {
  studentCounts: { kind: EarlyWarningKind; count: number }[];
  selectedKind: EarlyWarningKind | undefined;
  onChange: (kind: EarlyWarningKind | undefined) => void;
}

/** Counts the students of each rule. Pressing a tile selects that rule, or clears the selection. */
export function KindFilter({ studentCounts, selectedKind, onChange }: KindFilterProps): ReactNode {
  const t = useEarlyWarningTexts();
  const styles = useStyles();
  const flexBasis = useIsWideLayout() ? '20%' : '40%';
  return (
    <Row wrap align="stretch" role="group" aria-label={t('rules')}>
      {studentCounts.map(({ kind, count }) => (
        <Touchable
          key={kind}
          role="checkbox"
          aria-checked={kind === selectedKind}
          onPress={() => onChange(kind === selectedKind ? undefined : kind)}
          style={[styles.tile, { flexBasis }, kind === selectedKind && styles.selectedTile]}
        >
          <Row>
            <IconTile {...KIND_STYLES[kind]} />
            <Text variant="figure">{count}</Text>
          </Row>
          <Text variant="caption" color="muted">
            {t(kind)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function StudentWarnings({
  student,
  semesterId,
}: {
  student: WarnedStudent;
  semesterId: string;
}): ReactNode {
  const t = useEarlyWarningTexts();
  const styles = useStyles();
  const formatRule = useRuleFormatter();
  const { navigate } = useNavigator();
  const title = joinParts(formatRosterName(student), student.className);

  function openRecord({ kind, subjectId }: WarnedStudent['warnings'][number]): void {
    const target = kind === 'missedShare' ? { tab: 'attendance', view: 'subjects' } : { subjectId };
    navigate('StudentRecord', { studentId: student.id, semesterId, ...target });
  }

  return (
    <ListCard role="group" aria-label={title}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
        {title}
      </Text>
      {student.warnings.map((warning) => (
        <ListRow
          key={`${warning.subjectId}:${warning.kind}`}
          title={joinParts(warning.subjectName, t(warning.kind))}
          subtitle={formatRule(warning)}
          leading={<IconTile {...KIND_STYLES[warning.kind]} />}
          onPress={() => openRecord(warning)}
        />
      ))}
    </ListCard>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    gap: 4,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: tones.primary.foreground,
    backgroundColor: tones.primary.background,
  },
  name: { paddingHorizontal: 16, paddingVertical: 12, fontSize: 16 },
}));
