/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@scure',
  'rbush',
  'quickselect',
  'linebreak',
  'unicode-trie',
  'openid-client',
  'oauth4webapi',
  'jose',
  'oidc-provider',
  'got',
  '@sindresorhus',
  '@szmarczak',
  'cacheable-lookup',
  'cacheable-request',
  'form-data-encoder',
  'lowercase-keys',
  'mimic-response',
  'normalize-url',
  'p-cancelable',
  'responselike',
  'quick-lru',
  'nanoid',
  'p-limit',
  'yocto-queue',
];

const NODE_TEST_DIRECTORIES = '<rootDir>/__tests__/(core|server|dev)/';

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/isolateTemporaryFiles.js',
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [NODE_TEST_DIRECTORIES],
      resolver: '<rootDir>/__tests__/support/resolveModule.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/configureAppTests.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`${NODE_TEST_DIRECTORIES}**/*.test.ts`],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
  ],
};
