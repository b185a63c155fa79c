const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts', 'e2e/screenshots/**'];
const PLAIN_LAYERS = ['src/domain', 'src/database', 'src/sync'];
const UI_LAYERS = ['src/app', 'src/navigation', 'src/screens', 'src/components', 'src/hooks'];

const LAYER_ZONES = [
  {
    target: './src/!(app)/**',
    from: './src/app/**',
    message: 'Imports point one way: app → screens → domain → database.',
  },
  {
    target: './src/!(app|navigation|screens)/**',
    from: './src/screens/**',
    message: 'Only routes, their layouts and screens import from src/screens.',
  },
  {
    target: './src/database',
    from: ['./src/domain', './src/sync'],
    message: 'Imports point one way: app → screens → domain → database.',
  },
  {
    target: [...PLAIN_LAYERS, 'src/utils'],
    from: [...UI_LAYERS, 'src/state'],
    message: 'Plain TypeScript layers must not depend on React code.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './e2e', './benchmarks'],
    message: 'Only tests and benchmarks import from dev/.',
  },
];

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@react-native|@expo|@tanstack/react-|@legendapp/state/react)',
  message: 'domain, database and sync import no React, React Native or Expo module.',
};

const DATE_FNS_INDEX_IMPORT = {
  selector: 'ImportDeclaration[source.value="date-fns"]',
  message: 'The index evaluates about 250 modules. Import each function from date-fns/<name>.',
};

const HERMES_MESSAGE = 'Hermes lacks this built-in, although Node and Chromium have it.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'crypto', property: 'subtle' },
  { object: 'crypto', property: 'randomUUID' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((member) => ({ ...member, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores([
    'server',
    'ios',
    'android',
    'coverage',
    'src/api/generated',
    '{e2e,benchmarks}/output',
    '**/{dist,.expo}',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and each of them parses every imported module.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-syntax': ['error', DATE_FNS_INDEX_IMPORT],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', { name: 'Buffer', message: HERMES_MESSAGE }],
    },
  },
  {
    files: PLAIN_LAYERS.map((layer) => `${layer}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [FRAMEWORK_IMPORTS] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
