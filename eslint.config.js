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
