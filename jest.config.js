const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'three',
  'unicode-segmenter',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Reading a global through Jest's sandbox is slow in pixel loops.
    sandboxInjectedGlobals: ['Math'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/.cache'],
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup.ts',
      '<rootDir>/test/setupGl.ts',
      '<rootDir>/test/setupSkia.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core unused, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only the app shell and the device services depend on the platform.
    createProject('android', [
      '<rootDir>/app/**/*.test.{ts,tsx}',
      '<rootDir>/services/**/*[dD]evice*.test.{ts,tsx}',
    ]),
  ],
};
