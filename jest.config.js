const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@notifee',
  'standard-navigation',
  'toastify-react-native',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/jest/environment.js',
    testMatch: ['<rootDir>/{src,test,dev,modules,plugins}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/build'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFiles: ['<rootDir>/test/jest/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file compiles the route tree.
  testTimeout: 120_000,
};
