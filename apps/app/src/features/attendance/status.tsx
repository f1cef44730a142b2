import type { AttendanceStatus } from '@sis/contract/attendance';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, type Tone, useTheme } from '../../ui/theme.ts';
import { useAttendanceTexts } from './texts.ts';

export const STATUS_STYLES: Record<AttendanceStatus, { tone: Tone; icon: IconComponent }> = {
  present: { tone: 'success', icon: Check },
  late: { tone: 'warning', icon: Clock },
  absent: { tone: 'danger', icon: X },
  excused: { tone: 'primary', icon: FileCheck },
};

interface StatusProps {
  status: AttendanceStatus;
  lateMinutes?: number | null;
}

export function useStatusLabel(): (mark: StatusProps) => string {
  const t = useAttendanceTexts();
  return ({ status, lateMinutes }) =>
    lateMinutes ? t('lateByMinutes', { minutes: lateMinutes }) : t(status);
}

/** Shows a status with excuses applied, so `absent` reads "unexcused". */
export function StatusBadge({ status, lateMinutes }: StatusProps): ReactNode {
  const t = useAttendanceTexts();
  const formatStatus = useStatusLabel();
  const label = status === 'absent' ? t('unexcused') : formatStatus({ status, lateMinutes });
  return <Badge tone={STATUS_STYLES[status].tone} label={label} />;
}

interface PeriodChipProps {
  /** Null for a lesson that is not recorded yet. */
  status: AttendanceStatus | null;
  periodLabel: string;
  subject?: { name: string; code: string };
}

export function PeriodChip({ status, periodLabel, subject }: PeriodChipProps): ReactNode {
  const t = useAttendanceTexts();
  const tone = status ? STATUS_STYLES[status].tone : 'neutral';
  const backgroundColor = useTheme().tones[tone].background;
  const lessonName = [t('period', { label: periodLabel }), subject?.name]
    .filter(Boolean)
    .join(', ');
  return (
    <Row
      role="img"
      aria-label={`${lessonName}: ${t(status ?? 'notRecorded')}`}
      gap={4}
      style={[styles.chip, { backgroundColor }]}
    >
      <Text variant="label" color={tone}>
        {subject ? `${periodLabel}. ${subject.code}` : `${periodLabel}.`}
      </Text>
      {status && <Icon icon={STATUS_STYLES[status].icon} color={tone} size={14} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 28, paddingHorizontal: 8, borderRadius: RADIUS.small },
});
