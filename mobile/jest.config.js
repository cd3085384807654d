const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rnmapbox',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'nanoid',
  'is-animated',
  'cheap-ruler',
  '@iconify-icons',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/styles.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Most of a first run is Babel, and further workers would compile the same libraries over again.
  maxWorkers: 2,
  testTimeout: 120_000,
};
