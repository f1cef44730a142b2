// Hermes has no Intl.PluralRules, and i18next would silently fall back to English plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/create-app.tsx';
import { checkAlertsInBackground } from '../src/features/notifications/alerts.ts';
import { registerBackgroundCheck } from '../src/platform/notifications/phone.ts';
import { phonePlatform } from '../src/platform/phone.ts';
import { excludeStorageFromBackup } from '../src/platform/storage/phone.ts';

void excludeStorageFromBackup(phonePlatform.storage);
void registerBackgroundCheck(() => checkAlertsInBackground(phonePlatform));
registerRootComponent(createApp(phonePlatform));
