const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const rules = require('./dev/lint/rules');

const APP = ['index.ts', 'app/**', 'src/**'];
const SHIPPED = [...APP, 'pdf-host/**'];

const has = (attribute) => `:has(> JSXAttribute[name.name="${attribute}"])`;

/** Props that a browser honours and Android passes over. */
const LOST_ON_ANDROID = [
  {
    selector: `JSXOpeningElement[name.name="View"]${has('aria-live')}:not(${has('collapsable')})`,
    message: 'Android flattens this view, and then announces nothing. Set collapsable={false}.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'On Android this component ignores aria-label. Use accessibilityLabel.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="disabled"]:not([value.expression.right.raw="false"])',
    message: 'Android leaves a view disabled when this turns undefined. End it with `?? false`.',
  },
];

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
      'no-restricted-syntax': ['error', ...LOST_ON_ANDROID],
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
