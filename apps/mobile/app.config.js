const APPLICATION_ID = 'app.cardtable.mobile';
const BACKGROUND_COLOR = '#0C1815';

// Invitation links point at the server, which also serves the domain association files.
const { origin: serverUrl, hostname: linkHost } = new URL(
  process.env.EXPO_PUBLIC_SERVER_URL || 'https://cardtable.example',
);

const withoutMicrophone = { microphonePermission: false, recordAudioAndroid: false };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Card Table',
  slug: 'card-table',
  version: '1.1.0',
  scheme: 'cardtable',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './generated/appIcons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.game-center': true },
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Firebase's configuration, which push needs on Android.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // The project template declares these, but the app uses no shared storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './generated/appIcons/foreground.png',
      backgroundColor: '#14533F',
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
      },
    ],
  },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-notifications', { icon: './generated/appIcons/foreground.png', color: '#21795A' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { ...withoutMicrophone, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        ...withoutMicrophone,
        cameraPermission: 'Card Table uses the camera to scan the QR code of a table.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './generated/appIcons/foreground.png',
        imageWidth: 240,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
  extra: { serverUrl, eas: { projectId: process.env.EAS_PROJECT_ID } },
};
