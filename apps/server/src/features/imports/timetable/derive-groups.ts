import { groupBy } from '@sis/rules/collections';
import { getTeacherLabel, type SourceGroup, type SourceLesson } from './source-timetable.ts';

interface ClassLesson {
  className: string;
  lesson: SourceLesson;
}

function getClassSubjectKey({ className, lesson }: ClassLesson): string {
  return JSON.stringify([className, lesson.subject?.name]);
}

function getClassTimeKey({ className, lesson }: ClassLesson): string {
  return JSON.stringify([className, lesson.weekday, lesson.periodKey]);
}

/** Returns the class-and-subject keys of the lessons that share `getKey` with another lesson. */
function findParallelSubjects(
  classLessons: ClassLesson[],
  getKey: (classLesson: ClassLesson) => string,
): Set<string> {
  const parallelLessons = [...groupBy(classLessons, getKey).values()].filter(
    ({ length }) => length > 1,
  );
  return new Set(parallelLessons.flat().map(getClassSubjectKey));
}

/**
 * Adds groups to the lessons of a format that has none. A subject that runs beside another lesson
 * of the class gets a group named after it; beside itself, one group for each teacher. Classes
 * share the groups of one name, so that an elective is filled once and not once for each class.
 */
export function deriveGroups(lessons: SourceLesson[]): SourceLesson[] {
  const classLessons = lessons
    .filter(({ subject }) => subject)
    .flatMap((lesson) => lesson.audiences.map(({ className }) => ({ className, lesson })));
  const splitSubjects = findParallelSubjects(classLessons, getClassTimeKey);
  const subjectsSplitByTeacher = findParallelSubjects(
    classLessons,
    (classLesson) => getClassTimeKey(classLesson) + getClassSubjectKey(classLesson),
  );

  function getGroupName(classLesson: ClassLesson): string | null {
    const { subject, teachers } = classLesson.lesson;
    const key = getClassSubjectKey(classLesson);
    if (!subject || !splitSubjects.has(key)) {
      return null;
    }
    const teacherLabels = subjectsSplitByTeacher.has(key)
      ? teachers.map(getTeacherLabel).sort()
      : [];
    return [subject.name, ...teacherLabels].join(' ');
  }

  const sharedNames = new Set(
    [...groupBy(classLessons, getGroupName)]
      .filter(
        ([, groupLessons]) => new Set(groupLessons.map(({ className }) => className)).size > 1,
      )
      .map(([name]) => name),
  );

  function getGroup(className: string, lesson: SourceLesson): SourceGroup | null {
    const name = getGroupName({ className, lesson });
    return name === null ? null : { name, uniqueName: name, isShared: sharedNames.has(name) };
  }

  return lessons.map((lesson) => ({
    ...lesson,
    audiences: lesson.audiences.map(({ className }) => ({
      className,
      group: getGroup(className, lesson),
    })),
  }));
}
