import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const ACCENT_COLOR = '#1F5C4D';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.regulars';

const STORE_BUILD_VARIABLES = [
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  process.env.EAS_BUILD_PLATFORM === 'ios' ? 'EXPO_PUBLIC_REVENUECAT_IOS_KEY' : 'EXPO_PUBLIC_REVENUECAT_ANDROID_KEY',
];

if (process.env.EAS_BUILD) {
  const requiredVariables = [
    'EXPO_PUBLIC_SERVER_URL',
    ...(process.env.EAS_BUILD_PROFILE === 'production' ? STORE_BUILD_VARIABLES : []),
  ];
  const missingVariables = requiredVariables.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) throw new Error(`Missing environment variables: ${missingVariables.join(', ')}`);
}

/** With Expo's default, `singleTask`, switching to a banking app cancels a Google Play purchase. */
function withSingleTopLaunchMode(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Regulars',
  slug: 'regulars',
  scheme: 'regulars',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ['tel', 'mailto'],
      // react-native-image-crop-picker has no config plugin.
      NSCameraUsageDescription: 'Regulars uses the camera to take photos of your work for a client’s gallery.',
      NSPhotoLibraryUsageDescription: 'Regulars adds the photos you choose to a client’s gallery.',
      // "Save Image" in the share sheet terminates the app without this key.
      NSPhotoLibraryAddUsageDescription: 'Regulars saves a photo to your library when you choose Save Image.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT_COLOR,
    },
    permissions: ['android.permission.CAMERA', 'com.android.vending.BILLING'],
    blockedPermissions: [
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT_COLOR }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, enableRemoteNotifications: false },
    ],
    // The text is English, so the layout is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-contacts',
      { contactsPermission: 'Regulars shows your contacts so that you can choose which to add as clients.' },
    ],
    // The plugin's backup rules include only preferences, so the book would not move to a new Android phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // The plugin uploads source maps, and fails the build if it has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withSingleTopLaunchMode(config);
