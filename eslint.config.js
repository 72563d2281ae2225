const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**', 'dev/testing/**'];
const userInterface = ['**/screens/**', '**/components/**', '**/navigation/**'];
const frameworks = [
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@expo/*',
  'drizzle-orm',
  'drizzle-orm/*',
  'zustand',
];

/** Forbids production code in `directory` from importing `forbidden`, and anything in `dev/`. */
function restrictImports(directory, forbidden) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'Import @expo/vector-icons/MaterialIcons: the package root bundles every font.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', ...forbidden],
              message: 'Imports point one way; see docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'build/', 'screenshots/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // TypeScript resolves imports, and these rules would parse every imported package again.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes lacks this method.',
        })),
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks this method.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks this method.' },
        { object: 'crypto', property: 'randomUUID', message: 'Use services.createId.' },
        { object: 'Alert', message: 'Use the Dialog component.' },
      ],
    },
  },
  restrictImports('src', []),
  restrictImports('src/{screens,components,navigation}', ['**/database/**', '**/services/expo/**']),
  restrictImports('src/store', [...userInterface, '**/services/expo/**']),
  restrictImports('src/{database,documents,services}', [...userInterface, '**/store/**']),
  restrictImports('src/domain', [
    ...userInterface,
    ...frameworks,
    '**/store/**',
    '**/database/**',
    '**/documents/**',
    '**/services/**',
  ]),
]);
