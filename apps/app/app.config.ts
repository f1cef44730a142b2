import type { ExpoConfig } from 'expo/config';

/** Increase it whenever native code changes. An update reaches only binaries with the same value. */
const RUNTIME_VERSION = '1';

const serverUrl = new URL(process.env.PUBLIC_URL ?? 'http://localhost:3000');
const applicationId = process.env.APP_ID ?? 'org.example.skola';
const certificatePath = process.env.UPDATES_CERTIFICATE;

const signedUpdates: ExpoConfig['updates'] = {
  url: `${serverUrl.origin}/api/updates/manifest`,
  // The app checks and downloads by itself, and never delays its start for an update.
  checkAutomatically: 'NEVER',
  fallbackToCacheTimeout: 0,
  codeSigningCertificate: certificatePath,
  codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
};

const config: ExpoConfig = {
  name: 'Škola',
  slug: 'skola',
  version: process.env.APP_VERSION ?? '1.0.0',
  runtimeVersion: RUNTIME_VERSION,
  scheme: 'skola',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { serverUrl: serverUrl.origin },
  // A binary without a certificate accepts no update, rather than an unsigned one.
  updates: certificatePath ? signedUpdates : { enabled: false },
  locales: { cs: './locales/cs.json', sk: './locales/sk.json' },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/glyph.png',
      monochromeImage: './assets/glyph.png',
      backgroundColor: '#2450C5',
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverUrl.hostname, pathPrefix: '/invite' }],
      },
    ],
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: [`applinks:${serverUrl.hostname}`, `webcredentials:${serverUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used to photograph work that you hand in.',
        photosPermission: 'Your photos are used to hand in work.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['cs', 'sk', 'en'] }],
    ['expo-notifications', { icon: './assets/glyph.png', color: '#2450C5' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/glyph.png', imageWidth: 200, backgroundColor: '#2450C5' },
    ],
  ],
};

export default config;
