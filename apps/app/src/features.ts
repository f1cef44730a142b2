import { accountsFeature } from './features/accounts/feature.ts';
import { settingsFeature } from './features/settings/feature.ts';
import type { AppFeature } from './shell/feature.ts';

export const features: AppFeature[] = [accountsFeature, settingsFeature];
