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
  projects: [createProject('ios', iosPreset, ['<rootDir>/tests/**/*.test.{ts,tsx}'])],
};
