import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import englishStrings from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.daytile';
/** Android's default of 6 MB holds about 10,000 expenses. */
const ASYNC_STORAGE_SIZE_MB = 512;

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Daytile',
  slug: 'daytile',
  scheme: 'daytile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1668E3' },
    // A restored mutation queue and sync cursor would be older than the server's rows.
    allowBackup: false,
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-image-picker',
    'expo-notifications',
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F3F4F6',
        dark: { backgroundColor: '#0F1114' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(ASYNC_STORAGE_SIZE_MB),
  );
  return gradleConfig;
});
