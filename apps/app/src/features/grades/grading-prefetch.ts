import { getDirectory } from '@sis/contract/directory';
import { getGradebook, getGradedCourse } from '@sis/contract/grades';
import { isStaffRole } from '@sis/contract/route';
import { useEffect } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { useCurrentSemester, useToday } from '../../shell/school-time.ts';
import { useFetchQuery } from '../../sync/use-query.ts';

/** Loads a teacher's courses, rosters and gradebooks ahead, so that each can be graded offline. */
export function GradingPrefetch(): null {
  const { id: userId, role } = useProfile().user;
  const { id: semesterId, schoolYearId } = useCurrentSemester();
  const today = useToday();
  const fetchQuery = useFetchQuery();

  useEffect(() => {
    let isCancelled = false;
    async function prefetchCourses(): Promise<void> {
      const { courses } = await fetchQuery(getDirectory, { schoolYearId });
      for (const { id: courseId, teacherIds } of courses) {
        if (!isCancelled && teacherIds.includes(userId)) {
          await Promise.allSettled([
            fetchQuery(getGradedCourse, { courseId }),
            fetchQuery(getGradebook, { courseId, semesterId }),
          ]);
        }
      }
      await import('./staff-screens.ts');
    }
    if (isStaffRole(role)) {
      // A failure needs no message: the effect runs again on reconnect and each day.
      prefetchCourses().catch(() => {});
    }
    return () => {
      isCancelled = true;
    };
  }, [fetchQuery, role, schoolYearId, semesterId, today, userId]);

  return null;
}
