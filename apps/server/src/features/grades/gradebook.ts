import { createError } from '@sis/contract/errors';
import {
  attendsCourse,
  type CourseStudent,
  getGradebook,
  getGradedCourse,
} from '@sis/contract/grades';
import { groupBy } from '@sis/rules/collections';
import { sortByName } from '@sis/rules/names';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { isAnyOf, selectArray } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listOtherCourseGrades } from '../../system/grades/other-course-grades.ts';

type Course = Tables['courseLabel'] & { canGrade: boolean };

/** Loads a course that the actor grades, or that is taught to a class which they lead. */
async function getReadableCourse({ db, actor }: ActorContext, courseId: string): Promise<Course> {
  const { classIds, ...course } = await db
    .selectFrom('courseLabel')
    .selectAll()
    .select((eb) =>
      selectArray(
        eb.selectFrom('courseAudience').select('classId').where('courseId', '=', courseId),
      ).as('classIds'),
    )
    .where('id', '=', courseId)
    .executeTakeFirstOrThrow();
  const canGrade = actor.role === 'admin' || actor.courseIds.includes(courseId);
  if (!canGrade && !classIds.some((classId) => actor.homeroomClassIds.includes(classId))) {
    throw createError('not_found');
  }
  return { ...course, canGrade };
}

/**
 * Lists the course's members of any date, and `gradedStudentIds`. A class teacher who does not
 * grade the course gets the members of their own class only.
 */
async function listCourseStudents(
  { db, actor }: ActorContext,
  course: Course,
  gradedStudentIds: Iterable<string> = [],
): Promise<CourseStudent[]> {
  const memberships = await db
    .selectFrom('courseStudent')
    .select(['studentId', 'validFrom', 'validTo'])
    .where('courseId', '=', course.id)
    .$if(!course.canGrade, (query) => query.where(isAnyOf('classId', actor.homeroomClassIds)))
    .execute();
  const membershipsByStudent = groupBy(memberships, ({ studentId }) => studentId);
  const students = await db
    .selectFrom('userDirectory')
    .select(['id', 'givenName', 'familyName'])
    .where(isAnyOf('id', [...membershipsByStudent.keys(), ...gradedStudentIds]))
    .execute();
  return sortByName(students, actor.country).map((student) => ({
    ...student,
    memberships: membershipsByStudent.get(student.id) ?? [],
  }));
}

export const getGradedCourseHandler = defineHandler(
  getGradedCourse,
  async ({ courseId }, context) => {
    const course = await getReadableCourse(context, courseId);
    return { ...course, students: await listCourseStudents(context, course) };
  },
);

export const getGradebookHandler = defineHandler(
  getGradebook,
  async ({ courseId, semesterId }, context) => {
    const { db, actor } = context;
    const course = await getReadableCourse(context, courseId);
    const courseAssessments = db
      .selectFrom('assessment')
      .where('courseId', '=', courseId)
      .where('semesterId', '=', semesterId);
    const [semester, assessments, grades] = await Promise.all([
      db
        .selectFrom('semester')
        .select(['startDate', 'endDate'])
        .where('id', '=', semesterId)
        .where('schoolYearId', '=', course.schoolYearId)
        .executeTakeFirstOrThrow(),
      courseAssessments
        .select(['id', 'title', 'type', 'weight', 'date', 'maxPoints'])
        .orderBy('date')
        .orderBy('sequenceNumber')
        .execute(),
      db
        .selectFrom('grade')
        .select(['id', 'assessmentId', 'studentId', 'value', 'points', 'note'])
        .where('assessmentId', '=', ({ fn }) => fn.any(selectArray(courseAssessments.select('id'))))
        .execute(),
    ]);
    const gradedStudentIds = new Set(grades.map(({ studentId }) => studentId));
    const students = (await listCourseStudents(context, course, gradedStudentIds)).filter(
      (student) =>
        gradedStudentIds.has(student.id) ||
        attendsCourse(student, semester.startDate, semester.endDate),
    );
    const studentIds = students.map(({ id }) => id);
    const otherGrades = await listOtherCourseGrades(db, course, semesterId, studentIds);
    const otherGradesByStudent = groupBy(otherGrades, ({ studentId }) => studentId);
    const gradesByAssessment = groupBy(grades, ({ assessmentId }) => assessmentId);
    const referenceDate = actor.today < semester.endDate ? actor.today : semester.endDate;

    return {
      students: students.map((student) => {
        const otherCourseGrades = otherGradesByStudent.get(student.id) ?? [];
        // A former teacher does not learn what the student got after leaving their course.
        const isCurrentStudent = attendsCourse(student, referenceDate);
        const canSeeAllSubjects = canSeeWholeRecord(actor, student.id);
        const canSeeAverage =
          canSeeAllSubjects ||
          (course.canGrade && (isCurrentStudent || otherCourseGrades.length === 0));
        return {
          ...student,
          canSeeAllSubjects,
          otherCourseGrades: canSeeAverage ? otherCourseGrades : null,
        };
      }),
      assessments: assessments.map((assessment) => ({
        ...assessment,
        grades: gradesByAssessment.get(assessment.id) ?? [],
      })),
    };
  },
);
