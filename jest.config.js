const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/bench'],
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
};

const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@tamagui|dinero.js|mobx|lucide-react-native|standard-navigation|jspdf|fast-png|iobuffer|pako|fflate';
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`];

const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, options] = preset.transform['\\.[jt]sx?$'];
  // Metro runs `import()` for the app; here it has to become `require`.
  const babel = ['babel-jest', { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/component/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...shared.setupFiles, 'react-native-gesture-handler/jestSetup'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns,
  };
};

module.exports = {
  // The first test of each phone preset also compiles the app.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/tests/support/buildCli.js',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
