const {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
} = require('../app.config');

// Expo Go and the browser preview ignore native build settings, so only these are reused.
/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
