const sharedConfig = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify/flash-list|mobx[^/]*|react-error-boundary)/)',
  ],
};

module.exports = {
  // A screen test spends much of its time waiting for its server.
  maxWorkers: '100%',
  // A worker's heap grows with each file. Above about 1.5 GB, the process takes
  // longer to exit than the 500 ms after which Jest kills it and reports a leak.
  workerIdleMemoryLimit: '512MB',
  testTimeout: 90000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: ['<rootDir>/test/acceptance/**/*.test.js'],
    },
  ],
};
