import type { Feature } from '../../feature.ts';
import {
  detachAccountHandler,
  removePersonHandler,
  restorePersonHandler,
  setStaffRoleHandler,
} from './access-handlers.ts';
import { endEnrollmentHandler, enrollStudentHandler } from './enrollments.ts';
import { getPersonHandler } from './get-person.ts';
import {
  invitePeopleHandler,
  invitePersonHandler,
  revokeInvitationHandler,
} from './invitation-handlers.ts';
import { listEnrollableClassesHandler, listPeopleHandler } from './list-people.ts';
import { endParentLinkHandler, linkParentHandler } from './parent-links.ts';
import { createPersonHandler, updatePersonHandler } from './save-person.ts';

export const peopleFeature: Feature = {
  handlers: [
    listPeopleHandler,
    listEnrollableClassesHandler,
    getPersonHandler,
    createPersonHandler,
    updatePersonHandler,
    setStaffRoleHandler,
    removePersonHandler,
    restorePersonHandler,
    detachAccountHandler,
    enrollStudentHandler,
    endEnrollmentHandler,
    linkParentHandler,
    endParentLinkHandler,
    invitePersonHandler,
    invitePeopleHandler,
    revokeInvitationHandler,
  ],
};
