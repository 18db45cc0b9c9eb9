const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    '**/build/',
    'test-results/',
    '**/.expo/',
    'server/.venv/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.js', './index.js'], from: './dev' },
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: ['./src/screens', './src/components'], from: './src/api' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'benchmarks/**', 'e2e/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
