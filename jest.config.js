const { availableParallelism } = require('node:os');

// Workers inherit these variables.
process.env.TZ = 'Asia/Tokyo';
// Keeps Node's fetch: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that ship Flow, JSX or ES modules. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?tamagui',
  '@?firebase',
  '@shopify',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

/** The screens' code is the same on both platforms, so Android repeats only these by default. */
const ANDROID_FILES = process.env.TEST_ALL_PRESETS
  ? '*'
  : '{acceptance,platform,phone,videoView,*Adapter}*';

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/functions/src'],
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

function createAppProject(platform, filePattern) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/app'],
    testMatch: [`<rootDir>/tests/app/**/${filePattern}.test.tsx`],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/tests/support/app/setupNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setupTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // One core is left to the emulators. A single worker would spend much of its time waiting for them.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    ...['unit', 'rules', 'functions', 'operator', 'browser'].map(createNodeProject),
    createAppProject('ios', '*'),
    createAppProject('android', ANDROID_FILES),
  ],
};
