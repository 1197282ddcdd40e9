const createNodeProject = (displayName, rootDir) => ({
  displayName,
  rootDir,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  // These dependencies publish ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble/hashes|jose)/)'],
});

module.exports = {
  projects: [createNodeProject('packages', 'packages')],
};
