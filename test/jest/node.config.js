/** Every `*.test.ts`, as native ES modules in Node. */
export default {
  rootDir: '../..',
  testMatch: ['<rootDir>/{core,book,app,server,dev,test}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '<rootDir>/test/jest/strip-types.cjs' },
  testTimeout: 60_000,
};
