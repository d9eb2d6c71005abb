const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['lib'],
  ['domain'],
  ['utils'],
  ['types', 'constants', 'locales'],
];
// The same holds for the server's folders.
const SERVER_FOLDERS = [
  'migrations shared',
  'accounts',
  'copies',
  'market',
  'moderation',
  'profiles',
  'reviews',
  'conversations',
  'homes',
  'agenda',
  'visits',
  'applications',
  'requests',
  'lifecycle',
  'alerts',
  'directory',
  'figures',
  'blocks',
  'photos',
  'pages',
  'email',
  'gateways platform',
].map((names) => names.split(' ').map((name) => `functions/src/${name}`));
const PHONE_ONLY = ['app', 'components', 'hooks', 'lib'];
const NEVER_SHIPPED = ['dev', 'test', 'scripts'];

const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));

const zones = [
  ...oneWay(LAYERS),
  ...oneWay(SERVER_FOLDERS),
  { target: LAYERS.flat(), from: [...NEVER_SHIPPED, 'adapters', 'functions/src'] },
  { target: 'functions/src', from: [...NEVER_SHIPPED, 'adapters', ...PHONE_ONLY] },
  { target: 'adapters', from: NEVER_SHIPPED },
  { target: 'scripts', from: ['dev', 'test'] },
];

module.exports = defineConfig([
  { ignores: ['.run', '.expo', 'dist', 'functions/lib', 'test-results', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Only Node code reads the environment; the app's settings come through expo-constants.
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      // The type checker covers these, and they parse every dependency to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,domain,utils,types,constants,locales}/**'],
    ignores: ['**/*.d.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Only lib/ and hooks/ talk to Firebase.' }] },
      ],
    },
  },
  {
    files: ['{app,components,hooks,lib}/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in constants/theme.ts.',
        },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
