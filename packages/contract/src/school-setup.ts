import { COUNTRIES } from '@sis/rules/country';
import { SCHOOL_TYPES } from '@sis/rules/school-calendar';
import { defineErrors } from './errors.ts';
import {
  boolean,
  countField,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  LANGUAGES,
  number,
  object,
  stringField,
  timeField,
} from './fields.ts';
import { defineRoute, type Output } from './route.ts';

export const MAX_PERIOD_COUNT = 24;

const SETUP_ERRORS = {
  name_taken: 409,
  date_outside_school_year: 422,
  semester_excludes_lesson: 409,
  semester_excludes_grade: 409,
  semester_excludes_excuse: 409,
  free_day_has_lessons: 409,
  periods_overlap: 422,
  period_in_use: 409,
  class_has_students: 409,
  class_has_courses: 409,
  group_has_courses: 409,
  member_not_enrolled: 422,
  member_has_later_records: 409,
  course_exists: 409,
  course_has_records: 409,
  audience_has_records: 409,
  teacher_has_clash: 409,
} as const;
export type SetupErrorCode = keyof typeof SETUP_ERRORS;
export const createSetupError = defineErrors(SETUP_ERRORS);

const schoolSchema = object({
  name: createTextField(200).required(),
  type: createEnumField(SCHOOL_TYPES),
  country: createEnumField(COUNTRIES),
  region: createTextField(100).nullable(),
  defaultLanguage: createEnumField(LANGUAGES),
  unexcusedThresholdHours: number().required().integer().min(1).max(1000),
  allowsMinusMarks: boolean().required(),
});

export const getSchool = defineRoute({
  summary: 'The profile of the school, with the regions to choose from',
  method: 'GET',
  path: '/setup/school',
  access: ['admin'],
  topics: ['school'],
  input: object({}),
  output: object({
    school: schoolSchema,
    isCountryLocked: boolean().required(),
    regions: createListField(object({ country: createEnumField(COUNTRIES), name: stringField })),
  }),
});

export const updateSchool = defineRoute({
  summary:
    'Change the profile. A new country or region also replaces the free days that it implies',
  method: 'PUT',
  path: '/setup/school',
  access: ['admin'],
  topics: ['school', 'account', 'timetable', 'attendance'],
  input: schoolSchema,
  output: object({}),
});

export const getSetupProgress = defineRoute({
  summary: 'How far the set-up of a school year has come',
  method: 'GET',
  path: '/setup/school-years/:schoolYearId/progress',
  access: ['admin'],
  topics: ['school', 'people', 'timetable'],
  input: object({ schoolYearId: idField }),
  output: object({
    hasRegion: boolean().required(),
    subjectCount: countField,
    teacherCount: countField,
    classCount: countField,
    classWithoutTeacherCount: countField,
    studentCount: countField,
    emptyGroupCount: countField,
    courseCount: countField,
    /** Courses whose coming lessons still name a removed teacher. */
    removedTeacherCourseCount: countField,
    hasTimetable: boolean().required(),
    /** Someone other than an admin has an account or an invitation. */
    hasInvitedUsers: boolean().required(),
    hasRecordedLesson: boolean().required(),
    isRunning: boolean().required(),
  }),
});
export type SetupProgress = Output<typeof getSetupProgress>;

export const freeDaySchema = object({
  name: createTextField(100).required(),
  fromDate: dateField,
  toDate: dateField.test(
    'order',
    'end_before_start',
    (toDate, { parent }) => toDate >= parent.fromDate,
  ),
});

const plannedFreeDaySchema = object({ name: stringField, fromDate: dateField, toDate: dateField });

const bellPeriodSchema = object({
  /** Identifies the period within its school year and orders the day. */
  number: number().required().integer().min(0).max(999),
  label: createTextField(40).required(),
  startTime: timeField,
  endTime: timeField.test(
    'order',
    'end_before_start',
    (endTime, { parent }) => endTime > parent.startTime,
  ),
});

export const getYearCalendar = defineRoute({
  summary: 'The dates, bell schedule and free days of a school year, and what its country offers',
  method: 'GET',
  path: '/setup/school-years/:schoolYearId',
  access: ['admin'],
  topics: ['school', 'timetable'],
  input: object({ schoolYearId: idField }),
  output: object({
    year: object({ id: idField, name: stringField, startDate: dateField, endDate: dateField }),
    periods: createListField(bellPeriodSchema),
    usualPeriods: createListField(bellPeriodSchema),
    freeDays: createListField(plannedFreeDaySchema.shape({ id: idField })),
    /** The country's holidays and breaks that the school does not have. */
    suggestedFreeDays: createListField(plannedFreeDaySchema),
  }),
});
export type YearCalendar = Output<typeof getYearCalendar>;

export const updateSchoolYear = defineRoute({
  summary: 'Rename a school year and set the dates of its two adjoining semesters',
  method: 'PUT',
  path: '/setup/school-years/:schoolYearId',
  access: ['admin'],
  topics: ['school', 'timetable'],
  input: object({
    schoolYearId: idField,
    name: createTextField(40).required(),
    startDate: dateField,
    secondStartDate: dateField.test(
      'order',
      'end_before_start',
      (date, { parent }) => date > parent.startDate,
    ),
    endDate: dateField.test(
      'order',
      'end_before_start',
      (date, { parent }) => date > parent.secondStartDate,
    ),
  }),
  output: object({}),
});

export const setBellSchedule = defineRoute({
  summary: 'Replace the bell schedule of a school year',
  method: 'PUT',
  path: '/setup/school-years/:schoolYearId/periods',
  access: ['admin'],
  topics: ['school', 'timetable'],
  input: object({
    schoolYearId: idField,
    periods: createListField(bellPeriodSchema).min(1).max(MAX_PERIOD_COUNT),
  }),
  output: object({}),
});

export const createFreeDay = defineRoute({
  summary: 'Add a day or a range of days without lessons',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/free-days',
  access: ['admin'],
  topics: ['school', 'timetable'],
  isCommand: true,
  input: freeDaySchema.shape({ schoolYearId: idField }),
  output: object({ id: idField }),
});

export const updateFreeDay = defineRoute({
  summary: 'Rename or move a free day',
  method: 'PUT',
  path: '/setup/free-days/:id',
  access: ['admin'],
  topics: ['school', 'timetable'],
  input: freeDaySchema.shape({ id: idField }),
  output: object({}),
});

export const deleteFreeDay = defineRoute({
  summary: 'Make a free day a school day again',
  method: 'DELETE',
  path: '/setup/free-days/:id',
  access: ['admin'],
  topics: ['school', 'timetable'],
  input: object({ id: idField }),
  output: object({}),
});
