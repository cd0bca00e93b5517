// UTC-5 is ten hours behind Pakistan, so a date that passes through local time shifts visibly.
process.env.TZ = 'America/Lima';

function createProject(platform) {
  // Jest accepts `watchPlugins` only at the top level of its configuration.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      // The app's own source goes through React Compiler, as it does in a release.
      '^(?!.*(/node_modules/|\\.test\\.)).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      ...preset.transform,
    },
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests', '<rootDir>/scripts'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      // The Node build has the HTTP adapter that reaches a real server.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|@gorhom))',
      '/node_modules/react-native-reanimated/plugin/',
    ],
    setupFiles: [
      '<rootDir>/tests/setup/saveNodeGlobals.js',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/setup/mockModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/configureTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core free, which on two cores means a single worker.
  maxWorkers: '100%',
  globalSetup: '<rootDir>/tests/acceptance/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/acceptance/support/globalTeardown.js',
  // Each project transforms React Native for a cache of its own, so there is one per platform.
  projects: ['ios', 'android'].map(createProject),
};
