import { execFileSync } from 'node:child_process';

import japaneseTexts from '@/locales/native.ja.json';

/** What `expo prebuild` writes, before Gradle merges the libraries' own manifests into it. */
function introspectConfig() {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(json)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { infoPlist, manifest } = introspectConfig();
const [application] = manifest.application;

describe('iOS', () => {
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  it('explains only the camera, the location and the linked motion API', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has each explanation in Japanese', () => {
    expect(Object.keys(japaneseTexts.ios).sort()).toEqual(usageKeys);
  });
});

describe('Android', () => {
  it('declares only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('keeps local storage out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('installs the text recognition model with the app', () => {
    const { $ } = application['meta-data'].find(
      (item) => item.$['android:name'] === 'com.google.mlkit.vision.DEPENDENCIES',
    );

    expect($['android:value'].split(',')).toContain('ocr');
  });
});
