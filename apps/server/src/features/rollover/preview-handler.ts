import { type ClassPlan, previewRollover } from '@sis/contract/rollover';
import { MAX_YEAR_LEVEL } from '@sis/contract/school-structure';
import { groupBy } from '@sis/rules/collections';
import { sortByName, sortByText } from '@sis/rules/names';
import type { OverallResult } from '@sis/rules/results';
import { sql } from 'kysely';
import type { Database } from '../../db/tables.ts';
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

async function listFailedStudentIds(db: Database, schoolYearId: string): Promise<string[]> {
  const cards = await db
    .selectFrom('reportCard')
    .innerJoin('semester', 'semester.id', 'reportCard.semesterId')
    .distinctOn('studentId')
    .select([
      'studentId',
      sql<OverallResult | null>`content ->> 'overallResult'`.as('overallResult'),
    ])
    .where('semester.schoolYearId', '=', schoolYearId)
    .where('semester.number', '=', 2)
    .orderBy('studentId')
    .orderBy('version', 'desc')
    .execute();
  return cards
    .filter(({ overallResult }) => overallResult === 'failed')
    .map(({ studentId }) => studentId);
}

export const previewRolloverHandler = defineHandler(
  previewRollover,
  async ({ schoolYearId }, { db, actor: { country } }) => {
    const state = await loadRolloverState(db, schoolYearId);
    const failedIds = await listFailedStudentIds(db, schoolYearId);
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
        hasFailed: failedIds.includes(row.studentId),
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
