import type { Feature } from './feature.ts';
import { accountsFeature } from './features/accounts/feature.ts';
import { directoryFeature } from './features/directory/feature.ts';
import { profileFeature } from './features/profile/feature.ts';

export const features: Feature[] = [accountsFeature, directoryFeature, profileFeature];
