const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const globals = require('globals');

/** A feature imports only the features before it. */
const FEATURE_ORDER = [
  'connection',
  'auth',
  'sync',
  'canvas',
  'editor',
  'presence',
  'documents',
  'projects',
  'workspace',
  'settings',
];

const IMPORT_ZONES = [
  {
    target: ['./App.tsx', './index.js', './src', './core', './server'],
    from: ['./dev', './e2e', './__tests__'],
  },
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: ['./src/shared', './src/i18n', './src/native'], from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  {
    target: ['./App.tsx', './src/app', './src/features', './src/shared', './src/i18n'],
    from: './src/native',
  },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map(laterFeature => `./src/features/${laterFeature}`),
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const RESTRICTED_PHONE_GLOBALS = [
  ...[
    'window',
    'document',
    'navigator',
    'location',
    'localStorage',
    'sessionStorage',
    'indexedDB',
  ].map(name => ({ name, message: 'A phone has no DOM.' })),
  ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(name => ({
    name,
    message: HERMES_MESSAGE,
  })),
  ...['URL', 'URLSearchParams'].map(name => ({
    name,
    message: "React Native's parser is unsafe; import it from react-native-url-polyfill.",
  })),
  { name: 'fetch', message: 'Requests go through the pinned transport.' },
];

const RESTRICTED_PHONE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map(property => ({
    object: 'Intl',
    property,
  })),
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';

module.exports = [
  { ignores: ['android/', 'ios/', 'dev/.data/', 'dev/.output/', 'coverage/'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'eslint-comments/no-use': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,core,server,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': ['error', { ignoreVoid: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'index.js', '{src,core}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_PHONE_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PHONE_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/features/canvas/worklets/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./|@inkhall/core/geometry/(camera|points)$|react-native-worklets$)',
              allowTypeImports: true,
              message: 'A worklet runs on the UI thread and may call only other worklets.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{server,dev,e2e,__tests__}/**'],
    languageOptions: { globals: globals.node },
  },
];
