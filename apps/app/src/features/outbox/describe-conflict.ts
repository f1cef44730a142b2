import type { Conflict } from '@sis/contract/commands';
import type { useOutboxTexts } from './texts.ts';

const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'excused'] as const;

/** Names the student, both values, the other author and the value that stands. */
export function describeConflict(t: ReturnType<typeof useOutboxTexts>, conflict: Conflict): string {
  function translateValue(value: string): string {
    const status = ATTENDANCE_STATUSES.find((candidate) => candidate === value);
    return conflict.kind === 'attendance' && status ? t(status) : value;
  }
  const ownValue = translateValue(conflict.ownValue);
  const otherValue = translateValue(conflict.otherValue);
  return t('conflict', {
    student: conflict.studentName,
    author: conflict.otherAuthorName,
    ownValue,
    otherValue,
    keptValue: conflict.isOwnValueKept ? ownValue : otherValue,
  });
}
