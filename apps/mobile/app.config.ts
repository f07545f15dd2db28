import type { ExpoConfig } from 'expo/config';

import brand from './brand.json';

const id = process.env.SHIFTPAY_APP_ID ?? 'app.shiftpay';

const locationPurpose = {
  he: 'המיקום נבדק פעם אחת כדי לחשב את זמני כניסת השבת ויציאתה.',
  en: 'Your location is read once, to work out when the Sabbath starts and ends.',
};

/** Google returns to an iPhone app by its client id, reversed. */
const googleScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

/** The template and the libraries ask Android for these, and the app uses none. */
const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  // Badges on the icon, from the ShortcutBadger library inside expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: brand.name,
  slug: 'shiftpay',
  scheme: 'shiftpay',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    he: { ios: { NSLocationWhenInUseUsageDescription: locationPurpose.he } },
    en: { ios: { NSLocationWhenInUseUsageDescription: locationPurpose.en } },
  },
  ios: {
    bundleIdentifier: id,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'he' },
  },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.ink,
    },
    blockedPermissions,
  },
  web: { output: 'single', lang: 'he', favicon: './public/icon-192.png', themeColor: brand.ink },
  plugins: [
    // First, because the changes of earlier plugins are applied last.
    './plugins/withoutPush',
    './plugins/withoutICloudBackup',
    './plugins/withShortcutLaunch',
    // Its RTL options would follow the phone's language at every launch, and not the app's.
    ['expo-localization', { supportedLocales: ['he', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPurpose.he,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.ink }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: brand.ink },
    ],
    // Its pods need this plugin even when sign-in is not set up, and the plugin needs a scheme.
    [
      'react-native-nitro-google-signin',
      { iosUrlScheme: googleScheme ?? 'com.googleusercontent.apps.unset' },
    ],
  ],
};

export default config;
