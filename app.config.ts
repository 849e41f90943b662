import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.whenabouts';
const BRAND_COLOR = '#2563EB';

/** Returns WHENABOUTS_API_URL. The production entry refuses to start if it is unset. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.WHENABOUTS_API_URL;
  if (apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`WHENABOUTS_API_URL=${apiUrl} must be an https URL`);
  }
  return apiUrl;
}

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
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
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
        calendarPermission: 'Whenabouts adds the time you choose to your calendar.',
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

export default config;
