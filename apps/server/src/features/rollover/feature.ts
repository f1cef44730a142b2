import type { Feature } from '../../feature.ts';
import { previewRolloverHandler } from './preview-handler.ts';
import { runRolloverHandler } from './run-handler.ts';

export const rolloverFeature: Feature = { handlers: [previewRolloverHandler, runRolloverHandler] };
