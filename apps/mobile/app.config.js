const { BLOCKED_PERMISSIONS } = require('./config/blockedPermissions');
const { readBuildSettings } = require('./config/buildSettings');
const { PRIVACY_MANIFEST } = require('./config/privacyManifest');
const englishLocale = require('./locales/en.json');

const APPLICATION_ID = 'app.cardtable.mobile';
const BACKGROUND_COLOR = '#0C1815';
const FELT_COLOR = '#21795A';
const LANGUAGES = ['en', 'fr', 'it', 'es', 'de'];

const { serverUrl, linkHost, projectId, googleServicesFile } = readBuildSettings(process.env);

const getIconPath = (name) => `./generated/appIcons/${name}.png`;

const withoutMicrophone = { microphonePermission: false, recordAudioAndroid: false };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Card Table',
  slug: 'card-table',
  version: '1.2.0',
  scheme: 'cardtable',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: FELT_COLOR,
  icon: getIconPath('icon'),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: getIconPath('icon'), dark: getIconPath('dark'), tinted: getIconPath('tinted') },
    entitlements: { 'com.apple.developer.game-center': true },
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: getIconPath('foreground'),
      backgroundImage: getIconPath('background'),
      monochromeImage: getIconPath('monochrome'),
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
    ['expo-router', { sitemap: false }],
    ['react-native-localize', { locales: LANGUAGES }],
    'expo-iap',
    ['expo-notifications', { icon: getIconPath('notification'), color: FELT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { ...withoutMicrophone, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        ...withoutMicrophone,
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getIconPath('splash'),
        // Android crops the splash image to a circle of 192 dp.
        imageWidth: 188,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
  extra: { serverUrl, eas: { projectId } },
};
