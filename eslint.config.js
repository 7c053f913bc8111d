const { readdirSync } = require('node:fs');
const path = require('node:path');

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

/** An entry may import only the entries before it, so directories cannot form an import cycle. */
const IMPORT_ORDER = {
  lib: [
    'collections.ts',
    'platformEvents.ts',
    'routes.ts',
    'errors',
    'text',
    'batches.ts',
    'dates',
    'keyboard',
    'theme',
    'countries',
    'destinations',
    'trips',
    'formats',
    'storage',
    'settings',
    'statistics',
    'achievements',
    'map',
    'stayLimits',
    'files',
    'sync',
    'imports',
    'csv',
    'ics',
    'backup',
    'widgets',
    'credits.ts',
    'services.ts',
  ],
  components: [
    'ui',
    'root',
    'calendar',
    'countries',
    'destinations',
    'trips',
    'widgets',
    'stayLimits',
    'world',
    'map',
    'insights',
    'achievements',
    'csv',
    'imports',
    'backup',
    'account',
    'conflicts',
    'editor',
    'detail',
    'timeline',
    'about',
    'onboarding',
    'settings',
  ],
};

/** An entry that `IMPORT_ORDER` omits may import no sibling, and no sibling may import it. */
const orderZones = Object.entries(IMPORT_ORDER).flatMap(([layer, orderedEntries]) =>
  readdirSync(path.join(__dirname, layer)).map((entry) => ({
    target: `${layer}/${entry}`,
    from: layer,
    except: [entry, ...orderedEntries.slice(0, Math.max(0, orderedEntries.indexOf(entry)))],
    message: `IMPORT_ORDER in eslint.config.js must list the imported entry before ${entry}.`,
  })),
);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedLayers]) => ({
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
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...orderZones] }],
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
