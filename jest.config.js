// Packages that are published as JSX, Flow, TypeScript or ES modules.
const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'p-(queue|timeout)',
  'react-error-boundary',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    testMatch,
    testEnvironment: '<rootDir>/test/app/support/environment.cjs',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.(jsx|mjs)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: [
      '<rootDir>/test/app/support/hermes.js',
      '@shopify/flash-list/jestSetup',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeLibraries.js'],
    clearMocks: true,
  };
}

module.exports = {
  // The default on two cores is one worker.
  maxWorkers: 2,
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/test/app/**/*.test.{js,jsx}']),
    // Only the adapters and the release entry differ by platform.
    createProject('android', ['<rootDir>/test/app/{platform,release}/**/*.test.{js,jsx}']),
  ],
};
