import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import packageJson from './package.json';
import brand from './src/design/brand.json';
import purposeStrings from './src/languages/purposeStrings.json';

// A publisher replaces this with an identifier of their own.
const APP_ID = 'com.example.drivingaudioguide';

const leftOutOnAndroid: string[] = packageJson.expo.autolinking.android.exclude;
const hasAndroidModel = !leftOutOnAndroid.includes('on-device-model');
const purposes = purposeStrings.en.ios;

const reasonFor = (api: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: 'Driving Audio Guide',
  slug: 'driving-audio-guide',
  version: packageJson.version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: purposeStrings,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // React Native, Expo and SQLite call these, for the app's own files and settings only.
      NSPrivacyAccessedAPITypes: [
        reasonFor('UserDefaults', 'CA92.1'),
        reasonFor('FileTimestamp', 'C617.1'),
        reasonFor('SystemBootTime', '35F9.1'),
        reasonFor('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: brand.accent,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: purposes.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(purposeStrings) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: brand.lightGround,
        dark: { backgroundColor: brand.darkGround },
      },
    ],
    [
      'expo-build-properties',
      // Audio focus needs API 26, and ML Kit a newer Kotlin than Expo's.
      { android: { minSdkVersion: 26, ...(hasAndroidModel && { kotlinVersion: '2.2.21' }) } },
    ],
  ],
};

// Set last, because expo-task-manager adds a `fetch` mode that we don't use.
const withBackgroundModes = (base: ExpoConfig) =>
  withInfoPlist(base, (result) => {
    result.modResults.UIBackgroundModes = ['audio', 'location'];
    return result;
  });

// Otherwise a Bluetooth device or a border crossing restarts the activity, which ends the drive.
const withSteadyActivity = (base: ExpoConfig) =>
  withAndroidManifest(base, (result) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(result.modResults);
    const handled = `${$['android:configChanges']}|navigation|mcc|mnc`.split('|');
    $['android:configChanges'] = [...new Set(handled)].join('|');
    return result;
  });

export default withSteadyActivity(withBackgroundModes(config));
