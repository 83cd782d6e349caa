import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const mapsKey = process.env.ANDROID_MAPS_KEY;
const faceIDPermission = 'MailRx uses Face ID to sign you in.';

const config: ExpoConfig = {
  name: 'MailRx',
  slug: 'mailrx',
  scheme: 'mailrx',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: process.env.APP_ID ?? 'com.example.mailrx',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: process.env.APP_ID ?? 'com.example.mailrx',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#376B5B',
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'MailRx uses your location to find pharmacies near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
};

export default config;
