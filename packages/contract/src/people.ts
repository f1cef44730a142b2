import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  emailField,
  idField,
  type InferType,
  number,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES, STAFF_ROLES } from './route.ts';

export const PEOPLE_PAGE_SIZE = 25;

const PEOPLE_ERRORS = {
  last_admin_required: 409,
  student_email_shared: 409,
  email_in_use: 409,
  birth_date_in_future: 422,
  date_outside_class_year: 422,
  date_before_student_records: 409,
  student_still_enrolled: 409,
  person_not_invitable: 409,
} as const;
export type PeopleErrorCode = keyof typeof PEOPLE_ERRORS;
export const createPeopleError = defineErrors(PEOPLE_ERRORS);

export const INVITATION_STATES = [
  'none',
  'queued',
  'sent',
  'mailFailed',
  'expired',
  'accepted',
  'noEmail',
] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];

/** People in these states have an address but no working code. */
export const UNINVITED_STATES: readonly InvitationState[] = ['none', 'mailFailed', 'expired'];
export const REVOCABLE_STATES: readonly InvitationState[] = ['queued', 'sent', 'mailFailed'];

export const ADMIN_ROUTE = { access: ['admin'], topics: ['people'] } as const;
/** For writes that change class teachers, course teachers or rosters. */
const STRUCTURE_ROUTE = { access: ['admin'], topics: ['people', 'school', 'timetable'] } as const;

export const personKeySchema = object({ userId: idField });

/** A person must pass every filter that is given. */
export const peopleFilterSchema = object({
  role: createEnumField(ROLES).optional(),
  /** The students of the class, their parents and its class teacher. */
  classId: idField.optional(),
  query: createTextField(200).optional(),
  invitationState: createEnumField(INVITATION_STATES).optional(),
});
export type PeopleFilter = InferType<typeof peopleFilterSchema>;

const listedPersonSchema = object({
  id: idField,
  role: createEnumField(ROLES),
  givenName: stringField,
  familyName: stringField,
  email: stringField.nullable(),
  /** A student's class, a class teacher's classes, or the classes of a parent's children. */
  classNames: createListField(stringField),
  invitationState: createEnumField(INVITATION_STATES),
  /** Removed, a student who has left, or a parent with no child left in the school. */
  isFormer: boolean().required(),
  isRemoved: boolean().required(),
});
export type ListedPerson = InferType<typeof listedPersonSchema>;

export const listPeople = defineRoute({
  ...ADMIN_ROUTE,
  summary: 'One page of the current or former people of the school, in alphabetical order',
  method: 'GET',
  path: '/people',
  input: peopleFilterSchema.shape({
    /** `notRemoved` adds to the default, `current`, the former people who still have access. */
    scope: createEnumField(['current', 'former', 'notRemoved']).optional(),
    pageIndex: number().integer().min(0).optional(),
  }),
  output: object({
    people: createListField(listedPersonSchema),
    /** The last page if the requested one is past the end. */
    pageIndex: number().required(),
    totalCount: number().required(),
    /** Counted without the `invitationState` filter. */
    invitationCounts: createListField(
      object({ state: createEnumField(INVITATION_STATES), count: number().required() }),
    ),
  }),
});
export type PeoplePage = Output<typeof listPeople>;

export const listEnrollableClasses = defineRoute({
  summary: 'Classes of the current and future school years',
  method: 'GET',
  path: '/enrollable-classes',
  access: ['admin'],
  topics: ['school'],
  input: object({}),
  output: object({
    classes: createListField(
      object({
        id: idField,
        name: stringField,
        schoolYearName: stringField,
        startDate: dateField,
        endDate: dateField,
      }),
    ),
  }),
});

const validitySchema = object({ id: idField, validFrom: dateField, validTo: dateField.nullable() });

export const getPerson = defineRoute({
  ...STRUCTURE_ROUTE,
  summary: 'A person with their account, classes, family and teaching',
  method: 'GET',
  path: '/people/:userId',
  input: personKeySchema,
  output: listedPersonSchema.omit(['classNames', 'isFormer']).shape({
    displayName: stringField,
    shortCode: stringField.nullable(),
    birthDate: dateField.nullable(),
    sex: createEnumField(['female', 'male']).nullable(),
    /** The address of the account, which does not follow changes of `email`. */
    signInEmail: stringField.nullable(),
    invitationExpiryDate: dateField.nullable(),
    /** In date order. */
    enrollments: createListField(
      validitySchema.shape({ className: stringField, schoolYearName: stringField }),
    ),
    /** A student's parents or a parent's children, including ended links. */
    relatives: createListField(
      validitySchema.shape({
        userId: idField,
        displayName: stringField,
        email: stringField.nullable(),
      }),
    ),
    homeroomClassNames: createListField(stringField),
    /** Courses in which the timetable still gives the person lessons. */
    courses: createListField(
      object({ id: idField, subjectName: stringField, audienceName: stringField }),
    ),
    /** Users of the school with the same address or account. */
    otherProfiles: createListField(
      object({ id: idField, role: createEnumField(ROLES), displayName: stringField }),
    ),
  }),
});
export type Person = Output<typeof getPerson>;

export const personDetailsSchema = object({
  givenName: createTextField(100).required(),
  familyName: createTextField(100).required(),
  email: emailField.nullable(),
  /** Stored for staff only. */
  shortCode: createTextField(100).nullable(),
  /** Stored, like `sex`, for students only. */
  birthDate: dateField.nullable(),
  sex: createEnumField(['female', 'male']).nullable(),
});
export type PersonDetails = InferType<typeof personDetailsSchema>;

export const createPerson = defineRoute({
  ...ADMIN_ROUTE,
  summary: 'Add a person without inviting them',
  method: 'POST',
  path: '/people',
  isCommand: true,
  input: personDetailsSchema.shape({
    role: createEnumField(ROLES),
    /** Enrols a student from `startDate`, which defaults to today. */
    classId: idField.optional(),
    startDate: dateField.optional(),
    /** Links a parent to this student. */
    childId: idField.optional(),
  }),
  output: personKeySchema,
});

export const updatePerson = defineRoute({
  ...ADMIN_ROUTE,
  summary: "Change a person's details. The address that they sign in with stays",
  method: 'PUT',
  path: '/people/:userId',
  input: personDetailsSchema.concat(personKeySchema),
  output: object({}),
});

export const setStaffRole = defineRoute({
  ...ADMIN_ROUTE,
  summary: 'Give a teacher the rights of management, or take them away',
  method: 'PUT',
  path: '/people/:userId/role',
  input: personKeySchema.shape({ role: createEnumField(STAFF_ROLES) }),
  output: object({}),
});

export const removePerson = defineRoute({
  ...STRUCTURE_ROUTE,
  summary: "End a person's access, teaching and parent links. Their records stay",
  method: 'POST',
  path: '/people/:userId/removal',
  input: personKeySchema,
  output: object({}),
});

export const restorePerson = defineRoute({
  ...ADMIN_ROUTE,
  summary: 'Take a removed person back, so that they can be invited again',
  method: 'DELETE',
  path: '/people/:userId/removal',
  input: personKeySchema,
  output: object({}),
});

export const detachAccount = defineRoute({
  ...ADMIN_ROUTE,
  summary: "Detach a person's account, and invite them at their current address if they have one",
  method: 'DELETE',
  path: '/people/:userId/account',
  input: personKeySchema,
  output: object({}),
});

export const enrollStudent = defineRoute({
  ...STRUCTURE_ROUTE,
  summary: 'Put a student in a class from a date, replacing later moves within its school year',
  method: 'PUT',
  path: '/people/:userId/enrollment',
  input: personKeySchema.shape({ classId: idField, startDate: dateField }),
  output: object({}),
});

export const endEnrollment = defineRoute({
  ...STRUCTURE_ROUTE,
  summary: "Record a student's last day at the school",
  method: 'PUT',
  path: '/people/:userId/departure',
  input: personKeySchema.shape({ lastDate: dateField }),
  output: object({}),
});

const parentLinkKeySchema = object({ studentId: idField, parentId: idField });

export const linkParent = defineRoute({
  ...ADMIN_ROUTE,
  summary: "Give a parent access to a student's records",
  method: 'PUT',
  path: '/parent-links/:studentId/:parentId',
  input: parentLinkKeySchema,
  output: object({}),
});

export const endParentLink = defineRoute({
  ...ADMIN_ROUTE,
  summary: "End a parent's access to a student at once",
  method: 'DELETE',
  path: '/parent-links/:studentId/:parentId',
  input: parentLinkKeySchema,
  output: object({}),
});
