import { createError } from '@sis/contract/errors';
import { getGradeScale, getStudentGrades, type Grade } from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { computeAverage } from '@sis/rules/grades';
import { sortByText } from '@sis/rules/names';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';

type StudentSemester = Input<typeof getStudentGrades>;

const selectGrades = prepareQuery((db, { studentId, semesterId }: StudentSemester) =>
  db
    .selectFrom('grade')
    .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'assessment.teacherId')
    .select([
      'grade.id',
      'grade.assessmentId',
      'grade.subjectId',
      'grade.value',
      'grade.points',
      'grade.note',
      'grade.updatedAt',
      'assessment.title',
      'assessment.type',
      'assessment.weight',
      'assessment.date',
      'assessment.maxPoints',
      'assessment.teacherId',
      'teacher.displayName as teacherName',
    ])
    .where('grade.studentId', '=', studentId)
    .where('grade.semesterId', '=', semesterId)
    .orderBy('assessment.date')
    .orderBy('assessment.sequenceNumber'),
);

async function listGrades(
  db: Database,
  { studentId, semesterId }: StudentSemester,
): Promise<Grade[]> {
  const rows = await selectGrades(db, { studentId, semesterId });
  return rows.map((row) => ({
    ...row,
    studentId,
    semesterId,
    teacherName: row.teacherName ?? '',
    updatedAt: row.updatedAt.toISOString(),
  }));
}

/** Lists the subjects that the student attends in the semester or has a grade in. */
const listSubjects = prepareQuery((db, { studentId, semesterId }: StudentSemester) => {
  const attendedSubjectIds = db
    .selectFrom('courseStudent as membership')
    .innerJoin('course', 'course.id', 'membership.courseId')
    .innerJoin('semester', 'semester.schoolYearId', 'course.schoolYearId')
    .select('course.subjectId')
    .where('membership.studentId', '=', studentId)
    .where('semester.id', '=', semesterId)
    .whereRef('membership.validFrom', '<=', 'semester.endDate')
    .where((eb) =>
      eb('membership.validTo', 'is', null).or(
        'membership.validTo',
        '>=',
        eb.ref('semester.startDate'),
      ),
    );
  const gradedSubjectIds = db
    .selectFrom('grade')
    .select('subjectId')
    .where('studentId', '=', studentId)
    .where('semesterId', '=', semesterId);
  return db
    .selectFrom('subject')
    .select(['id', 'name'])
    .where('id', 'in', attendedSubjectIds.union(gradedSubjectIds));
});

export const getStudentGradesHandler = defineHandler(
  getStudentGrades,
  async ({ studentId, semesterId }, { db, actor }) => {
    if (!canSeeWholeRecord(actor, studentId)) {
      throw createError('not_found');
    }
    const [subjects, allGrades] = await Promise.all([
      listSubjects(db, { studentId, semesterId }),
      listGrades(db, { studentId, semesterId }),
    ]);
    const gradesBySubject = groupBy(allGrades, ({ subjectId }) => subjectId);
    return {
      subjects: sortByText(subjects, ({ name }) => name, actor.country).map((subject) => {
        const grades = gradesBySubject.get(subject.id) ?? [];
        return { ...subject, grades, averageHundredths: computeAverage(grades) };
      }),
    };
  },
);

export const getGradeScaleHandler = defineHandler(getGradeScale, async (_input, { db }) => {
  const steps = await db.selectFrom('gradeScale').selectAll().orderBy('numeric').execute();
  return {
    steps: steps.map(({ value, numeric, labelCs, labelSk, labelEn }) => ({
      value,
      numeric,
      labels: { cs: labelCs, sk: labelSk, en: labelEn },
    })),
  };
});
