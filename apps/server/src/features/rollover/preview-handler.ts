import { type ClassPlan, previewRollover } from '@sis/contract/rollover';
import { MAX_YEAR_LEVEL } from '@sis/contract/school-structure';
import { groupBy } from '@sis/rules/collections';
import { sortByName, sortByText } from '@sis/rules/names';
import { defineHandler } from '../../http/handler.ts';
import { isFinalClass, proposeClassName } from './class-proposals.ts';
import { loadRolloverState, type RolloverState } from './rollover-state.ts';

function proposeClassPlan(
  { school, classes, staffIds }: RolloverState,
  source: RolloverState['classes'][number],
): ClassPlan {
  const { id, name, yearLevel, classTeacherId } = source;
  return {
    classId: id,
    isFinal: isFinalClass(source, classes, school),
    name: proposeClassName(name, school.country),
    yearLevel: yearLevel === null ? null : Math.min(yearLevel + 1, MAX_YEAR_LEVEL),
    classTeacherId: classTeacherId !== null && staffIds.has(classTeacherId) ? classTeacherId : null,
  };
}

export const previewRolloverHandler = defineHandler(
  previewRollover,
  async ({ schoolYearId }, { db, actor: { country } }) => {
    const state = await loadRolloverState(db, schoolYearId);
    const enrollmentsByClassId = groupBy(
      sortByName(state.openEnrollments, country),
      ({ classId }) => classId,
    );
    const classes = sortByText(state.classes, ({ name }) => name, country).map((source) => ({
      name: source.name,
      proposal: proposeClassPlan(state, source),
      students: (enrollmentsByClassId.get(source.id) ?? []).map((row) => ({
        ...row,
        id: row.studentId,
      })),
    }));
    return {
      nextYear: {
        ...(state.nextYear ?? { ...state.nextYearPlan, id: null }),
        classNames: state.nextClasses.map(({ name }) => name),
      },
      availableFrom: state.availableFrom,
      classes: classes.filter(({ students }) => students.length > 0),
    };
  },
);
