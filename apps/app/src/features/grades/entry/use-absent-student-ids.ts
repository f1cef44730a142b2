import { getClassBookLesson, saveClassBookLesson } from '@sis/contract/class-book';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { usePendingInputs } from '../../../sync/use-queued-command.ts';
import {
  applyPendingSaves,
  getDisplayedMark,
  getDraftKey,
  type LessonDraft,
} from '../../class-book/lesson-state.ts';

/** Lists who the Class Book shows as absent, saved or not, in the lesson that the screen names. */
export function useAbsentStudentIds(): Set<string> {
  const today = useToday();
  const [{ entryId = '', date = today }] = useScreenParams<'GradeEntry'>();
  const record = useQuery(getClassBookLesson, entryId ? { entryId, date } : null).data;
  const pendingSaves = usePendingInputs(saveClassBookLesson);
  const draft = useDraft<LessonDraft>(getDraftKey({ entryId, date })).value ?? { marks: [] };
  const students = record ? applyPendingSaves(record, pendingSaves, []).students : [];
  return new Set(
    students
      .filter((student) => getDisplayedMark(student, draft).status === 'absent')
      .map(({ id }) => id),
  );
}
