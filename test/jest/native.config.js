const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@exodus/bytes',
  'ensure-string',
  'color',
  'fractional-indexing',
  'quick-lru',
  'uuid',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    testMatch: ['<rootDir>/{app,test}/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/bench/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

/** Every `*.test.tsx`, rendered with React Native's own components for each platform. */
export default { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 120_000 };
