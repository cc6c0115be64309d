const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DATA_LAYERS = ['services', 'store', 'api', 'data'];
const VIEW_LAYERS = ['app', 'components', 'hooks'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  app: DATA_LAYERS,
  components: ['app', ...DATA_LAYERS],
  hooks: ['app', 'components', 'data'],
  services: [...VIEW_LAYERS, 'data'],
  store: [...VIEW_LAYERS, 'services', 'api'],
  api: [...VIEW_LAYERS, 'services', 'store', 'data'],
  lib: [...VIEW_LAYERS, ...DATA_LAYERS],
  constants: [...VIEW_LAYERS, ...DATA_LAYERS, 'lib'],
};
const NODE_COMPATIBLE_LAYERS = ['api', 'lib', 'constants'];

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    {
      regex: `^@/(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ alias.' },
    {
      regex: '^(date-fns|@expo/vector-icons)$',
      message: 'Import by subpath: Metro bundles the whole index.',
    },
  ];
  if (NODE_COMPATIBLE_LAYERS.includes(layer)) {
    patterns.push({ regex: '^(react|expo)', message: `src/${layer} must run in Node.` });
  }
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', 'screenshots/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'id-length': ['error', { exceptions: ['_', 'x', 'y', 'v'], properties: 'never' }],
      // These rules parse every imported package, and report false positives for CommonJS exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
  {
    files: ['*.js', 'dev/**', 'plugins/**', 'scripts/**', 'bench/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', 'bench/**'], languageOptions: { globals: globals.jest } },
]);
