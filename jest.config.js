// UTC-5 is ten hours behind Pakistan, so a date that passes through local time shifts visibly.
process.env.TZ = 'America/Lima';

const platforms = ['ios', 'android'];

function createProject(platform, overrides) {
  // Jest accepts `watchPlugins` only at the top level of its configuration.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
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
    ...overrides,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: platforms.flatMap((platform) => [
    createProject(platform, {
      displayName: platform,
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/tests/acceptance/'],
    }),
    createProject(platform, {
      displayName: `acceptance-${platform}`,
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/tests/acceptance/support/globalSetup.js',
      globalTeardown: '<rootDir>/tests/acceptance/support/globalTeardown.js',
    }),
  ]),
};
