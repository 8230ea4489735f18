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

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  fakeTimers: { enableGlobally: true },
  testTimeout: 30_000,
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
};
