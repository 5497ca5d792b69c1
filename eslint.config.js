const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}', 'mobile/test/**'];

/** Forbids `layer` to import any of `forbiddenLayers`; all are directories of mobile/src. */
function restrictLayer(layer, forbiddenLayers) {
  return {
    target: `./mobile/src/${layer}`,
    from: forbiddenLayers.map((name) => `./mobile/src/${name}`),
  };
}

const reactLayers = ['features', 'components', 'providers', 'stores'];
const layerZones = [
  {
    target: ['./mobile/src', './mobile/app', './mobile/index.ts'],
    from: ['./mobile/dev', './mobile/test'],
  },
  restrictLayer('domain', [...reactLayers, 'sync', 'api', 'storage', 'services', 'i18n']),
  restrictLayer('storage', [...reactLayers, 'sync']),
  restrictLayer('sync', reactLayers),
  restrictLayer('api', reactLayers),
  restrictLayer('services', reactLayers),
  restrictLayer('components', ['features', 'sync', 'storage']),
];

// Node and Chromium have these, so no test would notice that Hermes does not.
const message = 'Hermes does not implement this.';
const missingInHermes = [
  { property: 'toSorted', message },
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  { object: 'Array', property: 'fromAsync', message },
  { object: 'Iterator', message },
  { object: 'Intl', property: 'Segmenter', message },
  { object: 'Intl', property: 'DisplayNames', message },
  { object: 'Intl', property: 'ListFormat', message },
  { object: 'Intl', property: 'RelativeTimeFormat', message },
];
const iteratorHelperSelector =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'mobile/src/api/generated/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      // TypeScript checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}', 'mobile/index.ts'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-globals': ['error', { name: 'crypto', message }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
        { selector: iteratorHelperSelector, message },
      ],
    },
  },
]);
