import { RECORDED_STATUSES } from '@sis/contract/class-book';
import type { Conflict } from '@sis/contract/commands';
import { useStatusLabel } from '../attendance/status.tsx';
import { useOutboxTexts } from './texts.ts';

/** Returns a function that names the student, both values, the other author and the kept value. */
export function useConflictMessage(): (conflict: Conflict) => string {
  const t = useOutboxTexts();
  const formatStatus = useStatusLabel();

  function formatValue(kind: Conflict['kind'], value: string): string {
    const status = RECORDED_STATUSES.find((candidate) => candidate === value);
    return kind === 'attendance' && status ? formatStatus({ status }) : value;
  }

  return (conflict) => {
    const ownValue = formatValue(conflict.kind, conflict.ownValue);
    const otherValue = formatValue(conflict.kind, conflict.otherValue);
    return t('conflict', {
      student: conflict.studentName,
      author: conflict.otherAuthorName,
      ownValue,
      otherValue,
      keptValue: conflict.isOwnValueKept ? ownValue : otherValue,
    });
  };
}
