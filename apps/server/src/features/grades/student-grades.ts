import { createError } from '@sis/contract/errors';
import { getGradeScale, getStudentGrades } from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { computeAverage } from '@sis/rules/grades';
import { sortByText } from '@sis/rules/names';
import { sql } from 'kysely';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import { formatInstant } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';

type StudentSemester = Input<typeof getStudentGrades>;

const listGrades = prepareQuery((db, { studentId, semesterId }: StudentSemester) =>
  db
    .selectFrom('grade')
    .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'assessment.teacherId')
    .select([
      'grade.id',
      'grade.assessmentId',
      'grade.studentId',
      'grade.subjectId',
      'grade.semesterId',
      'grade.value',
      'grade.points',
      'grade.note',
      formatInstant('grade.updatedAt').as('updatedAt'),
      'assessment.title',
      'assessment.type',
      'assessment.weight',
      'assessment.date',
      'assessment.maxPoints',
      'assessment.teacherId',
      sql<string>`coalesce(teacher.display_name, '')`.as('teacherName'),
    ])
    .where('grade.studentId', '=', studentId)
    .where('grade.semesterId', '=', semesterId)
    .orderBy('assessment.date')
    .orderBy('assessment.sequenceNumber'),
);

/** Lists the school's subjects, and tells which of them the student attends in the semester. */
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
  return db
    .selectFrom('subject')
    .select((eb) => ['id', 'name', eb('id', 'in', attendedSubjectIds).as('isAttended')]);
});

export const getStudentGradesHandler = defineHandler(
  getStudentGrades,
  async ({ studentId, semesterId }, { db, actor }) => {
    if (!canSeeWholeRecord(actor, studentId)) {
      throw createError('not_found');
    }
    const [allSubjects, allGrades] = await Promise.all([
      listSubjects(db, { studentId, semesterId }),
      listGrades(db, { studentId, semesterId }),
    ]);
    const gradesBySubject = groupBy(allGrades, ({ subjectId }) => subjectId);
    const subjects = allSubjects.filter(
      ({ id, isAttended }) => isAttended || gradesBySubject.has(id),
    );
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
