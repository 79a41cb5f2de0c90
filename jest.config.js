// jest-expo's replacement for expo/fetch cannot reach a server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@tamagui',
  '@gorhom',
  '@iconify-icons',
  '@shopify/flash-list',
  'sonner-native',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'uuid',
  'mediabunny',
  '@svta',
];

function createProject(platform, roots) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    roots,
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['<rootDir>/test/jest-setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  // The first render of a screen loads and transforms its libraries.
  testTimeout: 30_000,
  projects: [
    createProject('ios', ['<rootDir>/src']),
    createProject('android', ['<rootDir>/src/services']),
  ],
};
