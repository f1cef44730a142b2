import { randomUUID } from 'node:crypto';
import { groupBy } from '@sis/rules/collections';
import { getClassKey, parseYearLevel } from '../../class-names.ts';
import { getOrThrow, uniqueBy } from '../collections.ts';
import { createError } from '../notices.ts';
import type { SchoolState } from '../school-state.ts';
import {
  getAudienceKey,
  getTeacherLabel,
  type SourceClass,
  type SourceLesson,
} from '../source-timetable.ts';
import { listClassNames } from './select-lessons.ts';
import { matchByName, type TablePlan } from './table-plan.ts';

/** Lists the classes that attend `lessons`, with what `fileClasses` say about them. */
export function listTaughtClasses(
  fileClasses: SourceClass[],
  lessons: SourceLesson[],
): SourceClass[] {
  const classesByName = groupBy(fileClasses, ({ name }) => name);
  return listClassNames(lessons).map((name) => {
    const [sourceClass, namesake] = classesByName.get(name) ?? [];
    if (namesake) {
      throw createError('duplicateTimetableClass', { name });
    }
    return sourceClass ?? { name, classTeacher: null };
  });
}

/** The ids are keyed by the class's name in the file. */
export function planClasses(
  state: SchoolState,
  sources: SourceClass[],
  teacherIds: Map<string, string>,
): TablePlan<'class'> {
  const matches = matchByName(sources, state.classes, getClassKey);
  const keys = { schoolId: state.schoolId, schoolYearId: state.schoolYear.id };
  const plan: TablePlan<'class'> = { added: [], changed: [], ids: new Map() };
  for (const source of sources) {
    const { name, classTeacher } = source;
    const classTeacherId = classTeacher && getOrThrow(teacherIds, getTeacherLabel(classTeacher));
    const stored = matches.get(source);
    const id = stored?.id ?? randomUUID();
    plan.ids.set(name, id);
    if (!stored) {
      plan.added.push({ ...keys, id, name, yearLevel: parseYearLevel(name), classTeacherId });
    } else if (classTeacherId && classTeacherId !== stored.classTeacherId) {
      plan.changed.push({ ...stored, classTeacherId });
    }
  }
  return plan;
}

/** The ids are keyed by `getAudienceKey`. A new group belongs to one class unless it `isShared`. */
export function planGroups(
  state: SchoolState,
  lessons: SourceLesson[],
  classIds: Map<string, string>,
): TablePlan<'studentGroup'> {
  const audiences = uniqueBy(
    lessons.flatMap((lesson) => lesson.audiences),
    getAudienceKey,
  );
  const storedByClassId = groupBy(state.groups, ({ classId }) => classId);
  const keys = { schoolId: state.schoolId, schoolYearId: state.schoolYear.id };
  const plan: TablePlan<'studentGroup'> = { added: [], changed: [], ids: new Map() };
  const newSharedIdsByName = new Map<string, string>();
  for (const [classId, classAudiences] of groupBy(audiences, ({ className }) =>
    getOrThrow(classIds, className),
  )) {
    const sources = classAudiences.flatMap((audience) =>
      audience.group
        ? [{ ...audience.group, key: getAudienceKey(audience), name: audience.group.uniqueName }]
        : [],
    );
    // The class's own group takes precedence over one that spans classes.
    const matches = new Map([
      ...matchByName(sources, storedByClassId.get(null) ?? [], getClassKey),
      ...matchByName(sources, storedByClassId.get(classId) ?? [], getClassKey),
    ]);
    for (const source of sources) {
      const { key, name, isShared } = source;
      const existingId = matches.get(source)?.id ?? newSharedIdsByName.get(name);
      const id = existingId ?? randomUUID();
      plan.ids.set(key, id);
      if (existingId) {
        continue;
      }
      plan.added.push({ ...keys, id, classId: isShared ? null : classId, name });
      if (isShared) {
        newSharedIdsByName.set(name, id);
      }
    }
  }
  return plan;
}
