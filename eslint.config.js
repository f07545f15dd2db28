const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'apps/mobile/{ios,android}', 'test-results']),
  expo,
  {
    settings: { react: { version: '19' } },
    // TypeScript checks these, and much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/engine/src/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Unreliable on Hermes.' }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine is given `now`.' },
      ],
    },
  },
);
