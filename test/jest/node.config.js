/** Every `*.test.ts`, as native ES modules in Node. */
export default {
  rootDir: '../..',
  testMatch: ['<rootDir>/{core,book,app,server,dev,test}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '<rootDir>/test/jest/strip-types.cjs' },
  // Most tests wait for PostgreSQL or a job queue, so three workers also suit two cores.
  maxWorkers: 3,
  // Node never frees the ES modules that jest loads for each file.
  workerIdleMemoryLimit: '700MB',
  testTimeout: 60_000,
};
