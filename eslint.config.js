const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const rules = require('./dev/lint/rules');

const APP = ['index.ts', 'app/**', 'src/**'];
const SHIPPED = [...APP, 'pdf-host/**'];

module.exports = defineConfig([
  { ignores: ['android', 'build', 'out', '**/dist', '**/.expo', 'dev/public/generated'] },
  expoConfig,
  { plugins: { deckle: { rules } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // `tsc` reports the same, and this parses every imported file and package a second time.
      'import/namespace': 'off',
    },
  },
  { files: [...SHIPPED, 'plugins/**'], rules: { 'deckle/layers': 'error' } },
  {
    files: SHIPPED,
    rules: {
      'deckle/no-network': 'error',
      // The system log outlives an erased document, and goes out with a bug report.
      'no-console': 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
    },
  },
  {
    files: APP,
    rules: {
      'deckle/no-blocked-permission': 'error',
      'deckle/no-disk-cache': 'error',
      'deckle/no-platform': 'error',
      'deckle/runs-on-hermes': 'error',
    },
  },
  {
    files: APP,
    // The engine's colours are a document's, not the app's.
    ignores: ['src/theme/**', 'src/engine/**'],
    rules: { 'deckle/theme-colours': 'error' },
  },
  {
    // A WebView has no other way to read a `file:` address.
    files: ['pdf-host/localFile.ts'],
    rules: { 'deckle/no-network': ['error', ['XMLHttpRequest']] },
  },
]);
