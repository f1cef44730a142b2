import type { Feature } from './feature.ts';
import { directoryFeature } from './features/directory/feature.ts';
import { profileFeature } from './features/profile/feature.ts';

export const features: Feature[] = [directoryFeature, profileFeature];
