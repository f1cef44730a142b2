import { getClassBookLesson } from '@sis/contract/class-book';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';

/** Lists who is absent from the lesson that the screen was opened for, if it names one. */
export function useAbsentStudentIds(): Set<string> {
  const today = useToday();
  const [{ entryId, date = today }] = useScreenParams<'GradeEntry'>();
  const students =
    useQuery(getClassBookLesson, entryId ? { entryId, date } : null).data?.students ?? [];
  return new Set(students.filter(({ mark }) => mark?.status === 'absent').map(({ id }) => id));
}
