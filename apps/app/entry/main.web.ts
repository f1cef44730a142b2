import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/create-app.tsx';
import { i18n } from '../src/i18n/i18n.ts';
import { browserPlatform } from '../src/platform/browser.ts';

// Without this, inactive tabs stay laid out and the Tab key walks into them.
enableScreens();

function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
setDocumentLanguage(i18n.language);
i18n.on('languageChanged', setDocumentLanguage);

registerRootComponent(createApp(browserPlatform));
