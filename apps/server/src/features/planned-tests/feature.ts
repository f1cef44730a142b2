import type { Feature } from '../../feature.ts';
import { getTestLoadHandler } from './load-handler.ts';
import { readHandlers } from './read-handlers.ts';
import { writeHandlers } from './write-handlers.ts';

export const plannedTestsFeature: Feature = {
  handlers: [...readHandlers, getTestLoadHandler, ...writeHandlers],
};
