const { availableParallelism } = require('node:os');

const platform = (name) => ({
  displayName: name,
  preset: `jest-expo/${name}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Phones load these from their sources.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry/react-native|uuid|unzipit))',
  ],
});

module.exports = {
  projects: [platform('ios'), platform('android')],
  testTimeout: 60_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
