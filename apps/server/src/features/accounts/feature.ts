import type { Feature } from '../../feature.ts';
import { sessionHandlers } from './session-handlers.ts';

export const accountsFeature: Feature = { handlers: sessionHandlers };
