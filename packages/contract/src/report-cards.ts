import {
  boolean,
  countField,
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
import {
  conductSchema,
  contentSchema,
  decisionSchema,
  resultField,
} from './report-cards-schemas.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

const hoursField = number().required().integer().min(0).max(2000);
const courseSemesterSchema = object({ semesterId: idField, courseId: idField });
const studentSemesterSchema = object({ semesterId: idField, studentId: idField });

const progressSchema = object({
  id: idField,
  name: stringField,
  teacherNames: createListField(stringField),
  confirmedCount: countField,
  totalCount: countField,
});
export type GradingProgress = InferType<typeof progressSchema>;

export const getGradingProgress = defineRoute({
  summary: "Confirmed final grades of the user's courses and of the classes that they oversee",
  method: 'GET',
  path: '/semesters/:semesterId/grading-progress',
  access: STAFF_ROLES,
  topics: ['reportCards', 'people', 'school'],
  input: object({ semesterId: idField }),
  output: object({
    courses: createListField(progressSchema),
    classes: createListField(progressSchema),
  }),
});

export const getCourseResults = defineRoute({
  summary: 'The average and the confirmed result of each student of a course',
  method: 'GET',
  path: '/semesters/:semesterId/courses/:courseId/final-grades',
  access: STAFF_ROLES,
  topics: ['reportCards', 'grades', 'people'],
  input: courseSemesterSchema,
  output: object({
    subjectId: idField,
    subjectName: stringField,
    audienceName: stringField,
    allowedResults: createListField(resultField),
    students: createListField(
      decisionSchema.shape({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        averageHundredths: number().defined().nullable(),
      }),
    ),
  }),
});
export type CourseResults = Output<typeof getCourseResults>;

export const saveFinalGrade = defineRoute({
  summary: "Confirm, override or withdraw a student's final result in the subject of a course",
  method: 'PUT',
  path: '/semesters/:semesterId/courses/:courseId/final-grades/:studentId',
  access: STAFF_ROLES,
  topics: ['reportCards'],
  input: decisionSchema.shape({ semesterId: idField, courseId: idField, studentId: idField }),
  output: object({}),
});

export const confirmFinalGrades = defineRoute({
  summary: 'Give each student of a course who has no final result their proposal, or `result`',
  method: 'POST',
  path: '/semesters/:semesterId/courses/:courseId/final-grades',
  access: STAFF_ROLES,
  topics: ['reportCards'],
  input: courseSemesterSchema.shape({ result: resultField.optional() }),
  output: object({ confirmedCount: countField }),
});

export const getFinalGradeHistory = defineRoute({
  summary: 'The latest 50 changes of a final result, newest first',
  method: 'GET',
  path: '/semesters/:semesterId/students/:studentId/subjects/:subjectId/final-grade-history',
  access: STAFF_ROLES,
  topics: ['reportCards'],
  input: studentSemesterSchema.shape({ subjectId: idField }),
  output: object({
    changes: createListField(
      object({
        id: number().required(),
        changedAt: instantField,
        /** Null for the operator. */
        authorName: stringField.nullable(),
        oldResult: resultField.nullable(),
        newResult: resultField.nullable(),
      }),
    ),
  }),
});

export const getClassResults = defineRoute({
  summary: 'The report cards of a class: drafts while the semester is open, then the issued ones',
  method: 'GET',
  path: '/semesters/:semesterId/classes/:classId/report-cards',
  access: STAFF_ROLES,
  topics: ['reportCards', 'grades', 'attendance', 'people'],
  input: object({ semesterId: idField, classId: idField }),
  output: object({
    className: stringField,
    /** The courses whose final results the user may change. */
    editableCourseIds: createListField(idField),
    students: createListField(contentSchema.shape({ id: idField })),
  }),
});
export type ClassResults = Output<typeof getClassResults>;

export const saveConduct = defineRoute({
  summary: "Set a student's conduct grade, praise and reprimands",
  method: 'PUT',
  path: '/semesters/:semesterId/students/:studentId/conduct',
  access: STAFF_ROLES,
  topics: ['reportCards'],
  input: studentSemesterSchema.concat(conductSchema),
  output: object({}),
});

export const getOpenItems = defineRoute({
  summary: 'What is unfinished in a semester before its close',
  method: 'GET',
  path: '/semesters/:semesterId/open-items',
  access: ['admin'],
  topics: ['reportCards', 'excuses', 'attendance', 'grades'],
  input: object({ semesterId: idField }),
  output: object({
    pendingExcuseCount: countField,
    /** Courses with unconfirmed results, counted by what the close would make of them. */
    courses: createListField(
      progressSchema.pick(['id', 'name', 'teacherNames']).shape({
        proposedCount: countField,
        notAssessedCount: countField,
        omittedCount: countField,
      }),
    ),
    /** By teacher. `entryId` and `date` name the latest such lesson. */
    unrecordedLessons: createListField(
      object({
        teacherId: idField.nullable(),
        teacherName: stringField.nullable(),
        lessonCount: countField,
        entryId: idField,
        date: dateField,
      }),
    ),
  }),
});
export type OpenItems = Output<typeof getOpenItems>;

export const closeSemester = defineRoute({
  summary: 'Lock a semester, issue its report cards and notify the families',
  method: 'POST',
  path: '/semesters/:semesterId/close',
  access: ['admin'],
  topics: ['reportCards', 'school', 'grades', 'attendance', 'excuses'],
  isCommand: true,
  input: object({ semesterId: idField, isEarlyCloseConfirmed: boolean().optional() }),
  output: object({ issuedCount: countField }),
});

export const getReportCard = defineRoute({
  summary: "Every version of a student's report card, newest first; none before the close",
  method: 'GET',
  path: '/semesters/:semesterId/students/:studentId/report-card',
  access: ROLES,
  topics: ['reportCards'],
  input: studentSemesterSchema,
  output: object({
    versions: createListField(
      object({
        version: number().required(),
        issueDate: dateField,
        /** Null for a version that a close issued. */
        reason: stringField.nullable(),
        content: contentSchema,
      }),
    ),
  }),
});
export type ReportCardVersion = Output<typeof getReportCard>['versions'][number];

export const reissueReportCard = defineRoute({
  summary: "Issue a new version of a student's report card in a closed semester",
  method: 'POST',
  path: '/semesters/:semesterId/students/:studentId/report-card',
  access: ['admin'],
  topics: ['reportCards'],
  isCommand: true,
  input: studentSemesterSchema.concat(conductSchema).shape({
    /** The version that the author saw, which must still be the latest. */
    baseVersion: number().required().integer().min(1),
    reason: createTextField(300).required(),
    changedResults: createListField(
      decisionSchema.shape({ subjectId: idField, result: resultField }),
    ).max(60),
    excusedHours: hoursField,
    unexcusedHours: hoursField,
  }),
  output: object({ version: number().required() }),
});

export const printReportCards = defineRoute({
  summary: 'The latest report cards of a student, a class or the school as one PDF',
  method: 'GET',
  path: '/semesters/:semesterId/report-cards.pdf',
  access: ROLES,
  topics: ['reportCards'],
  transfer: 'download',
  input: object({
    semesterId: idField,
    classId: idField.optional(),
    studentId: idField.optional(),
  }),
  output: object({}),
});
