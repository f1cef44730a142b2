import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/create-app.tsx';
import { browserPlatform } from '../src/platform/browser.ts';

// Without this, inactive tabs stay laid out and the Tab key walks into them.
enableScreens();

registerRootComponent(createApp(browserPlatform));
