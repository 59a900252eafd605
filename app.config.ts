import type { ExpoConfig } from 'expo/config';

/** Libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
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

/** What the backend stores about a member, by Apple's names. */
const COLLECTED_DATA_TYPES = [
  'CoarseLocation',
  'DeviceID',
  'EmailAddress',
  'Health',
  'Name',
  'OtherDataTypes',
  'OtherUserContent',
  'PhoneNumber',
  'PhysicalAddress',
  'PurchaseHistory',
  'UserID',
];

/** The reasons in the libraries' own manifests, which Apple can miss in static libraries. */
const API_ACCESS_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Dakko',
  slug: 'dakko',
  scheme: 'dakko',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ja: './src/locales/native.ja.json' },
  ios: {
    bundleIdentifier: 'jp.dakko.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'jp.dakko.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#DDEBE2',
    },
    // Local storage holds the sign-in's refresh token and the care log.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // The sitemap is a developer's list of routes, which any link could open.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    './plugins/withHardwareManifest',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Dakko uses the camera to read the sticker inside a diaper pack and the QR code of a family invitation.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dakko uses your approximate location to show families near you. Your area, rounded to about 5 km, is shared only if you add your heart to the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The App Store rejects a build without it, because expo-location links CoreMotion.
        motionUsagePermission: 'Dakko does not read your motion or fitness activity.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#356B58', defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F4F5EF',
        dark: { backgroundColor: '#0D1210' },
      },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    GOOGLE_MAPS_ANDROID_KEY: process.env.GOOGLE_MAPS_ANDROID_KEY,
    SUPPORT_URL: process.env.SUPPORT_URL,
    OPERATOR_NAME: process.env.OPERATOR_NAME,
    OPERATOR_ADDRESS: process.env.OPERATOR_ADDRESS,
    OPERATOR_REPRESENTATIVE: process.env.OPERATOR_REPRESENTATIVE,
  },
};

export default config;
