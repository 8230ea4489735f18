// Jest configuration: the real navigation, bottom sheet and reanimated run on React Native's preset.
const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'react-native',
  'lucide-react-native',
  'standard-navigation',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  fakeTimers: { enableGlobally: true },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...baseProject, displayName: 'ios' },
    // The preset resolves iOS files; this project boots the entry point with the Android ones.
    {
      ...baseProject,
      displayName: 'android',
      testMatch: ['**/entryPoint.test.tsx'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
};
