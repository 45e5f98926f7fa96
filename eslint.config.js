const js = require('@eslint/js');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'e2e/**'];

const inApp = (...folders) => folders.map((folder) => `./apps/mobile/src/${folder}`);

/** Imports run one way. Each zone says what its `target` may not import `from`. */
const LAYERS = [
  { target: ['./apps', './packages', './tools'], from: ['./dev', './e2e', './bench'] },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: ['./apps/backend', './tools'] },
  { target: './apps/backend', from: './apps/mobile' },
  {
    target: inApp(
      'context',
      'navigation',
      'screens',
      'features',
      'auth',
      'sync',
      'store',
      'api',
      'ui',
    ),
    from: inApp('native'),
  },
  { target: inApp('features'), from: inApp('screens') },
  { target: inApp('auth', 'sync', 'store', 'api'), from: inApp('screens', 'features', 'ui') },
  { target: inApp('ui', 'theme'), from: inApp('screens', 'features', 'context', 'store', 'api') },
];

const restrictImports = (...patterns) => [
  'error',
  {
    paths: [
      { name: 'date-fns', message: 'Import each function by its path: the bundle stays small.' },
      { name: '@expo/vector-icons', message: 'Import one family by its path.' },
    ],
    patterns,
  },
];

const NOT_IN_HERMES = 'Hermes lacks it, though it type-checks.';

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-restricted-imports': restrictImports(),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: { 'import-x/no-restricted-paths': ['error', { zones: LAYERS }] },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: [...TESTS, 'apps/mobile/src/native/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time from the clock that is handed in.',
        },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': restrictImports({
        regex: '^(react|expo|node:)',
        message: 'Packages are pure: no React and no I/O.',
      }),
    },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error', 'jest/no-disabled-tests': 'error' },
  },
);
