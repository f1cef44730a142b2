import { type Directory, getDirectory } from '@sis/contract/directory';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { type Query, useQuery } from '../../../sync/use-query.ts';
import type { Option } from '../../../ui/option-sheet.tsx';

export interface CourseOptions {
  /** The courses for which the user can set an assignment, their own first. */
  assignable: Option<string>[];
  teachesAnyCourse: boolean;
  isClassTeacher: boolean;
}

export function useCourseOptions(): Query<CourseOptions> {
  const { user } = useProfile();
  const { schoolYearId } = useCurrentSemester();
  const { data, ...query } = useQuery(getDirectory, { schoolYearId });

  function buildOptions({ courses, classes }: Directory): CourseOptions {
    const ownCourses = courses.filter(({ teacherIds }) => teacherIds.includes(user.id));
    const assignable =
      user.role === 'admin' ? [...new Set([...ownCourses, ...courses])] : ownCourses;
    return {
      assignable: assignable.map(({ id, subjectName, audienceName }) => ({
        value: id,
        label: joinParts(subjectName, audienceName),
      })),
      teachesAnyCourse: ownCourses.length > 0,
      isClassTeacher: classes.some(({ classTeacherId }) => classTeacherId === user.id),
    };
  }

  return { ...query, data: data && buildOptions(data) };
}
