module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules'],
  testTimeout: 90000,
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
