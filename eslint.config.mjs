import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

// The directories of app/, from the top layer down. None imports from a layer above its own.
const LAYERS = [
  ['screens'],
  ['components', 'sync'],
  ['store', 'api'],
  ['services', 'config', 'lang', 'utils'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `app/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `app/${directory}`),
  message: 'A layer must not import from a layer above it.',
}));

// Node and Chromium have these APIs, so neither the tests nor the preview would reveal the crash.
const PROPERTIES_MISSING_FROM_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatRange' },
  { property: 'toSorted' },
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'vendor',
    'coverage',
    '.dev-data',
    'test-results',
    '**/dist',
    'app/api/generated.ts',
  ]),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['*.js'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}', 'index.js'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'app', from: 'dev', message: 'The release must build without dev/.' },
            {
              target: ['app/*', 'app/!(services)/**', 'app/services/*'],
              from: 'app/services/native',
              message: 'Only index.js imports the native bindings; call useServices() instead.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({
          ...entry,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'Property[key.name=/^(notation|signDisplay)$/]',
          'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
        ].map((selector) => ({
          selector,
          message: 'Hermes on iOS does not implement this part of Intl.NumberFormat.',
        })),
      ],
    },
  },
);
