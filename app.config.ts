import type { ExpoConfig } from 'expo/config';
import permissions from './src/i18n/locales/en/permissions.json';
import { version } from './package.json';

const IDENTIFIER = 'app.pinhelm';

const config: ExpoConfig = {
  name: 'Pinhelm',
  slug: 'pinhelm',
  scheme: 'pinhelm',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: permissions.localNetwork,
      // Boards are reached without TLS at any name, DDNS included. Any other key here would cancel this one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { package: IDENTIFIER },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-dev-client',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    // Release builds otherwise refuse http and ws, which is all that most boards speak.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['react-native-ble-plx', { neverForLocation: true, bluetoothAlwaysPermission: permissions.bluetooth }],
    [
      'expo-speech-recognition',
      { microphonePermission: permissions.microphone, speechRecognitionPermission: permissions.speech },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
