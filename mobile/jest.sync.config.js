// The real store and sync client against the real server, in Node.
module.exports = {
  testMatch: ['<rootDir>/test/sync/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  globalSetup: '<rootDir>/test/sync/globalSetup.ts',
  globalTeardown: '<rootDir>/test/sync/globalTeardown.ts',
  testTimeout: 60_000,
};
