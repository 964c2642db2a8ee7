import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import permissions from './src/i18n/locales/en/permissions.json';
import { version } from './package.json';

const IDENTIFIER = 'app.pinhelm';

const LOCALES_FOLDER = path.join(__dirname, 'src/i18n/locales');

/** The system's permission prompts in each language, under the name that the system has for it. */
const locales = Object.fromEntries(
  readdirSync(LOCALES_FOLDER)
    .filter((name) => !name.startsWith('.'))
    .map((language) => {
      const file = path.join(LOCALES_FOLDER, language, 'permissions.json');
      const texts: typeof permissions = JSON.parse(readFileSync(file, 'utf8'));
      const ios = {
        NSBluetoothAlwaysUsageDescription: texts.bluetooth,
        NSLocalNetworkUsageDescription: texts.localNetwork,
        NSMicrophoneUsageDescription: texts.microphone,
        NSSpeechRecognitionUsageDescription: texts.speech,
      };
      return [language === 'zh' ? 'zh-Hans' : language, { ios }];
    }),
);

const config: ExpoConfig = {
  name: 'Pinhelm',
  slug: 'pinhelm',
  scheme: 'pinhelm',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: permissions.localNetwork,
      // Boards are reached without TLS at any name, DDNS included. Any other key here would cancel this one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#155DFC',
    },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-dev-client',
    // The app mirrors its own layout. React Native's mirroring needs a restart, and would swap the pads too.
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#09090B' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        // Release builds otherwise refuse http and ws, which is all that most boards speak.
        android: { usesCleartextTraffic: true },
        // An app built with Xcode 27 does not launch without it.
        ios: { enableSceneSupport: true },
      },
    ],
    ['react-native-ble-plx', { neverForLocation: true, bluetoothAlwaysPermission: permissions.bluetooth }],
    [
      'expo-speech-recognition',
      { microphonePermission: permissions.microphone, speechRecognitionPermission: permissions.speech },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
