import type { HistoryEntry, HistoryState } from '@sis/contract/overview';
import { formatGradeValue } from '@sis/rules/grades';
import { getLocalTime } from '@sis/rules/local-time';
import { isFinalGrade, SUBJECT_RESULTS } from '@sis/rules/results';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useSchoolTimeZone } from '../../../shell/school-time.ts';
import { type IconComponent, IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { type Tone, useIsWideLayout } from '../../../ui/theme.ts';
import { useStatusLabel } from '../../attendance/status.tsx';
import { useAttendanceTexts } from '../../attendance/texts.ts';
import { useTerms } from '../../report-cards/use-terms.ts';
import { NO_VALUE } from '../use-figure-formatters.ts';
import { useHistoryTexts } from './texts.ts';

const ICONS: Record<HistoryEntry['kind'], IconComponent> = {
  grade: GraduationCap,
  assessment: GraduationCap,
  attendance: UserCheck,
  excused_range: FileCheck,
  final_grade: FileText,
  conduct_record: FileText,
};

const TONES = {
  created: 'primary',
  changed: 'warning',
  edited: 'neutral',
  deleted: 'danger',
  superseded: 'neutral',
} satisfies Record<string, Tone>;

function getAction(
  { oldState, newState, isSuperseded }: HistoryEntry,
  hasSameValue: boolean,
): keyof typeof TONES {
  if (isSuperseded) {
    return 'superseded';
  }
  if (oldState && newState) {
    return hasSameValue ? 'edited' : 'changed';
  }
  return newState ? 'created' : 'deleted';
}

function useStateFormatter(): (state: HistoryState | null) => string {
  const t = useHistoryTexts();
  const { formatNumber } = useFormatters();
  const formatStatus = useStatusLabel();
  const { describeResult } = useTerms();

  function formatValue({ value, lateMinutes }: HistoryState): string | null {
    if (value === 'present' || value === 'late' || value === 'absent') {
      return formatStatus({ status: value, lateMinutes });
    }
    if (value === 'missed') {
      return formatGradeValue(value);
    }
    const result = SUBJECT_RESULTS.find((candidate) => candidate === value);
    return result && !isFinalGrade(result) ? describeResult(result) : value;
  }

  return (state) => {
    if (!state) {
      return NO_VALUE;
    }
    const points = state.points !== null && t('points', { value: formatNumber(state.points) });
    return joinParts(formatValue(state), points, state.note) || NO_VALUE;
  };
}

/** Says in a sentence what changed, then which record it was, and who changed it when. */
export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const t = useHistoryTexts();
  const attendanceTexts = useAttendanceTexts();
  const { formatDate } = useFormatters();
  const formatState = useStateFormatter();
  const isWideLayout = useIsWideLayout();
  const changedAt = getLocalTime(new Date(entry.changedAt), useSchoolTimeZone());
  const { kind, periodLabel } = entry;
  const oldValue = formatState(entry.oldState);
  const newValue = formatState(entry.newState);
  const action = getAction(entry, oldValue === newValue);
  const excuseTitle = t(action === 'deleted' ? 'excuseRevoked' : 'excused');
  const dates = [...new Set([entry.date, entry.toDate])].filter((date) => date !== null);
  const author = (
    <Text variant="caption" color="muted">
      {joinParts(
        entry.actorName,
        `${formatDate(changedAt.date, 'numeric')} ${formatTime(changedAt.time)}`,
      )}
    </Text>
  );
  return (
    <ListRow
      title={
        kind === 'excused_range' ? excuseTitle : t(action, { record: t(kind), oldValue, newValue })
      }
      subtitle={joinParts(
        entry.subjectName,
        entry.assessmentTitle,
        dates.map((date) => formatDate(date, 'dayMonth')).join(' – '),
        periodLabel && attendanceTexts('period', { label: periodLabel }),
      )}
      leading={<IconTile icon={ICONS[kind]} tone={TONES[action]} />}
      trailing={isWideLayout && author}
    >
      {!isWideLayout && author}
    </ListRow>
  );
}
