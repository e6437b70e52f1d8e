import type { ExpoConfig } from 'expo/config';

const NAVY = '#0F2952';

const config: ExpoConfig = {
  name: 'Twinporch',
  slug: 'twinporch',
  scheme: 'twinporch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: 'app.twinporch',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: 'app.twinporch',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
    // Without it, Android 12 and later may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template declares it for development builds.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-splash-screen', { image: './src/assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Twinporch uses the photos that you choose for the family album and for receipts.',
        cameraPermission: 'Twinporch uses the camera to take photos for the family album and of receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Twinporch keeps a calendar of custody nights and family events on this phone.',
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: NAVY }],
    'expo-background-task',
    // The text is English, so the layout must not mirror on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
