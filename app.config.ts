import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.puddlehop.app';
const RELEASE_VARIABLE_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

const missingVariableNames = RELEASE_VARIABLE_NAMES.filter((name) => !process.env[name]);
if (process.env.EAS_BUILD_PROFILE === 'production' && missingVariableNames.length > 0) {
  throw new Error(`A production build requires ${missingVariableNames.join(', ')}`);
}

const config: ExpoConfig = {
  name: 'Puddlehop',
  slug: 'puddlehop',
  scheme: 'puddlehop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: '#4F46E5',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  // Expo applies the permission plugins of installed modules with broad defaults unless listed here.
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: 'Puddlehop adds a booking to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Puddlehop reads the contact you choose, to invite them to a plan.' },
    ],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Puddlehop uses the camera to take photos for your reviews, listings and profile.',
        photosPermission:
          'Puddlehop uses the photos you choose for your reviews, listings and profile.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Puddlehop uses your location to show family activities near you and how far away they are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FFF9F5',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default config;
