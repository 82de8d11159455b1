const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only the layers after it.
const LAYERS = ['app', 'features', 'hooks', 'context', 'stores', 'services', 'imaging', 'domain'];
const PRODUCTION_DIRECTORIES = [...LAYERS, 'components', 'constants', 'i18n', 'modules'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: toPaths(LAYERS.slice(0, index + 1)),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: toPaths(['components', 'constants', 'i18n', 'modules']),
    from: toPaths(['app', 'features', 'stores']),
    message: 'Shared code must not import app/, features/ or stores/.',
  },
  {
    target: ['./index.ts', ...toPaths(PRODUCTION_DIRECTORIES)],
    from: toPaths(TOOLING_DIRECTORIES),
    message: 'Production code must not import dev/, test/, e2e/ or bench/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // tsc reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|wasm)$'] }],
    },
  },
  {
    files: ['index.ts', `{${PRODUCTION_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'Buffer', 'structuredClone', 'crypto'].map((name) => ({
          name,
          message: 'Not available to production code on Hermes.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes has no Intl.Segmenter.' },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'react',
            'react-*',
            '!react-native-uuid',
            'expo',
            'expo-*',
            '@expo/*',
            '@shopify/*',
            '@/i18n*',
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    plugins: { jest },
    languageOptions: { globals: jest.environments.globals.globals },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
