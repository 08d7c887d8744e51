const path = require('node:path');

// A zone with clock changes, so that date tests give one result on every machine.
process.env.TZ = 'America/Los_Angeles';

/** Name prefixes of the packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  '@tamagui',
  'github-slugger',
  'jose',
  'marked',
  'standard-navigation',
];

function defineProject(platform, directories) {
  const createTransform = (callerOptions) => [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'jest', platform, ...callerOptions },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/mobile', '<rootDir>/mobile/src'],
    testMatch: directories.map((name) => `<rootDir>/test/mobile/${name}/*.test.ts`),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transform: {
      // As in Metro, React Compiler runs on the app's own source and not on packages.
      '/mobile/src/.+\\.tsx?$': createTransform({ supportsReactCompiler: true }),
      '\\.m?[jt]sx?$': createTransform({}),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
  };
}

module.exports = {
  // Only the tests in `platform` reach code that differs between iOS and Android.
  projects: [
    defineProject('ios', ['platform', 'screens', 'logic']),
    defineProject('android', ['platform']),
  ],
  // The default is one worker on two cores.
  maxWorkers: 2,
  // With a cold cache, the first render also transforms the modules that load lazily.
  testTimeout: 180_000,
};
