import { defineErrors } from './errors.ts';
import {
  boolean,
  createEnumField,
  createListField,
  createTextField,
  dateField,
  idField,
  object,
  stringField,
} from './fields.ts';
import { defineRoute, type Output, ROLES } from './route.ts';

const PRIVACY_ERRORS = { deletion_not_pending: 409 } as const;
export type PrivacyErrorCode = keyof typeof PRIVACY_ERRORS;
export const createPrivacyError = defineErrors(PRIVACY_ERRORS);

const requestSchema = object({
  id: idField,
  state: createEnumField(['pending', 'approved', 'rejected']),
  requestDate: dateField,
  rejectReason: stringField.nullable(),
});

export const getPrivacy = defineRoute({
  summary: "The processor's name and the user's latest deletion request",
  method: 'GET',
  path: '/privacy',
  access: ROLES,
  topics: ['people'],
  input: object({}),
  output: object({
    operatorName: stringField.nullable(),
    request: requestSchema.defined().nullable(),
  }),
});
export type Privacy = Output<typeof getPrivacy>;

export const downloadPersonalData = defineRoute({
  summary: "The user's own data, and a parent's children's, as a ZIP",
  method: 'GET',
  path: '/privacy/personal-data.zip',
  access: ROLES,
  topics: [],
  transfer: 'download',
  input: object({}),
  output: object({}),
});

export const requestDeletion = defineRoute({
  summary: "Ask management to delete the user's account. A repeated request changes nothing",
  method: 'PUT',
  path: '/privacy/deletion-request',
  access: ROLES,
  topics: ['people'],
  input: object({}),
  output: object({}),
});

export const withdrawDeletion = defineRoute({
  summary: "Withdraw the user's pending deletion request",
  method: 'DELETE',
  path: '/privacy/deletion-request',
  access: ROLES,
  topics: ['people'],
  input: object({}),
  output: object({}),
});

export const listDeletionRequests = defineRoute({
  summary: "The school's deletion requests, oldest first",
  method: 'GET',
  path: '/deletion-requests',
  access: ['admin'],
  topics: ['people'],
  input: object({}),
  output: object({
    requests: createListField(
      requestSchema.shape({
        name: stringField,
        role: createEnumField(ROLES),
        /** The person still attends or teaches, so an approval leaves them on the school's lists. */
        isStillAtSchool: boolean().required(),
        deciderName: stringField.nullable(),
      }),
    ),
  }),
});
export type DeletionRequest = Output<typeof listDeletionRequests>['requests'][number];

export const approveDeletion = defineRoute({
  summary: "Delete a profile's sign-in, notifications and messages, and keep its school records",
  method: 'POST',
  path: '/deletion-requests/:requestId/approval',
  access: ['admin'],
  topics: ['people', 'messages', 'school'],
  input: object({ requestId: idField }),
  output: object({}),
});

export const rejectDeletion = defineRoute({
  summary: 'Reject a deletion request with a reason that its author reads',
  method: 'POST',
  path: '/deletion-requests/:requestId/rejection',
  access: ['admin'],
  topics: ['people'],
  input: object({ requestId: idField, reason: createTextField(500).required() }),
  output: object({}),
});
