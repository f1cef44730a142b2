import { type ClassBookWeek, getClassBookLesson, getClassBookWeek } from '@sis/contract/class-book';
import { getLessonId } from '@sis/contract/lessons';
import { isStaffRole } from '@sis/contract/route';
import { getWeekStart } from '@sis/rules/dates';
import { useEffect, useRef } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { useToday } from '../../shell/school-time.ts';
import { useFetchQuery, useIsFetching, useQuery } from '../../sync/use-query.ts';

/** Caches a teacher's week and its rosters, so that a lesson that was never opened works offline. */
export function LessonPrefetcher(): null {
  const today = useToday();
  const isStaff = isStaffRole(useProfile().user.role);
  const weekQuery = useQuery(getClassBookWeek, isStaff ? { date: getWeekStart(today) } : null);
  const week = weekQuery.data;
  const isFetching = useIsFetching(weekQuery);
  const fetchQuery = useFetchQuery();
  /** The week's summary of each lesson, as JSON, when its roster was cached. */
  const cachedSummaries = useRef(new Map<string, string>());

  useEffect(() => {
    let isAborted = false;

    async function fetchRosters({ lessons }: ClassBookWeek): Promise<void> {
      const upcomingLessons = lessons.filter(({ date }) => date >= today);
      const pastLessons = lessons.filter(({ date }) => date < today);
      for (const lesson of [...upcomingLessons, ...pastLessons]) {
        const summary = JSON.stringify(lesson);
        const isCached = cachedSummaries.current.get(getLessonId(lesson)) === summary;
        // Who is offered as absent changes with each lesson that is recorded today.
        const hasChangingHints = lesson.date === today && !lesson.record;
        if (!isAborted && (!isCached || hasChangingHints)) {
          await fetchQuery(getClassBookLesson, { entryId: lesson.entryId, date: lesson.date });
          cachedSummaries.current.set(getLessonId(lesson), summary);
        }
      }
    }

    async function fetchWeeks(currentWeek: ClassBookWeek): Promise<void> {
      await fetchRosters(currentWeek);
      const { lessons, nextLesson } = currentWeek;
      if (!isAborted && nextLesson && lessons.every(({ date }) => date <= today)) {
        await fetchRosters(
          await fetchQuery(getClassBookWeek, { date: getWeekStart(nextLesson.date) }),
        );
      }
    }

    if (week && !isFetching) {
      // After a failure, the next refetch of the week resumes with the missing rosters.
      fetchWeeks(week).catch(() => {});
    }
    return () => {
      isAborted = true;
    };
  }, [fetchQuery, isFetching, today, week]);

  return null;
}
