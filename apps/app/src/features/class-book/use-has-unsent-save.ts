import { saveClassBookLesson } from '@sis/contract/class-book';
import { getLessonId, type LessonKey } from '@sis/contract/lessons';
import { getRouteKey } from '@sis/contract/route';
import { useStoreSelector } from '../../sync/profile-sync.ts';

/** False as soon as the server accepts the save, although it stays overlaid until the refetch. */
export function useHasUnsentSave(lesson: LessonKey): boolean {
  return useStoreSelector(({ outbox }) =>
    outbox.commands.some(
      ({ status, route, input }) =>
        status === 'pending' &&
        getRouteKey(route) === getRouteKey(saveClassBookLesson) &&
        getLessonId(input as LessonKey) === getLessonId(lesson),
    ),
  );
}
