import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'com.puddlehop.app';
const CALENDAR_PURPOSE = 'Puddlehop adds a booking to your calendar when you ask it to.';
const RELEASE_VARIABLE_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICE_INFO_PLIST',
];

const missingVariableNames = RELEASE_VARIABLE_NAMES.filter((name) => !process.env[name]);
if (process.env.EAS_BUILD_PROFILE === 'production' && missingVariableNames.length > 0) {
  throw new Error(`A production build requires ${missingVariableNames.join(', ')}`);
}

// The API server also serves the pages and the association files of https links.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

// The Firebase plugins fail without their files. react-native.config.js has the same condition.
const firebasePlugins: Plugins =
  process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICE_INFO_PLIST
    ? [
        // Google's map binary is static, which rules out Firebase's default of dynamic frameworks.
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

// The union of the dependencies' PrivacyInfo.xcprivacy files; Apple misses some in static pods.
const privacyReasons = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

// What the server stores with an account. A due date is SensitiveInfo, and a push token a DeviceID.
const collectedDataTypes = [
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation',
  'PurchaseHistory',
  'SensitiveInfo',
  'UserID',
];

// Libraries declare these for features that the app does not use.
const blockedPermissions = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_CONTACTS',
  // androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // The install referrer library, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications.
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
  name: 'Puddlehop',
  slug: 'puddlehop',
  scheme: 'puddlehop',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: process.env.GOOGLE_SERVICE_INFO_PLIST,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collectedDataTypes.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(privacyReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy the offline cache, with the profile in it, without its sign-in.
    allowBackup: false,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/links/' }],
    })),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: '#4F46E5',
    },
    blockedPermissions,
  },
  // Expo applies the permission plugins of installed modules with broad defaults unless listed here.
  plugins: [
    ...firebasePlugins,
    'expo-apple-authentication',
    [
      'expo-calendar',
      {
        calendarPermission: CALENDAR_PURPOSE,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: CALENDAR_PURPOSE,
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
    // The app's text is English, so its layout must not be mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Puddlehop uses your location to show family activities near you and how far away they are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // App Store Connect rejects a build without it, because expo-location links CoreMotion.
        motionUsagePermission:
          'Puddlehop does not read your motion or fitness activity, and works without it.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/monochrome-icon.png',
        color: '#4F46E5',
        // See src/services/push/androidChannels.ts.
        defaultChannel: 'signed-out',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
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
