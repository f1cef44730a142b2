import type { IsoDate } from '@sis/rules/dates';
import { ASSESSMENT_TYPES, GRADE_VALUES, MAX_WEIGHT } from '@sis/rules/grades';
import { queuedCommandOutput } from './commands.ts';
import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  instantField,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
const MAX_POINTS = 1000;
const MAX_GRADES_PER_COMMAND = 300;

const GRADE_ERRORS = {
  grade_result_missing: 422,
  minus_marks_disabled: 422,
  max_points_missing: 422,
  points_above_maximum: 422,
  student_not_in_course: 422,
} as const;
export type GradeErrorCode = keyof typeof GRADE_ERRORS;
export const createGradeError = defineErrors(GRADE_ERRORS);

const valueField = createEnumField(GRADE_VALUES).nullable();

export const pointsField = number()
  .defined()
  .nullable()
  .min(0)
  .max(MAX_POINTS)
  .test(
    'precision',
    'too_many_decimals',
    (points) => typeof points !== 'number' || Number(points.toFixed(2)) === points,
  );

export const markSchema = object({
  value: valueField,
  points: pointsField,
  note: createTextField(MAX_NOTE_LENGTH),
});

/** What the grades of one column share. */
export const assessmentDetailsSchema = object({
  title: createTextField(MAX_TITLE_LENGTH),
  type: createEnumField(ASSESSMENT_TYPES),
  weight: number().required().integer().min(1).max(MAX_WEIGHT),
  date: dateField,
  maxPoints: pointsField.moreThan(0),
});
export type AssessmentDetails = InferType<typeof assessmentDetailsSchema>;

const gradeSchema = object({
  id: idField,
  assessmentId: idField,
  studentId: idField,
  subjectId: idField,
  semesterId: idField,
  teacherId: idField,
  teacherName: stringField,
  updatedAt: instantField,
})
  .concat(markSchema)
  .concat(assessmentDetailsSchema);
export type Grade = InferType<typeof gradeSchema>;

export const getStudentGrades = defineRoute({
  summary: "A student's subjects in one semester, each with its grades and average",
  method: 'GET',
  path: '/students/:studentId/grades',
  access: ROLES,
  topics: ['grades', 'people'],
  input: object({ studentId: idField, semesterId: idField }),
  output: object({
    subjects: createListField(
      object({
        id: idField,
        name: stringField,
        averageHundredths: number().defined().nullable(),
        /** Oldest first. */
        grades: createListField(gradeSchema),
      }),
    ),
  }),
});
export type GradedSubject = Output<typeof getStudentGrades>['subjects'][number];

export const getGradeScale = defineRoute({
  summary: "The grade scale of the school's country",
  method: 'GET',
  path: '/grade-scale',
  access: ROLES,
  topics: ['school'],
  input: object({}),
  output: object({
    steps: createListField(
      object({
        value: stringField,
        numeric: number().required(),
        labels: object({ cs: stringField, sk: stringField, en: stringField }).required(),
      }),
    ),
  }),
});

const courseStudentSchema = object({
  id: idField,
  givenName: stringField,
  familyName: stringField,
  /** The date ranges, bounds included, in which the student attends the course. */
  memberships: createListField(object({ validFrom: dateField, validTo: dateField.nullable() })),
});
export type CourseStudent = InferType<typeof courseStudentSchema>;

/** Tells whether the student is in the course on any day of the range, which defaults to one day. */
export function attendsCourse(
  { memberships }: CourseStudent,
  fromDate: IsoDate,
  toDate: IsoDate = fromDate,
): boolean {
  return memberships.some(
    ({ validFrom, validTo }) => validFrom <= toDate && (validTo === null || validTo >= fromDate),
  );
}

export const getGradedCourse = defineRoute({
  summary: 'A course with everyone who attends it at any time of its school year',
  method: 'GET',
  path: '/courses/:courseId/grading',
  access: STAFF_ROLES,
  topics: ['school', 'people'],
  input: object({ courseId: idField }),
  output: object({
    id: idField,
    schoolYearId: idField,
    subjectName: stringField,
    audienceName: stringField,
    /** False for a class teacher who does not teach the course. */
    canGrade: boolean().required(),
    students: createListField(courseStudentSchema),
  }),
});
export type GradedCourse = Output<typeof getGradedCourse>;

export const getGradebook = defineRoute({
  summary: "A course's students and assessments in one semester",
  method: 'GET',
  path: '/courses/:courseId/gradebook',
  access: STAFF_ROLES,
  topics: ['grades', 'people'],
  input: object({ courseId: idField, semesterId: idField }),
  output: object({
    students: createListField(
      courseStudentSchema.shape({
        canSeeAllSubjects: boolean().required(),
        /**
         * Grades of the same subject and semester from other courses, which count in the average.
         * Null if the viewer may not see every input of the average, which is then not shown.
         */
        otherCourseGrades: createListField(
          object({ value: valueField, weight: number().required() }),
        ).nullable(),
      }),
    ),
    /** Oldest first. */
    assessments: createListField(
      assessmentDetailsSchema.shape({
        id: idField,
        grades: createListField(markSchema.shape({ id: idField, studentId: idField })),
      }),
    ),
  }),
});
export type Gradebook = Output<typeof getGradebook>;

const gradeCommand = {
  access: STAFF_ROLES,
  topics: ['grades'],
  isCommand: true,
  output: queuedCommandOutput,
} as const;

const newGradesField = createListField(markSchema.shape({ id: idField, studentId: idField }))
  .min(1)
  .max(MAX_GRADES_PER_COMMAND);

const seenGradeSchema = object({
  /** Addresses the grade, because two devices can make two ids for one student's grade. */
  studentId: idField,
  /** Tells the app which grade a pending command applies to. The server ignores it. */
  id: idField.optional(),
  seen: markSchema.required(),
});

const seenGradesField = createListField(seenGradeSchema).max(MAX_GRADES_PER_COMMAND);

export const createAssessment = defineRoute({
  ...gradeCommand,
  summary: 'Create an assessment with the grades of one student or of many',
  method: 'POST',
  path: '/courses/:courseId/assessments',
  input: assessmentDetailsSchema.shape({
    courseId: idField,
    assessmentId: idField,
    grades: newGradesField,
  }),
});

export const addGrades = defineRoute({
  ...gradeCommand,
  summary: 'Grade more students in an existing assessment',
  method: 'POST',
  path: '/assessments/:assessmentId/grades',
  input: object({ assessmentId: idField, grades: newGradesField }),
});

export const editAssessment = defineRoute({
  ...gradeCommand,
  summary: "Change an assessment's details and its existing grades; never inserts a grade",
  method: 'PATCH',
  path: '/assessments/:assessmentId',
  input: object({
    assessmentId: idField,
    details: object({
      seen: assessmentDetailsSchema.required(),
      edited: assessmentDetailsSchema.required(),
    })
      .defined()
      .nullable(),
    grades: createListField(seenGradeSchema.shape({ edited: markSchema.required() })).max(
      MAX_GRADES_PER_COMMAND,
    ),
  }),
});

export const deleteGrades = defineRoute({
  ...gradeCommand,
  summary: 'Delete some grades of an assessment',
  method: 'POST',
  path: '/assessments/:assessmentId/grade-deletions',
  input: object({ assessmentId: idField, grades: seenGradesField.min(1) }),
});

export const deleteAssessment = defineRoute({
  ...gradeCommand,
  summary: 'Delete an assessment with its grades, except those that were changed later',
  method: 'POST',
  path: '/assessments/:assessmentId/deletion',
  input: object({ assessmentId: idField, grades: seenGradesField }),
});
