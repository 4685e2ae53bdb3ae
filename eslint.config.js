import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not provide this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  eslint.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Aliases such as `LocalDate | LocalDateTime` document which string formats are accepted.
      '@typescript-eslint/no-duplicate-type-constituents': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    // A form's type is inferred from its schema, so the schema's factory cannot declare it.
    files: ['core/src/**/*-form.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{core,book,app}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Worker', 'WebAssembly', 'window', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'Locale',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: TEST_FILES, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
