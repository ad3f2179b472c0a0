const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['store'],
  ['services'],
  ['utils'],
  ['constants', 'locales', 'types'],
];
const UNSHIPPED_DIRECTORIES = ['dev', 'e2e', 'scripts', 'server', 'test'];
const SHIPPED_PATHS = [...LAYERS.flat(), 'index.tsx', 'AppRoot.tsx'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: `Imports point one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  })),
  {
    target: SHIPPED_PATHS,
    from: UNSHIPPED_DIRECTORIES,
    message: 'The app does not import development, test or server code.',
  },
  {
    target: ['app', 'components', 'hooks', 'context', 'store', 'AppRoot.tsx'],
    from: 'services/device',
    message: 'Only index.tsx imports the native adapters. Use the Device that it passes in.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', 'types/api.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['test/**', 'e2e/**/*.spec.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);
