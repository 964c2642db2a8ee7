import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { describe, expect, it } from 'vitest';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const config = JSON.parse(
  execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe('the generated Info.plist', () => {
  it.each(['BluetoothAlways', 'LocalNetwork', 'Microphone', 'SpeechRecognition'])(
    'explains the %s prompt',
    (name) => {
      expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Pinhelm .+\.$/);
    },
  );

  it('allows plain connections to any name, with no key that would cancel that', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('uses the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  });

  it('turns to landscape', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

describe('the generated Android manifest', () => {
  const permission = (name) =>
    [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    )?.$;

  it('allows cleartext in release builds', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  it.each(['INTERNET', 'BLUETOOTH_CONNECT', 'RECORD_AUDIO'])('declares %s', (name) => {
    expect(permission(name)).toBeDefined();
  });

  it('needs Location for scanning only up to Android 11', () => {
    expect(permission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation');
    expect(permission('ACCESS_FINE_LOCATION')['android:maxSdkVersion']).toBe('30');
  });

  it('does not declare local network access, which would take it away at this target', () => {
    expect(permission('ACCESS_LOCAL_NETWORK')).toBeUndefined();
  });
});

it('declares all twelve languages to both systems, each with its own permission prompts', () => {
  expect(infoPlist.CFBundleLocalizations.join(' ')).toBe('ar de en es fr it ja ko pt ru tr zh-Hans');
  expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
  expect(new Set(Object.values(config.locales).flatMap(({ ios }) => Object.values(ios))).size).toBe(12 * 4);
});

it('has its identifiers and the development client on both systems', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.pinhelm', 'app.pinhelm']);
  expect(JSON.stringify(infoPlist.CFBundleURLTypes)).toContain('exp+pinhelm');
  expect(JSON.stringify(manifest.application)).toContain('exp+pinhelm');
});
