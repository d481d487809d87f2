const { availableParallelism } = require('node:os');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone far from the city's, so that a test fails if code reads the phone's own date or time.
process.env.TZ = 'America/Los_Angeles';

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(displayName, preset, testMatch) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  // jest-expo leaves React Compiler off unless its Babel caller asks for it.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/environment.ts',
    transform: {
      '/node_modules/.+\\.[jt]sx?$': [transformer, babelOptions],
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller }],
    },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '<rootDir>/(dev/|server/)?dist'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // The default leaves one of two cores idle. The limit keeps within MySQL's max_connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows by about 100 MB with each acceptance file.
  workerIdleMemoryLimit: '1GB',
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  projects: [
    createProject('ios', iosPreset, ['<rootDir>/tests/**/*.test.{ts,tsx}']),
    createProject('android', androidPreset, ['<rootDir>/tests/acceptance/every-service.test.tsx']),
  ],
};
