const { ios: usageDescriptions } = require('./i18n/permissions/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.peelcam';
const LANGUAGES = ['en', 'es', 'tr'];

// The reasons that React Native and the Expo modules declare in their own privacy manifests.
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

// The system photo picker needs no permission, and exporting only adds files.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Peelcam',
  slug: 'peelcam',
  scheme: 'peelcam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./i18n/permissions/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // By default a restored phone would have the image files but not their records.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APPLICATION_ID}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // With no exclusion rules, Android backs up records and images together or not at all.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: '#758C71',
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        savePhotosPermission: usageDescriptions.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: '#758C71',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#1C1C1C' },
      },
    ],
    // 20,000 stickers exceed the default of 6 MB.
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    './plugins/withSegmentationModel',
    './plugins/withoutMetricsUploader',
  ],
};
