import {
  boolean,
  countField,
  createListField,
  createTextField,
  dateField,
  idField,
  type InferType,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output } from './route.ts';

/** Names and rosters appear in the timetable and the register, so a write refreshes those too. */
export const STRUCTURE_WRITE = {
  access: ['admin'],
  topics: ['school', 'people', 'timetable', 'attendance', 'grades'],
} as const;

export const MAX_YEAR_LEVEL = 13;

export const idSchema = object({ id: idField });

export const classSchema = object({
  name: createTextField(60).required(),
  yearLevel: number().defined().nullable().integer().min(0).max(MAX_YEAR_LEVEL),
  classTeacherId: idField.nullable(),
});

export const subjectSchema = object({
  name: createTextField(200).required(),
  shortCode: createTextField(40).required(),
  isCompulsory: boolean().required(),
});

export const roomSchema = object({ name: createTextField(100).required() });

export const audienceSchema = object({ classId: idField, groupId: idField.nullable() });
export type CourseAudience = InferType<typeof audienceSchema>;

export const getSchoolStructure = defineRoute({
  summary: 'The classes, groups and courses of a school year, with subjects, rooms and teachers',
  method: 'GET',
  path: '/setup/school-years/:schoolYearId/structure',
  access: ['admin'],
  topics: ['school', 'people', 'timetable'],
  input: object({ schoolYearId: idField }),
  output: object({
    year: object({ id: idField, startDate: dateField, endDate: dateField }),
    /** The day of the school year that is nearest to today. Counts are those of this day. */
    date: dateField,
    classes: createListField(classSchema.shape({ id: idField, studentCount: countField })),
    groups: createListField(
      object({
        id: idField,
        name: stringField,
        classId: idField.nullable(),
        memberCount: countField,
        /** The classes of its members and of its courses. */
        classIds: createListField(idField),
        hasEverHadMembers: boolean().required(),
      }),
    ),
    courses: createListField(
      object({
        id: idField,
        subjectId: idField,
        subjectName: stringField,
        audienceName: stringField,
        audiences: createListField(audienceSchema),
        teachers: createListField(
          object({
            id: idField,
            name: stringField,
            validFrom: dateField,
            validTo: dateField.nullable(),
          }),
        ),
        /** It has a permanent timetable entry that has not ended. */
        isTimetabled: boolean().required(),
        /** A coming lesson still names a teacher who was removed from the school. */
        hasRemovedTeacher: boolean().required(),
        hasRecords: boolean().required(),
      }),
    ),
    subjects: createListField(
      subjectSchema.shape({
        id: idField,
        isArchived: boolean().required(),
        isInUse: boolean().required(),
      }),
    ),
    /** The usual subjects of the school's country and type that it does not have yet. */
    suggestedSubjects: createListField(object({ name: stringField, shortCode: stringField })),
    rooms: createListField(
      roomSchema.shape({
        id: idField,
        isArchived: boolean().required(),
        isInUse: boolean().required(),
      }),
    ),
    teachers: createListField(
      object({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        displayName: stringField,
        isRemoved: boolean().required(),
      }),
    ),
  }),
});
export type SchoolStructure = Output<typeof getSchoolStructure>;
export type StructureClass = SchoolStructure['classes'][number];
export type StructureGroup = SchoolStructure['groups'][number];
export type StructureCourse = SchoolStructure['courses'][number];
