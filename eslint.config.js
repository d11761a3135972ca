const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/__tests__/**',
  'test-support/**',
  'e2e/**',
  'benchmarks/screens/**',
  'playwright.config.ts',
];

/** Forbids shipped code in `files` to import from dev/ or from the named directories. */
function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^\\.+/(.*/)?(${['dev', 'test-support', ...directories].join('|')})/`,
      message:
        'Imports point one way: screens, hooks, services, domain. Shipped code never imports dev/.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: packages }] },
  };
}

const USER_INTERFACE = ['screens', 'navigation', 'hooks', 'contexts', 'components'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.*/',
    'coverage/',
    'server/',
    'android/',
    'ios/',
    'playwright-report/',
    'src/services/api/schema.ts',
  ]),
  expoConfig,
  {
    // TypeScript checks the same, many times faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/hooks/**', 'src/contexts/**'], ['screens']),
  restrictImports(
    ['src/components/**'],
    ['screens', 'navigation', 'hooks', 'contexts', 'services'],
  ),
  restrictImports(['src/services/**'], USER_INTERFACE),
  restrictImports(['src/domain/**'], [...USER_INTERFACE, 'services'], ['react', 'react-native']),
]);
