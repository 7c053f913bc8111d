const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/__tests__/**'];
const LAYERS = ['app', 'components', 'store', 'lib', 'services', 'widgets'];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'bench', 'scripts', 'plugins'];

/** The layers that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  'index.tsx': LAYERS,
  app: ['components', 'store', 'lib'],
  components: ['store', 'lib'],
  store: ['lib'],
  lib: [],
  services: ['lib'],
  widgets: ['lib'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedLayers]) => ({
  target,
  from: [...LAYERS, ...TOOLING_DIRECTORIES].filter(
    (directory) => directory !== target && !allowedLayers.includes(directory),
  ),
}));

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      // TypeScript checks these, and the import plugin parses every dependency to repeat them.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', `{${LAYERS.join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // Node supports these features and Hermes does not, so no test would detect their use.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react-native$|@react-native|expo$|expo-|@expo/)',
              message: 'lib/ runs without React Native. Declare a service type instead.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { settings: { 'import/resolver': { typescript: true } } },
);
