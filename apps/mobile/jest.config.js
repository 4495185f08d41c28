const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|standard-navigation|@sentry|immer|react-redux|@reduxjs|@hookform|@standard-schema|i18next|react-i18next';

const SCRIPT = '\\.[jt]sx?$';

// West of Greenwich, a date that is mistaken for an instant shows as the day before.
process.env.TZ = 'America/Chicago';

const project = (platform, files) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: [`<rootDir>/__tests__/${files}.test.ts?(x)`],
    setupFiles: ['<rootDir>/__tests__/support/node-globals.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      ...preset.transform,
      [SCRIPT]: ['<rootDir>/__tests__/support/transform.js', preset.transform[SCRIPT][1]],
    },
    // Jest's sandbox looks up each global slowly, and React reads these all the time.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
};

module.exports = {
  // Every test runs as iOS. What depends on the platform is in the phone-* files, which also run as Android.
  projects: [project('ios', '*'), project('android', 'phone-*')],
  globalSetup: '<rootDir>/__tests__/support/start-servers.js',
  globalTeardown: '<rootDir>/__tests__/support/stop-servers.js',
  // The first test of a run waits for Babel to transform the whole app.
  testTimeout: 120_000,
};
