import { randomUUID } from 'node:crypto';
import { groupBy } from '@sis/rules/collections';
import { getOrThrow } from '../collections.ts';
import type { Row, SchoolState } from '../school-state.ts';
import { getAudienceKey, getSubjectKey } from '../source-timetable.ts';
import type { SelectedLesson } from './select-lessons.ts';
import type { NewRow, TablePlan } from './table-plan.ts';

type Audience = Pick<Row<'courseAudience'>, 'classId' | 'groupId'>;

export interface CoursePlan extends TablePlan<'course', SelectedLesson> {
  addedAudiences: NewRow<'courseAudience'>[];
}

interface ReferencedPlans {
  subjects: TablePlan<'subject'>;
  classes: TablePlan<'class'>;
  groups: TablePlan<'studentGroup'>;
}

function getCourseKey(subjectId: string, audiences: Audience[]): string {
  return [
    subjectId,
    ...audiences.map(({ classId, groupId }) => `${classId}/${groupId}`).sort(),
  ].join();
}

/** Of several stored courses with one key, the one with the latest timetable entry is used. */
function indexCourseIds({ courses, audiences, entries }: SchoolState): Map<string, string> {
  const audiencesByCourseId = groupBy(audiences, ({ courseId }) => courseId);
  const keysById = new Map(
    courses.map(({ id, subjectId }) => [
      id,
      getCourseKey(subjectId, audiencesByCourseId.get(id) ?? []),
    ]),
  );
  const orderedIds = [...keysById.keys(), ...entries.map(({ courseId }) => courseId)];
  return new Map(orderedIds.map((id) => [getOrThrow(keysById, id), id]));
}

/** A course is identified by subject and audience, so it keeps its grades when its teacher changes. */
export function planCourses(
  state: SchoolState,
  lessons: SelectedLesson[],
  { subjects, classes, groups }: ReferencedPlans,
): CoursePlan {
  const { schoolId, schoolYear } = state;
  const idsByKey = indexCourseIds(state);
  const plan: CoursePlan = { added: [], changed: [], addedAudiences: [], ids: new Map() };
  for (const lesson of lessons) {
    const subjectId = getOrThrow(subjects.ids, getSubjectKey(lesson.subject));
    const audiences = lesson.audiences.map((audience) => ({
      classId: getOrThrow(classes.ids, audience.className),
      groupId: audience.group && getOrThrow(groups.ids, getAudienceKey(audience)),
    }));
    const key = getCourseKey(subjectId, audiences);
    const courseId = idsByKey.get(key) ?? randomUUID();
    plan.ids.set(lesson, courseId);
    if (!idsByKey.has(key)) {
      idsByKey.set(key, courseId);
      plan.added.push({ schoolId, id: courseId, schoolYearId: schoolYear.id, subjectId });
      plan.addedAudiences.push(
        ...audiences.map((audience) => ({ schoolId, id: randomUUID(), courseId, ...audience })),
      );
    }
  }
  return plan;
}
