import { RECORDED_STATUSES } from '@sis/contract/class-book';
import type { Conflict } from '@sis/contract/commands';
import { ASSESSMENT_TYPES } from '@sis/rules/grades';
import { useFormatters } from '../../i18n/format.ts';
import { useStatusLabel } from '../attendance/status.tsx';
import { useGradeTexts } from '../grades/texts.ts';
import { useOutboxTexts } from './texts.ts';

/** Returns a function that names the record, both values, the other author and the kept value. */
export function useConflictMessage(): (conflict: Conflict) => string {
  const t = useOutboxTexts();
  const gradeTexts = useGradeTexts();
  const formatStatus = useStatusLabel();
  const { formatDate, formatNumber } = useFormatters();

  function formatRecordName({ kind, studentName }: Conflict): string {
    if (kind === 'attendance' || kind === 'grade') {
      return studentName;
    }
    return t(kind === 'title' ? 'assessmentTitle' : kind);
  }

  function formatValue(kind: Conflict['kind'], value: string): string {
    if (value === '') {
      return '—';
    }
    switch (kind) {
      case 'attendance': {
        const status = RECORDED_STATUSES.find((candidate) => candidate === value);
        return status ? formatStatus({ status }) : value;
      }
      case 'type': {
        const type = ASSESSMENT_TYPES.find((candidate) => candidate === value);
        return type ? gradeTexts(type) : value;
      }
      case 'date':
        return formatDate(value);
      case 'maxPoints':
        return formatNumber(Number(value));
      default:
        return value;
    }
  }

  return (conflict) => {
    const name = formatRecordName(conflict);
    const ownValue = formatValue(conflict.kind, conflict.ownValue);
    if (conflict.isOffRoster) {
      return t('notOnRoster', { name, ownValue });
    }
    const otherValue = formatValue(conflict.kind, conflict.otherValue);
    return t('conflict', {
      name,
      author: conflict.otherAuthorName,
      ownValue,
      otherValue,
      keptValue: conflict.isOwnValueKept ? ownValue : otherValue,
    });
  };
}
