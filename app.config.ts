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
  ios: { bundleIdentifier: 'app.twinporch' },
  android: {
    package: 'app.twinporch',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './src/assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
