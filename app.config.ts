import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.whenabouts';
const BRAND_COLOR = '#2563EB';

/** Returns WHENABOUTS_API_URL. Expo sets NODE_ENV=production while it bundles a release. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.WHENABOUTS_API_URL;
  if (!apiUrl && process.env.NODE_ENV === 'production') {
    throw new Error('WHENABOUTS_API_URL is unset: a release build requires an https URL');
  }
  if (apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`WHENABOUTS_API_URL=${apiUrl} must be an https URL`);
  }
  return apiUrl;
}

/** The expo-notifications plugin adds the push entitlement, which local notifications do not use. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Whenabouts',
  slug: 'whenabouts',
  scheme: 'whenabouts',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Backups would copy the query cache and the mutation queue to other devices.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Without it, Android 12 and later can deliver a meeting reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    // The app's text is English, so its layout is not mirrored on a right-to-left device.
    ['expo-localization', { supportsRTL: false }],
    'expo-status-bar',
    'expo-font',
    'expo-web-browser',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Whenabouts shows your contacts so you can invite them. Only the people you pick leave your phone.',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Whenabouts adds your plans to your calendar and keeps them up to date.',
        // The iOS module reads this key at launch, although the app never requests the permission.
        remindersPermission: 'Whenabouts does not read or change your reminders.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Whenabouts uses the photo you pick as your picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F4F7FB',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: readApiUrl() },
};

export default withoutPushEntitlement(config);
