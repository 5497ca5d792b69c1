const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/(src|test/app)/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${esModulePackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run waits for Babel to compile React Native.
  testTimeout: 120_000,
};
