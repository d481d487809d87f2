const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'dev',
  'app',
  'components',
  'hooks',
  'context',
  'services',
  'stores',
  'storage',
  'utils',
  'constants',
  'types',
];

const TEST_FILES = ['tests/**', 'server/test/**'];

const RESTRICTED_PACKAGES = [
  { name: 'date-fns', message: 'Import each function by path; the index adds 1 MB to the bundle.' },
  { name: 'date-fns/locale', message: 'Import each locale by path.' },
  { name: '@expo/vector-icons', message: 'Use Icon.' },
  {
    name: 'react-native',
    importNames: ['Text', 'Alert'],
    message: "Use Typography and Sheet, which follow the app's theme and direction.",
  },
];

const UNAVAILABLE_ON_PHONE = 'Node has this API, but Hermes lacks it or differs by platform.';

/** `lib` in tsconfig.json excludes the newer language features that Hermes lacks, such as toSorted. */
const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
      name,
      message: UNAVAILABLE_ON_PHONE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'AbortSignal' },
      { object: 'Intl', allowProperties: ['Collator'] },
      { object: 'Response', property: 'json' },
      { property: 'throwIfAborted' },
      { property: 'toLocaleString' },
      { property: 'toLocaleDateString' },
      { property: 'toLocaleTimeString' },
    ].map((restriction) => ({ ...restriction, message: UNAVAILABLE_ON_PHONE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'JSXOpeningElement[name.name="Typography"] > JSXAttribute[name.name="aria-hidden"]',
      message: 'Text ignores aria-hidden on a phone. Set it on a View around the text.',
    },
  ],
};

function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    { group: forbiddenPatterns, message: 'See the layers in docs/architecture.md.' },
    { regex: '^(\\.\\./){2}', message: 'Use the @/ alias outside the current layer.' },
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES, patterns }] },
  };
}

function listLayersAbove(layer) {
  return ['server', ...LAYERS.slice(0, LAYERS.indexOf(layer))].map((name) => `@/${name}/*`);
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/*.generated.ts', '**/expo-env.d.ts', 'screenshots'] },
  { ignores: ['server/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...LAYERS.slice(1).map((layer) => restrictImports([`${layer}/**`], listLayersAbove(layer))),
  restrictImports(['components/ui/**'], [...listLayersAbove('components'), '@/components/*']),
  { files: LAYERS.slice(1).map((layer) => `${layer}/**`), rules: PHONE_RUNTIME_RULES },
  { files: ['components/ui/Typography.tsx'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
