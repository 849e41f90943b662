const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'lib/api/generated/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      // moment and axios are documented with member access on the default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
