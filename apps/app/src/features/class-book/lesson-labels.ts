import type { ResolvedLesson } from '@sis/contract/lessons';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useAttendanceTexts } from '../attendance/texts.ts';
import { useClassBookTexts } from './texts.ts';

export function formatLessonTitle({ subjectName, audienceName }: ResolvedLesson): string {
  return joinParts(subjectName, audienceName);
}

/** Returns a formatter of a lesson's date and period, such as "Po 11. 1. · 2. hodina". */
export function useLessonTime(): (lesson: ResolvedLesson) => string {
  const t = useAttendanceTexts();
  const { formatDate } = useFormatters();
  return ({ date, period }) =>
    joinParts(formatDate(date, 'shortWeekdayDate'), t('period', { label: period.label }));
}

export function useLessonRooms(): (lesson: ResolvedLesson) => string {
  const t = useClassBookTexts();
  return ({ rooms }) =>
    rooms.length === 0 ? '' : t('room', { name: rooms.map(({ name }) => name).join(', ') });
}
