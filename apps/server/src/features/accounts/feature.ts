import type { Feature } from '../../feature.ts';
import { sendInvitationJob } from './invitation-mail.ts';
import { sessionHandlers } from './session-handlers.ts';

export const accountsFeature: Feature = { handlers: sessionHandlers, jobs: [sendInvitationJob] };
