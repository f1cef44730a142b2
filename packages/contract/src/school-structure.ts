import {
  boolean,
  countField,
  createEnumField,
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
const STRUCTURE_WRITE = {
  access: ['admin'],
  topics: ['school', 'people', 'timetable', 'attendance', 'grades'],
} as const;

export const MAX_YEAR_LEVEL = 13;

const idSchema = object({ id: idField });

export const classSchema = object({
  name: createTextField(60).required(),
  yearLevel: number().defined().nullable().integer().min(0).max(MAX_YEAR_LEVEL),
  classTeacherId: idField.nullable(),
});

const subjectSchema = object({
  name: createTextField(200).required(),
  shortCode: createTextField(40).required(),
  isCompulsory: boolean().required(),
});

const roomSchema = object({ name: createTextField(100).required() });

const audienceSchema = object({ classId: idField, groupId: idField.nullable() });
export type CourseAudience = InferType<typeof audienceSchema>;

const courseFields = {
  audiences: createListField(audienceSchema).min(1).max(60),
  teacherIds: createListField(idField).max(20),
};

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

export const createClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a class. A null yearLevel is read from its name',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/classes',
  isCommand: true,
  input: classSchema.shape({ schoolYearId: idField }),
  output: idSchema,
});

export const updateClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Change the name, year level or class teacher of a class',
  method: 'PUT',
  path: '/setup/classes/:id',
  input: classSchema.shape({ id: idField }),
  output: object({}),
});

export const deleteClass = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a class that never had a student and has no course',
  method: 'DELETE',
  path: '/setup/classes/:id',
  input: idSchema,
  output: object({}),
});

export const groupSchema = object({
  name: createTextField(100).required(),
  classId: idField.nullable(),
});

export const createStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a group of one class, or with a null classId of several',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/groups',
  isCommand: true,
  input: groupSchema.shape({ schoolYearId: idField }),
  output: idSchema,
});

export const renameStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Rename a group',
  method: 'PUT',
  path: '/setup/groups/:id',
  input: groupSchema.pick(['name']).shape({ id: idField }),
  output: object({}),
});

export const deleteStudentGroup = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a group that has no course',
  method: 'DELETE',
  path: '/setup/groups/:id',
  input: idSchema,
  output: object({}),
});

export const listGroupCandidates = defineRoute({
  summary: 'The students who can be in a group from a date on, with their groups on that date',
  method: 'GET',
  path: '/setup/groups/:id/candidates',
  access: ['admin'],
  topics: ['people'],
  input: object({ id: idField, date: dateField }),
  output: object({
    students: createListField(
      object({
        id: idField,
        givenName: stringField,
        familyName: stringField,
        sex: createEnumField(['female', 'male']).nullable(),
        classId: idField,
        className: stringField,
        memberships: createListField(
          object({ groupId: idField, validFrom: dateField, validTo: dateField.nullable() }),
        ),
      }),
    ),
  }),
});
export type GroupCandidate = Output<typeof listGroupCandidates>['students'][number];

export const changeGroupMembers = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add students to a group and remove others, from a date on',
  method: 'PATCH',
  path: '/setup/groups/:id/members',
  input: object({
    id: idField,
    date: dateField,
    addedIds: createListField(idField).max(2000),
    removedIds: createListField(idField).max(2000),
  }),
  output: object({}),
});

export const createCourses = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add one course for each subject, all with the same audiences and teachers',
  method: 'POST',
  path: '/setup/school-years/:schoolYearId/courses',
  isCommand: true,
  input: object({
    schoolYearId: idField,
    subjectIds: createListField(idField).min(1).max(40),
    ...courseFields,
  }),
  output: object({ ids: createListField(idField) }),
});

export const updateCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Set who attends a course, and who teaches it and its timetabled lessons from a date on',
  method: 'PUT',
  path: '/setup/courses/:id',
  input: object({
    id: idField,
    date: dateField,
    allowsClashes: boolean().required(),
    ...courseFields,
  }),
  output: object({}),
});

export const endCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Take a course off the permanent timetable from a date on. Its records stay',
  method: 'PUT',
  path: '/setup/courses/:id/end',
  input: object({ id: idField, date: dateField }),
  output: object({}),
});

export const deleteCourse = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a course that has no records, with its timetable entries',
  method: 'DELETE',
  path: '/setup/courses/:id',
  input: idSchema,
  output: object({}),
});

export const createSubjects = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add subjects',
  method: 'POST',
  path: '/setup/subjects',
  isCommand: true,
  input: object({ subjects: createListField(subjectSchema).min(1).max(100) }),
  output: object({}),
});

export const updateSubject = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Change, archive or restore a subject',
  method: 'PUT',
  path: '/setup/subjects/:id',
  input: subjectSchema.shape({ id: idField, isArchived: boolean().required() }),
  output: object({}),
});

export const deleteSubject = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a subject that nothing refers to',
  method: 'DELETE',
  path: '/setup/subjects/:id',
  input: idSchema,
  output: object({}),
});

export const createRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Add a room',
  method: 'POST',
  path: '/setup/rooms',
  isCommand: true,
  input: roomSchema,
  output: idSchema,
});

export const updateRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Rename, archive or restore a room',
  method: 'PUT',
  path: '/setup/rooms/:id',
  input: roomSchema.shape({ id: idField, isArchived: boolean().required() }),
  output: object({}),
});

export const deleteRoom = defineRoute({
  ...STRUCTURE_WRITE,
  summary: 'Delete a room that nothing refers to',
  method: 'DELETE',
  path: '/setup/rooms/:id',
  input: idSchema,
  output: object({}),
});
