import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.onehop';
const SPLASH_IMAGE = './assets/images/splash.png';

// Expo's config loader cannot import src/theme/colors.ts. `npm run check:native` compares the two.
const BRAND_COLOR = '#1F6F4A';
const HIGHLIGHT_COLOR = '#FFC53D';
const LIGHT_CANVAS_COLOR = '#FBF6EC';
const DARK_CANVAS_COLOR = '#121A16';

const config: ExpoConfig = {
  name: 'Onehop',
  slug: 'onehop',
  scheme: 'onehop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The reason code for defaults shared within an App Group, here with the widget.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: HIGHLIGHT_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'com.android.vending.BILLING',
    ],
    // Expo's template, expo-file-system and Notifee declare these for features that are not used.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'de'] }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        // A wider image is clipped by Android's 192 dp circular mask.
        imageWidth: 148,
        backgroundColor: LIGHT_CANVAS_COLOR,
        dark: { image: SPLASH_IMAGE, backgroundColor: DARK_CANVAS_COLOR },
      },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    './plugins/withNotifee',
    './plugins/withWidgets',
  ],
};

export default config;
