const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  { ignores: ['android', 'build', 'out', '**/dist', '**/.expo', 'dev/public/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
]);
