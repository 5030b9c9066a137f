const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['__tests__', 'dev', 'src'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['./jest.setup.js'],
  };
}

module.exports = {
  projects: [
    defineProject('ios', ['**/__tests__/**/*.test.{ts,tsx}']),
    // Android renders every screen and repeats the tests of platform-specific code.
    defineProject('android', [
      '**/__tests__/app/screens.test.tsx',
      '**/__tests__/{components,services}/**/*.test.{ts,tsx}',
    ]),
  ],
  // The first test of a run also pays for transforming React Native's lazily loaded modules.
  testTimeout: 180_000,
  maxWorkers: 2,
  // A process retains memory from each test file, and would otherwise approach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
};
