const expoConfig = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');
const globals = require('globals');

const NATIVE_MODULES = [
  'expo-*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
];

/** Directories of `src`, highest layer first. None imports an earlier one. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'models',
  'services',
  '{utils,constants}',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}/**`,
  from: LAYERS.slice(0, index + 1).map(higher => `./src/${higher}/**`),
}));

const APIS_MISSING_ON_HERMES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
];

const GLOBALS_MISSING_ON_PHONES = [
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'window',
];

module.exports = defineConfig([
  {ignores: ['android', 'ios', 'server', '**/dist', '**/.expo', '**/*.d.ts']},
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: ['./src', './index.js'], from: './dev'},
            {target: './src/!(adapters){,/**}', from: './src/adapters'},
            {target: './src/models', from: './src/services'},
            ...layerZones,
          ],
        },
      ],
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...APIS_MISSING_ON_HERMES],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{group: [...NATIVE_MODULES, '!expo-font']}],
          paths: [
            {
              name: 'react-native',
              importNames: [
                'Alert',
                'Appearance',
                'AppState',
                'Linking',
                'Share',
              ],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'dev/testing/**', 'e2e/**'],
    languageOptions: {globals: globals.node},
  },
]);
