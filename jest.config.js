const createNodeProject = (displayName, rootDir) => ({
  displayName,
  rootDir,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  // These dependencies publish ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble/hashes|expo-server-sdk|jose)/)'],
});

// These dependencies publish untranspiled React Native source or ES modules.
const TRANSPILED_APP_DEPENDENCIES = [
  '@?react-native',
  '@?expo',
  '@noble/hashes',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

/** A file named *.ios.test.tsx runs on the iOS preset only; other app tests run on both. */
const createAppProject = (platform, testPathIgnorePatterns) => ({
  displayName: platform,
  rootDir: 'apps/mobile',
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  testPathIgnorePatterns,
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_APP_DEPENDENCIES.join('|')})`],
});

module.exports = {
  // The default leaves a core idle, which is half of a small machine.
  maxWorkers: '100%',
  // A worker keeps the modules of the files that it has run, and slows down as its heap grows.
  workerIdleMemoryLimit: '768MB',
  projects: [
    createAppProject('ios', []),
    createAppProject('android', ['\\.ios\\.test\\.']),
    createNodeProject('tools', 'tools'),
    createNodeProject('browser', 'e2e'),
    createNodeProject('server', 'apps/server'),
    createNodeProject('packages', 'packages'),
  ],
};
