const expo = require('eslint-config-expo/flat');

module.exports = [
  { ignores: ['dist', '.cache', '.expo', 'test-results'] },
  ...expo,
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  { files: ['*.js', 'e2e/**', 'scripts/**'], languageOptions: { globals: { __dirname: false } } },
];
