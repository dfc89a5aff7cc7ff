import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import purposeStrings from '../../src/languages/purposeStrings.json';

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // expo-task-manager delivers fixes as persisted jobs, which need it.
  'RECEIVE_BOOT_COMPLETED',
];

export function checkIos(project: string): void {
  const read = (file: string) =>
    plist.parse(readFileSync(path.join(project, 'ios/DrivingAudioGuide', file), 'utf8')) as Record<
      string,
      unknown
    >;

  const info = read('Info.plist');
  const purposes = Object.entries(info).filter(([key]) => key.includes('UsageDescription'));
  // expo-dev-client adds this one, and takes it out of release builds again.
  const released = purposes.filter(([key]) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(Object.fromEntries(released), purposeStrings.en.ios);
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'location']);

  const privacy = read('PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}

export async function checkAndroid(project: string): Promise<void> {
  const file = path.join(project, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
  assert.match(activity.$['android:configChanges'] ?? '', /navigation\|mcc\|mnc/);
}
