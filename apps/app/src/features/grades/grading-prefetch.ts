import { getDirectory } from '@sis/contract/directory';
import { getGradebook, getGradedCourse } from '@sis/contract/grades';
import { isStaffRole } from '@sis/contract/route';
import { useEffect } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { useCurrentSemester, useToday } from '../../shell/school-time.ts';
import { useFetchQuery, useQuery } from '../../sync/use-query.ts';

/** Loads a teacher's courses, rosters and gradebooks ahead, so that each can be graded offline. */
export function GradingPrefetch(): null {
  const { user } = useProfile();
  const { id: semesterId, schoolYearId } = useCurrentSemester();
  const today = useToday();
  const fetchQuery = useFetchQuery();
  const { data: directory, isFetching } = useQuery(
    getDirectory,
    isStaffRole(user.role) ? { schoolYearId } : null,
  );

  // Runs again each day and after each refetch of the directory, which also retries failed reads.
  useEffect(() => {
    const ownCourses =
      directory?.courses.filter(({ teacherIds }) => teacherIds.includes(user.id)) ?? [];
    if (isFetching || ownCourses.length === 0) {
      return undefined;
    }
    let isCancelled = false;
    async function prefetchCourses(): Promise<void> {
      for (const { id: courseId } of ownCourses) {
        if (isCancelled) {
          return;
        }
        await Promise.allSettled([
          fetchQuery(getGradedCourse, { courseId }),
          fetchQuery(getGradebook, { courseId, semesterId }),
        ]);
      }
    }
    void Promise.allSettled([prefetchCourses(), import('./staff-screens.ts')]);
    return () => {
      isCancelled = true;
    };
  }, [directory, fetchQuery, isFetching, semesterId, today, user.id]);

  return null;
}
