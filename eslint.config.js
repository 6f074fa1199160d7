const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

// Imports run down this list, never up.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'platform',
  'domain',
  'theme',
  'i18n',
];
const serviceLayers = ['files', 'panel', 'ftp', 'transport', 'storage'];

const downwardOnly = (folders) =>
  folders.slice(1).map((target, index) => ({
    target,
    from: folders.slice(0, index + 1),
    message: 'Imports run down the layers (docs/architecture.md).',
  }));

const nodeModules = { group: ['node:*'], message: 'The phone has no Node modules.' };

// The types and Node have these, so nothing else would notice before a phone does.
const notOnPhone = 'Hermes and Expo lack this.';
const missingGlobals = ['crypto', 'CompressionStream', 'DecompressionStream', 'WebAssembly'];
const missingProperties = [
  ...[
    'toSorted',
    'throwIfAborted',
    'fromAsync',
    'withResolvers',
    'toBase64',
    'fromBase64',
    'toHex',
  ].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'signal', property: 'reason' },
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // These parse every imported package; tsc and the tests catch the same mistakes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|ScrollView)$/] > JSXAttribute[name.name='aria-label']",
          message: 'On a phone this component reads only accessibilityLabel.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: "Import it from 'buffer'." },
        ...missingGlobals.map((name) => ({ name, message: notOnPhone })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((missing) => ({ ...missing, message: notOnPhone })),
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [nodeModules] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...downwardOnly(layers.map((layer) => `src/${layer}`)),
            ...downwardOnly(serviceLayers.map((layer) => `src/services/${layer}`)),
            { target: 'src', from: ['dev', 'test', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{services,domain,i18n}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            nodeModules,
            {
              group: ['react', 'react-native*', '@react-native*/*', 'expo*', '@/platform/*'],
              allowTypeImports: true,
              message: 'This layer also runs in Node: have the platform part passed in.',
            },
          ],
        },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['supabase/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^npm:'] }] } },
]);
